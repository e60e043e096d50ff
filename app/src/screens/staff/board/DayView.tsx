import type { BoardDay, BoardJob } from '@tuning/core/api/board';
import { formatHours } from '@tuning/core/format';
import { minutesOf, periodsOn } from '@tuning/core/openingHours';
import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import { BookingStatusBadge } from '../../../components/booking/BookingStatusBadge';
import { statusLooks } from '../../../components/booking/looks';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { StatTile, TileRow } from '../../../components/StatTile';
import { Text } from '../../../components/Text';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useWorkshop } from '../../../hooks/useWorkshop';
import { t } from '../../../i18n';
import { toneColour } from '../../../theme/tones';
import { usePalette } from '../../../theme/useTheme';
import { dotted, nameOrFormer } from '../labels';
import { partOf, timesOf } from './jobText';

interface JobProps {
  job: BoardJob;
  /** When the workshop opens and closes that day. */
  span: { from: string; to: string } | undefined;
}

/** Where the job lies in the working day. */
function TimeBar({ job, span }: JobProps): ReactElement | null {
  const palette = usePalette();
  if (!span || job.until === null) return null;
  const share = (from: string, to: string): DimensionValue =>
    `${(100 * Math.max(0, minutesOf(to) - minutesOf(from))) / (minutesOf(span.to) - minutesOf(span.from))}%`;
  const backgroundColor = toneColour(palette, statusLooks[job.status].tone);
  return (
    <View aria-hidden className="flex-row items-center gap-2">
      <Text variant="secondary">{span.from}</Text>
      <View className="h-2 flex-1 overflow-hidden rounded-full bg-line">
        <View
          className="absolute h-full rounded-full"
          style={{ left: share(span.from, job.from), right: share(job.until, span.to), backgroundColor }}
        />
      </View>
      <Text variant="secondary">{span.to}</Text>
    </View>
  );
}

function JobCard({ job, span }: JobProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Card onPress={() => navigation.navigate('StaffBooking', { bookingId: job.bookingId })}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="title" className="shrink">
          {job.serviceName}
        </Text>
        <BookingStatusBadge status={job.status} />
      </View>
      <View className="gap-0.5">
        <Text variant="strong">
          {dotted(timesOf(job), job.hours > 0 && formatHours(job.hours), partOf(job))}
        </Text>
        <Text variant="secondary">{dotted(job.carName, job.carPlate, nameOrFormer(job.customerName))}</Text>
      </View>
      <TimeBar job={job} span={span} />
    </Card>
  );
}

export function DayView({ day }: { day: BoardDay }): ReactElement {
  const { bookedHours, availableHours, requestedHours, jobs, jobCount } = day;
  const workshop = useWorkshop().data;
  const periods = workshop ? periodsOn(day.day, workshop) : [];
  const [first, last] = [periods[0], periods.at(-1)];
  const span = first && last && { from: first.from, to: last.to };
  return (
    <>
      <TileRow>
        <StatTile
          label={t('staff.board.booked')}
          value={formatHours(bookedHours)}
          tone={bookedHours > availableHours ? 'bad' : 'good'}
        />
        <StatTile label={t('staff.board.available')} value={formatHours(availableHours)} />
        <StatTile
          label={t('staff.board.pending')}
          value={formatHours(requestedHours)}
          tone={requestedHours > 0 ? 'accent' : 'neutral'}
        />
      </TileRow>
      {jobCount === 0 && (
        <EmptyState
          icon={availableHours === 0 ? 'door-closed' : 'calendar-check'}
          title={t(availableHours === 0 ? 'staff.board.closed' : 'staff.board.free')}
          message={t('staff.board.freeDetail')}
        />
      )}
      {jobs.map((job) => (
        <JobCard key={job.bookingId} job={job} span={span} />
      ))}
      {jobCount > jobs.length && (
        <Text tone="muted">{t('staff.board.more', { count: jobCount - jobs.length })}</Text>
      )}
    </>
  );
}
