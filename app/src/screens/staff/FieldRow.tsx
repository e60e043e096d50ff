import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

/** Short fields or buttons side by side, stacked when the text is large. */
export function FieldRow({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {Children.map(
        children,
        (child) => child && <View className="shrink grow basis-[7.5rem]">{child}</View>,
      )}
    </View>
  );
}
