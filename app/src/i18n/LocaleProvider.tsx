import { createInstance, type i18n } from 'i18next';
import { createContext, type PropsWithChildren, type ReactElement, use, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { Language } from '../types/language';
import { createDateFormat, type DateFormat } from './dateFormat';
import { createNumberFormat, type NumberFormat } from './numberFormat';
import { texts } from './texts';

export type Format = NumberFormat & DateFormat;

const FormatContext = createContext<Format | null>(null);

export function LocaleProvider({
  language,
  children,
}: PropsWithChildren<{ language: Language }>): ReactElement {
  const translator = useMemo(() => createTranslator(language), [language]);
  const format = useMemo(
    () => ({
      ...createNumberFormat(language, translator.t),
      ...createDateFormat(language, translator.t),
    }),
    [language, translator],
  );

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

function createTranslator(language: Language): i18n {
  const translator = createInstance({
    lng: language,
    resources: { [language]: { translation: texts[language] } },
    initAsync: false,
    // Escaping is left to whatever draws the text.
    interpolation: { escapeValue: false },
  });
  void translator.init();

  return translator;
}
