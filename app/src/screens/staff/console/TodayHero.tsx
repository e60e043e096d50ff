import type { BoardDay } from '@tuning/core/api/board';
import type { Day } from '@tuning/core/days';
import { formatWeekday } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { Hero } from '../../../components/Hero';
import { useBoard } from '../../../hooks/staff/useDiary';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { t } from '../../../i18n';
import { loadOf } from '../labels';

function headline(day: BoardDay | undefined): string {
  if (!day) return t('staff.board.title');
  return day.availableHours === 0
    ? t('staff.console.notOpen')
    : t('staff.console.booked', { load: loadOf(day) });
}

export function TodayHero({ today }: { today: Day }): ReactElement {
  const { navigate } = useAppNavigation();
  const day = useBoard(today, 1).data?.[0];
  return (
    <Hero
      icon="tools"
      eyebrow={t('staff.console.today', { day: formatWeekday(today) })}
      title={headline(day)}
      subtitle={day && t('staff.console.jobs', { count: day.jobCount })}
      onPress={() => navigate('StaffBoard', { view: 'day' })}
      actions={[
        { icon: 'calendar-week', label: t('staff.board.title'), onPress: () => navigate('StaffBoard') },
        { icon: 'search', label: t('staff.search.title'), onPress: () => navigate('StaffSearch') },
        {
          icon: 'phone-alt',
          label: t('staff.newBooking.title'),
          onPress: () => navigate('StaffSearch', { to: 'book' }),
        },
      ]}
    />
  );
}
