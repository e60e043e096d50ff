import type { BoardJob } from '@tuning/core/api/board';
import { t } from '../../../i18n';

export function timesOf({ from, until, overrun }: BoardJob): string {
  if (overrun) return t('staff.board.overrun');
  return until === null ? t('staff.board.arrives', { time: from }) : `${from}–${until}`;
}

export function partOf({ part, parts, overrun }: BoardJob): string | null {
  return parts > 1 && !overrun ? t('staff.board.part', { part, parts }) : null;
}
