import { createContext, use, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';

import { createLocale, type Format, type Wording } from './createLocale';
import type { Language } from '../types/language';
import type { Units } from '../types/settings';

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

export function useWording(): Wording {
  const { t } = useTranslation();

  return { t, format: useFormat() };
}
