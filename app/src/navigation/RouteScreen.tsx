import type { ComponentType, ReactElement } from 'react';
import { EmptyState } from '../components/EmptyState';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { OfflineState } from '../components/FailedState';
import { Screen } from '../components/Screen';
import { Skeleton } from '../components/Skeleton';
import { t } from '../i18n';
import { useSession } from '../store/session';
import { isForStaff, type RouteName } from './routes';
import { useDeferred } from './useDeferred';

interface RouteScreenProps {
  route: { name: Exclude<RouteName, 'Home'> };
}

/** Draws the screen that is registered for a route, once it has arrived and if the user may see it. */
export function RouteScreen(props: RouteScreenProps): ReactElement {
  const { name } = props.route;
  const { loaded, failed } = useDeferred(true);
  const isCustomer = useSession(({ user }) => user?.isStaff === false);
  // The navigator gives each route its own props, which TypeScript cannot follow through the table.
  const Registered = loaded?.screens[name] as ComponentType<RouteScreenProps> | undefined;

  if (isCustomer && isForStaff(name)) {
    return (
      <Screen title={t('common.staffOnly.bar')}>
        <EmptyState icon="lock" title={t('common.staffOnly.title')} message={t('common.staffOnly.message')} />
      </Screen>
    );
  }
  if (!Registered) return <Screen>{failed ? <OfflineState /> : <Skeleton />}</Screen>;
  return (
    <ErrorBoundary>
      <Registered {...props} />
    </ErrorBoundary>
  );
}
