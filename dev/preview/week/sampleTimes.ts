import type { SampleTime } from './types';

const DRIVE_THERE: SampleTime = { kind: 'travel', from: '06:30', to: '07:30', distanceKm: 62 };
const DRIVE_HOME: SampleTime = { kind: 'travel', from: '15:45', to: '16:50', distanceKm: 62 };

export const MORNING: SampleTime[] = [DRIVE_THERE, { kind: 'work', from: '07:30', to: '11:30' }];

export const AFTERNOON: SampleTime[] = [
  { kind: 'work', from: '11:30', to: '15:45', breakMinutes: 45 },
  DRIVE_HOME,
];

export const WHOLE_DAY: SampleTime[] = [
  DRIVE_THERE,
  { kind: 'waiting', from: '07:30', to: '08:45' },
  { kind: 'work', from: '08:45', to: '15:45', breakMinutes: 45 },
  DRIVE_HOME,
];

export const STILL_WORKING: SampleTime[] = [DRIVE_THERE, { kind: 'work', from: '07:30', to: null }];
