import type { CarProfile } from '@tuning/core/api/garage';
import type { ReactElement } from 'react';
import { hasStatus } from '../../api/errors';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useCarProfile } from '../../hooks/garage/useCarProfile';

interface WithProfileProps {
  carId: string;
  /** Heads the screen while the car loads, or when it cannot. */
  title: string;
  children: (profile: CarProfile) => ReactElement;
}

/** For a screen that cannot be drawn before its car is known. */
export function WithProfile({ carId, title, children }: WithProfileProps): ReactElement {
  const query = useCarProfile(carId);
  if (query.data && !hasStatus(query.error, 404)) return children(query.data);
  return (
    <Screen title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
