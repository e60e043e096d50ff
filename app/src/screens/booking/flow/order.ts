import type { User } from '@tuning/core/api/accounts';
import { newBookingSchema } from '@tuning/core/api/bookings';
import type { Car } from '@tuning/core/api/cars';
import type { PriceItem } from '@tuning/core/api/priceItems';
import type { RouteBody } from '@tuning/core/api/routes';
import type { Slot } from '@tuning/core/api/slots';
import { formatMoney } from '@tuning/core/format';
import { priceWork, type Price } from '@tuning/core/pricing';
import { TIER_TERMS } from '@tuning/core/tiers';
import { input } from '../../../components/form/inputs';
import { readForm, type Errors } from '../../../components/form/readForm';
import type { Choices } from '../../../hooks/booking/useBookingFlow';
import { t } from '../../../i18n';
import type { BookingDraft } from '../../../store/bookingDraft';

/** Everything that the summary shows, and the request that Confirm sends. */
export interface Order {
  service: PriceItem;
  car: Car;
  slot: Slot;
  quoted: boolean;
  durationHours: number;
  discountPct: number;
  price: Price;
  /** The lesser of the wallet and the total. */
  usableCents: number;
  /** The amount of credits, as its field shows it. */
  credits: string;
  errors: Errors;
  /** Undefined while a field is at fault. */
  request: RouteBody<'POST /bookings'> | undefined;
}

export function orderOf(
  { service, car, slot, quote }: Choices,
  draft: BookingDraft,
  me: User,
): Order | undefined {
  if (!service || !car || !slot) return undefined;
  const { unanswered, note = '', photos = [] } = draft;
  const shown = unanswered?.shown ?? {
    workCents: quote?.priceCents ?? service.priceFromCents,
    discountPct: TIER_TERMS[me.tier].discountPct,
  };
  // A request that arrived unanswered has already taken its credits out of the wallet.
  const walletCents = Math.max(me.walletCents, unanswered?.creditsAppliedCents ?? 0);
  const usableCents = priceWork({ ...shown, creditsCents: walletCents }).creditsCents;
  const creditsField = input.money(unanswered?.creditsAppliedCents ?? usableCents);
  const credits = draft.credits ?? creditsField.initial;

  const { read, errors, valid } = readForm(
    {
      schema: newBookingSchema.refine(({ creditsAppliedCents = 0 }) => creditsAppliedCents <= usableCents, {
        path: ['creditsAppliedCents'],
        message: t('booking.summary.creditsLimit', { amount: formatMoney(usableCents) }),
      }),
      fields: { creditsAppliedCents: creditsField, note: input.text() },
      toBody: (typed) => ({
        ...typed,
        carId: car.id,
        priceItemId: service.id,
        slotId: slot.id,
        quoteId: quote?.id,
        photoUrls: photos.map(({ url }) => url),
        shown,
      }),
    },
    { creditsAppliedCents: draft.withCredits && usableCents > 0 ? credits : '', note },
  );
  const creditsCents = errors.creditsAppliedCents ? 0 : (read.creditsAppliedCents ?? 0);

  return {
    ...{ service, car, slot, usableCents, credits, errors },
    quoted: quote !== undefined,
    durationHours: (quote ?? service).durationHours,
    discountPct: shown.discountPct,
    price: priceWork({ ...shown, creditsCents }),
    request: unanswered ?? valid?.body,
  };
}
