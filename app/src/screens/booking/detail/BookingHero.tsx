import type { Booking } from '@tuning/core/api/bookings';
import { isOpen } from '@tuning/core/bookingStates';
import { formatDate, formatMoment, formatTime } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { categoryIcons } from '../../../components/booking/looks';
import { Hero, type HeroAction } from '../../../components/Hero';
import { LinkRow } from '../../../components/LinkRow';
import { useCallWorkshop } from '../../../hooks/booking/useCallWorkshop';
import { useDownload } from '../../../hooks/useDownload';
import { useWorkshop } from '../../../hooks/useWorkshop';
import { t } from '../../../i18n';
import { openDirections } from '../../../services/otherApps';
import { toast, toastError } from '../../../store/toast';

async function showWay(address: string): Promise<void> {
  if (!(await openDirections(address))) toast(t('booking.detail.noMaps', { address }), { tone: 'info' });
}

function useHeroActions({ id, serviceName }: Booking): HeroAction[] {
  const call = useCallWorkshop();
  const address = useWorkshop().data?.address;
  const calendarFile = useDownload('GET /bookings/:id/calendar.ics', 'ics');
  const actions: HeroAction[] = [];
  if (call) actions.push({ icon: 'phone-alt', label: t('booking.detail.call'), onPress: call });
  if (address)
    actions.push({
      icon: 'directions',
      label: t('booking.detail.directions'),
      onPress: () => showWay(address),
    });
  actions.push({
    icon: 'calendar-plus',
    label: t('booking.detail.calendar'),
    onPress: () => calendarFile.mutate({ params: { id }, name: serviceName }, { onError: toastError }),
  });
  return actions;
}

/** What and when. An open booking also offers the ways to reach the workshop. */
export function BookingHero({ booking }: { booking: Booking }): ReactElement {
  const { start, status, category, serviceName, carName, carPlate } = booking;
  const actions = useHeroActions(booking);
  const shared = {
    icon: categoryIcons[category],
    subtitle: t('booking.terms.what', { service: serviceName, car: carName, plate: carPlate }),
  };
  if (!isOpen(status)) return <LinkRow {...shared} title={`${formatDate(start)}, ${formatTime(start)}`} />;
  return (
    <Hero
      {...shared}
      gradient={status === 'in_progress' ? 'violet' : 'blue'}
      eyebrow={t('booking.terms.dropOff')}
      title={formatMoment(start)}
      actions={actions}
    />
  );
}
