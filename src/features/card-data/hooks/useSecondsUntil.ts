import { useEffect, useState } from 'react';

import { useServices } from '@/state/contexts';

/** Counts down to a moment, and stays at 0 once it has passed. */
export function useSecondsUntil(moment: number): number {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());
  const seconds = Math.max(0, Math.ceil((moment - now) / 1000));
  const isCounting = seconds > 0;

  useEffect(() => {
    if (!isCounting) return undefined;
    const timer = setInterval(() => setNow(clock.now()), 250);
    return () => clearInterval(timer);
  }, [clock, isCounting]);

  return seconds;
}
