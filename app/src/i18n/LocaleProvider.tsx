import { createInstance, type i18n } from 'i18next';
import { createContext, type PropsWithChildren, type ReactElement, use, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createDateFormat, type DateFormat } from './dateFormat';
import { createNumberFormat, type NumberFormat } from './numberFormat';
import { texts } from './texts';
import type { Language } from '../types/language';
import type { Units } from '../types/settings';

export type Format = NumberFormat & DateFormat;

const FormatContext = createContext<Format | null>(null);

export function LocaleProvider({
  language,
  units,
  children,
}: PropsWithChildren<{ language: Language; units: Units }>): ReactElement {
  const { translator, format } = useMemo(() => createLocale(language, units), [language, units]);

  return (
    <I18nextProvider i18n={translator}>
      <FormatContext value={format}>{children}</FormatContext>
    </I18nextProvider>
  );
}

/** Numbers, measures and dates as the user reads them. */
export function useFormat(): Format {
  const format = use(FormatContext);
  if (format === null) throw new Error('useFormat needs a LocaleProvider.');

  return format;
}

function createLocale(language: Language, units: Units): { translator: i18n; format: Format } {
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
  return { translator, format };
}
