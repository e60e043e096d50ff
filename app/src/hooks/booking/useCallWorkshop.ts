import { t } from '../../i18n';
import { openPhone } from '../../services/otherApps';
import { toast } from '../../store/toast';
import { useWorkshop } from '../useWorkshop';

/** Undefined while the workshop has given no number. */
export function useCallWorkshop(): (() => Promise<void>) | undefined {
  const phone = useWorkshop().data?.phone;
  if (!phone) return undefined;
  return async () => {
    if (!(await openPhone(phone))) toast(t('booking.cannotCall', { phone }), { tone: 'info' });
  };
}
