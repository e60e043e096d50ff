import type { ReactElement } from 'react';
import { hasStatus } from '../api/errors';
import { useOnline } from '../hooks/useOnline';
import { t } from '../i18n';
import { EmptyState } from './EmptyState';

export function OfflineState(): ReactElement {
  return (
    <EmptyState
      icon="plane"
      tone="neutral"
      title={t('common.offline.title')}
      message={t('common.offline.message')}
    />
  );
}

interface FailedStateProps {
  error: Error;
  onRetry: () => void;
}

export function FailedState({ error, onRetry }: FailedStateProps): ReactElement {
  const online = useOnline();
  const { message } = error;
  if (hasStatus(error, 404)) {
    return (
      <EmptyState
        icon="search"
        tone="neutral"
        title={t('common.failed.missingTitle')}
        message={t('common.failed.missingMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon={online ? 'exclamation-triangle' : 'plane'}
      tone={online ? 'bad' : 'neutral'}
      title={t(online ? 'common.failed.title' : 'common.offline.title')}
      message={online ? message : t('common.offline.message')}
      action={{ label: t('common.retry'), icon: 'redo', variant: 'secondary', onPress: onRetry }}
    />
  );
}
