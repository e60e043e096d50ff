import { usePriceListAhead } from '../hooks/booking/usePriceList';
import { useCars } from '../hooks/garage/useCars';
import { useHome } from '../hooks/home/useHome';
import { useWorkshop } from '../hooks/useWorkshop';

/** Draws nothing. It loads what Home and booking need, and keeps it fresh, whichever screen is open. */
export function FetchAhead(): null {
  useWorkshop();
  useHome();
  useCars();
  usePriceListAhead();
  return null;
}
