import type { Language } from '../../types/language';
import { billing } from './billing';
import { forecast } from './forecast';
import { settings } from './settings';
import { common } from './common';
import { directory } from './directory';
import { turbine } from './turbine';
import { weather } from './weather';

function collect(language: Language) {
  return {
    ...common[language],
    ...directory[language],
    ...turbine[language],
    ...weather[language],
    ...forecast[language],
    ...settings[language],
    ...billing[language],
  };
}

export const texts = { en: collect('en'), de: collect('de') };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof texts.en };
  }
}
