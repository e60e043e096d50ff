import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Car } from '@tuning/core/api/cars';
import { carsQuery, profilesAheadQuery } from '../../api/garage';

/** Every car in the garage, the default one first. Their profiles follow, so that each car opens offline. */
export function useCars(): UseQueryResult<Car[]> {
  const cars = useQuery(carsQuery);
  useQuery({ ...profilesAheadQuery, enabled: Boolean(cars.data?.length), notifyOnChangeProps: [] });
  return cars;
}
