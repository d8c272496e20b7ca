import { createInstance, type i18n, type TFunction } from 'i18next';

import { createDateFormat, type DateFormat } from './dateFormat';
import { createNumberFormat, type NumberFormat } from './numberFormat';
import { texts } from './texts';
import type { Language } from '../types/language';
import type { Units } from '../types/settings';

export type Format = NumberFormat & DateFormat;

/** What it takes to put something into the user's words. */
export interface Wording {
  t: TFunction;
  format: Format;
  language: Language;
}

export function createLocale(language: Language, units: Units): Wording & { translator: i18n } {
  const translator = createInstance({
    lng: language,
    resources: { [language]: { translation: texts[language] } },
    initAsync: false,
    // Escaping is left to whatever draws the text.
    interpolation: { escapeValue: false },
  });
  void translator.init();

  const format = {
    ...createNumberFormat(language, units, translator.t),
    ...createDateFormat(language, translator.t),
  };

  return { translator, t: translator.t, format, language };
}
