import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useTrackDays } from '../../hooks/home/useTrackDays';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { TrackDayCard } from './TrackDayCard';

export function TrackDaysScreen({ navigation }: ScreenProps<'TrackDays'>): ReactElement {
  return (
    <Screen title={t('home.trackDays.title')} width="list" scroll={false}>
      <PagedList
        query={useTrackDays()}
        renderItem={(trackDay) => (
          <TrackDayCard
            trackDay={trackDay}
            onPress={() => navigation.navigate('TrackDay', { trackDayId: trackDay.id })}
          />
        )}
        empty={
          <EmptyState
            icon="flag-checkered"
            title={t('home.trackDays.empty')}
            message={t('home.trackDays.emptyDetail')}
          />
        }
      />
    </Screen>
  );
}
