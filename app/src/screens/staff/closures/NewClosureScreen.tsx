import { closableRangeSchema, newClosureSchema, type HitBooking } from '@tuning/core/api/closures';
import type { Slot } from '@tuning/core/api/slots';
import type { Day } from '@tuning/core/days';
import { useState, type ReactElement } from 'react';
import { DateField } from '../../../components/DateField';
import { Field } from '../../../components/Field';
import { input } from '../../../components/form/inputs';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { GroupLabel } from '../../../components/Group';
import { Notice } from '../../../components/Notice';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { useClosurePreview } from '../../../hooks/staff/useSettings';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useToday } from '../../../hooks/useToday';
import { useWrite } from '../../../hooks/useWrite';
import { t } from '../../../i18n';
import { confirm } from '../../../store/confirm';
import { toast } from '../../../store/toast';
import { FieldRow } from '../FieldRow';
import { spanOfDays } from '../labels';
import { HitBookingCard } from './HitBookingCard';

function confirmChanges(days: string, bookings: { slotId: string | null }[]): Promise<boolean> {
  const cancelled = bookings.filter(({ slotId }) => slotId === null).length;
  return confirm({
    title: t('staff.closures.question', { days }),
    message: t('staff.closures.summary', { moved: bookings.length - cancelled, cancelled }),
    confirmLabel: t('staff.closures.confirm'),
  });
}

export function NewClosureScreen(): ReactElement {
  const today = useToday();
  const navigation = useAppNavigation();
  const close = useWrite('POST /staff/closures');
  const [chosen, setChosen] = useState<Record<string, Slot | null>>({});
  const targetOf = ({ id, suggestedSlot }: HitBooking): Slot | null =>
    id in chosen ? (chosen[id] ?? null) : suggestedSlot;

  const form = useSchemaForm({
    schema: newClosureSchema,
    fields: { from: input.value(''), to: input.value(''), reason: input.text() },
    onSubmit: async (closure): Promise<boolean> => {
      const days = spanOfDays(closure);
      const bookings = (preview.data ?? []).map((booking) => ({
        id: booking.id,
        slotId: targetOf(booking)?.id ?? null,
      }));
      if (bookings.length > 0 && !(await confirmChanges(days, bookings))) return false;
      await close.mutateAsync({ body: { ...closure, bookings } });
      toast(t('staff.closures.done', { days }));
      navigation.popTo('StaffClosures');
      return true;
    },
  });
  const range = { from: form.values.from, to: form.values.to };
  const complete = closableRangeSchema.safeParse(range).success && range.from >= today;
  const preview = useClosurePreview(range, complete);

  function changeFrom(from: Day): void {
    form.set('from', from);
    if (range.to < from || range.to === range.from) form.set('to', from);
  }

  return (
    <Screen
      title={t('staff.closures.add')}
      footer={<SubmitButton form={form} label={t('staff.closures.submit')} />}
    >
      <FieldRow>
        <DateField
          label={t('staff.closures.from')}
          min={today}
          {...form.bind('from')}
          onChange={changeFrom}
        />
        <DateField label={t('staff.closures.to')} min={range.from || today} {...form.bind('to')} />
      </FieldRow>
      <Field label={t('staff.reason.label')} hint={t('staff.closures.reasonHint')} {...form.text('reason')} />
      {complete && (
        <QueryView query={preview}>
          {(hit) =>
            hit.length === 0 ? (
              <Notice tone="good" message={t('staff.closures.noneHit')} />
            ) : (
              <>
                <GroupLabel>{t('staff.closures.hit', { count: hit.length })}</GroupLabel>
                {hit.map((booking) => (
                  <HitBookingCard
                    key={booking.id}
                    booking={booking}
                    closing={range}
                    target={targetOf(booking)}
                    onChange={(target) => setChosen({ ...chosen, [booking.id]: target })}
                  />
                ))}
              </>
            )
          }
        </QueryView>
      )}
    </Screen>
  );
}
