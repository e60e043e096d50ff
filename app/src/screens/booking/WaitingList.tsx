import type { WaitlistEntry } from '@tuning/core/api/waitlist';
import { formatDayAs } from '@tuning/core/days';
import { formatTime } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DateTile } from '../../components/DateTile';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryView, type Loadable } from '../../components/QueryView';
import { Text } from '../../components/Text';
import { useLeaveWaitlist } from '../../hooks/booking/useWaitlist';
import { useOpenTab } from '../../hooks/useAppNavigation';
import { t } from '../../i18n';

function WaitingCard({
  entry: { id, day, carId, priceItemId, freeSlot },
}: {
  entry: WaitlistEntry;
}): ReactElement {
  const openTab = useOpenTab();
  const leave = useLeaveWaitlist();
  const name = formatDayAs(day, 'dddd D MMMM');
  const known = { day, carId: carId ?? undefined, priceItemId: priceItemId ?? undefined };
  return (
    <Card outline={freeSlot ? 'good' : 'neutral'}>
      <View className="flex-row items-center gap-3">
        <DateTile at={day} tone={freeSlot ? 'good' : 'neutral'} />
        <View className="flex-1 gap-0.5">
          <Text variant="row">{name}</Text>
          <Text variant="secondary" tone={freeSlot ? 'good' : 'muted'}>
            {t(freeSlot ? 'booking.waitlist.free' : 'booking.waitlist.promise')}
          </Text>
        </View>
        <IconButton
          write
          icon="times"
          tone="muted"
          label={t('booking.waitlist.leaveDay', { day: name })}
          disabled={leave.isPending}
          onPress={() => leave.mutate({ params: { id } })}
        />
      </View>
      {freeSlot && (
        <Button
          small
          write
          label={t('booking.waitlist.book', { time: formatTime(freeSlot.start) })}
          onPress={() => openTab('Book', { ...known, slotId: freeSlot.id })}
        />
      )}
    </Card>
  );
}

export function WaitingList({ query }: { query: Loadable<WaitlistEntry[]> }): ReactElement {
  return (
    <QueryView query={query}>
      {(entries) =>
        entries.length === 0 ? (
          <EmptyState
            icon="bell"
            title={t('booking.waitlist.noneTitle')}
            message={t('booking.waitlist.noneMessage')}
          />
        ) : (
          entries.map((entry) => <WaitingCard key={entry.id} entry={entry} />)
        )
      }
    </QueryView>
  );
}
