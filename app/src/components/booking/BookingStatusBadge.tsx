import type { BookingStatus } from '@tuning/core/bookingStates';
import type { ReactElement } from 'react';
import { t } from '../../i18n';
import { Badge } from '../Badge';
import { statusLooks } from './looks';

export function BookingStatusBadge({ status }: { status: BookingStatus }): ReactElement {
  return <Badge label={t(`booking.status.${status}`)} {...statusLooks[status]} />;
}
