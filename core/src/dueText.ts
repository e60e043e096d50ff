import { type DueLimits, type DueStanding, nearerLimit } from './due';
import { formatKm } from './format';

function daysText(daysLeft: number): string {
  if (daysLeft === 0) return 'Due today';
  const days = Math.abs(daysLeft);
  return `${days} ${days === 1 ? 'day' : 'days'} ${daysLeft < 0 ? 'overdue' : 'left'}`;
}

/** `12 days left`, `300 km overdue`: whichever limit comes first. Screens and notices both say it so. */
export function formatDue(item: DueStanding & DueLimits): string {
  const { daysLeft, kmLeft, dueKm } = item;
  if (daysLeft !== null && nearerLimit(item) === 'date') return daysText(daysLeft);
  if (kmLeft === null) return `At ${formatKm(dueKm ?? 0)}`;
  return kmLeft === 0 ? 'Due now' : `${formatKm(Math.abs(kmLeft))} ${kmLeft < 0 ? 'overdue' : 'left'}`;
}
