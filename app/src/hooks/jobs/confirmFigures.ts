import type { Completion, Job } from '@tuning/core/api/jobs';
import { formatDate, formatKm, formatNumber } from '@tuning/core/format';
import { isUnlikelyPowerChange } from '@tuning/core/power';
import { call } from '../../api/client';
import { t } from '../../i18n';
import { confirm } from '../../store/confirm';

const ask = (title: string, message: string): Promise<boolean> =>
  confirm({ title, message, confirmLabel: t('jobs.complete.keep'), cancelLabel: t('jobs.complete.change') });

async function confirmPower(job: Job, hpAfter: number): Promise<boolean> {
  if (hpAfter === job.hpAfter || !isUnlikelyPowerChange(job.hpBefore, hpAfter)) return true;
  return ask(
    t('jobs.complete.powerQuestion.title'),
    t('jobs.complete.powerQuestion.message', {
      before: formatNumber(job.hpBefore),
      after: formatNumber(hpAfter),
    }),
  );
}

async function confirmMileage(job: Job, odometerKm: Completion['odometerKm']): Promise<boolean> {
  if (odometerKm == null || odometerKm === job.odometerKm) return true;
  const { contradiction } = await call('GET /staff/jobs/:id/odometer-check', {
    params: { id: job.id },
    query: { odometerKm },
  });
  if (!contradiction) return true;
  return ask(
    t('jobs.complete.mileageQuestion.title'),
    t('jobs.complete.mileageQuestion.message', {
      km: formatKm(odometerKm),
      otherKm: formatKm(contradiction.odometerKm),
      date: formatDate(contradiction.date),
    }),
  );
}

/** Whether to save. A new figure that looks like a typing slip is asked about. */
export async function confirmFigures(job: Job, { hpAfter, odometerKm }: Completion): Promise<boolean> {
  return (await confirmPower(job, hpAfter)) && confirmMileage(job, odometerKm);
}
