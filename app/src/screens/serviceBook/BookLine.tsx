import type { BookEntry, BookPage } from '@tuning/core/api/serviceBook';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { yearOf } from '../../hooks/serviceBook/savedBook';
import { cx } from '../../utils/cx';
import { countAndCost } from './entryLooks';
import { EntryRow } from './EntryRow';

interface BookLineProps {
  book: BookPage | undefined;
  entry: BookEntry;
  index: number;
  onOpen: (entry: BookEntry) => void;
}

/** One entry of the long list. The rows of a year join into one card, under that year's heading. */
export function BookLine({ book, entry, index, onOpen }: BookLineProps): ReactElement {
  const year = yearOf(entry);
  const sharesYear = (other: BookEntry | undefined): boolean => other !== undefined && yearOf(other) === year;
  const opensYear = !sharesYear(book?.items[index - 1]);
  const closesYear = !sharesYear(book?.items[index + 1]);
  const totals = opensYear ? book?.years.find((one) => one.year === year) : undefined;
  return (
    <View>
      {opensYear && (
        <View
          className={cx(
            'flex-row flex-wrap items-baseline justify-between gap-x-3 pb-2',
            index > 0 && 'pt-5',
          )}
        >
          <Text variant="title" heading={2}>
            {year}
          </Text>
          {totals && <Text variant="secondary">{countAndCost(totals)}</Text>}
        </View>
      )}
      <View
        className={cx(
          'border-x border-line bg-panel px-3.5',
          opensYear && 'rounded-t-section border-t',
          closesYear && 'rounded-b-section border-b',
        )}
      >
        <View className={cx(!opensYear && 'border-t border-line')}>
          <EntryRow entry={entry} onPress={() => onOpen(entry)} />
        </View>
      </View>
    </View>
  );
}
