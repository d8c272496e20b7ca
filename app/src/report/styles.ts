import type { Html } from './html';
import { palettes } from '../theme/palettes';
import { PAPER_MARGINS } from '../theme/paper';
import type { ReportFonts } from '../types/report';

const colors = palettes.light;
const { top, right, bottom, left } = PAPER_MARGINS;

/** Two photos and their captions must leave spare room on a page, because iOS prints 7% larger. */
const PHOTO_HEIGHT = '90mm';

const pageMargins = (footer: string) => `
  /* Only iOS knows this property, and there the margins come from the printer. */
  @supports not (-webkit-touch-callout: none) {
    @page {
      margin: ${top}pt ${right}pt ${bottom}pt ${left}pt;
      @bottom-left { content: ${cssString(footer)}; font: 7.5pt Plex; color: ${colors.textMuted}; }
      @bottom-right { content: counter(page) ' / ' counter(pages); width: 50pt; font: 7.5pt Plex; color: ${colors.textMuted}; }
    }
  }`;

const PAGE = `
  * { box-sizing: border-box; margin: 0; padding: 0; }
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
  body { font: 9pt/1.3 Plex, sans-serif; color: ${colors.text}; overflow-wrap: anywhere; font-variant-ligatures: none; }
  h1 { font-size: 22pt; line-height: 1.2; letter-spacing: -0.3pt; }
  h2 { font-size: 10.5pt; margin-bottom: 2pt; break-after: avoid; }
  h1, h2, b { font-weight: 600; }
  section { margin-top: 10pt; }
  .muted { color: ${colors.textMuted}; }
  .typed { white-space: pre-wrap; }
  .halves { display: flex; gap: 20pt; }
  .halves > * { flex: 1; min-width: 0; }
  .page { break-before: page; }
  .page-head { display: flex; align-items: baseline; justify-content: space-between; gap: 20pt; margin-bottom: 9pt; border-bottom: 0.75pt solid; white-space: nowrap; }
  .page-head p { overflow: hidden; text-overflow: ellipsis; font-size: 8pt; }`;

const TABLES = `
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th { font-weight: 400; color: ${colors.textMuted}; white-space: nowrap; }
  th, td { padding: 2.25pt 10pt 2.25pt 0; text-align: left; vertical-align: top; }
  th:last-child, td:last-child { padding-right: 0; }
  .facts tr { border-top: 0.5pt solid ${colors.divider}; }
  .facts th { width: 84pt; }
  .list th { font-size: 8pt; border-bottom: 0.75pt solid ${colors.text}; }
  .list td { border-bottom: 0.5pt solid ${colors.divider}; }
  .list .table-title { padding: 0; border: 0; color: inherit; }
  .remark { font-size: 8pt; }
  .narrow { width: 1%; white-space: nowrap; }`;

const STATUSES = `
  .shape { flex: none; width: 1em; height: 1.3em; fill: currentColor; fill-rule: evenodd; }
  .accent { color: ${colors.primary}; }
  .go { color: ${colors.go}; }
  .caution { color: ${colors.caution}; }
  .stop { color: ${colors.stop}; }
  .unknown { color: ${colors.textMuted}; }
  .badge { display: inline-flex; gap: 0.45em; padding: 0.5pt 6pt 0.5pt 5pt; border-radius: 4pt; font-weight: 600; vertical-align: top; }
  .badge .shape { color: inherit; }
  .badge.go { background: ${colors.goSoft}; }
  .badge.caution { background: ${colors.cautionSoft}; }
  .badge.stop { background: ${colors.stop}; color: ${colors.onStop}; }
  .badge.unknown { background: ${colors.surfaceMuted}; }`;

const OPENING = `
  header { display: flex; align-items: flex-start; gap: 12pt; }
  header img { max-width: 120pt; max-height: 40pt; }
  header div { flex: 1; }
  header b { font-size: 12.5pt; }
  .title { display: flex; align-items: flex-end; justify-content: space-between; gap: 12pt; }
  .title p { margin: 0 0 7pt; font-size: 12.5pt; }
  .skyline { flex: none; width: 61pt; height: 56pt; margin-right: 12pt; }
  .summary { display: flex; border: 0.75pt solid; border-radius: 8pt; }
  .summary > div { flex: 1 1 auto; padding: 5pt 9pt; font-size: 8pt; }
  .summary > div + div { border-left: 0.5pt solid ${colors.divider}; }
  .summary b { display: flex; gap: 5pt; margin-top: 2pt; font-size: 11pt; }`;

const SHEET = `
  .times tr > :nth-child(n + 5) { text-align: right; }
  .span { width: 84pt; }
  .sums { display: flex; justify-content: space-between; padding-top: 3pt; }
  .part-number { width: 19%; }
  .bolt-size { width: 12%; }
  .tool { width: 24%; }
  .moved { width: 13%; }`;

/**
 * The signatures take a table's last row along to a new page, or the last lines of the notes, among
 * which they count as one line. WebKit ignores `break-before: avoid`, so iOS moves all LMRAs' results.
 */
const CLOSING = `
  .ending { break-before: avoid; }
  .list .ending td { padding: 0; border: 0; }
  .notes { widows: 3; }
  .signing { display: inline-block; width: 100%; vertical-align: top; }
  @supports (-webkit-touch-callout: none) { .lmras { break-inside: avoid; } }
  .no-lmra { margin-top: 12pt; }
  .subject { margin-top: 8pt; font-size: 8pt; }
  .signature { display: flex; align-items: flex-end; height: 46pt; margin-bottom: 3pt; border-bottom: 0.75pt solid; }
  .signature svg { width: 100%; height: 100%; }
  .signature p { margin-bottom: 4pt; }
  footer { display: flex; align-items: center; gap: 7pt; margin-top: 8pt; padding-top: 5pt; border-top: 0.5pt solid ${colors.divider}; font-size: 7.5pt; }
  .mark { flex: none; width: 20pt; height: 20pt; }`;

const FINDINGS = `
  .findings th, .findings td { padding-right: 7pt; }
  .findings tr > :last-child { padding-right: 0; }
  .findings .badge { white-space: nowrap; }
  .component { width: 12%; overflow-wrap: normal; }
  .photo-numbers { width: 7%; overflow-wrap: normal; }
  .state { display: flex; gap: 0.4em; white-space: nowrap; }
  .blade { margin-top: 20pt; }
  .blade-opening { break-inside: avoid; break-after: avoid; }
  .blade-drawing { display: block; width: 100%; }
  .legend { margin: 3pt 0 6pt; font-size: 8pt; }`;

/** An LMRA starts on the current page if it fits there whole, and otherwise on the next. */
const LMRAS = `
  .lmra { margin-top: 20pt; break-inside: avoid; }
  .lmra th, .lmra td { padding-top: 1.5pt; padding-bottom: 1.5pt; }
  .result .badge { display: flex; margin-bottom: 6pt; padding: 6pt 10pt; border-radius: 6pt; font-size: 13pt; }
  .result li { margin: 0 0 4pt 14pt; }
  .small-print { margin-top: 7pt; font-size: 8pt; break-before: avoid; }`;

const PHOTOS = `
  figure { break-inside: avoid; }
  figure + figure { margin-top: 12pt; }
  figure div { display: flex; align-items: center; justify-content: center; height: ${PHOTO_HEIGHT}; background: ${colors.background}; }
  .photo { position: relative; }
  .photo svg { position: absolute; top: 0; left: 0; width: 100%; height: 100%; }
  .photo img { display: block; max-width: 100%; max-height: ${PHOTO_HEIGHT}; }
  figcaption { margin-top: 5pt; }
  .photo-line { display: flex; flex-wrap: wrap; gap: 2pt 8pt; margin-bottom: 2pt; white-space: nowrap; }
  .photo-line .muted { margin-left: auto; font-size: 8pt; }`;

export function styles({ regular, semibold }: ReportFonts, footer: string): Html {
  const rules = [
    fontFace(400, regular),
    fontFace(600, semibold),
    pageMargins(footer),
    PAGE,
    TABLES,
    STATUSES,
    OPENING,
    FINDINGS,
    SHEET,
    CLOSING,
    LMRAS,
    PHOTOS,
  ];

  return { markup: `<style>${rules.join('\n')}</style>` };
}

/** Escapes whatever could end the string or the style element. */
function cssString(text: string): string {
  return `"${text.replace(/["\\<\n\r\f]/g, (char) => `\\${char.charCodeAt(0).toString(16)} `)}"`;
}

/** Without `swap`, a page that is printed before its font is ready would have no text. */
function fontFace(weight: number, base64: string): string {
  return `@font-face { font-family: Plex; font-weight: ${weight}; font-display: swap; src: url(data:font/ttf;base64,${base64}); }`;
}
