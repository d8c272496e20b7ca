import type { ReportContent } from '../content';
import { html, type Html } from '../html';
import { asTyped } from '../parts';

export function notes({ job, t }: ReportContent): Html | null {
  // A long run of empty lines would make an empty page.
  const text = job.notes.trim().replace(/\n\s*\n/g, '\n\n');
  if (text === '') return null;

  return html`<section>
    <h2>${t('jobs.notes')}</h2>
    <p>${asTyped(text)}</p>
  </section>`;
}
