import type { StaffBooking } from '@tuning/core/api/staffBookings';
import { formatMoment } from '@tuning/core/format';
import { useState, type ReactElement } from 'react';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { GroupLabel } from '../../../components/Group';
import { LinkRow } from '../../../components/LinkRow';
import { QueryView } from '../../../components/QueryView';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { useStaffBookings } from '../../../hooks/staff/useDiary';
import { t } from '../../../i18n';
import { BookingSummary } from '../booking/BookingSummary';
import { NextSteps } from '../booking/NextSteps';

const SHOWN_AT_FIRST = 5;
const SHOWN_PER_TAP = 20;

function QueueCard({ booking, now }: { booking: StaffBooking; now: string }): ReactElement {
  const late = booking.status !== 'in_progress' && Date.parse(booking.start) < Date.parse(now);
  return (
    <Card outline={booking.status === 'requested' ? 'accent' : 'neutral'}>
      <BookingSummary booking={booking}>
        {late && (
          <Badge
            tone="bad"
            icon="clock"
            label={t('staff.console.late', { time: formatMoment(booking.start) })}
          />
        )}
      </BookingSummary>
      {booking.note !== null && (
        <Text tone="muted" numberOfLines={2} className="italic">
          {booking.note}
        </Text>
      )}
      <NextSteps booking={booking} inList />
    </Card>
  );
}

interface QueueSectionProps {
  status: 'requested' | 'in_progress' | 'confirmed';
  total: number;
  now: string;
}

/** The first few bookings of one status, soonest first, so that the rest of the console stays in reach. */
export function QueueSection({ status, total, now }: QueueSectionProps): ReactElement | null {
  const query = useStaffBookings({ status });
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const loaded = query.data?.items.length ?? 0;
  const count = query.hasNextPage || !query.data ? total : loaded;
  if (count === 0 && status !== 'requested') return null;

  function showMore(): void {
    if (shown + SHOWN_PER_TAP > loaded) query.loadMore();
    setShown(Math.min(shown, loaded) + SHOWN_PER_TAP);
  }

  return (
    <>
      <GroupLabel>
        {t('staff.console.section', { name: t(`staff.console.sections.${status}`), count })}
      </GroupLabel>
      <QueryView query={query} skeleton={<Skeleton rows={1} />}>
        {({ items }) =>
          items.length === 0 ? (
            <LinkRow
              icon="check"
              tone="good"
              title={t('staff.console.noRequests')}
              subtitle={t('staff.console.noRequestsDetail')}
            />
          ) : (
            items.slice(0, shown).map((booking) => <QueueCard key={booking.id} booking={booking} now={now} />)
          )
        }
      </QueryView>
      {count > shown && (
        <Button
          small
          variant="ghost"
          loading={query.isFetchingNextPage}
          label={t('staff.console.showMore', { count: count - shown })}
          onPress={showMore}
        />
      )}
    </>
  );
}
