import { formatDate, formatKm } from '@tuning/core/format';
import type { Mileage } from '@tuning/core/odometer';
import { call } from '../../api/client';
import { t } from '../../i18n';
import { confirm } from '../../store/confirm';

/** Whether to save a reading. One that is out of order is asked about; `entryId` is the entry being edited. */
export async function confirmMileage(
  carId: string,
  reading: Mileage & { entryId?: string },
): Promise<boolean> {
  const { contradiction } = await call('GET /cars/:id/odometer/check', {
    params: { id: carId },
    query: reading,
  });
  if (!contradiction) return true;
  return confirm({
    title: t('garage.odometer.query.title'),
    message: t(`garage.odometer.query.${contradiction.date < reading.date ? 'lower' : 'higher'}`, {
      km: formatKm(reading.odometerKm),
      otherKm: formatKm(contradiction.odometerKm),
      otherDate: formatDate(contradiction.date),
    }),
    confirmLabel: t('garage.odometer.query.keep'),
    cancelLabel: t('garage.odometer.query.change'),
  });
}
