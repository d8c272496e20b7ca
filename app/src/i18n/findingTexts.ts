import type { Localizer } from './createLocalizer';
import { joinDistinct } from './joinDistinct';
import type { FindingDetails } from '../types/finding';

/** On a blade, the kind of damage stands in for a missing description. */
export function findingTitle(
  { description, component, damage }: FindingDetails,
  { t }: Localizer,
): string {
  if (description.trim() !== '') return description.trim();

  return t(component === 'blade' && damage ? `finding.damages.${damage}` : 'finding.undescribed');
}

/** Says where a finding is, as in "Gearbox" or "Blade B · Trailing edge · 21.5 m". */
export function findingPlace(details: FindingDetails, localizer: Localizer): string {
  const { component, side, radiusM } = details;
  if (component !== 'blade') return componentName(details, localizer);

  return joinDistinct(
    componentName(details, localizer),
    side && localizer.t(`finding.sides.${side}`),
    radiusM === null ? null : radiusText(radiusM, localizer),
  );
}

export function componentName({ component, blade }: FindingDetails, { t }: Localizer): string {
  if (component === 'blade' && blade) return t('finding.bladeNamed', { blade });

  return component === null ? '' : t(`finding.components.${component}`);
}

/** A radius is in metres whatever the units are, as it is marked on the blade. */
export function radiusText(radiusM: number, { format }: Localizer): string {
  return `${format.plainNumber(radiusM)}\u00a0m`;
}
