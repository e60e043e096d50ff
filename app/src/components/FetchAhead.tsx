import { usePriceListAhead } from '../hooks/booking/usePriceList';
import { useCars } from '../hooks/garage/useCars';
import { useHome } from '../hooks/home/useHome';
import { useWorkshop } from '../hooks/useWorkshop';

/** Draws nothing. Mounted as soon as there is a session, it has the answers on their way while Home is drawn. */
export function FetchAhead(): null {
  useWorkshop();
  useHome();
  useCars();
  usePriceListAhead();
  return null;
}
