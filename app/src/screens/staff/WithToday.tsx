import { type Day, dayOfInstant } from '@tuning/core/days';
import type { ReactElement } from 'react';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useOverview } from '../../hooks/staff/useDiary';

interface WithTodayProps {
  title: string;
  children: (today: Day) => ReactElement;
}

/** Holds a screen back until the workshop's date is known, since the device's may differ. */
export function WithToday({ title, children }: WithTodayProps): ReactElement {
  const overview = useOverview();
  if (overview.data) return children(dayOfInstant(overview.data.now));
  return (
    <Screen title={title}>
      <QueryView query={overview}>{() => null}</QueryView>
    </Screen>
  );
}
