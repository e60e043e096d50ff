import type { UseQueryResult } from '@tanstack/react-query';
import type { Car } from '@tuning/core/api/cars';
import { createAccountStore } from '../../store/createAccountStore';
import { useCars } from './useCars';

const useChoice = createAccountStore<{ carId: string | null }>('selectedCar', () => ({ carId: null }));

export function selectCar(carId: string): void {
  useChoice.setState({ carId });
}

interface SelectedCar {
  /** Missing while the garage loads, and when it is empty. */
  car: Car | undefined;
  cars: UseQueryResult<Car[]>;
}

/** The one car that Home, Book and the service book are about: the last one chosen, else the default. */
export function useSelectedCar(): SelectedCar {
  const cars = useCars();
  const carId = useChoice((choice) => choice.carId);
  return { car: cars.data?.find(({ id }) => id === carId) ?? cars.data?.[0], cars };
}
