import { createContext, use, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createLocalizer, type Format, type Localizer } from './createLocalizer';
import type { Language } from '../types/language';
import type { Units } from '../types/settings';

const LocalizerContext = createContext<Localizer | null>(null);

export function LocaleProvider({
  language,
  units,
  children,
}: PropsWithChildren<{ language: Language; units: Units }>): ReactElement {
  const localizer = useMemo(() => createLocalizer(language, units), [language, units]);

  return (
    <I18nextProvider i18n={localizer.translator}>
      <LocalizerContext value={localizer}>{children}</LocalizerContext>
    </I18nextProvider>
  );
}

export function useLocalizer(): Localizer {
  const localizer = use(LocalizerContext);
  if (localizer === null) throw new Error('useLocalizer needs a LocaleProvider.');

  return localizer;
}

/** Returns the formatters for numbers, measures and dates in the user's language and units. */
export function useFormat(): Format {
  return useLocalizer().format;
}
