import type { TFunction } from 'i18next';

import { joinDistinct } from '../../i18n/joinDistinct';
import { photoPosition, photoTime } from '../../i18n/photoFacts';
import { SEVERITY_TONES } from '../../rules/conditionTones';
import type { PrintedPhoto, ReportContent } from '../content';
import { numberFindings, type NumberedFinding } from '../findingNumbers';
import { html, type Html } from '../html';
import { marksSvg } from '../marksSvg';
import { badge, pageHead } from '../parts';

const PHOTOS_PER_PAGE = 2;

export function photoPages(content: ReportContent): Html[] {
  const figures = content.photos.map((photo, index) => figureHtml(photo, index + 1, content));
  const head = pageHead(content.t('photos.title'), content);

  const pages: Html[] = [];
  for (let first = 0; first < figures.length; first += PHOTOS_PER_PAGE) {
    pages.push(
      html`<div class="page">${head}${figures.slice(first, first + PHOTOS_PER_PAGE)}</div>`,
    );
  }

  return pages;
}

function figureHtml(photo: PrintedPhoto, number: number, content: ReportContent): Html {
  const { t } = content;
  const findings = numberFindings(content.findings).filter(({ photoIds }) =>
    photoIds.includes(photo.id),
  );
  // Base64 has nothing to escape, and looking through megabytes of it is slow on a phone.
  const jpeg: Html = { markup: photo.jpegBase64 };
  const image = photo.jpegBase64
    ? html`<span class="photo"
        ><img src="data:image/jpeg;base64,${jpeg}" alt="" />${marksSvg(photo.marks)}</span
      >`
    : t('backupFiles.missingPhoto');

  return html`<figure>
    <div>${image}</div>
    <figcaption>
      <p class="photo-line">
        <b>${t('photos.numbered', { number })}</b>
        ${findings.map((finding) => findingBadge(finding, t))}
        <span class="muted"
          >${joinDistinct(photoTime(photo, content), photoPosition(photo, content))}</span
        >
      </p>
      <p>${photo.caption}</p>
    </figcaption>
  </figure>`;
}

function findingBadge(
  { number, state, details: { severity } }: NumberedFinding,
  t: TFunction,
): Html {
  const name = t('reportFindings.numbered', { number });

  return state === 'fixed'
    ? badge('go', joinDistinct(name, t('finding.states.fixed')))
    : badge(SEVERITY_TONES[severity], joinDistinct(name, t(`finding.severities.${severity}`)));
}
