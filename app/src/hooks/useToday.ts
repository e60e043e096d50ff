import type { Day } from '@tuning/core/days';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useWorkshop } from './useWorkshop';

/** The workshop's day when the screen opened, by the server's clock. The device's, until that is known. */
export function useToday(): Day {
  const { data, dataUpdatedAt } = useWorkshop();
  const [openedAt] = useState(Date.now);
  if (!data) return dayjs(openedAt).format('YYYY-MM-DD');
  const wallClock = Date.parse(`${data.now.slice(0, 19)}Z`) + Math.max(0, openedAt - dataUpdatedAt);
  return new Date(wallClock).toISOString().slice(0, 10);
}
