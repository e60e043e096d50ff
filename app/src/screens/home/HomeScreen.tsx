import type { ReactElement } from 'react';
import { LinkRow } from '../../components/LinkRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { GroupLabel } from '../../components/Group';
import { useSelectedCar } from '../../hooks/garage/useSelectedCar';
import { useHome } from '../../hooks/home/useHome';
import { useRefreshAll } from '../../hooks/home/useRefreshAll';
import { useMe } from '../../hooks/useMe';
import { useWorkshop } from '../../hooks/useWorkshop';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { SetUpHero } from '../staff/console/SetUpHero';
import { TrackDayCard } from '../trackDays/TrackDayCard';
import { Activity } from './Activity';
import { CarFigures } from './CarFigures';
import { CarSelector } from './CarSelector';
import { ClubTiles } from './ClubTiles';
import { HomeHeader } from './HomeHeader';
import { DueNotice, UpdatesHint } from './Notices';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const me = useMe();
  const home = useHome();
  const workshop = useWorkshop().data;
  const { car, cars } = useSelectedCar();
  const trackDay = home.data?.nextTrackDay;

  return (
    <Screen onRefresh={useRefreshAll()}>
      <HomeHeader me={me} />
      {me.isStaff && workshop?.setUp === false && <SetUpHero />}
      {me.isStaff && (
        <LinkRow
          icon="clipboard-list"
          title={t('home.console.title')}
          subtitle={t('home.console.detail')}
          onPress={() => navigation.navigate('StaffConsole')}
        />
      )}
      <CarSelector selected={car} cars={cars} />
      {car?.nextDue && <DueNotice item={car.nextDue} />}
      <QueryView query={home} skeleton={<Skeleton rows={2} />}>
        {(data) => <Activity home={data} carId={car?.id} />}
      </QueryView>
      <ClubTiles me={me} />
      {car && <CarFigures car={car} />}
      <UpdatesHint />
      {trackDay && (
        <>
          <GroupLabel>{t('home.trackDays.next')}</GroupLabel>
          <TrackDayCard
            trackDay={trackDay}
            onPress={() => navigation.navigate('TrackDay', { trackDayId: trackDay.id })}
          />
        </>
      )}
    </Screen>
  );
}
