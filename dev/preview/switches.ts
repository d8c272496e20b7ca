import { createStore } from 'zustand';

import { SCENARIOS } from '../samples/scenarios';

export const SWITCHES = {
  network: ['normal', 'delay', '503', 'drop'],
  weather: SCENARIOS,
  entitlement: ['none', 'trial', 'active', 'expired'],
  store: ['works', 'fails', 'has a purchase', 'nothing on sale'],
  location: ['granted', 'denied', 'unavailable'],
  accuracy: ['5', '50', '2000', 'unknown'],
  camera: ['granted', 'denied'],
  storage: ['free', 'full'],
  damaged: ['nothing', 'directory.db', 'work.db', 'times'],
  work: ['own', 'week'],
  language: ['browser', 'en', 'de'],
};

/** The position is typed, not chosen. It starts on a field track near Schladen in Lower Saxony. */
export const DEFAULT_POSITION = '51.9974, 10.527';

type SwitchName = keyof typeof SWITCHES;

/**
 * A switch starts with its value in the page's URL, such as ?location=denied, or else its first
 * one.
 */
export const switches = createStore<Record<string, string>>(() =>
  Object.fromEntries(new URLSearchParams(window.location.search)),
);

export function readSwitch(name: SwitchName): string | undefined {
  return switches.getState()[name] ?? SWITCHES[name][0];
}

export function watchSwitch(name: SwitchName, listener: (value: string) => void): () => void {
  return switches.subscribe(({ [name]: value }, before) => {
    if (value !== undefined && value !== before[name]) listener(value);
  });
}

switches.subscribe((values) => history.replaceState(null, '', `?${new URLSearchParams(values)}`));
