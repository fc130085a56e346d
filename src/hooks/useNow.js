import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { getLocalDate } from '../../functions/domain/calendar';
import { useServices } from '../services/ServicesContext';

const REFRESH_INTERVAL_MS = 30_000;

/** Returns the injected clock's time in epoch milliseconds, refreshed while the component is mounted. */
export function useNow() {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const refreshTime = () => setNow(clock.now());
    const interval = setInterval(refreshTime, REFRESH_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', refreshTime);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [clock]);
  return now;
}

export function useToday(timeZone) {
  return getLocalDate(useNow(), timeZone);
}
