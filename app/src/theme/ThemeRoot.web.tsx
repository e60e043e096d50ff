import { useLayoutEffect, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from './useTheme';
import { themeVariables } from './variables';

/** Sets the colours on the document, since sheets and dialogs are drawn outside the app's root. */
export function ThemeRoot({ children }: PropsWithChildren): ReactElement {
  const theme = useTheme((choice) => choice.theme);
  useLayoutEffect(() => {
    const { style } = document.documentElement;
    style.colorScheme = theme;
    for (const [name, value] of Object.entries(themeVariables(theme))) style.setProperty(name, value);
  }, [theme]);

  return <View className="flex-1 bg-page">{children}</View>;
}
