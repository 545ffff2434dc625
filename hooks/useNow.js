import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { MS_PER_SECOND } from '../constants/time.js';
import { useServices } from '../context/AppContext.js';

const WAIT_REFRESH_INTERVAL_MS = 15 * MS_PER_SECOND;

/** The current time, refreshed every `intervalMs` and when the app returns to the foreground. */
export function useNow(intervalMs = WAIT_REFRESH_INTERVAL_MS) {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.getTime);

  useEffect(() => {
    const refreshTime = () => setNow(clock.getTime());
    const intervalId = setInterval(refreshTime, intervalMs);
    const subscription = AppState.addEventListener('change', refreshTime);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, [clock, intervalMs]);

  return now;
}
