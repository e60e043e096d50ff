import type { Customer } from '@tuning/core/api/customers';
import type { PriceItem } from '@tuning/core/api/priceItems';
import type { Slot } from '@tuning/core/api/slots';
import { counterBookingSchema } from '@tuning/core/api/staffBookings';
import { formatHours, formatMoment, formatMoney } from '@tuning/core/format';
import { priceWork } from '@tuning/core/pricing';
import { TIER_TERMS } from '@tuning/core/tiers';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Chip, ChipGroup } from '../../../components/Chip';
import { ChoiceBox } from '../../../components/ChoiceBox';
import { Field } from '../../../components/Field';
import { FieldFrame } from '../../../components/FieldFrame';
import { input } from '../../../components/form/inputs';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { PickerField } from '../../../components/PickerField';
import { PriceBreakdown } from '../../../components/PriceBreakdown';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { usePriceList } from '../../../hooks/booking/usePriceList';
import { askIfOverfull } from '../../../hooks/staff/askIfOverfull';
import { useCustomer } from '../../../hooks/staff/useCustomers';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useWrite } from '../../../hooks/useWrite';
import { t } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/types';
import { toast } from '../../../store/toast';
import { SlotSheet } from '../booking/SlotSheet';
import { dotted } from '../labels';
import { CarDialog } from './CarDialog';
import { CustomerCard } from './CustomerCard';

function BookingForm({ customer, services }: { customer: Customer; services: PriceItem[] }): ReactElement {
  const { id: customerId, cars } = customer;
  const navigation = useAppNavigation();
  const [open, setOpen] = useState<'car' | 'slot' | undefined>(cars.length === 0 ? 'car' : undefined);
  const [onlyCarId] = useState(cars.length === 1 ? cars[0]?.id : undefined);
  const close = (): void => setOpen(undefined);
  const [slot, setSlot] = useState<Slot>();
  const book = useWrite('POST /staff/bookings');
  const form = useSchemaForm({
    schema: counterBookingSchema,
    fields: {
      carId: input.value(onlyCarId ?? ''),
      priceItemId: input.value(''),
      slotId: input.value(''),
      note: input.text(),
    },
    toBody: (read) => ({ ...read, customerId }),
    onSubmit: async (body) => {
      const booking = await askIfOverfull((query) => book.mutateAsync({ query, body }));
      if (!booking) return false;
      toast(t('staff.newBooking.done', { time: formatMoment(booking.start) }));
      navigation.replace('StaffBooking', { bookingId: booking.id });
      return true;
    },
  });
  const service = services.find(({ id }) => id === form.values.priceItemId);
  const { discountPct } = TIER_TERMS[customer.tier];
  const slotField = { label: t('staff.newBooking.slot'), error: form.errors.slotId };

  function pick(picked: Slot): void {
    setSlot(picked);
    form.set('slotId', picked.id);
    close();
  }

  return (
    <Screen
      title={t('staff.newBooking.title')}
      footer={<SubmitButton form={form} label={t('staff.newBooking.submit')} />}
    >
      <CustomerCard customer={customer} />
      <FieldFrame label={t('staff.newBooking.car')} error={form.errors.carId}>
        <View className="items-start">
          {cars.length > 0 && (
            <View className="w-full">
              <ChipGroup
                label={t('staff.newBooking.car')}
                options={cars.map(({ id, name, plate }) => ({ value: id, label: dotted(name, plate) }))}
                {...form.bind('carId')}
              />
            </View>
          )}
          <Chip icon="plus" label={t('staff.newBooking.addCar')} onPress={() => setOpen('car')} />
        </View>
      </FieldFrame>
      <PickerField
        label={t('staff.newBooking.service')}
        options={services.map(({ id, name, priceFromCents, durationHours }) => ({
          value: id,
          label: name,
          detail: dotted(formatMoney(priceFromCents), formatHours(durationHours)),
        }))}
        {...form.bind('priceItemId')}
      />
      <FieldFrame {...slotField}>
        <ChoiceBox
          {...slotField}
          icon="calendar-alt"
          shown={slot ? formatMoment(slot.start) : ''}
          onPress={() => setOpen('slot')}
        />
      </FieldFrame>
      <Field
        label={t('staff.newBooking.note')}
        hint={t('staff.newBooking.noteHint')}
        optional
        multiline
        {...form.text('note')}
      />
      {service && (
        <Card>
          <PriceBreakdown
            price={priceWork({ workCents: service.priceFromCents, discountPct })}
            discountPct={discountPct}
          />
        </Card>
      )}
      {open === 'car' && (
        <CarDialog customerId={customerId} onAdded={(carId) => form.set('carId', carId)} onClose={close} />
      )}
      {open === 'slot' && (
        <SlotSheet title={slotField.label} selectedId={slot?.id} onPick={pick} onClose={close} />
      )}
    </Screen>
  );
}

export function NewBookingScreen({ route }: ScreenProps<'StaffNewBooking'>): ReactElement {
  const customer = useCustomer(route.params.customerId);
  const prices = usePriceList();
  if (customer.data && prices.data) {
    return <BookingForm customer={customer.data} services={prices.data.filter(({ bookable }) => bookable)} />;
  }
  return (
    <Screen title={t('staff.newBooking.title')}>
      <QueryView<unknown> query={customer.data ? prices : customer}>{() => null}</QueryView>
    </Screen>
  );
}
