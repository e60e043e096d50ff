import type { Car } from '@tuning/core/api/cars';
import type { BookEntry } from '@tuning/core/api/serviceBook';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { SectionCard } from '../../components/Card';
import { Ruled } from '../../components/Group';
import { Text } from '../../components/Text';
import { useSavedBook } from '../../hooks/serviceBook/savedBook';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { t } from '../../i18n';
import { countAndCost } from './entryLooks';
import { EntryRow } from './EntryRow';
import { useOpenEntry } from './useOpenEntry';

/** The newest lines of a car's book, on the car's own screen. Showing them also saves the book for reading offline. */
export function RecentEntries({ car, entries }: { car: Car; entries: BookEntry[] }): ReactElement {
  const navigation = useAppNavigation();
  const totals = useSavedBook(car.id).data?.totals;
  const { open, sheet } = useOpenEntry(car);
  return (
    <SectionCard
      title={t('serviceBook.title')}
      action={totals && totals.count > 0 && <Text variant="secondary">{countAndCost(totals)}</Text>}
    >
      {entries.length === 0 ? (
        <Text tone="muted">{t('serviceBook.recent.none')}</Text>
      ) : (
        <Ruled>
          {entries.map((entry) => (
            <EntryRow key={entry.id} entry={entry} onPress={() => open(entry)} />
          ))}
        </Ruled>
      )}
      <Button
        small
        variant="secondary"
        icon="book-open"
        label={t('serviceBook.recent.all')}
        onPress={() => navigation.navigate('ServiceBook', { carId: car.id })}
      />
      {sheet}
    </SectionCard>
  );
}
