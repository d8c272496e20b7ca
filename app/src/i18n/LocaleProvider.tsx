import { createContext, use, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createLocale, type Format, type Wording } from './createLocale';
import type { Language } from '../types/language';
import type { Units } from '../types/settings';

const LocalizerContext = createContext<Wording | null>(null);

export function LocaleProvider({
  language,
  units,
  children,
}: PropsWithChildren<{ language: Language; units: Units }>): ReactElement {
  const localizer = useMemo(() => createLocale(language, units), [language, units]);

  return (
    <I18nextProvider i18n={localizer.translator}>
      <LocalizerContext value={localizer}>{children}</LocalizerContext>
    </I18nextProvider>
  );
}

export function useWording(): Wording {
  const localizer = use(LocalizerContext);
  if (localizer === null) throw new Error('useLocalizer needs a LocaleProvider.');

  return localizer;
}

/** Returns the formatters for numbers, measures and dates in the user's language and units. */
export function useFormat(): Format {
  return useWording().format;
}
