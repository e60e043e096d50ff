import { useEffect, useState } from 'react';
import { useWorkshop } from '../useWorkshop';

const TICK_MS = 10_000;

/** The server's clock, which decides every limit: its last reading plus the time that has passed since. */
export function useServerNow(): number {
  const { data, dataUpdatedAt } = useWorkshop();
  const [deviceNow, setDeviceNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setDeviceNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return data ? Date.parse(data.now) + Math.max(0, deviceNow - dataUpdatedAt) : deviceNow;
}
