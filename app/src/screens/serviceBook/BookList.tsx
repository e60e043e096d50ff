import type { Car } from '@tuning/core/api/cars';
import { MAX_BOOK_SEARCH, type BookFilter } from '@tuning/core/api/serviceBook';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { Text } from '../../components/Text';
import { isFiltered } from '../../hooks/serviceBook/savedBook';
import { useServiceBook } from '../../hooks/serviceBook/useServiceBook';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSettled } from '../../hooks/useSettled';
import { t } from '../../i18n';
import { BookFilters } from './BookFilters';
import { BookLine } from './BookLine';
import { BookFigures, IdentityCard } from './BookSummary';
import { countAndCost, entryCount } from './entryLooks';
import { useOpenEntry } from './useOpenEntry';

function EmptyBook({ car }: { car: Car }): ReactElement {
  const navigation = useAppNavigation();
  const importFile = (): void => navigation.navigate('ImportBook', { carId: car.id });
  return (
    <EmptyState
      icon="book-open"
      title={t('serviceBook.empty.title')}
      {...(car.state === 'active' && {
        message: t('serviceBook.empty.message'),
        action: {
          variant: 'secondary',
          icon: 'file-import',
          label: t('serviceBook.import.title'),
          onPress: importFile,
        },
      })}
    />
  );
}

function NoMatch({ onClear }: { onClear: () => void }): ReactElement {
  return (
    <EmptyState
      icon="search"
      title={t('serviceBook.filter.noneTitle')}
      message={t('serviceBook.filter.noneMessage')}
      action={{ variant: 'secondary', label: t('serviceBook.filter.clear'), onPress: onClear }}
    />
  );
}

export function BookList({ car, above }: { car: Car; above: ReactNode }): ReactElement {
  const [typed, setTyped] = useState<BookFilter>({});
  const search = useSettled(typed.search?.trim().slice(0, MAX_BOOK_SEARCH) || undefined);
  const filter = { ...typed, search };
  const { list, whole, savedOnly } = useServiceBook(car.id, filter);
  const { open, sheet } = useOpenEntry(car);
  const filtered = isFiltered(filter);

  return (
    <>
      <PagedList
        query={list}
        gap={0}
        renderItem={(entry, index) => <BookLine book={list.data} entry={entry} index={index} onOpen={open} />}
        header={
          <>
            {above}
            <IdentityCard car={car} />
            {car.state !== 'active' && (
              <Notice icon="archive" tone="neutral" message={t('serviceBook.closed')} />
            )}
            {whole && whole.totals.count > 0 && <BookFigures car={car} book={whole} />}
            {(filtered || Boolean(list.data?.items.length) || Boolean(whole?.totals.count)) && (
              <BookFilters filter={typed} onChange={setTyped} />
            )}
            {filtered && list.data && list.data.items.length > 0 && (
              <Text variant="strong" aria-live="polite">
                {t('serviceBook.filter.found', { summary: countAndCost(list.data.totals) })}
              </Text>
            )}
          </>
        }
        empty={filtered ? <NoMatch onClear={() => setTyped({})} /> : <EmptyBook car={car} />}
        footer={
          savedOnly !== undefined && (
            <View className="pt-3">
              <Notice
                icon="history"
                message={t('serviceBook.savedOnly', { entries: entryCount(savedOnly) })}
              />
            </View>
          )
        }
      />
      {sheet}
    </>
  );
}
