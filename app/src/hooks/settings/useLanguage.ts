import { useServices } from '../../contexts/ServicesContext';
import { useSettings } from '../../contexts/SettingsContext';
import { firstSupportedLanguage } from '../../rules/language';
import type { Language } from '../../types/language';

export function useLanguage(): Language {
  const { phoneLanguages } = useServices();
  const { language } = useSettings();

  return language === 'system' ? firstSupportedLanguage(phoneLanguages()) : language;
}
