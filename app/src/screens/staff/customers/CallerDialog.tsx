import { callerSchema, type Customer } from '@tuning/core/api/customers';
import type { ReactElement } from 'react';
import { Dialog } from '../../../components/Dialog';
import { Field } from '../../../components/Field';
import { input } from '../../../components/form/inputs';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { useWrite } from '../../../hooks/useWrite';
import { t } from '../../../i18n';

interface CallerDialogProps {
  /** Left out, the dialog adds one. */
  caller?: Customer;
  onSaved?: (caller: Customer) => void;
  onClose: () => void;
}

export function CallerDialog({ caller, onSaved, onClose }: CallerDialogProps): ReactElement {
  const add = useWrite('POST /staff/customers');
  const edit = useWrite('PATCH /staff/customers/:id');
  const form = useSchemaForm({
    schema: callerSchema,
    fields: {
      name: input.text(caller?.name),
      phone: input.phone(caller?.phone),
      email: input.email(caller?.email),
    },
    toBody: ({ email, ...rest }) => ({ ...rest, email: email?.trim() || null }),
    onSubmit: async (body) => {
      const saved = await (caller
        ? edit.mutateAsync({ params: { id: caller.id }, body })
        : add.mutateAsync({ body }));
      onClose();
      onSaved?.(saved);
    },
  });
  return (
    <Dialog
      title={t(caller ? 'staff.caller.edit' : 'staff.caller.add')}
      onClose={onClose}
      dirty={form.dirty}
      footer={<SubmitButton form={form} label={t(caller ? 'common.save' : 'staff.caller.next')} />}
    >
      <Field label={t('staff.caller.name')} autoCapitalize="words" {...form.text('name')} />
      <Field label={t('staff.caller.phone')} optional {...form.text('phone')} />
      <Field
        label={t('staff.caller.email')}
        hint={t('staff.caller.emailHint')}
        optional
        {...form.text('email')}
      />
    </Dialog>
  );
}
