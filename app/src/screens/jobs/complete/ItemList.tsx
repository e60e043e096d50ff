import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Ruled } from '../../../components/Group';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';

export interface AddDialogProps<Item> {
  onAdd: (item: Item) => void;
  onClose: () => void;
}

interface ItemListProps<Item> {
  value: Item[];
  onChange: (items: Item[]) => void;
  error: string | undefined;
  addLabel: string;
  nameOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  renderDialog: (dialog: AddDialogProps<Item>) => ReactElement;
}

/** A form field that holds a short list. Items are added in a dialog, and each can be removed. */
export function ItemList<Item>(props: ItemListProps<Item>): ReactElement {
  const { value, onChange, error, addLabel, nameOf, renderItem, renderDialog } = props;
  const [adding, setAdding] = useState(false);
  const onClose = (): void => setAdding(false);
  function onAdd(item: Item): void {
    onChange([...value, item]);
    onClose();
  }

  return (
    <>
      {value.length > 0 && (
        <Ruled>
          {value.map((item, index) => (
            <View key={index} className="flex-row items-center">
              <View className="flex-1">{renderItem(item)}</View>
              <IconButton
                icon="times"
                tone="muted"
                label={t('jobs.complete.remove', { name: nameOf(item) })}
                onPress={() => onChange(value.filter((_, other) => other !== index))}
              />
            </View>
          ))}
        </Ruled>
      )}
      {error !== undefined && (
        <Text variant="secondary" tone="bad" role="alert">
          {error}
        </Text>
      )}
      <Button small variant="secondary" icon="plus" label={addLabel} onPress={() => setAdding(true)} />
      {adding && renderDialog({ onAdd, onClose })}
    </>
  );
}
