import { useQueryClient } from '@tanstack/react-query';
import type { Car } from '@tuning/core/api/cars';
import { carsQuery } from '../../api/garage';
import { t } from '../../i18n';
import { toast } from '../../store/toast';
import { useWrite, type Write } from '../useWrite';

/** Adds a car or takes one over. It is in the garage at once, for the screen that opens next. */
export function useNewCar<Route extends 'POST /cars' | 'POST /hand-overs'>(route: Route): Write<Route> {
  const client = useQueryClient();
  const welcome = (car: Car): void => {
    client.setQueryData(
      carsQuery.queryKey,
      (cars) => cars && [...cars.filter(({ id }) => id !== car.id), car],
    );
    toast(t('garage.form.added', { name: car.name }));
  };
  return useWrite(route, { onSuccess: (car) => welcome(car as Car) });
}
