import { day as daySchema } from '@tuning/core/api/fields';
import { addDays, formatDayAs, weekdayOf } from '@tuning/core/days';
import type { ReactElement } from 'react';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Segmented } from '../../../components/Segmented';
import { useBoard } from '../../../hooks/staff/useDiary';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/types';
import { DayStepper } from '../DayStepper';
import { spanOfDays } from '../labels';
import { DayView } from './DayView';
import { WeekView } from './WeekView';

const VIEWS = ['day', 'week'] as const;

export function BoardScreen({ route, navigation }: ScreenProps<'StaffBoard'>): ReactElement {
  const today = useToday();
  const day = daySchema.safeParse(route.params?.day).data ?? today;
  const view = route.params?.view === 'day' ? 'day' : 'week';
  const monday = addDays(day, 1 - weekdayOf(day));
  // A day is read from its week, so switching views and most steps need no request.
  const query = useBoard(monday, 7);

  const controls = (
    <>
      <Segmented
        label={t('staff.board.view')}
        options={VIEWS.map((value) => ({ value, label: t(`staff.board.views.${value}`) }))}
        value={view}
        onChange={(chosen) => navigation.setParams({ view: chosen })}
      />
      <DayStepper
        title={
          view === 'day'
            ? formatDayAs(day, 'dddd D MMMM')
            : spanOfDays({ from: monday, to: addDays(monday, 6) })
        }
        step={view}
        day={day}
        today={today}
        onChange={(chosen) => navigation.setParams({ day: chosen })}
      />
    </>
  );

  return (
    <Screen title={t('staff.board.title')} width="list" top={controls} onRefresh={query.refetch}>
      <QueryView query={query}>
        {(week) => {
          const shown = week.find((each) => each.day === day);
          if (view === 'day' && shown) return <DayView day={shown} />;
          return (
            <WeekView
              week={week}
              today={today}
              onOpenDay={(chosen) => navigation.setParams({ view: 'day', day: chosen })}
            />
          );
        }}
      </QueryView>
    </Screen>
  );
}
