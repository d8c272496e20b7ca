import type { ReportContent } from '../content';
import { html } from '../html';
import { asTyped } from '../parts';
import type { Section } from '../section';

export function notes({ job, t }: ReportContent): Section | null {
  // A long run of empty lines would make an empty page.
  const text = job.notes.trim().replace(/\n\s*\n/g, '\n\n');
  if (text === '') return null;

  return (ending) =>
    html`<section>
      <h2>${t('jobs.notes')}</h2>
      <div class="notes">${asTyped(text)}${ending}</div>
    </section>`;
}
