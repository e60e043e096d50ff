export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const BOOKING_NOTICE_MS = 2 * HOUR_MS;
const CANCEL_NOTICE_MS = 24 * HOUR_MS;

// Both limits are strict and count elapsed time, so a clock change moves their wall-clock moment.

export function leavesBookingNotice(startMs: number, nowMs: number): boolean {
  return startMs - nowMs > BOOKING_NOTICE_MS;
}

/** The first moment at which a customer can no longer cancel or reschedule. */
export function cancelDeadline(startMs: number): number {
  return startMs - CANCEL_NOTICE_MS;
}

export function leavesCancelNotice(startMs: number, nowMs: number): boolean {
  return nowMs < cancelDeadline(startMs);
}
