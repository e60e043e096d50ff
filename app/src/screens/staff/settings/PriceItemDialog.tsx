import {
  newPriceItemSchema,
  PRICE_CATEGORIES,
  type NewPriceItem,
  type PriceCategory,
} from '@tuning/core/api/priceItems';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ChipField } from '../../../components/ChipField';
import { Dialog } from '../../../components/Dialog';
import { Field } from '../../../components/Field';
import { input } from '../../../components/form/inputs';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { SwitchRow } from '../../../components/SwitchRow';
import { t } from '../../../i18n';
import { confirm } from '../../../store/confirm';
import { FieldRow } from '../FieldRow';

interface PriceItemDialogProps {
  /** Left out, the dialog adds one. */
  item?: NewPriceItem;
  onSave: (item: NewPriceItem) => unknown;
  onRemove: () => void;
  onClose: () => void;
}

export function PriceItemDialog({ item, onSave, onRemove, onClose }: PriceItemDialogProps): ReactElement {
  const form = useSchemaForm({
    schema: newPriceItemSchema,
    fields: {
      name: input.text(item?.name),
      priceFromCents: input.money(item?.priceFromCents),
      durationHours: input.hours(item?.durationHours),
      category: input.value<PriceCategory | ''>(item?.category ?? ''),
      description: input.text(item?.description),
      requirements: input.text(item?.requirements),
      bookable: input.value(item?.bookable ?? true),
      active: input.value(item?.active ?? true),
    },
    onSubmit: async (body) => {
      await onSave(body);
      onClose();
    },
  });

  async function remove(name: string): Promise<void> {
    const question = {
      title: t('staff.prices.removeQuestion', { name }),
      message: t('staff.prices.removeDetail'),
    };
    if (!(await confirm({ ...question, confirmLabel: t('staff.prices.remove'), danger: true }))) return;
    onRemove();
    onClose();
  }

  return (
    <Dialog
      title={t(item ? 'staff.prices.edit' : 'staff.prices.add')}
      onClose={onClose}
      dirty={form.dirty}
      footer={<SubmitButton form={form} />}
    >
      <Field label={t('staff.prices.name')} {...form.text('name')} />
      <FieldRow>
        <Field label={t('staff.prices.price')} {...form.text('priceFromCents')} />
        <Field label={t('staff.prices.duration')} {...form.text('durationHours')} />
      </FieldRow>
      <ChipField
        label={t('staff.prices.category')}
        options={PRICE_CATEGORIES.map((value) => ({ value, label: t(`booking.category.${value}`) }))}
        {...form.bind('category')}
      />
      <Field label={t('staff.prices.description')} optional multiline {...form.text('description')} />
      <Field
        label={t('staff.prices.requirements')}
        hint={t('staff.prices.requirementsHint')}
        optional
        {...form.text('requirements')}
      />
      <SwitchRow label={t('staff.prices.bookable')} {...form.bind('bookable')} />
      <SwitchRow label={t('staff.prices.active')} {...form.bind('active')} />
      {item && (
        <Button
          small
          write="quiet"
          variant="danger"
          icon="trash-alt"
          label={t('staff.prices.remove')}
          onPress={() => remove(item.name)}
        />
      )}
    </Dialog>
  );
}
