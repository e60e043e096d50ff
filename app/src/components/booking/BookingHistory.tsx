import type { BookingEvent } from '@tuning/core/api/bookings';
import { formatMoment } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n';
import { SectionCard } from '../Card';
import { IconDisc } from '../Icon';
import { Text } from '../Text';
import { statusLooks } from './looks';

const looks = { ...statusLooks, moved: { tone: 'info', icon: 'exchange-alt' } } as const;

interface EventRowProps {
  event: BookingEvent;
  forStaff: boolean;
  last: boolean;
}

function EventRow({ event, forStaff, last }: EventRowProps): ReactElement {
  const { kind, by, byName, detail, createdAt } = event;
  const who = byName ?? t(`booking.history.by.${by === 'customer' && !forStaff ? 'you' : by}`);
  return (
    <View accessible role="listitem" className="flex-row gap-3">
      <View className="items-center">
        <IconDisc name={looks[kind].icon} tone={looks[kind].tone} size={28} />
        {!last && <View className="my-1 w-px flex-1 bg-line" />}
      </View>
      <View className={last ? 'flex-1' : 'flex-1 pb-4'}>
        <Text variant="row">
          {kind === 'moved' ? t('booking.history.moved') : t(`booking.status.${kind}`)}
        </Text>
        {detail ? (
          <Text>{kind === 'moved' ? t('booking.history.movedFrom', { time: detail }) : detail}</Text>
        ) : null}
        <Text variant="secondary">{t('booking.history.line', { time: formatMoment(createdAt), who })}</Text>
      </View>
    </View>
  );
}

interface BookingHistoryProps {
  history: BookingEvent[];
  forStaff?: boolean;
}

/** What happened to a booking and who did it, oldest first. */
export function BookingHistory({ history, forStaff = false }: BookingHistoryProps): ReactElement {
  return (
    <SectionCard title={t('booking.history.title')}>
      <View role="list">
        {history.map((event, index) => (
          <EventRow key={event.id} event={event} forStaff={forStaff} last={index === history.length - 1} />
        ))}
      </View>
    </SectionCard>
  );
}
