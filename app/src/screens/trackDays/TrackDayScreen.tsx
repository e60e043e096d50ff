import type { TrackDay } from '@tuning/core/api/trackDays';
import { differsFromDeviceTime, formatDate, formatTime, formatWeekday } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card, SectionCard } from '../../components/Card';
import { Hero } from '../../components/Hero';
import { KeyValue } from '../../components/KeyValue';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useInterest, useTrackDay } from '../../hooks/home/useTrackDays';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { priceOf } from './TrackDayCard';

function Details({ trackDay }: { trackDay: TrackDay }): ReactElement {
  const { date, description } = trackDay;
  const time = formatTime(date);
  return (
    <>
      <Hero icon="flag-checkered" eyebrow={formatWeekday(date)} title={trackDay.title} />
      {trackDay.over && <Notice tone="neutral" icon="history" message={t('home.trackDays.ended')} />}
      {!trackDay.over && trackDay.interested && (
        <Notice tone="good" message={t('home.trackDays.registered')} />
      )}
      <Card>
        <KeyValue label={t('home.trackDays.circuit')} value={trackDay.circuit} />
        <KeyValue label={t('home.trackDays.date')} value={formatDate(date)} />
        <KeyValue
          label={t('home.trackDays.time')}
          value={differsFromDeviceTime(date) ? t('home.trackDays.workshopTime', { time }) : time}
        />
        <KeyValue
          label={t('home.trackDays.places')}
          value={t('home.trackDays.placesOf', { left: trackDay.placesLeft, total: trackDay.placesTotal })}
        />
        <KeyValue strong tone="accent" label={t('home.trackDays.price')} value={priceOf(trackDay)} />
      </Card>
      {description !== '' && (
        <SectionCard title={t('home.trackDays.about')}>
          <Text>{description}</Text>
        </SectionCard>
      )}
    </>
  );
}

function InterestButton({ trackDay }: { trackDay: TrackDay }): ReactElement {
  const { toggle, saving } = useInterest(trackDay);
  const { interested } = trackDay;
  return (
    <>
      {!interested && (
        <Text variant="secondary" className="text-center">
          {t('home.trackDays.noPayment')}
        </Text>
      )}
      <Button
        write
        label={t(interested ? 'home.trackDays.withdraw' : 'home.trackDays.register')}
        variant={interested ? 'secondary' : 'primary'}
        loading={saving}
        onPress={toggle}
      />
    </>
  );
}

export function TrackDayScreen({ route }: ScreenProps<'TrackDay'>): ReactElement {
  const query = useTrackDay(route.params.trackDayId);
  const open = query.data?.over === false && query.error?.status !== 404 && query.data;
  return (
    <Screen
      title={t('home.trackDays.one')}
      onRefresh={query.refetch}
      footer={open && <InterestButton trackDay={open} />}
    >
      <QueryView query={query}>{(trackDay) => <Details trackDay={trackDay} />}</QueryView>
    </Screen>
  );
}
