import type { ReportContent } from '../content';
import { html, type Html } from '../html';
import { asTyped, badge, FINDING_TONES, listTable } from '../parts';

export function findings({ photos, findings, t }: ReportContent): Html | null {
  const rows = photos.flatMap(({ id, caption }, index) => {
    const finding = findings.find(({ photoIds }) => photoIds.includes(id))?.details.severity;
    if (!finding) return [];

    return html`<tr>
      <td class="narrow"><b>${index + 1}</b></td>
      <td>${caption || '–'}</td>
      <td class="narrow">${badge(FINDING_TONES[finding], t(`findings.${finding}`))}</td>
    </tr>`;
  });
  if (rows.length === 0) return null;

  return html`<section>
    <h2>${t('report.findings')}</h2>
    ${listTable([t('report.photo'), t('photos.caption'), t('report.rating')], rows)}
  </section>`;
}

export function notes({ job, t }: ReportContent): Html | null {
  // A long run of empty lines would make an empty page.
  const text = job.notes.trim().replace(/\n\s*\n/g, '\n\n');
  if (text === '') return null;

  return html`<section>
    <h2>${t('jobs.notes')}</h2>
    <p>${asTyped(text)}</p>
  </section>`;
}
