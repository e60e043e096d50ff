import { codeRequestSchema } from '@tuning/core/api/accounts';
import type { ReactElement } from 'react';
import { Field } from '../../components/Field';
import { input } from '../../components/form/inputs';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { requestCode } from '../../hooks/account/useSignIn';
import { t } from '../../i18n';
import { SignInStep } from './SignInStep';

interface EmailStepProps {
  email: string;
  /** A provider sign-in waits for this address. */
  linking: boolean;
  onSent: (email: string) => void;
  onBack: () => void;
}

export function EmailStep({ email, linking, onSent, onBack }: EmailStepProps): ReactElement {
  const form = useSchemaForm({
    schema: codeRequestSchema,
    fields: { email: input.email(email) },
    askBeforeLeaving: false,
    onSubmit: async (body) => {
      await requestCode(body.email);
      onSent(body.email);
    },
  });

  return (
    <SignInStep
      title={t('account.email.title')}
      icon="envelope"
      intro={t(linking ? 'account.email.confirmIntro' : 'account.email.intro')}
      onBack={onBack}
    >
      <Field
        autoFocus
        label={t('account.email.label')}
        placeholder={t('account.email.placeholder')}
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={form.submit}
        {...form.text('email')}
      />
      <SubmitButton form={form} write={false} label={t('account.email.send')} />
    </SignInStep>
  );
}
