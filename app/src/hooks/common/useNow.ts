import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';

const TICK_MILLIS = 15_000;

/** Returns the current time, and renders again as time passes and when the app returns to the foreground. */
export function useNow(): Date {
  const { now } = useServices();
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);

  useEffect(() => {
    const timer = setInterval(tick, TICK_MILLIS);
    const subscription = AppState.addEventListener('change', tick);

    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);

  return now();
}
