import { quantityText } from '../../i18n/partTexts';
import type { ReportContent } from '../content';
import { html } from '../html';
import { EMPTY_CELL } from '../parts';
import { tableSection, type Section } from '../section';

export function partsTable(content: ReportContent): Section | null {
  const { sheet, t } = content;
  if (sheet.parts.length === 0) return null;

  const headings = [
    t('parts.quantity'),
    t('parts.name'),
    t('parts.articleNumber'),
    t('parts.oldSerialNumber'),
    t('parts.newSerialNumber'),
  ];
  const rows = sheet.parts.map(
    (part) =>
      html`<tr>
        <td class="narrow">${quantityText(part, content)}</td>
        <td>${part.name || EMPTY_CELL}</td>
        <td class="part-number">${part.articleNumber || EMPTY_CELL}</td>
        <td class="part-number">${part.oldSerialNumber || EMPTY_CELL}</td>
        <td class="part-number">${part.newSerialNumber || EMPTY_CELL}</td>
      </tr>`,
  );

  return tableSection({ className: 'parts', title: t('parts.title'), headings, rows });
}
