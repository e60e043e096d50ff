import { addMonths, type Day, daysBetween } from './days';

export const SOON_DAYS = 14;
export const SOON_KM = 500;
/** About 15,000 km a year. It only ranks a distance against a date, and is never shown. */
const USUAL_KM_A_DAY = 40;

export const DUE_STATES = ['overdue', 'soon', 'later'] as const;
export type DueState = (typeof DUE_STATES)[number];

export interface DueLimits {
  dueDate: Day | null;
  dueKm: number | null;
}

export interface DueRepeat {
  repeatMonths: number | null;
  repeatKm: number | null;
}

export interface DueStanding {
  state: DueState;
  daysLeft: number | null;
  /** Null too while the car has no mileage. */
  kmLeft: number | null;
}

function stateOf(left: number | null, soon: number): DueState {
  if (left === null || left > soon) return 'later';
  return left < 0 ? 'overdue' : 'soon';
}

const byState = (left: number | null, soon: number): number => DUE_STATES.indexOf(stateOf(left, soon));
const inDays = (kmLeft: number | null): number => (kmLeft ?? Infinity) / USUAL_KM_A_DAY;

/** Which limit comes first. */
export function nearerLimit({ daysLeft, kmLeft }: Omit<DueStanding, 'state'>): 'date' | 'distance' {
  if (daysLeft === null) return 'distance';
  const order = byState(daysLeft, SOON_DAYS) - byState(kmLeft, SOON_KM) || daysLeft - inDays(kmLeft);
  return order > 0 ? 'distance' : 'date';
}

export function dueStanding(
  { dueDate, dueKm }: DueLimits,
  today: Day,
  odometerKm: number | null,
): DueStanding {
  const daysLeft = dueDate === null ? null : daysBetween(today, dueDate);
  const kmLeft = dueKm === null || odometerKm === null ? null : dueKm - odometerKm;
  const byDate = nearerLimit({ daysLeft, kmLeft }) === 'date';
  return { daysLeft, kmLeft, state: byDate ? stateOf(daysLeft, SOON_DAYS) : stateOf(kmLeft, SOON_KM) };
}

/** Sorts the most pressing first. */
export function byUrgency(a: DueStanding, b: DueStanding): number {
  const days = ({ daysLeft, kmLeft }: DueStanding): number =>
    Math.min(daysLeft ?? Number.MAX_SAFE_INTEGER, inDays(kmLeft));
  return DUE_STATES.indexOf(a.state) - DUE_STATES.indexOf(b.state) || days(a) - days(b);
}

/** The limits after the item was done, counted from then. Null when it does not repeat. */
export function nextLimits(
  { dueKm, repeatMonths, repeatKm }: DueLimits & DueRepeat,
  doneOn: Day,
  odometerKm: number | null,
): DueLimits | null {
  if (repeatMonths === null && repeatKm === null) return null;
  return {
    dueDate: repeatMonths === null ? null : addMonths(doneOn, repeatMonths),
    dueKm: repeatKm === null ? null : (odometerKm ?? dueKm ?? 0) + repeatKm,
  };
}
