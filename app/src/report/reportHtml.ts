import type { ReportContent } from './content';
import { html, type Html } from './html';
import { jobLine } from './parts';
import { blades } from './sections/blades';
import { boltsTable } from './sections/boltsTable';
import { signaturesAndCredits } from './sections/closing';
import { jobAndTurbine } from './sections/facts';
import { findingsTable } from './sections/findingsTable';
import { heading } from './sections/heading';
import { lmraOverview } from './sections/lmraOverview';
import { lmraSections } from './sections/lmraSections';
import { notes } from './sections/notes';
import { partsTable } from './sections/partsTable';
import { photoPages } from './sections/photoPages';
import { summary } from './sections/summary';
import { timesTable } from './sections/timesTable';
import { styles } from './styles';
import { joinDistinct } from '../i18n/joinDistinct';
import { findingsAsSigned } from '../rules/signatures';
import { nameAndSite } from '../rules/turbineLabels';

/** Returns a self-contained document, with its fonts, logo and photos embedded. */
export function reportHtml(current: ReportContent): string {
  const content = { ...current, findings: findingsAsSigned(current) };
  const { job, language, fonts } = content;
  const sections = [
    heading(content),
    summary(content),
    jobAndTurbine(content),
    ...workAndSignatures(content),
    ...blades(content),
    ...lmraSections(content),
    ...photoPages(content),
  ];

  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${joinDistinct(job.title, nameAndSite(job.turbine))}</title>
        ${styles(fonts, jobLine(content))}
      </head>
      <body>
        ${sections}
      </body>
    </html>`.markup;
}

function workAndSignatures(content: ReportContent): Html[] {
  const signatures = signaturesAndCredits(content);
  const sections = [
    findingsTable(content),
    notes(content),
    timesTable(content),
    partsTable(content),
    boltsTable(content),
    lmraOverview(content),
  ].filter((section) => section !== null);
  if (sections.length === 0) return [signatures];

  return sections.map((section) => section(section === sections.at(-1) ? signatures : null));
}
