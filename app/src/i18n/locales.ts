import type { Language } from '../types/language';

/** British English has the day before the month and a 24-hour clock, as Germany does. */
export const LOCALES: Record<Language, string> = { de: 'de-DE', en: 'en-GB' };
