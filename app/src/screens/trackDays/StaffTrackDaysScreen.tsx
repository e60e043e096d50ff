import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useAllTrackDays } from '../../hooks/home/useTrackDays';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { TrackDayCard } from './TrackDayCard';

export function StaffTrackDaysScreen({ navigation }: ScreenProps<'StaffTrackDays'>): ReactElement {
  return (
    <Screen
      title={t('home.trackDays.title')}
      width="list"
      scroll={false}
      footer={
        <Button
          write
          icon="plus"
          label={t('home.trackDayEditor.add')}
          onPress={() => navigation.navigate('StaffTrackDayForm')}
        />
      }
    >
      <PagedList
        query={useAllTrackDays()}
        renderItem={(trackDay) => (
          <TrackDayCard
            forStaff
            trackDay={trackDay}
            onPress={() => navigation.navigate('StaffTrackDay', { trackDayId: trackDay.id })}
          />
        )}
        empty={
          <EmptyState
            icon="flag-checkered"
            title={t('home.trackDays.empty')}
            message={t('home.trackDayEditor.emptyDetail')}
          />
        }
      />
    </Screen>
  );
}
