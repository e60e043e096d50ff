import type { Car } from '@tuning/core/api/cars';
import { formatNumber } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { Group } from '../../../components/Group';
import { IconButton } from '../../../components/IconButton';
import { LinkRow } from '../../../components/LinkRow';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { StatTile, TileRow } from '../../../components/StatTile';
import { useCars } from '../../../hooks/garage/useCars';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { t } from '../../../i18n';
import { hpChange } from '../../../utils/carText';
import { CarCard } from './CarCard';

function Totals({ cars }: { cars: Car[] }): ReactElement {
  const power = cars.reduce((sum, { currentHp }) => sum + currentHp, 0);
  const gain = power - cars.reduce((sum, { stockHp }) => sum + stockHp, 0);
  return (
    <TileRow>
      <StatTile label={t('garage.list.cars')} value={formatNumber(cars.length)} />
      <StatTile
        label={t('garage.list.power')}
        value={t('garage.hp', { value: formatNumber(power) })}
        tone="accent"
      />
      <StatTile label={t('garage.list.gained')} value={hpChange(gain)} tone={gain > 0 ? 'good' : 'neutral'} />
    </TileRow>
  );
}

function OtherCars(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Group>
      <LinkRow
        variant="row"
        icon="key"
        title={t('garage.takeOver.title')}
        subtitle={t('garage.list.takeOverHint')}
        onPress={() => navigation.navigate('TakeOver')}
      />
      <LinkRow
        variant="row"
        icon="archive"
        tone="neutral"
        title={t('garage.archive.title')}
        subtitle={t('garage.list.archiveHint')}
        onPress={() => navigation.navigate('CarArchive')}
      />
    </Group>
  );
}

export function GarageScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { data: cars, error, refetch } = useCars();
  const add = { label: t('garage.list.add'), onPress: () => navigation.navigate('CarForm') };
  return (
    <Screen
      title={t('garage.title')}
      scroll={false}
      actions={
        Boolean(cars?.length) && <IconButton icon="plus" tone="accent" className="bg-accent/15" {...add} />
      }
    >
      <PagedList
        query={{
          data: cars && { items: cars },
          error,
          refetch,
          loadMore: () => undefined,
          isFetchingNextPage: false,
          isFetchNextPageError: false,
        }}
        gap={12}
        header={cars && cars.length > 1 && <Totals cars={cars} />}
        renderItem={(car) => <CarCard car={car} />}
        empty={
          <EmptyState
            icon="car-side"
            title={t('garage.list.emptyTitle')}
            message={t('garage.list.emptyMessage')}
            action={{ icon: 'plus', ...add }}
          />
        }
        footer={cars && <OtherCars />}
      />
    </Screen>
  );
}
