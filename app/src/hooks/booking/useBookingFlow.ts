import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Car } from '@tuning/core/api/cars';
import type { PriceItem } from '@tuning/core/api/priceItems';
import type { Slot } from '@tuning/core/api/slots';
import { call } from '../../api/client';
import { hasStatus } from '../../api/errors';
import { STEPS, useBookingDraft, type BookingDraft, type Step } from '../../store/bookingDraft';
import { useSelectedCar } from '../garage/useSelectedCar';
import { useAvailability } from './useAvailability';
import { usePriceList } from './usePriceList';

interface Quoted {
  id: string;
  carId: string;
  priceItemId: string;
  priceCents: number;
  durationHours: number;
}

export interface Choices {
  service?: PriceItem;
  car?: Car;
  slot?: Slot;
  quote?: Quoted;
}

export interface BookingFlow extends Choices {
  step: Step;
  services: UseQueryResult<PriceItem[]>;
  cars: UseQueryResult<Car[]>;
  /** The query that must answer before the step is known. */
  awaited?: UseQueryResult<unknown>;
  /** A choice is being looked up, and its step would only flash by. */
  settling: boolean;
}

/** Null for a quote that cannot be booked. One that an unanswered request may have taken still counts. */
function useQuoted({ quoteId: id, unanswered }: BookingDraft): UseQueryResult<Quoted | null> {
  return useQuery({
    queryKey: ['quote', id],
    queryFn: id ? () => call('GET /quotes/:id', { params: { id } }) : skipToken,
    select: ({ id, carId, status, priceItemId, priceCents, durationHours }) => {
      if (priceItemId === null || priceCents === null || durationHours === null) return null;
      return status === 'answered' || unanswered
        ? { id, carId, priceItemId, priceCents, durationHours }
        : null;
    },
  });
}

/** The draft's choices as they stand now, and the step that they lead to. */
export function useBookingFlow(): BookingFlow {
  const draft = useBookingDraft();
  const services = usePriceList();
  const { car: selectedCar, cars } = useSelectedCar();
  const quoted = useQuoted(draft);
  // Fetched ahead, so that the third step opens filled.
  useAvailability();

  const quoteGone = hasStatus(quoted.error, 404);
  const quote = (!quoteGone && quoted.data) || undefined;
  const { priceItemId, carId = selectedCar?.id } = quote ?? draft;
  const service = services.data?.find(({ id, bookable }) => bookable && id === priceItemId);
  const car = cars.data?.find(({ id }) => id === carId);
  const { slot } = draft;

  const chosen = { service, car, time: slot, summary: undefined };
  const firstOpen = STEPS.find((step) => !chosen[step]) ?? 'summary';
  const step = cars.data?.length === 0 ? 'car' : (draft.reopened ?? firstOpen);
  const needed = draft.quoteId && !quoteGone ? [services, cars, quoted] : [services, cars];
  const lookingUp = {
    service: !service && priceItemId !== undefined && services.isFetching,
    car: !car && carId !== undefined && cars.isFetching,
    time: !slot && draft.seeking !== undefined,
    summary: false,
  };
  const awaited = needed.find(({ data }) => data === undefined);
  return { service, car, slot, quote, step, services, cars, awaited, settling: lookingUp[step] };
}
