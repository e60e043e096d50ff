import createIconSet from '@expo/vector-icons/createIconSet';
import brandsFont from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/FontAwesome5_Brands.ttf';
import type { Provider } from '@tuning/core/api/providers';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Button } from '../../components/Button';
import { t } from '../../i18n';
import { fixedColours, radii } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const Logo = createIconSet({ apple: 0xf179, google: 0xf1a0 }, 'FontAwesome5Brands-Regular', brandsFont);

interface ProviderButtonProps {
  provider: Provider;
  loading: boolean;
  onPress: () => void;
}

export function ProviderButton({ provider, loading, onPress }: ProviderButtonProps): ReactElement {
  const { WHITE, BLACK } = AppleAuthenticationButtonStyle;
  const appleStyle = useTheme(({ theme }) => (theme === 'dark' ? WHITE : BLACK));
  const label = t(`account.welcome.with.${provider}`);

  // The App Store asks for the system's own button.
  if (provider === 'apple' && Platform.OS === 'ios') {
    return (
      <AppleAuthenticationButton
        key={appleStyle}
        accessibilityLabel={label}
        buttonType={AppleAuthenticationButtonType.CONTINUE}
        buttonStyle={appleStyle}
        cornerRadius={radii.card}
        style={{ height: 48 }}
        onPress={onPress}
      />
    );
  }
  const logo = (
    <View aria-hidden>
      <Logo name={provider} size={18} color={fixedColours.night} />
    </View>
  );
  return <Button variant="white" label={label} leading={logo} loading={loading} onPress={onPress} />;
}
