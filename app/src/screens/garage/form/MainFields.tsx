import { FUELS } from '@tuning/core/api/cars';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChipGroup } from '../../../components/Chip';
import { ChipField } from '../../../components/ChipField';
import { Field } from '../../../components/Field';
import { PickerField } from '../../../components/PickerField';
import { t } from '../../../i18n';
import { MODELS_BY_MAKE } from './makes';
import { POWER_UNITS, type CarForm, type TypedPowerUnit } from './useCarForm';

const optionsOf = (names: Iterable<string>): { value: string; label: string }[] =>
  Array.from(names, (name) => ({ value: name, label: name }));

interface MainFieldsProps {
  form: CarForm;
  unit: TypedPowerUnit;
  onUnitChange: (unit: TypedPowerUnit) => void;
}

/** The six things that every car needs. */
export function MainFields({ form, unit, onUnitChange }: MainFieldsProps): ReactElement {
  const { make, model } = form.values;
  const models = MODELS_BY_MAKE.get(make) ?? [];
  const picker = { allowCustom: true, placeholder: t('garage.form.chooseOrType') };

  function chooseMake(chosen: string): void {
    // A model that was typed is kept; one from the other make's list would now be wrong.
    if (chosen !== make && models.includes(model)) form.set('model', '');
    form.set('make', chosen);
  }

  return (
    <>
      <PickerField
        {...picker}
        label={t('garage.fields.make')}
        options={optionsOf(MODELS_BY_MAKE.keys())}
        {...form.bind('make')}
        onChange={chooseMake}
      />
      <PickerField
        {...picker}
        label={t('garage.fields.model')}
        options={optionsOf(models)}
        {...form.bind('model')}
      />
      <View className="flex-row flex-wrap gap-3">
        <Field
          className="grow basis-[6rem]"
          label={t('garage.fields.year')}
          placeholder={t('garage.form.yearExample')}
          {...form.text('year')}
        />
        <Field
          className="grow-[2] basis-[9rem]"
          label={t('garage.fields.plate')}
          placeholder={t('garage.form.plateExample')}
          {...form.text('plate')}
        />
      </View>
      <ChipField
        label={t('garage.fields.fuel')}
        options={FUELS.map((value) => ({ value, label: t(`garage.fuel.${value}`) }))}
        {...form.bind('fuel')}
      />
      <View className="flex-row flex-wrap items-start gap-x-3">
        <Field className="grow basis-[9rem]" label={t('garage.fields.stockHp')} {...form.text('stockHp')} />
        <View className="pt-[27px]">
          <ChipGroup
            label={t('garage.form.powerUnit')}
            options={POWER_UNITS.map((value) => ({ value, label: t(`garage.units.${value}`) }))}
            value={unit}
            onChange={onUnitChange}
          />
        </View>
      </View>
    </>
  );
}
