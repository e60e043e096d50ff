import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gradient } from '../Gradient';
import { Text } from '../Text';

/** Drawn as a European number plate, the same in both themes. */
export function PlateTag({ plate }: { plate: string }): ReactElement {
  return (
    <View className="max-w-full flex-row self-start overflow-hidden rounded-[4px] border border-muted/60 bg-white">
      <Gradient name="blue" className="w-2" />
      <Text variant="strong" tone="night" className="shrink px-1.5 tracking-wide">
        {plate}
      </Text>
    </View>
  );
}
