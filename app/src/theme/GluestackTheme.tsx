import { StyledProvider } from '@gluestack-style/react';
import type { PropsWithChildren, ReactElement } from 'react';
import { maxWidths, palettes, radii, type Palette } from './tokens';
import { useTheme } from './useTheme';

/** The same rule for both of gluestack's colour modes. */
const inBothThemes = (rule: (palette: Palette) => object): object => ({
  _dark: rule(palettes.dark),
  _light: rule(palettes.light),
});

const surface = {
  borderWidth: 1,
  maxWidth: maxWidths.narrow,
  ...inBothThemes(({ panel, line }) => ({ backgroundColor: panel, borderColor: line })),
};

const config = {
  aliases: {},
  tokens: {},
  components: {
    Modal: { theme: { ...surface, width: '100%', flexShrink: 1, borderRadius: radii.chip } },
    ModalHeader: {
      theme: { flexDirection: 'row', alignItems: 'center', paddingLeft: 20, paddingRight: 8, paddingTop: 8 },
    },
    ModalBody: { theme: { flexGrow: 0 } },
    ModalFooter: { theme: { gap: 8, padding: 20, paddingTop: 12 } },
    Toast: { theme: { ...surface, flexShrink: 1, borderRadius: radii.section } },
  },
};

/** Gluestack's parts ignore `className`, so they get the tokens through this. */
export function GluestackTheme({ children }: PropsWithChildren): ReactElement {
  const theme = useTheme((choice) => choice.theme);
  return (
    <StyledProvider config={config} colorMode={theme}>
      {children}
    </StyledProvider>
  );
}
