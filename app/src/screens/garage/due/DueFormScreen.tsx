import type { Car } from '@tuning/core/api/cars';
import { newDueItemSchema, type DueItem } from '@tuning/core/api/dueItems';
import { addMonths } from '@tuning/core/days';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { DateField } from '../../../components/DateField';
import { Field } from '../../../components/Field';
import { FieldFrame } from '../../../components/FieldFrame';
import { input } from '../../../components/form/inputs';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { GroupLabel } from '../../../components/Group';
import { PickerField } from '../../../components/PickerField';
import { Screen } from '../../../components/Screen';
import { usePriceList } from '../../../hooks/booking/usePriceList';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useToday } from '../../../hooks/useToday';
import { useWrite } from '../../../hooks/useWrite';
import { t } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/types';
import { toast, toastError } from '../../../store/toast';
import { confirmRemoval } from '../confirmRemoval';
import { lastMileage } from '../mileage/ReadingDialog';
import { WithProfile } from '../WithProfile';
import { duePresets, type DuePreset } from './duePresets';

function RemoveButton({ item }: { item: DueItem }): ReactElement {
  const navigation = useAppNavigation();
  const removal = useWrite('DELETE /cars/:id/due-items/:itemId', {
    onSuccess: () => navigation.goBack(),
    onError: toastError,
  });
  async function remove(): Promise<void> {
    const agreed = await confirmRemoval(
      t('garage.due.remove'),
      t('garage.due.removeQuestion', { title: item.title }),
    );
    if (agreed) removal.mutate({ params: { id: item.carId, itemId: item.id } });
  }
  return (
    <Button
      write="quiet"
      variant="danger"
      className="mt-2"
      label={t('garage.due.remove')}
      loading={removal.isPending}
      onPress={remove}
    />
  );
}

function Presets({ onChoose }: { onChoose: (preset: DuePreset) => void }): ReactElement {
  return (
    <FieldFrame label={t('garage.due.presets.label')}>
      <View className="flex-row flex-wrap gap-x-2">
        {duePresets.map((preset) => (
          <Chip
            key={preset.name}
            icon={preset.icon}
            label={t(`garage.due.presets.${preset.name}`)}
            onPress={() => onChoose(preset)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

function DueForm({ car, item, title }: { car: Car; item: DueItem | undefined; title: string }): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const services = usePriceList().data?.filter(({ active, bookable }) => active && bookable) ?? [];
  const add = useWrite('POST /cars/:id/due-items');
  const replace = useWrite('PUT /cars/:id/due-items/:itemId');
  const form = useSchemaForm({
    schema: newDueItemSchema,
    fields: {
      title: input.text(item?.title),
      dueDate: input.value(item?.dueDate ?? ''),
      dueKm: input.odometer(item?.dueKm),
      repeatMonths: input.whole(item?.repeatMonths),
      repeatKm: input.odometer(item?.repeatKm),
      priceItemId: input.value(item?.booking.priceItemId ?? ''),
    },
    onSubmit: async (body) => {
      const { id } = car;
      await (item
        ? replace.mutateAsync({ params: { id, itemId: item.id }, body })
        : add.mutateAsync({ params: { id }, body }));
      toast(t('garage.due.saved'));
      navigation.goBack();
    },
  });

  function startFrom({ name, months, km, repeats, suits }: DuePreset): void {
    const dueKm = km && car.odometerKm !== null ? String(car.odometerKm + km) : '';
    form.set('title', t(`garage.due.presets.${name}`));
    form.set('dueDate', addMonths(today, months));
    form.set('dueKm', dueKm);
    form.set('repeatMonths', repeats ? String(months) : '');
    form.set('repeatKm', repeats && dueKm ? String(km) : '');
    form.set('priceItemId', services.find(suits)?.id ?? '');
  }

  const options = [
    { value: '', label: t('garage.due.fields.noService') },
    ...services.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <Screen title={title} footer={<SubmitButton form={form} />}>
      {!item && <Presets onChoose={startFrom} />}
      <Field label={t('garage.due.fields.title')} {...form.text('title')} />
      <PickerField label={t('garage.due.fields.service')} options={options} {...form.bind('priceItemId')} />
      <GroupLabel>{t('garage.due.fields.when')}</GroupLabel>
      <DateField optional label={t('garage.due.fields.dueDate')} {...form.bind('dueDate')} />
      <Field optional label={t('garage.due.fields.dueKm')} hint={lastMileage(car)} {...form.text('dueKm')} />
      <GroupLabel>{t('garage.due.fields.repeat')}</GroupLabel>
      <View className="flex-row flex-wrap gap-3">
        <Field
          optional
          className="grow basis-[8rem]"
          label={t('garage.due.fields.repeatMonths')}
          {...form.text('repeatMonths')}
        />
        <Field
          optional
          className="grow basis-[8rem]"
          label={t('garage.due.fields.repeatKm')}
          {...form.text('repeatKm')}
        />
      </View>
      {item && <RemoveButton item={item} />}
    </Screen>
  );
}

export function DueFormScreen({ route }: ScreenProps<'DueForm'>): ReactElement {
  const { carId, itemId } = route.params;
  const title = t(itemId ? 'garage.due.editItem' : 'garage.due.addItem');
  return (
    <WithProfile carId={carId} title={title}>
      {({ car, due }) => <DueForm car={car} item={due.find(({ id }) => id === itemId)} title={title} />}
    </WithProfile>
  );
}
