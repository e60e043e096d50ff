import { hasStatus } from '../../api/errors';
import { t } from '../../i18n';
import { confirm } from '../../store/confirm';

/** Sends a change, and asks before it over-fills a day. Null means that staff went back. */
export async function askIfOverfull<Answer>(
  send: (query: { warn: boolean }) => Promise<Answer>,
): Promise<Answer | null> {
  try {
    return await send({ warn: true });
  } catch (error) {
    if (!hasStatus(error, 409) || error.code !== 'day_overfull') throw error;
    const insists = await confirm({
      title: t('staff.booking.overfull.title'),
      message: error.message,
      confirmLabel: t('staff.booking.overfull.confirm'),
      cancelLabel: t('staff.booking.overfull.cancel'),
    });
    return insists ? send({ warn: false }) : null;
  }
}
