import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Car } from '@tuning/core/api/cars';
import { call } from '../../api/client';

async function loadCars(): Promise<Car[]> {
  const cars: Car[] = [];
  let cursor: string | undefined;
  do {
    const page = await call('GET /cars', { query: { cursor } });
    cars.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return cars.sort((a, b) => Number(b.isDefault) - Number(a.isDefault));
}

/** Every car in the garage, the default one first. */
export function useCars(): UseQueryResult<Car[]> {
  return useQuery({ queryKey: ['cars'], queryFn: loadCars });
}
