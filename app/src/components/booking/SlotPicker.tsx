import type { Availability } from '@tuning/core/api/availability';
import { dayOfInstant, formatDayAs, type Day } from '@tuning/core/days';
import { formatMoment } from '@tuning/core/format';
import { monthOf, shiftMonth } from '@tuning/core/months';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useAvailability } from '../../hooks/booking/useAvailability';
import { useCallWorkshop } from '../../hooks/booking/useCallWorkshop';
import { t } from '../../i18n';
import { haptics } from '../../services/haptics';
import { EmptyState } from '../EmptyState';
import { GroupLabel } from '../Group';
import { Hero } from '../Hero';
import { QueryView } from '../QueryView';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';
import { MonthCalendar } from './MonthCalendar';
import { placesLeft, SlotGrid, type SlotChoice } from './SlotGrid';
import { WorkshopTimeNote } from './WorkshopTimeNote';

const REFRESH_MS = 30_000;
/** A heading, one row of slots, and the bar at the foot of the screen. */
const ROOM_FOR_SLOTS = 180;

export interface SlotPickerProps extends SlotChoice {
  /** Opens on this day and not on the first free one. */
  initialDay?: Day;
  /** Staff may use any slot of today. */
  forStaff?: boolean;
  /** What to offer on a day with no place left. */
  whenFull?: (day: Day) => ReactNode;
  /** A day was tapped whose slots lie below the edge of a small screen. */
  onSlotsOutOfView?: () => void;
}

function NoSlots({ forStaff }: { forStaff?: boolean }): ReactElement {
  const call = useCallWorkshop();
  return (
    <EmptyState
      icon="calendar-times"
      title={t('booking.picker.noneTitle')}
      message={t(forStaff ? 'booking.picker.noneForStaff' : 'booking.picker.noneMessage')}
      action={
        call && !forStaff ? { label: t('booking.picker.call'), icon: 'phone-alt', onPress: call } : undefined
      }
    />
  );
}

type DayAndSlotProps = SlotPickerProps & Pick<Availability, 'today' | 'soonest'> & { lastDay: Day };

function DayAndSlot(props: DayAndSlotProps): ReactElement {
  const { today, soonest, lastDay, initialDay = '', forStaff, whenFull, selectedId, currentId } = props;
  const firstFreeDay = soonest ? dayOfInstant(soonest.start) : today;
  const [wantedDay, setWantedDay] = useState(
    initialDay >= today && initialDay <= lastDay ? initialDay : firstFreeDay,
  );
  const [month, setMonth] = useState(monthOf(wantedDay));
  const query = useAvailability({ month, forStaff, refetchInterval: REFRESH_MS });
  // The next month is fetched ahead, so that turning the page shows it at once.
  useAvailability({ month: month < monthOf(lastDay) ? shiftMonth(month, 1) : month, forStaff });

  const days = query.data?.days;
  const shown =
    days?.find(({ day, slots }) => day === wantedDay && slots.length > 0) ??
    days?.find(({ state }) => state === 'free') ??
    days?.find(({ state }) => state === 'full');
  const onPick: SlotChoice['onPick'] = (slot) => {
    haptics.select();
    setWantedDay(dayOfInstant(slot.start));
    setMonth(monthOf(slot.start));
    props.onPick(slot);
  };

  const slotsView = useRef<View>(null);
  const { height } = useWindowDimensions();
  function showDay(day: Day): void {
    setWantedDay(day);
    slotsView.current?.measureInWindow(
      (_x, top) => top > height - ROOM_FOR_SLOTS && props.onSlotsOutOfView?.(),
    );
  }

  return (
    <View className="gap-3">
      {soonest && soonest.id !== currentId && (
        <Hero
          icon="bolt"
          eyebrow={t('booking.picker.soonest')}
          title={formatMoment(soonest.start)}
          subtitle={placesLeft(soonest)}
          onPress={() => onPick(soonest)}
        />
      )}
      <MonthCalendar
        {...{ month, days, today, lastDay }}
        selected={shown?.day}
        onSelect={showDay}
        onMonthChange={setMonth}
      />
      {days === undefined && (
        <QueryView query={query} skeleton={<Skeleton rows={1} />}>
          {() => null}
        </QueryView>
      )}
      {days && !shown && <Text tone="muted">{t('booking.picker.emptyMonth')}</Text>}
      {shown && (
        <View ref={slotsView} collapsable={false} className="gap-2.5">
          <GroupLabel>
            {t('booking.picker.dropOff', { day: formatDayAs(shown.day, 'dddd D MMMM') })}
          </GroupLabel>
          {shown.state === 'full' && whenFull?.(shown.day)}
          <SlotGrid slots={shown.slots} {...{ onPick, selectedId, currentId }} />
          <WorkshopTimeNote at={shown.slots[0]?.start} />
        </View>
      )}
    </View>
  );
}

/** "Soonest", a month of free, full and closed days, and the chosen day's slots. It loads its own data. */
export function SlotPicker(props: SlotPickerProps): ReactElement {
  const opening = useAvailability({ forStaff: props.forStaff });
  return (
    <QueryView query={opening}>
      {({ today, soonest, lastDay }) =>
        lastDay === null ? (
          <NoSlots forStaff={props.forStaff} />
        ) : (
          <DayAndSlot {...props} {...{ today, soonest, lastDay }} />
        )
      }
    </QueryView>
  );
}
