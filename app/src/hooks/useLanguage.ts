import { useServices } from '../contexts/ServicesContext';
import { firstSupportedLanguage } from '../rules/language';
import type { Language } from '../types/language';

export function useLanguage(): Language {
  return firstSupportedLanguage(useServices().phoneLanguages());
}
