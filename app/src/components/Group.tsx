import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { cx } from '../utils/cx';
import { Card } from './Card';
import { Text } from './Text';

export function GroupLabel({ children }: PropsWithChildren): ReactElement {
  return (
    <Text variant="label" heading={2} className="mt-2">
      {children}
    </Text>
  );
}

/** Rules a line between its children. */
export function Ruled({ children }: PropsWithChildren): ReactElement {
  return (
    <View>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} className={cx(index > 0 && 'border-t border-line')}>
            {row}
          </View>
        ))}
    </View>
  );
}

/** Ruled rows in one card, under a capitalised label. */
export function Group({ label, children }: PropsWithChildren<{ label?: string }>): ReactElement {
  return (
    <View className="gap-2">
      {label !== undefined && <GroupLabel>{label}</GroupLabel>}
      <Card flush>
        <Ruled>{children}</Ruled>
      </Card>
    </View>
  );
}
