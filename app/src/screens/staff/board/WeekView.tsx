import type { BoardDay, BoardJob } from '@tuning/core/api/board';
import { type Day, formatDayAs } from '@tuning/core/days';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { statusLooks } from '../../../components/booking/looks';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { t } from '../../../i18n';
import { tintClass } from '../../../theme/tones';
import { cx } from '../../../utils/cx';
import { dotted } from '../labels';
import { useWideScreen } from '../useWideScreen';
import { DayLoad } from './DayLoad';
import { partOf, timesOf } from './jobText';

const JOBS_PER_DAY = 8;

function JobBlock({ job, wide }: { job: BoardJob; wide: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const { tone, icon } = statusLooks[job.status];
  const part = partOf(job);
  return (
    <Tappable
      label={dotted(
        timesOf(job),
        part,
        job.serviceName,
        job.carName,
        job.carPlate,
        t(`booking.status.${job.status}`),
      )}
      onPress={() => navigation.navigate('StaffBooking', { bookingId: job.bookingId })}
      className={cx(
        'rounded-input px-2.5 py-2',
        tintClass[tone],
        wide ? 'gap-0.5' : 'flex-row flex-wrap items-center gap-x-3',
      )}
    >
      <View className={cx('gap-0.5', !wide && 'min-w-[6.25rem]')}>
        <View className="flex-row items-center gap-1">
          <Icon name={icon} size={10} tone={tone} />
          <Text variant="badge" tone={tone} className="shrink">
            {timesOf(job)}
          </Text>
        </View>
        {part !== null && <Text variant="secondary">{part}</Text>}
      </View>
      <View className={cx(!wide && 'shrink grow basis-[8rem]')}>
        <Text variant="row">{job.serviceName}</Text>
        <Text variant="secondary">
          {wide ? `${job.carName}\n${job.carPlate}` : dotted(job.carName, job.carPlate)}
        </Text>
      </View>
    </Tappable>
  );
}

interface DayCardProps {
  day: BoardDay;
  isToday: boolean;
  wide: boolean;
  onOpen: () => void;
}

function DayCard({ day, isToday, wide, onOpen }: DayCardProps): ReactElement {
  const idle = day.availableHours === 0 && day.jobCount === 0;
  return (
    <View
      className={cx(
        'gap-1.5 rounded-card border p-2',
        isToday ? 'border-accent' : 'border-line',
        idle ? 'bg-inset' : 'bg-panel',
        wide && (idle ? 'w-20' : 'min-h-96 flex-1'),
      )}
    >
      <Tappable
        onPress={onOpen}
        className={cx(
          'gap-x-3 gap-y-1.5 rounded-input px-1',
          wide ? 'min-h-20 pt-1' : 'flex-row flex-wrap content-center items-center',
        )}
      >
        <Text variant="title" tone={isToday ? 'accent' : 'neutral'} className={cx(!wide && 'min-w-[4.5rem]')}>
          {formatDayAs(day.day, 'ddd D')}
        </Text>
        <View className={cx(!wide && 'shrink grow basis-[8rem]')}>
          <DayLoad day={day} />
        </View>
      </Tappable>
      {day.jobs.slice(0, JOBS_PER_DAY).map((job) => (
        <JobBlock key={job.bookingId} job={job} wide={wide} />
      ))}
      {day.jobCount > JOBS_PER_DAY && (
        <Tappable onPress={onOpen} className="items-center justify-center">
          <Text variant="strong" tone="accent">
            {t('staff.board.more', { count: day.jobCount - JOBS_PER_DAY })}
          </Text>
        </Tappable>
      )}
    </View>
  );
}

interface WeekViewProps {
  week: BoardDay[];
  today: Day;
  onOpenDay: (day: Day) => void;
}

/** Days one under another on a phone, and as columns at the counter. */
export function WeekView({ week, today, onOpenDay }: WeekViewProps): ReactElement {
  const wide = useWideScreen();
  return (
    <View className={cx('gap-2', wide && 'flex-row')}>
      {week.map((day) => (
        <DayCard
          key={day.day}
          day={day}
          wide={wide}
          isToday={day.day === today}
          onOpen={() => onOpenDay(day.day)}
        />
      ))}
    </View>
  );
}
