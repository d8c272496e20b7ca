import type { Localizer } from '../../i18n/createLocalizer';
import { joinDistinct } from '../../i18n/joinDistinct';
import { ANSWER_TONES } from '../../i18n/lmra/answerTones';
import { reasonTexts } from '../../i18n/lmra/reasons';
import { windFacts } from '../../i18n/lmra/windFacts';
import { recordedTone } from '../../rules/lmra/status';
import type { Lmra } from '../../types/lmra';
import type { ReportContent } from '../content';
import { html, type Html } from '../html';
import { asTyped, badge, factTable, listTable, pageHead } from '../parts';

export function lmraSections(content: ReportContent): Html[] {
  const { lmras, t, format } = content;

  return lmras.map((lmra, index) => {
    const facts = [
      { label: t('lmra.activity'), value: t(`activities.${lmra.activity}`) },
      { label: t('report.submitted'), value: format.dateAndTime(lmra.submittedAt) },
      { label: t('lmra.crew'), value: joinDistinct(...lmra.crew) },
      ...windFacts(lmra, content),
    ];

    return html`<div class="lmra">
      ${pageHead(t('report.lmraNumbered', { number: index + 1, total: lmras.length }), content)}
      ${resultHtml(lmra, content)} ${factTable(facts, t)}
      <section>${questionTable(lmra, content)}</section>
      <p class="small-print muted">${t('report.confirmed')} ${t('lmra.disclaimer')}</p>
    </div>`;
  });
}

function resultHtml(lmra: Lmra, localizer: Localizer): Html {
  const reasons = reasonTexts(lmra, localizer).map(({ title }) => html`<li><b>${title}</b></li>`);

  return html`<div class="result">
    ${badge(recordedTone(lmra), localizer.t(`lmra.result.${lmra.result}`))}
    <ul>
      ${reasons}
    </ul>
  </div>`;
}

function questionTable({ answers }: Lmra, { t, language }: ReportContent): Html {
  const rows = answers.map(({ wording, answer, note }, index) => {
    const given = answer ?? 'none';

    return html`<tr>
      <td class="narrow"><b>${index + 1}</b></td>
      <td>
        ${wording[language]}
        ${note !== '' && html`<p class="muted">${asTyped(t('lmra.note', { note }))}</p>`}
      </td>
      <td class="narrow">${badge(ANSWER_TONES[given], t(`answers.${given}`))}</td>
    </tr>`;
  });

  return listTable([t('report.number'), t('report.question'), t('report.answer')], rows);
}
