import type { ReactElement } from 'react';
import { ApiError } from '../../api/errors';
import { Notice } from '../../components/Notice';
import { t } from '../../i18n';

export function SignInFailure({
  error,
  onRetry,
}: {
  error: Error | null;
  onRetry?: () => void;
}): ReactElement | null {
  if (!error) return null;
  // What a provider's library throws is written for developers.
  const message = error instanceof ApiError ? error.message : t('account.welcome.providerFailed');
  return (
    <Notice tone="bad" message={message} action={onRetry && { label: t('common.retry'), onPress: onRetry }} />
  );
}
