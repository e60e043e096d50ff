import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { Appearance, View } from 'react-native';
import { useTheme } from './useTheme';
import { themeVariables } from './variables';

export function ThemeRoot({ children }: PropsWithChildren): ReactElement {
  const theme = useTheme((choice) => choice.theme);
  // The keyboard and the system's pickers follow the app's choice, not the phone's.
  useEffect(() => Appearance.setColorScheme(theme), [theme]);

  return (
    <View className="flex-1 bg-page" style={vars(themeVariables(theme))}>
      <StatusBar style={theme === 'dark' ? 'light' : 'dark'} />
      {children}
    </View>
  );
}
