import type { TFunction } from 'i18next';

import type { ReportContent } from './content';
import { html, type Html } from './html';
import { joinDistinct } from '../i18n/joinDistinct';
import { nameAndSite } from '../rules/turbineLabels';
import type { Fact } from '../types/fact';
import type { Tone } from '../types/tone';

export const EMPTY_CELL = '–';

/** A tone is a shape as well as a colour, since reports get printed in grey. */
const SHAPES: Record<Tone, string> = {
  go: 'M8 0a8 8 0 1 0 0 16A8 8 0 0 0 8 0ZM6.7 11.9 3.2 8.4l1.3-1.3 2.2 2.2 4.8-4.8 1.3 1.3Z',
  caution: 'M8 .5 16 15H0ZM7.1 5.5v5h1.8v-5Zm0 6v1.8h1.8v-1.8Z',
  stop: 'M4.7 0h6.6L16 4.7v6.6L11.3 16H4.7L0 11.3V4.7ZM7 3.5v5.8h2V3.5Zm0 7.2v2h2v-2Z',
  unknown: 'M8 0a8 8 0 1 0 0 16A8 8 0 0 0 8 0Zm0 1.6a6.4 6.4 0 1 1 0 12.8A6.4 6.4 0 0 1 8 1.6Z',
};

export function shape(tone: Tone): Html {
  return html`<svg class="shape ${tone}" viewBox="0 0 16 16">
    <path d="${SHAPES[tone]}" />
  </svg>`;
}

export function badge(tone: Tone, label: string): Html {
  return html`<span class="badge ${tone}">${shape(tone)}${label}</span>`;
}

/** Keeps the line breaks that the user typed. */
export function asTyped(text: string): Html {
  return html`<span class="typed">${text}</span>`;
}

export function factTable(facts: Fact[], t: TFunction): Html {
  const rows = facts.map(
    ({ label, value }) =>
      html`<tr>
        <th>${label}</th>
        <td>${asTyped(value ?? t('common.unknown'))}</td>
      </tr>`,
  );

  return html`<table class="facts">
    ${rows}
  </table>`;
}

/** The title is part of the table's head, so it is repeated on each page that the table runs on to. */
export function listTable(headings: string[], rows: Html[], title?: string): Html {
  return html`<table class="list">
    <thead>
      ${
        title !== undefined &&
        html`<tr>
          <th class="table-title" colspan="${headings.length}"><h2>${title}</h2></th>
        </tr>`
      }
      <tr>
        ${headings.map((heading) => html`<th>${heading}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

export function jobLine({ job, format }: ReportContent): string {
  return joinDistinct(job.title, nameAndSite(job.turbine), format.date(job.date), job.orderNumber);
}

/** A page that is passed on alone still says which job it belongs to. */
export function pageHead(title: string, { job, format }: ReportContent): Html {
  return html`<div class="page-head">
    <h2>${title}</h2>
    <p class="muted">${joinDistinct(format.date(job.date), nameAndSite(job.turbine), job.title)}</p>
  </div>`;
}
