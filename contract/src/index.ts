export * from './error.ts';
export * from './noCalmerThan.ts';
export * from './turbines.ts';
export * from './warnings.ts';
export * from './weather.ts';
