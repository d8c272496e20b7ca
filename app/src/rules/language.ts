import type { Language } from '../types/language';

export function firstSupportedLanguage(codes: string[]): Language {
  return codes.find((code) => code === 'de' || code === 'en') ?? 'en';
}
