import type { BookImport } from '@tuning/core/api/serviceBook';
import { formatNumber } from '@tuning/core/format';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { SectionCard } from '../../components/Card';
import { Ruled } from '../../components/Group';
import { Notice } from '../../components/Notice';
import { StatTile, TileRow } from '../../components/StatTile';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { EntryRow } from './EntryRow';

const FIRST_SHOWN = 10;
const MORE_SHOWN = 50;

interface SectionProps<Item> {
  title: string;
  items: Item[];
  renderItem: (item: Item) => ReactElement;
}

/** A file may have ten thousand rows, so they are drawn a few at a time. */
function Section<Item>({ title, items, renderItem }: SectionProps<Item>): ReactElement | null {
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (items.length === 0) return null;
  return (
    <SectionCard title={title}>
      <Ruled>
        {items.slice(0, shown).map((item, index) => (
          <View key={index}>{renderItem(item)}</View>
        ))}
      </Ruled>
      {items.length > shown && (
        <Button
          small
          variant="ghost"
          label={t('serviceBook.import.more', { number: formatNumber(items.length - shown) })}
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
    </SectionCard>
  );
}

export function ImportPreview({ preview }: { preview: BookImport }): ReactElement {
  const { items, skipped, duplicates } = preview;
  return (
    <>
      <TileRow>
        <StatTile
          label={t('serviceBook.import.fresh')}
          value={formatNumber(items.length)}
          tone={items.length > 0 ? 'good' : 'neutral'}
        />
        <StatTile label={t('serviceBook.import.duplicates')} value={formatNumber(duplicates)} />
        <StatTile
          label={t('serviceBook.import.unread')}
          value={formatNumber(skipped.length)}
          tone={skipped.length > 0 ? 'bad' : 'neutral'}
        />
      </TileRow>
      {items.length === 0 && <Notice message={t('serviceBook.import.nothing')} />}
      <Section
        title={t('serviceBook.import.skipped')}
        items={skipped}
        renderItem={({ row, reason }) => (
          <View accessible className="gap-0.5 py-2">
            <Text variant="strong" tone="bad">
              {t('serviceBook.import.row', { row })}
            </Text>
            <Text>{reason}</Text>
          </View>
        )}
      />
      <Section
        title={t('serviceBook.import.preview')}
        items={items}
        renderItem={(entry) => <EntryRow entry={entry} />}
      />
    </>
  );
}
