import { useWindowDimensions } from 'react-native';

const COUNTER_WIDTH = 900;

/** Whether there is room for the counter's side-by-side layouts. */
export function useWideScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= COUNTER_WIDTH;
}
