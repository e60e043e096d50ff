import { newSlotSchema, type Slot } from '@tuning/core/api/slots';
import { type Day, dayOfInstant } from '@tuning/core/days';
import { formatTime } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { DateField, TimeField } from '../../../components/DateField';
import { Dialog } from '../../../components/Dialog';
import { Field } from '../../../components/Field';
import { input } from '../../../components/form/inputs';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { useWrite } from '../../../hooks/useWrite';
import { t } from '../../../i18n';
import { toast, toastError } from '../../../store/toast';
import { FieldRow } from '../FieldRow';

interface SlotDialogProps {
  /** Left out, the dialog adds one on `day`. */
  slot?: Slot;
  day: Day;
  onSaved: (day: Day) => void;
  onClose: () => void;
}

export function SlotDialog({ slot, day, onSaved, onClose }: SlotDialogProps): ReactElement {
  const add = useWrite('POST /staff/slots');
  const edit = useWrite('PATCH /staff/slots/:id');
  const remove = useWrite('DELETE /staff/slots/:id', {
    onSuccess: () => {
      onClose();
      toast(t('staff.slots.removed'));
    },
    onError: toastError,
  });
  const form = useSchemaForm({
    schema: newSlotSchema,
    fields: {
      day: input.value(day),
      start: input.value(slot ? formatTime(slot.start) : '09:00'),
      durationHours: input.hours(slot?.durationHours ?? 1),
      capacity: input.whole(slot?.capacity ?? 1),
    },
    toBody: ({ day: date, start, ...rest }) => ({ ...rest, start: `${date}T${start}` }),
    onSubmit: async (body) => {
      const saved = await (slot
        ? edit.mutateAsync({ params: { id: slot.id }, body })
        : add.mutateAsync({ body }));
      onClose();
      onSaved(dayOfInstant(saved.start));
      toast(t('staff.slots.saved'));
    },
  });
  const start = form.bind('start');
  const date = form.bind('day');

  // The server names `start` for a fault in either, so a new day must clear that message too.
  function changeDay(chosen: Day): void {
    date.onChange(chosen);
    start.onChange(start.value);
  }

  return (
    <Dialog
      title={t(slot ? 'staff.slots.edit' : 'staff.slots.add')}
      onClose={onClose}
      dirty={form.dirty}
      footer={<SubmitButton form={form} />}
    >
      <DateField label={t('staff.slots.day')} {...date} onChange={changeDay} />
      <TimeField label={t('staff.slots.start')} {...start} />
      <FieldRow>
        <Field label={t('staff.slots.length')} {...form.text('durationHours')} />
        <Field label={t('staff.slots.places')} {...form.text('capacity')} />
      </FieldRow>
      {slot && (
        <Button
          small
          write="quiet"
          variant="danger"
          icon="trash-alt"
          label={t('staff.slots.remove')}
          loading={remove.isPending}
          onPress={() => remove.mutate({ params: { id: slot.id } })}
        />
      )}
    </Dialog>
  );
}
