import { about } from './about';
import { backup } from './backup';
import { backupFiles } from './backupFiles';
import { billing } from './billing';
import { bolts } from './bolts';
import { common } from './common';
import { damage } from './damage';
import { directory } from './directory';
import { emergency } from './emergency';
import { findingForm } from './findingForm';
import { findings } from './findings';
import { finish } from './finish';
import { forecast } from './forecast';
import { handOver } from './handOver';
import { hazards } from './hazards';
import { hours } from './hours';
import { jobList } from './jobList';
import { jobs } from './jobs';
import { lmra } from './lmra';
import { lmraForm } from './lmraForm';
import { marks } from './marks';
import { nearby } from './nearby';
import { news } from './news';
import { parts } from './parts';
import { photos } from './photos';
import { privacy } from './privacy';
import { questions } from './questions';
import { report } from './report';
import { reportFindings } from './reportFindings';
import { reportSheet } from './reportSheet';
import { restore } from './restore';
import { settings } from './settings';
import { site } from './site';
import { strayFiles } from './strayFiles';
import { times } from './times';
import { torque } from './torque';
import { turbine } from './turbine';
import { turbineLog } from './turbineLog';
import { weather } from './weather';
import type { Language } from '../../types/language';

function collect(language: Language) {
  return {
    ...common[language],
    ...damage[language],
    ...directory[language],
    ...turbine[language],
    ...turbineLog[language],
    ...weather[language],
    ...forecast[language],
    ...hazards[language],
    ...hours[language],
    ...jobs[language],
    ...finish[language],
    ...jobList[language],
    ...marks[language],
    ...parts[language],
    ...photos[language],
    ...findings[language],
    ...findingForm[language],
    ...times[language],
    ...strayFiles[language],
    ...lmra[language],
    ...lmraForm[language],
    ...questions[language],
    ...report[language],
    ...reportFindings[language],
    ...reportSheet[language],
    ...bolts[language],
    ...torque[language],
    ...nearby[language],
    ...news[language],
    ...emergency[language],
    ...site[language],
    ...settings[language],
    ...backup[language],
    ...restore[language],
    ...backupFiles[language],
    ...handOver[language],
    ...billing[language],
    ...about[language],
    ...privacy[language],
  };
}

export const texts = { en: collect('en'), de: collect('de') };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof texts.en };
  }
}
