export const BOOKING_STATUSES = [
  'requested',
  'confirmed',
  'rejected',
  'in_progress',
  'completed',
  'cancelled',
] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

export const UPCOMING_STATUSES: readonly BookingStatus[] = ['requested', 'confirmed'];
export const OPEN_STATUSES: readonly BookingStatus[] = [...UPCOMING_STATUSES, 'in_progress'];
export const PLACE_HOLDING_STATUSES: readonly BookingStatus[] = [...OPEN_STATUSES, 'completed'];

const ALLOWED_FROM = {
  confirm: ['requested'],
  reject: ['requested'],
  cancel: UPCOMING_STATUSES,
  move: UPCOMING_STATUSES,
  start: ['confirmed'],
  complete: ['in_progress'],
} satisfies Record<string, readonly BookingStatus[]>;

export type BookingAction = keyof typeof ALLOWED_FROM;

export function allowsAction(status: BookingStatus, action: BookingAction): boolean {
  const from: readonly BookingStatus[] = ALLOWED_FROM[action];
  return from.includes(status);
}

export function isOpen(status: BookingStatus): boolean {
  return OPEN_STATUSES.includes(status);
}
