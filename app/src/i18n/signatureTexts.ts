import type { Localizer } from './createLocalizer';
import { joinDistinct } from './joinDistinct';
import { isDrawn } from '../rules/signatures';
import type { Signature } from '../types/signature';

export function signatureText(signature: Signature, { t, format }: Localizer): string {
  if (signature.isAbsent) return t('signature.presence.absent');

  return joinDistinct(
    signature.name,
    isDrawn(signature) ? format.dateAndTime(signature.signedAt) : t('signature.notSigned'),
  );
}
