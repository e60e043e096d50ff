import type { Job } from '@tuning/core/api/jobs';
import type { ReactElement } from 'react';
import { Group } from '../../../components/Group';
import { LinkRow } from '../../../components/LinkRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useMe } from '../../../hooks/useMe';
import { t } from '../../../i18n';

export function JobLinks({ job: { bookingId, carId } }: { job: Job }): ReactElement {
  const navigation = useAppNavigation();
  const { isStaff } = useMe();
  return (
    <Group>
      {bookingId !== null && (
        <LinkRow
          variant="row"
          icon="calendar-check"
          title={t('jobs.links.booking')}
          onPress={() =>
            navigation.navigate(isStaff ? 'StaffBooking' : 'Booking', { bookingId }, { pop: true })
          }
        />
      )}
      {carId !== null && !isStaff && (
        <LinkRow
          variant="row"
          icon="book"
          title={t('jobs.links.serviceBook')}
          onPress={() => navigation.navigate('ServiceBook', { carId }, { pop: true })}
        />
      )}
    </Group>
  );
}
