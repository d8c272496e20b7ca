import type { ReportContent } from './content';
import { html } from './html';
import { blades } from './sections/blades';
import { signaturesAndCredits } from './sections/closing';
import { jobAndTurbine } from './sections/facts';
import { findingsTable } from './sections/findingsTable';
import { heading } from './sections/heading';
import { lmraOverview } from './sections/lmraOverview';
import { lmraPages } from './sections/lmraPages';
import { notes } from './sections/notes';
import { photoPages } from './sections/photoPages';
import { summary } from './sections/summary';
import { styles } from './styles';
import { joinDistinct } from '../i18n/joinDistinct';
import { nameAndSite } from '../rules/turbineLabels';

/** Returns a self-contained document, with its fonts, logo and photos embedded. */
export function reportHtml(content: ReportContent): string {
  const { job, language, fonts } = content;
  const sections = [
    heading(content),
    summary(content),
    jobAndTurbine(content),
    findingsTable(content),
    notes(content),
    // Nobody should sign a page that holds nothing else.
    html`<div class="unbroken">${lmraOverview(content)}${signaturesAndCredits(content)}</div>`,
    ...blades(content),
    ...lmraPages(content),
    ...photoPages(content),
  ];

  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${joinDistinct(job.title, nameAndSite(job.turbine))}</title>
        ${styles(fonts)}
      </head>
      <body>
        ${sections.filter((section) => section !== null)}
      </body>
    </html>`.markup;
}
