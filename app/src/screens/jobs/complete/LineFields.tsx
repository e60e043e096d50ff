import { jobLineSchema, type JobLine } from '@tuning/core/api/jobs';
import { formatMoney } from '@tuning/core/format';
import { LINE_KINDS, linesTotal } from '@tuning/core/jobLines';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ChipField } from '../../../components/ChipField';
import { Collapsible } from '../../../components/Collapsible';
import { Dialog } from '../../../components/Dialog';
import { Field } from '../../../components/Field';
import { input } from '../../../components/form/inputs';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { t } from '../../../i18n';
import { LineRow } from '../LineRow';
import { ItemList, type AddDialogProps } from './ItemList';
import type { CompletionForm } from './useCompletionForm';

function LineDialog({ onAdd, onClose }: AddDialogProps<JobLine>): ReactElement {
  const form = useSchemaForm({
    schema: jobLineSchema,
    fields: {
      kind: input.value<JobLine['kind']>('part'),
      description: input.text(),
      amountCents: input.money(),
    },
    onSubmit: onAdd,
  });
  return (
    <Dialog
      title={t('jobs.complete.lines.add')}
      dirty={form.dirty}
      onClose={onClose}
      footer={<SubmitButton form={form} write={false} label={t('jobs.complete.add')} />}
    >
      <ChipField
        label={t('jobs.complete.lines.kind')}
        options={LINE_KINDS.map((value) => ({ value, label: t(`jobs.lineKinds.${value}`) }))}
        {...form.bind('kind')}
      />
      <Field label={t('jobs.complete.lines.description')} {...form.text('description')} />
      <Field
        label={t('jobs.complete.lines.amount')}
        onSubmitEditing={form.submit}
        {...form.text('amountCents')}
      />
    </Dialog>
  );
}

export function LineFields({ form }: { form: CompletionForm }): ReactElement {
  const { lines } = form.values;
  const totalCents = linesTotal(lines);
  const total = formatMoney(totalCents);
  return (
    <Collapsible
      icon="receipt"
      title={t('jobs.complete.lines.title')}
      subtitle={
        lines.length > 0
          ? t('jobs.complete.lines.summary', { count: lines.length, total })
          : t('jobs.complete.lines.subtitle')
      }
      forceOpen={'lines' in form.errors}
    >
      <ItemList
        {...form.bind('lines')}
        addLabel={t('jobs.complete.lines.add')}
        nameOf={(line) => line.description}
        renderItem={(line) => <LineRow line={line} />}
        renderDialog={(dialog) => <LineDialog {...dialog} />}
      />
      {lines.length > 0 && totalCents !== form.read.workCents && (
        <Button
          small
          variant="ghost"
          label={t('jobs.complete.lines.useTotal', { total })}
          onPress={() => form.set('workCents', input.money(totalCents).initial)}
        />
      )}
    </Collapsible>
  );
}
