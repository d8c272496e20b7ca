import { createInstance, type i18n, type TFunction } from 'i18next';

import { createDateFormat, type DateFormat } from './dateFormat';
import { createNumberFormat, type NumberFormat } from './numberFormat';
import { texts } from './texts';
import type { Language } from '../types/language';
import type { Units } from '../types/settings';

export type Format = NumberFormat & DateFormat;

/** A localizer translates texts and formats values for one language and one system of units. */
export interface Localizer {
  t: TFunction;
  format: Format;
  language: Language;
}

export function createLocalizer(
  language: Language,
  units: Units,
): Localizer & { translator: i18n } {
  const translator = createInstance({
    lng: language,
    resources: { [language]: { translation: texts[language] } },
    initAsync: false,
    // React Native needs no escaping, and the report's HTML template does its own.
    interpolation: { escapeValue: false },
  });
  void translator.init();

  const format = {
    ...createNumberFormat(language, units, translator.t),
    ...createDateFormat(language, translator.t),
  };

  return { translator, t: translator.t, format, language };
}
