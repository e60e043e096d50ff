import { day as daySchema } from '@tuning/core/api/fields';
import type { Slot } from '@tuning/core/api/slots';
import { type Day, formatDayAs } from '@tuning/core/days';
import { formatHours, formatTime } from '@tuning/core/format';
import { useState, type ReactElement } from 'react';
import { Badge } from '../../../components/Badge';
import { WorkshopTimeNote } from '../../../components/booking/WorkshopTimeNote';
import { Button } from '../../../components/Button';
import { DateField } from '../../../components/DateField';
import { EmptyState } from '../../../components/EmptyState';
import { Group } from '../../../components/Group';
import { LinkRow } from '../../../components/LinkRow';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { useSlotsOn } from '../../../hooks/staff/useSettings';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { DayStepper } from '../DayStepper';
import { dotted } from '../labels';
import { SlotDialog } from './SlotDialog';

function SlotRow({ slot, onPress }: { slot: Slot; onPress: () => void }): ReactElement {
  const { booked, capacity, closed } = slot;
  const full = booked >= capacity && <Badge tone="accent" label={t('booking.picker.state.full')} />;
  return (
    <LinkRow
      variant="row"
      icon="clock"
      tone={slot.bookable ? 'good' : 'neutral'}
      title={formatTime(slot.start)}
      subtitle={dotted(formatHours(slot.durationHours), t('staff.slots.taken', { booked, capacity }))}
      trailing={closed ? <Badge tone="bad" label={t('staff.board.closed')} /> : full}
      onPress={onPress}
    />
  );
}

export function SlotsScreen(): ReactElement {
  const today = useToday();
  // A date is incomplete while it is being typed.
  const [typed = today, setTyped] = useState<Day>();
  const day = daySchema.safeParse(typed).data ?? today;
  const [editor, setEditor] = useState<{ slot?: Slot }>();
  const query = useSlotsOn(day);
  return (
    <Screen
      title={t('staff.slots.title')}
      onRefresh={query.refetch}
      footer={<Button write icon="plus" label={t('staff.slots.add')} onPress={() => setEditor({})} />}
    >
      <DateField label={t('staff.slots.goTo')} value={typed} onChange={setTyped} />
      <DayStepper
        title={formatDayAs(day, 'dddd D MMMM')}
        step="day"
        day={day}
        today={today}
        onChange={setTyped}
      />
      <QueryView query={query}>
        {(slots) =>
          slots.length === 0 ? (
            <EmptyState
              icon="clock"
              title={t('staff.slots.noneTitle')}
              message={t('staff.slots.noneMessage')}
            />
          ) : (
            <Group>
              {slots.map((slot) => (
                <SlotRow key={slot.id} slot={slot} onPress={() => setEditor({ slot })} />
              ))}
            </Group>
          )
        }
      </QueryView>
      <WorkshopTimeNote at={query.data?.[0]?.start} />
      {editor && (
        <SlotDialog slot={editor.slot} day={day} onSaved={setTyped} onClose={() => setEditor(undefined)} />
      )}
    </Screen>
  );
}
