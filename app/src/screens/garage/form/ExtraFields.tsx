import { GEARBOXES, MAX_CAR_NOTES } from '@tuning/core/api/cars';
import type { ReactElement } from 'react';
import { ChipField } from '../../../components/ChipField';
import { Collapsible } from '../../../components/Collapsible';
import { DateField } from '../../../components/DateField';
import { Field } from '../../../components/Field';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import type { CarForm } from './useCarForm';

const EXTRAS = [
  'nickname',
  'engine',
  'gearbox',
  'colour',
  'stockTorqueNm',
  'vin',
  'odometerKm',
  'purchaseDate',
  'notes',
];

export function ExtraFields({ form }: { form: CarForm }): ReactElement {
  const today = useToday();
  const gearbox = form.bind('gearbox');
  return (
    <Collapsible
      icon="sliders-h"
      title={t('garage.form.extras')}
      subtitle={t('garage.form.extrasHint')}
      forceOpen={EXTRAS.some((name) => name in form.errors)}
    >
      <Field label={t('garage.fields.nickname')} {...form.text('nickname')} />
      <Field
        label={t('garage.fields.engine')}
        placeholder={t('garage.form.engineExample')}
        {...form.text('engine')}
      />
      <ChipField
        label={t('garage.fields.gearbox')}
        options={GEARBOXES.map((value) => ({ value, label: t(`garage.gearbox.${value}`) }))}
        {...gearbox}
        onChange={(chosen) => gearbox.onChange(chosen === gearbox.value ? '' : chosen)}
      />
      <Field label={t('garage.fields.colour')} {...form.text('colour')} />
      <Field label={t('garage.fields.stockTorqueNm')} {...form.text('stockTorqueNm')} />
      <Field label={t('garage.fields.vin')} hint={t('garage.form.vinHint')} {...form.text('vin')} />
      <Field label={t('garage.fields.odometerKm')} {...form.text('odometerKm')} />
      <DateField
        optional
        label={t('garage.fields.purchaseDate')}
        max={today}
        {...form.bind('purchaseDate')}
      />
      <Field
        multiline
        limit={MAX_CAR_NOTES}
        label={t('garage.fields.notes')}
        hint={t('garage.form.notesHint')}
        {...form.text('notes')}
      />
    </Collapsible>
  );
}
