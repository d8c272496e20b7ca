import { createContext, use, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createLocale, type Format, type Wording } from './createLocale';
import type { Language } from '../types/language';
import type { Units } from '../types/settings';

const WordingContext = createContext<Wording | null>(null);

export function LocaleProvider({
  language,
  units,
  children,
}: PropsWithChildren<{ language: Language; units: Units }>): ReactElement {
  const locale = useMemo(() => createLocale(language, units), [language, units]);

  return (
    <I18nextProvider i18n={locale.translator}>
      <WordingContext value={locale}>{children}</WordingContext>
    </I18nextProvider>
  );
}

export function useWording(): Wording {
  const wording = use(WordingContext);
  if (wording === null) throw new Error('useWording needs a LocaleProvider.');

  return wording;
}

/** Numbers, measures and dates as the user reads them. */
export function useFormat(): Format {
  return useWording().format;
}
