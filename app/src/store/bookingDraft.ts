import type { Media } from '@tuning/core/api/media';
import type { RouteBody } from '@tuning/core/api/routes';
import type { Slot } from '@tuning/core/api/slots';
import { dayOfInstant, type Day } from '@tuning/core/days';
import { createAccountStore } from './createAccountStore';

export const STEPS = ['service', 'car', 'time', 'summary'] as const;
export type Step = (typeof STEPS)[number];

export interface BookingDraft {
  priceItemId?: string;
  carId?: string;
  quoteId?: string;
  /** The day that the calendar opens on. */
  day?: Day;
  slot?: Slot;
  /** A time that a link asked for and that is still to be looked up: one slot, or else the soonest. */
  seeking?: { slotId?: string };
  /** An earlier step that the customer went back to. */
  reopened?: Step;
  /** Why the last attempt was turned down. */
  problem?: string;
  withCredits?: boolean;
  /** As typed. Until it is edited, as much is used as can be. */
  credits?: string;
  note?: string;
  photos?: Media[];
  /** A request that has no answer yet. Only the very same one can be sent again without booking twice. */
  unanswered?: RouteBody<'POST /bookings'>;
  /** That request's idempotency key. */
  requestKey?: string;
}

export const useBookingDraft = createAccountStore<BookingDraft>('booking-draft', () => ({}));

export function editDraft(changes: BookingDraft): void {
  useBookingDraft.setState(changes);
}

/** A choice closes its step, so the flow goes on to the first one that is still open. */
export function choose(choice: BookingDraft): void {
  editDraft({ reopened: undefined, problem: undefined, unanswered: undefined, ...choice });
}

export function chooseSlot(slot: Slot): void {
  choose({ slot, day: dayOfInstant(slot.start), seeking: undefined });
}

/** Back to the times, with every other choice kept. */
export function loseSlot(problem: string | undefined): void {
  editDraft({ slot: undefined, seeking: undefined, problem });
}

export function clearDraft(): void {
  useBookingDraft.setState({}, true);
}
