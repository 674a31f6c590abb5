import { MINUTE_MS } from '@zagaye/contract';
import { useEffect, useState } from 'react';
import { useServices } from '@/context/services';

/** The server's time, read again at each tick. */
export function useNow(tickMs = MINUTE_MS): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.now);
  useEffect(() => {
    const tick = () => setNow(clock.now());
    const timer = setInterval(tick, tickMs);
    const stopListening = clock.onAdjusted(tick);
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [clock, tickMs]);
  return now;
}
