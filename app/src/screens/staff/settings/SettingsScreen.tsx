import { setUpSchema, type SavedSettings } from '@tuning/core/api/workshopSettings';
import { SLOT_HORIZON_DAYS } from '@tuning/core/weeklySlots';
import { useState, type ReactElement } from 'react';
import { SectionCard } from '../../../components/Card';
import { Field } from '../../../components/Field';
import { input } from '../../../components/form/inputs';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useAllPriceItems, useSettings } from '../../../hooks/staff/useSettings';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useWrite } from '../../../hooks/useWrite';
import { t } from '../../../i18n';
import { toast } from '../../../store/toast';
import { toPeriods, toShifts } from './shifts';
import { ShiftsField } from './ShiftsField';
import { StarterPrices } from './StarterPrices';
import { starterPriceItems, starterSettings } from './starters';

interface SettingsFormProps {
  /** Null at first-run set-up. */
  saved: SavedSettings | null;
  hasPrices: boolean;
}

function SettingsForm({ saved, hasPrices }: SettingsFormProps): ReactElement {
  const navigation = useAppNavigation();
  const setUp = useWrite('POST /staff/set-up');
  const edit = useWrite('PATCH /staff/workshop');
  const offersPrices = !saved && !hasPrices;
  const [starterPrices] = useState(offersPrices ? starterPriceItems : []);
  const shown = saved ?? starterSettings;
  const form = useSchemaForm({
    schema: setUpSchema,
    fields: {
      name: input.text(shown.name),
      address: input.text(shown.address),
      phone: input.phone(shown.phone),
      hours: input.value(toShifts(shown.hours)),
      slotHours: input.hours(shown.slotHours),
      placesPerSlot: input.whole(shown.placesPerSlot),
      bays: input.whole(shown.bays),
      priceItems: input.value(starterPrices),
    },
    toBody: ({ hours = [], ...rest }) => ({ ...rest, hours: toPeriods(hours) }),
    onSubmit: async ({ priceItems, ...body }) => {
      await (saved ? edit.mutateAsync({ body }) : setUp.mutateAsync({ body: { ...body, priceItems } }));
      toast(t(saved ? 'staff.settings.saved' : 'staff.settings.opened'));
      navigation.popTo('StaffConsole');
    },
  });

  return (
    <Screen
      title={t(saved ? 'staff.settings.title' : 'staff.console.setUp.title')}
      // The hours have no text field to move the focus to, so their fault is repeated by the button.
      footer={
        <SubmitButton
          form={{ ...form, error: form.error ?? form.errors.hours }}
          label={t(saved ? 'common.save' : 'staff.settings.open')}
        />
      }
    >
      <SectionCard title={t('staff.settings.details')}>
        <Field label={t('staff.settings.name')} autoCapitalize="words" {...form.text('name')} />
        <Field label={t('staff.settings.address')} optional {...form.text('address')} />
        <Field label={t('staff.settings.phone')} optional {...form.text('phone')} />
      </SectionCard>
      <SectionCard title={t('staff.settings.hours')}>
        <Text variant="secondary">{t('staff.settings.hoursNote', { days: SLOT_HORIZON_DAYS })}</Text>
        <ShiftsField {...form.bind('hours')} />
      </SectionCard>
      <SectionCard title={t('staff.settings.capacity')}>
        <Field
          label={t('staff.settings.slotHours')}
          hint={t('staff.settings.slotHoursHint')}
          {...form.text('slotHours')}
        />
        <Field
          label={t('staff.settings.places')}
          hint={t('staff.settings.placesHint')}
          {...form.text('placesPerSlot')}
        />
        <Field label={t('staff.settings.bays')} hint={t('staff.settings.baysHint')} {...form.text('bays')} />
      </SectionCard>
      {offersPrices && <StarterPrices {...form.bind('priceItems')} />}
    </Screen>
  );
}

/** First-run set-up, and afterwards the same form for editing. */
export function SettingsScreen(): ReactElement {
  const settings = useSettings();
  const prices = useAllPriceItems();
  if (settings.data !== undefined && prices.data)
    return <SettingsForm saved={settings.data} hasPrices={prices.data.length > 0} />;
  return (
    <Screen title={t('staff.settings.title')}>
      <QueryView<unknown> query={prices.data ? settings : prices}>{() => null}</QueryView>
    </Screen>
  );
}
