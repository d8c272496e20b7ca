import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../contexts/ServicesContext';

const TICK_MS = 15_000;

/** The time of this render. The component renders again as time passes, and when the app returns. */
export function useNow(): Date {
  const { now } = useServices();
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);

  useEffect(() => {
    const timer = setInterval(tick, TICK_MS);
    const subscription = AppState.addEventListener('change', tick);

    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);

  return now();
}
