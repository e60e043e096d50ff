import type { Car } from '@tuning/core/api/cars';
import { formatMoment } from '@tuning/core/format';
import { statusLooks } from '../../components/booking/looks';
import type { IconName } from '../../components/Icon';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { t } from '../../i18n';
import type { Tone } from '../../theme/tones';

export interface CarNews {
  title: string;
  message: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

/** The car's live job or next booking, ready to show and open. */
export function useNextBooking({ nextBooking }: Car): CarNews | undefined {
  const navigation = useAppNavigation();
  if (!nextBooking) return undefined;
  const { id, jobId, status, serviceName, start } = nextBooking;
  return {
    ...statusLooks[status],
    title: jobId ? t('garage.list.live') : `${t(`booking.status.${status}`)} · ${formatMoment(start)}`,
    message: serviceName,
    onPress: () =>
      jobId ? navigation.navigate('Job', { jobId }) : navigation.navigate('Booking', { bookingId: id }),
  };
}
