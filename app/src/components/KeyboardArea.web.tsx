import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

/** The browser makes room for the keyboard itself. */
export function KeyboardArea({ children }: PropsWithChildren): ReactElement {
  return <View className="flex-1">{children}</View>;
}
