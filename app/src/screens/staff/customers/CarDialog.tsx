import { FUELS, type Fuel } from '@tuning/core/api/cars';
import { callerCarSchema } from '@tuning/core/api/customers';
import type { ReactElement } from 'react';
import { ChipField } from '../../../components/ChipField';
import { Dialog } from '../../../components/Dialog';
import { Field } from '../../../components/Field';
import { input } from '../../../components/form/inputs';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { useWrite } from '../../../hooks/useWrite';
import { t } from '../../../i18n';
import { FieldRow } from '../FieldRow';

interface CarDialogProps {
  customerId: string;
  onAdded: (carId: string) => void;
  onClose: () => void;
}

export function CarDialog({ customerId, onAdded, onClose }: CarDialogProps): ReactElement {
  const add = useWrite('POST /staff/customers/:id/cars');
  const form = useSchemaForm({
    schema: callerCarSchema,
    fields: {
      make: input.text(),
      model: input.text(),
      plate: input.capitals(),
      year: input.whole(),
      stockHp: input.power(),
      fuel: input.value<Fuel>('petrol'),
    },
    onSubmit: async (body) => {
      onAdded((await add.mutateAsync({ params: { id: customerId }, body })).id);
      onClose();
    },
  });
  return (
    <Dialog
      title={t('staff.newBooking.addCar')}
      onClose={onClose}
      dirty={form.dirty}
      footer={<SubmitButton form={form} />}
    >
      <FieldRow>
        <Field label={t('staff.car.make')} autoCapitalize="words" {...form.text('make')} />
        <Field label={t('staff.car.model')} autoCapitalize="words" {...form.text('model')} />
      </FieldRow>
      <Field label={t('staff.car.plate')} {...form.text('plate')} />
      <FieldRow>
        <Field label={t('staff.car.year')} {...form.text('year')} />
        <Field label={t('staff.car.stockHp')} {...form.text('stockHp')} />
      </FieldRow>
      <ChipField
        label={t('staff.car.fuel')}
        options={FUELS.map((value) => ({ value, label: t(`garage.fuel.${value}`) }))}
        {...form.bind('fuel')}
      />
    </Dialog>
  );
}
