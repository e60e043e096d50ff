import type { PriceItem } from '@tuning/core/api/priceItems';
import { Fragment, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { GroupLabel } from '../../components/Group';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { useAvailability } from '../../hooks/booking/useAvailability';
import { usePriceList } from '../../hooks/booking/usePriceList';
import { useAppNavigation, useOpenTab } from '../../hooks/useAppNavigation';
import { useMe } from '../../hooks/useMe';
import { t } from '../../i18n';
import { matchesSearch } from '../../utils/search';
import { OfflineNote } from './OfflineNote';
import { ServiceDetails } from './ServiceDetails';
import { groupServices } from './serviceGroups';

const searchText = ({ name, category, description, requirements }: PriceItem): string =>
  [name, t(`booking.category.${category}`), description, requirements].join(' ');

function PriceRows({ items }: { items: PriceItem[] }): ReactElement {
  const { tier } = useMe();
  const openTab = useOpenTab();
  return (
    <>
      {groupServices(items).map((group) => (
        <Fragment key={group.name}>
          <GroupLabel>{t(`booking.service.group.${group.name}`)}</GroupLabel>
          {group.items.map((item) => (
            <Card key={item.id}>
              <ServiceDetails item={item} tier={tier} />
              <View className="flex-row flex-wrap items-center justify-between gap-2">
                <Badge tone="accent" label={t(`booking.category.${item.category}`)} />
                {item.bookable ? (
                  <Button
                    small
                    write="quiet"
                    icon="calendar-plus"
                    label={t('booking.prices.book')}
                    spokenLabel={t('booking.prices.bookItem', { name: item.name })}
                    onPress={() => openTab('Book', { priceItemId: item.id })}
                  />
                ) : (
                  <Text variant="secondary">{t('booking.prices.onRequest')}</Text>
                )}
              </View>
            </Card>
          ))}
        </Fragment>
      ))}
      <Text variant="secondary">{t('booking.summary.indicative')}</Text>
    </>
  );
}

export function PriceListScreen(): ReactElement {
  const navigation = useAppNavigation();
  const query = usePriceList();
  // Fetched ahead, since Book leads straight to the times.
  useAvailability();
  const [search, setSearch] = useState('');
  const askForQuote = { label: t('booking.service.quote'), onPress: () => navigation.navigate('NewQuote') };

  return (
    <Screen
      title={t('booking.prices.title')}
      top={<SearchField label={t('booking.prices.search')} value={search} onChangeText={setSearch} />}
      onRefresh={query.refetch}
    >
      <OfflineNote />
      <QueryView query={query}>
        {(items) => {
          const found = items.filter((item) => matchesSearch(searchText(item), search));
          if (found.length > 0) return <PriceRows items={found} />;
          const title =
            items.length > 0 ? t('common.picker.noMatch', { text: search.trim() }) : t('booking.prices.none');
          return (
            <EmptyState
              icon="tags"
              title={title}
              message={t('booking.service.quoteHint')}
              action={askForQuote}
            />
          );
        }}
      </QueryView>
    </Screen>
  );
}
