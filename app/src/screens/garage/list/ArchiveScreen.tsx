import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { useArchivedCars } from '../../../hooks/garage/useGarageLists';
import { t } from '../../../i18n';
import { CarCard } from './CarCard';

export function ArchiveScreen(): ReactElement {
  return (
    <Screen title={t('garage.archive.title')} scroll={false}>
      <PagedList
        query={useArchivedCars()}
        gap={12}
        renderItem={(car) => <CarCard car={car} />}
        empty={
          <EmptyState
            icon="archive"
            title={t('garage.archive.emptyTitle')}
            message={t('garage.archive.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
