import { billing } from './billing';
import { common } from './common';
import { directory } from './directory';
import { forecast } from './forecast';
import { settings } from './settings';
import { turbine } from './turbine';
import { weather } from './weather';
import type { Language } from '../../types/language';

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
