import { html, type Html } from './html';
import { listTable } from './parts';

/**
 * The last section is given the signatures as its ending, and prints them as its own last row or
 * line, so that no page holds them alone. `break-before: avoid` on a separate block is not enough,
 * because Chromium ignores it after a section that began on an earlier page.
 */
export type Section = (ending: Html | null) => Html;

interface Table {
  className: string;
  title: string;
  headings: string[];
  rows: Html[];
  /** The sums are printed once, while a table's foot would be repeated on every page. */
  sums?: Html;
}

export function tableSection({ className, title, headings, rows, sums }: Table): Section {
  return (ending) => {
    const lastRows = [sums, ending].flatMap((part) =>
      part
        ? html`<tr class="ending">
            <td colspan="${headings.length}">${part}</td>
          </tr>`
        : [],
    );

    return html`<section class="${className}">
      ${listTable(headings, [...rows, ...lastRows], title)}
    </section>`;
  };
}
