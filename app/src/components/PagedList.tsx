import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hasStatus } from '../api/errors';
import { t } from '../i18n';
import { Notice } from './Notice';
import { QueryView, StaleNotice, type Loadable } from './QueryView';
import { Skeleton } from './Skeleton';
import { useRefreshControl } from './useRefreshControl';

interface PagedListProps<Item> {
  /** From `usePagedQuery`. */
  query: Loadable<{ items: Item[] }> & {
    loadMore: () => void;
    isFetchingNextPage: boolean;
    isFetchNextPageError: boolean;
  };
  /** Rows are recycled, so they must keep no state of their own. */
  renderItem: (item: Item, index: number) => ReactElement;
  /** Shown only when the list has loaded and has no rows. */
  empty: ReactNode;
  /** Scrolls with the rows. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Space between rows. */
  gap?: number;
}

/** A list that loads its next page near the end. It goes in `<Screen scroll={false}>`. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>): ReactElement {
  const { query, renderItem, empty, header, footer, gap = 10 } = props;
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(query.refetch);
  const items = hasStatus(query.error, 404) ? [] : (query.data?.items ?? []);

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => <View style={{ paddingBottom: gap }}>{renderItem(item, index)}</View>}
      onEndReached={query.loadMore}
      onEndReachedThreshold={1.5}
      // A row that arrives at the top is to be seen, not scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={{ padding: 16, paddingBottom: 32 + insets.bottom }}
      ListHeaderComponent={
        <View className={header || query.error ? 'gap-3 pb-3' : undefined}>
          {items.length > 0 && !query.isFetchNextPageError && <StaleNotice query={query} />}
          {header}
        </View>
      }
      ListEmptyComponent={<QueryView query={query}>{() => empty}</QueryView>}
      ListFooterComponent={
        <View className="gap-3">
          {query.isFetchingNextPage && <Skeleton rows={1} />}
          {query.isFetchNextPageError && (
            <Notice
              tone="bad"
              message={t('common.failed.more')}
              action={{ label: t('common.retry'), onPress: query.loadMore }}
            />
          )}
          {footer}
        </View>
      }
    />
  );
}
