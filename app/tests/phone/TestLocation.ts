import { METRES_PER_DEGREE } from '../../src/rules/geo';
import type { Fix, LocationService, LocationProblem } from '../../src/types/location';
import { aTurbine } from '../fixtures/turbine';

export class TestLocation implements LocationService {
  /** With 'silent', no position and no error ever arrives, as inside a steel tower. */
  position: Fix | LocationProblem | 'silent' = 'unavailable';
  earlierFix: Fix | null = null;
  readonly watchers = new Set<(report: Fix | LocationProblem) => void>();

  requestPermission = jest.fn<ReturnType<LocationService['requestPermission']>, []>(() =>
    Promise.resolve('answered'),
  );

  locate(): Promise<Fix | LocationProblem> {
    return this.position === 'silent'
      ? new Promise(() => undefined)
      : Promise.resolve(this.position);
  }

  lastKnown(): Promise<Fix | null> {
    return Promise.resolve(typeof this.position === 'object' ? this.position : this.earlierFix);
  }

  watch(listener: (report: Fix | LocationProblem) => void): () => void {
    this.watchers.add(listener);
    if (this.position !== 'silent') listener(this.position);

    return () => void this.watchers.delete(listener);
  }
}

/** Returns a position that is this far south of `aTurbine`. */
export function southOfTurbine(metresSouth: number, at = new Date()): Fix {
  const { lat, lon } = aTurbine();

  return { lat: lat - metresSouth / METRES_PER_DEGREE, lon, accuracyM: 5, at: at.toISOString() };
}
