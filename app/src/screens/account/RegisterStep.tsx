import { registrationSchema, type User } from '@tuning/core/api/accounts';
import { formatMoney } from '@tuning/core/format';
import { INVITEE_DISCOUNT_CENTS } from '@tuning/core/pricing';
import type { ReactElement } from 'react';
import { signOut } from '../../api/signOut';
import { Field } from '../../components/Field';
import { input } from '../../components/form/inputs';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { finishSignUp } from '../../hooks/account/useSignIn';
import { t } from '../../i18n';
import { NameField } from './NameField';
import { SignInStep } from './SignInStep';

export function RegisterStep({ user }: { user: User }): ReactElement {
  const form = useSchemaForm({
    schema: registrationSchema,
    fields: { name: input.text(user.name), referralCode: input.capitals() },
    askBeforeLeaving: false,
    onSubmit: finishSignUp,
  });

  return (
    <SignInStep
      title={t('account.register.title')}
      icon="flag-checkered"
      intro={t('account.register.intro', { email: user.email })}
      onBack={signOut}
    >
      <NameField autoFocus={user.name === ''} onSubmitEditing={form.submit} {...form.text('name')} />
      <Field
        optional
        label={t('account.register.referralCode')}
        hint={t('account.register.referralHint', { amount: formatMoney(INVITEE_DISCOUNT_CENTS) })}
        autoComplete="off"
        onSubmitEditing={form.submit}
        {...form.text('referralCode')}
      />
      <SubmitButton form={form} write={false} label={t('account.register.submit')} />
    </SignInStep>
  );
}
