import type { NewPriceItem } from '@tuning/core/api/priceItems';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { SectionCard } from '../../../components/Card';
import { Ruled } from '../../../components/Group';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { PriceItemDialog } from './PriceItemDialog';
import { PriceItemRow } from './PriceItemRow';

interface StarterPricesProps {
  value: NewPriceItem[];
  onChange: (items: NewPriceItem[]) => void;
}

/** A price list that is saved only with the rest of the set-up. */
export function StarterPrices({ value, onChange }: StarterPricesProps): ReactElement {
  // One past the end is a new item.
  const [editing, setEditing] = useState<number>();
  const replace = (index: number, ...items: NewPriceItem[]): void =>
    onChange([...value.slice(0, index), ...items, ...value.slice(index + 1)]);
  return (
    <SectionCard title={t('staff.prices.title')}>
      <Text variant="secondary">{t('staff.settings.starterNote')}</Text>
      <Ruled>
        {value.map((item, index) => (
          <PriceItemRow key={index} variant="bare" item={item} onPress={() => setEditing(index)} />
        ))}
      </Ruled>
      <Button
        small
        variant="secondary"
        icon="plus"
        label={t('staff.prices.add')}
        onPress={() => setEditing(value.length)}
      />
      {editing !== undefined && (
        <PriceItemDialog
          item={value[editing]}
          onSave={(item) => replace(editing, item)}
          onRemove={() => replace(editing)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </SectionCard>
  );
}
