import type { NewPriceItem, PriceItem } from '@tuning/core/api/priceItems';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Group } from '../../../components/Group';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { useAllPriceItems } from '../../../hooks/staff/useSettings';
import { useWrite } from '../../../hooks/useWrite';
import { t } from '../../../i18n';
import { toast, toastError } from '../../../store/toast';
import { PriceItemDialog } from './PriceItemDialog';
import { PriceItemRow } from './PriceItemRow';

export function PricesScreen(): ReactElement {
  const query = useAllPriceItems();
  const [editor, setEditor] = useState<{ item?: PriceItem }>();
  const item = editor?.item;
  const add = useWrite('POST /staff/price-items');
  const edit = useWrite('PATCH /staff/price-items/:id');
  const remove = useWrite('DELETE /staff/price-items/:id', {
    onSuccess: ({ deleted }) => toast(t(deleted ? 'staff.prices.removed' : 'staff.prices.onlyHidden')),
    onError: toastError,
  });

  async function save(body: NewPriceItem): Promise<void> {
    await (item ? edit.mutateAsync({ params: { id: item.id }, body }) : add.mutateAsync({ body }));
    toast(t('staff.prices.saved'));
  }

  return (
    <Screen
      title={t('staff.prices.title')}
      onRefresh={query.refetch}
      footer={<Button write icon="plus" label={t('staff.prices.add')} onPress={() => setEditor({})} />}
    >
      <QueryView query={query}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState
              icon="tags"
              title={t('staff.prices.noneTitle')}
              message={t('staff.prices.noneMessage')}
            />
          ) : (
            <Group>
              {items.map((each) => (
                <PriceItemRow
                  key={each.id}
                  variant="row"
                  item={each}
                  onPress={() => setEditor({ item: each })}
                />
              ))}
            </Group>
          )
        }
      </QueryView>
      {editor && (
        <PriceItemDialog
          item={item}
          onSave={save}
          onRemove={() => item && remove.mutate({ params: { id: item.id } })}
          onClose={() => setEditor(undefined)}
        />
      )}
    </Screen>
  );
}
