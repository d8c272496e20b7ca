import type { Localizer } from './createLocalizer';
import { joinDistinct } from './joinDistinct';
import type { EarlierPart, Part } from '../types/part';

export function partTitle({ name, articleNumber }: EarlierPart): string {
  return name || articleNumber;
}

/** Returns the quantity with its unit, as in "5 litres". */
export function quantityText({ quantity, unit }: Part, { t, format }: Localizer): string {
  return `${format.plainNumber(quantity)}\u00a0${t(`parts.units.${unit}`, { count: quantity })}`;
}

export function serialNumbersText(part: Part, { t }: Localizer): string {
  return joinDistinct(
    part.oldSerialNumber && t('parts.oldSerial', { number: part.oldSerialNumber }),
    part.newSerialNumber && t('parts.newSerial', { number: part.newSerialNumber }),
  );
}

export function partLine(part: Part, localizer: Localizer): string {
  return joinDistinct(
    `${quantityText(part, localizer)} ${partTitle(part)}`,
    part.name && part.articleNumber,
    serialNumbersText(part, localizer),
  );
}
