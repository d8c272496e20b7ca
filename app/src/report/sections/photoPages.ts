import type { Localizer } from '../../i18n/createLocalizer';
import { joinDistinct } from '../../i18n/joinDistinct';
import { photoPosition, photoTime } from '../../i18n/photoFacts';
import type { PrintedPhoto, ReportContent } from '../content';
import { html, type Html } from '../html';
import { marksSvg } from '../marksSvg';
import { pageHead } from '../parts';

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

function figureHtml(photo: PrintedPhoto, number: number, localizer: Localizer): Html {
  const { t } = localizer;
  const { caption } = photo;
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
        <span class="muted"
          >${joinDistinct(photoTime(photo, localizer), photoPosition(photo, localizer))}</span
        >
      </p>
      <p>${caption}</p>
    </figcaption>
  </figure>`;
}
