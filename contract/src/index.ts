export * from './error.ts';
export * from './turbines.ts';
export * from './weather.ts';
