import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Availability } from '@tuning/core/api/availability';
import type { Month } from '@tuning/core/months';
import { availabilityQuery } from '../../api/booking';

interface AvailabilityOptions {
  /** Left out, the month of the soonest free slot. */
  month?: Month;
  forStaff?: boolean;
  refetchInterval?: number | false;
}

/** A month's days with their slots, so that choosing a day needs no request. */
export function useAvailability({
  month,
  forStaff,
  refetchInterval,
}: AvailabilityOptions = {}): UseQueryResult<Availability> {
  const opening = useQuery({ ...availabilityQuery(undefined, forStaff), refetchInterval });
  const isOther = month !== undefined && opening.data !== undefined && opening.data.month !== month;
  const other = useQuery({ ...availabilityQuery(month, forStaff), refetchInterval, enabled: isOther });
  return isOther ? other : opening;
}
