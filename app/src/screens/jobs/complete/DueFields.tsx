import { newDueItemSchema, type NewDueItem } from '@tuning/core/api/dueItems';
import { formatDate, formatKm } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { Collapsible } from '../../../components/Collapsible';
import { DateField } from '../../../components/DateField';
import { Dialog } from '../../../components/Dialog';
import { Field } from '../../../components/Field';
import { input } from '../../../components/form/inputs';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { LinkRow } from '../../../components/LinkRow';
import { t } from '../../../i18n';
import { ItemList, type AddDialogProps } from './ItemList';
import type { CompletionForm } from './useCompletionForm';

function DueDialog({ onAdd, onClose }: AddDialogProps<NewDueItem>): ReactElement {
  const form = useSchemaForm({
    schema: newDueItemSchema,
    fields: { title: input.text(), dueDate: input.value(''), dueKm: input.odometer() },
    onSubmit: onAdd,
  });
  return (
    <Dialog
      title={t('jobs.complete.due.add')}
      dirty={form.dirty}
      onClose={onClose}
      footer={<SubmitButton form={form} write={false} label={t('jobs.complete.add')} />}
    >
      <Field label={t('jobs.complete.due.what')} {...form.text('title')} />
      <DateField optional label={t('jobs.complete.due.date')} {...form.bind('dueDate')} />
      <Field optional label={t('jobs.complete.due.km')} {...form.text('dueKm')} />
    </Dialog>
  );
}

const whenDue = ({ dueDate, dueKm }: NewDueItem): string =>
  [dueDate && formatDate(dueDate), dueKm != null && formatKm(dueKm)].filter(Boolean).join(' · ');

export function DueFields({ form }: { form: CompletionForm }): ReactElement {
  return (
    <Collapsible
      icon="bell"
      title={t('jobs.complete.due.title')}
      subtitle={t('jobs.complete.due.subtitle')}
      forceOpen={'dueItems' in form.errors}
    >
      <ItemList
        {...form.bind('dueItems')}
        addLabel={t('jobs.complete.due.add')}
        nameOf={(item) => item.title}
        renderItem={(item) => <LinkRow variant="bare" title={item.title} subtitle={whenDue(item)} />}
        renderDialog={(dialog) => <DueDialog {...dialog} />}
      />
    </Collapsible>
  );
}
