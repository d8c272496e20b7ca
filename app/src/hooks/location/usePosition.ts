import { useIsFocused } from '@react-navigation/native';
import type { Position } from '@turmlog/contract';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { distanceM } from '../../rules/geo';
import { HOUR_MILLIS, isWithinLast } from '../../rules/time';
import type { Fix, LocationProblem } from '../../types/location';
import { useLinks } from '../common/useLinks';

/** An older position was probably taken before the drive to the site. */
const MAX_POSITION_AGE_MILLIS = HOUR_MILLIS;
const MIN_MOVE_M = 100;

export interface LivePosition {
  /** `fix` is the latest position, however old it is. */
  fix: Fix | null;
  /** `problem` tells why no newer position is coming. */
  problem: LocationProblem | null;
  requestPermission: () => void;
}

/**
 * Follows the phone's position while the screen is focused. No permission dialog opens until
 * `requestPermission` is called.
 */
export function useLivePosition(): LivePosition {
  const { location } = useServices();
  const { openSystemSettings } = useLinks();
  const isFocused = useIsFocused();
  const [fix, setFix] = useState<Fix | null>(null);
  const [problem, setProblem] = useState<LocationProblem | null>(null);
  const [attempt, setAttempt] = useState(0);

  // The user may come back from the system's settings with the location switched on.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') setAttempt((count) => count + 1);
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!isFocused) return undefined;

    // Inside a steel tower the last known position is the only one.
    void location
      .lastKnown()
      .then((known) =>
        setFix((current) => (known && known.at > (current?.at ?? '') ? known : current)),
      );

    return location.watch((update) => {
      if (typeof update === 'object') setFix(update);
      setProblem(typeof update === 'object' ? null : update);
    });
  }, [location, isFocused, attempt]);

  async function requestPermission(): Promise<void> {
    if ((await location.requestPermission()) === 'blocked') openSystemSettings();

    setProblem(null);
    setAttempt((count) => count + 1);
  }

  return { fix, problem, requestPermission: () => void requestPermission() };
}

/** Returns a recent position for sorting a list. It ignores small moves, so that the rows do not jump. */
export function useRoughPosition(): Position | null {
  const { now } = useServices();
  const { fix } = useLivePosition();
  const [position, setPosition] = useState<Position | null>(null);

  if (!fix || !isWithinLast(MAX_POSITION_AGE_MILLIS, fix.at, now())) return null;
  if (!position || distanceM(position, fix) > MIN_MOVE_M)
    setPosition({ lat: fix.lat, lon: fix.lon });

  return position;
}
