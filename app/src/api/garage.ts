import { queryOptions } from '@tanstack/react-query';
import type { Car } from '@tuning/core/api/cars';
import type { CarProfile } from '@tuning/core/api/garage';
import { call } from './client';
import { everyPage } from './everyPage';

async function loadCars(): Promise<Car[]> {
  const cars = await everyPage((cursor) => call('GET /cars', { query: { cursor } }));
  return cars.sort((a, b) => Number(b.isDefault) - Number(a.isDefault));
}

export const carsQuery = queryOptions({ queryKey: ['cars'], queryFn: loadCars });

export const profileKey = (carId: string): string[] => ['carProfile', carId];

/** Stores each car's profile as if it had been opened. */
export const profilesAheadQuery = queryOptions({
  queryKey: ['carProfilesAhead'],
  staleTime: 60_000,
  meta: { persist: false },
  queryFn: async ({ client, signal }) => {
    const askedAt = Date.now();
    let cursor: string | undefined;
    do {
      const page = await call('GET /car-profiles', { query: { cursor } });
      // The account may have signed out while this was on its way.
      if (signal.aborted) break;
      for (const profile of page.items) {
        const key = profileKey(profile.car.id);
        if ((client.getQueryState(key)?.dataUpdatedAt ?? 0) < askedAt)
          client.setQueryData<CarProfile>(key, profile);
      }
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return askedAt;
  },
});
