import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { gradients, type GradientName } from '../theme/tokens';
import { cx } from '../utils/cx';

interface GradientProps extends PropsWithChildren {
  name: GradientName;
  className?: string;
}

export function Gradient({ name, className, children }: GradientProps): ReactElement {
  return (
    <View className={cx('overflow-hidden', className)}>
      <LinearGradient
        colors={gradients[name]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
