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

/**
 * Says where a finding is, as in "Gearbox" or "Blade B · Trailing edge · 21.5 m". A radius is in
 * metres whatever the units are, as it is marked on the blade.
 */
export function findingPlace(
  { component, blade, side, radiusM }: FindingDetails,
  { t, format }: Localizer,
): string {
  if (component === null) return '';
  if (component !== 'blade') return t(`finding.components.${component}`);

  return joinDistinct(
    blade ? t('finding.bladeNamed', { blade }) : t('finding.components.blade'),
    side && t(`finding.sides.${side}`),
    radiusM === null ? null : `${format.plainNumber(radiusM)}\u00a0m`,
  );
}
