import { useEffect, useState } from 'react';
import { useServices } from '../services/ServicesContext';

/** Returns `{ secondsLeft, startCountdown(seconds) }`. It follows the clock, since timers pause in the background. */
export function useCountdown() {
  const { clock } = useServices();
  const [{ endsAt, now }, setTimes] = useState({ endsAt: 0, now: 0 });

  useEffect(() => {
    if (now >= endsAt) return undefined;
    const timeout = setTimeout(() => setTimes({ endsAt, now: clock.now() }), 1000);
    return () => clearTimeout(timeout);
  }, [clock, endsAt, now]);

  return {
    secondsLeft: Math.max(0, Math.ceil((endsAt - now) / 1000)),
    startCountdown: (seconds) => setTimes({ endsAt: clock.now() + seconds * 1000, now: clock.now() }),
  };
}
