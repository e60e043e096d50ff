import { personName, profileEditSchema, type User } from '@tuning/core/api/accounts';
import type { ReactElement } from 'react';
import { Field } from '../../components/Field';
import { input } from '../../components/form/inputs';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { GroupLabel } from '../../components/Group';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n';
import { toast } from '../../store/toast';
import { NameField } from './NameField';

// The route takes any subset, but this form always sends the name, so an emptied one is an error.
const schema = profileEditSchema.extend({ name: personName });

export function DetailsForm({ me }: { me: User }): ReactElement {
  const save = useWrite('PATCH /me', { onSuccess: () => toast(t('account.profile.saved')) });
  const form = useSchemaForm({
    schema,
    fields: { name: input.text(me.name), phone: input.phone(me.phone) },
    onSubmit: (body) => save.mutateAsync({ body }),
  });

  return (
    <>
      <GroupLabel>{t('account.profile.details')}</GroupLabel>
      <NameField onSubmitEditing={form.submit} {...form.text('name')} />
      <Field
        optional
        label={t('account.profile.phone')}
        hint={t('account.profile.phoneHint')}
        autoComplete="tel"
        onSubmitEditing={form.submit}
        {...form.text('phone')}
      />
      {form.dirty && <SubmitButton form={form} />}
    </>
  );
}
