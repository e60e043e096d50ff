import type { BoardJob } from '@tuning/core/api/board';
import { t } from '../../../i18n';

export const timesOf = ({ from, until }: BoardJob): string =>
  until === null ? t('staff.board.arrives', { time: from }) : `${from}–${until}`;

export const partOf = ({ part, parts }: BoardJob): string | null =>
  parts > 1 ? t('staff.board.part', { part, parts }) : null;
