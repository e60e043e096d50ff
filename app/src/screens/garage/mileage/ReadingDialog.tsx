import type { Car } from '@tuning/core/api/cars';
import { newReadingSchema } from '@tuning/core/api/garage';
import { formatKm } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { DateField } from '../../../components/DateField';
import { Dialog } from '../../../components/Dialog';
import { Field } from '../../../components/Field';
import { input } from '../../../components/form/inputs';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { confirmMileage } from '../../../hooks/garage/confirmMileage';
import { useToday } from '../../../hooks/useToday';
import { useWrite } from '../../../hooks/useWrite';
import { t } from '../../../i18n';
import { toast } from '../../../store/toast';

export const lastMileage = ({ odometerKm }: Car): string | undefined =>
  odometerKm === null ? undefined : t('garage.odometer.last', { km: formatKm(odometerKm) });

export function ReadingDialog({ car, onClose }: { car: Car; onClose: () => void }): ReactElement {
  const today = useToday();
  const note = useWrite('POST /cars/:id/odometer');
  const form = useSchemaForm({
    schema: newReadingSchema,
    fields: { odometerKm: input.odometer(), date: input.value(today) },
    onSubmit: async (body) => {
      if (!(await confirmMileage(car.id, body))) return false;
      await note.mutateAsync({ params: { id: car.id }, body });
      toast(t('garage.odometer.saved'));
      return onClose();
    },
  });
  return (
    <Dialog
      title={t('garage.odometer.update')}
      dirty={form.dirty}
      onClose={onClose}
      footer={<SubmitButton form={form} />}
    >
      <Field
        label={t('garage.fields.odometerKm')}
        hint={lastMileage(car)}
        onSubmitEditing={form.submit}
        {...form.text('odometerKm')}
      />
      <DateField label={t('garage.fields.date')} max={today} {...form.bind('date')} />
    </Dialog>
  );
}
