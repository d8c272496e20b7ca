import { joinDistinct } from '../../i18n/joinDistinct';
import { signatureText } from '../../i18n/signatureTexts';
import { validSignatures } from '../../rules/signatures';
import { strokesPath } from '../../rules/strokes';
import { SIGNATURE_BOX, type Signature } from '../../types/signature';
import type { ReportContent } from '../content';
import { html, type Html } from '../html';

export function signatureFields(content: ReportContent): Html {
  const { sender, t } = content;
  const signatures = validSignatures(content);
  const technician = signatures.find(({ role }) => role === 'technician');
  const customer = signatures.find(({ role }) => role === 'customer');

  const forContractor = technician
    ? recorded(technician, content)
    : blank(sender.technician.trim(), content);
  const forCustomer = customer ? recorded(customer, content) : blank('', content);

  return html`<div class="halves">
    ${field(t('report.forContractor'), forContractor)}
    ${field(t('report.forCustomer'), forCustomer)}
  </div>`;
}

interface Filling {
  aboveLine: Html | null;
  caption: string;
}

function field(party: string, { aboveLine, caption }: Filling): Html {
  return html`<div>
    <div class="signature">${aboveLine}</div>
    <b>${party}</b>
    <p class="muted">${caption}</p>
  </div>`;
}

/** A blank line is signed on paper. */
function blank(name: string, { t }: ReportContent): Filling {
  return {
    aboveLine: null,
    caption: name === '' ? t('report.signHere') : joinDistinct(name, t('report.dateAndSignature')),
  };
}

function recorded(signature: Signature, content: ReportContent): Filling {
  const text = signatureText(signature, content);

  return signature.isAbsent
    ? { aboveLine: html`<p>${text}</p>`, caption: content.t('signature.notSigned') }
    : { aboveLine: drawing(signature), caption: text };
}

function drawing({ strokes }: Signature): Html {
  return html`<svg
    viewBox="0 0 ${SIGNATURE_BOX.width} ${SIGNATURE_BOX.height}"
    preserveAspectRatio="xMinYMax"
    fill="none"
    stroke="currentColor"
    stroke-width="5"
    stroke-linecap="round"
    stroke-linejoin="round"
  >
    <path d="${strokesPath(strokes)}" />
  </svg>`;
}
