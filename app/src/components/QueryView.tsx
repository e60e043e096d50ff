import type { ReactElement, ReactNode } from 'react';
import { hasStatus } from '../api/errors';
import { useOnline } from '../hooks/useOnline';
import { t } from '../i18n';
import { FailedState } from './FailedState';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

/** What these parts need of a react-query result. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
}

/** Says that what is shown could not be refreshed. Offline, the screen's banner already does. */
export function StaleNotice({ query }: { query: Loadable<unknown> }): ReactElement | null {
  const online = useOnline();
  if (!query.error || !online) return null;
  return (
    <Notice
      icon="history"
      message={t('common.failed.refresh')}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
}

interface QueryViewProps<Data> {
  query: Loadable<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Content when there is any, cached or fresh; otherwise a skeleton, or why there is none. */
export function QueryView<Data>({
  query,
  skeleton = <Skeleton />,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { data, error } = query;
  // A record that is gone must not live on from the cache.
  if (error && (data === undefined || hasStatus(error, 404))) {
    return <FailedState error={error} onRetry={query.refetch} />;
  }
  if (data === undefined) return skeleton;
  return (
    <>
      <StaleNotice query={query} />
      {children(data)}
    </>
  );
}
