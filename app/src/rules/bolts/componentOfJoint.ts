import type { FindingDetails } from '../../types/finding';

type Component = FindingDetails['component'];

/** The first match counts, so an "Azimutgetriebe" belongs to the yaw system and not to the gearbox. */
const COMPONENT_WORDS: [Component, RegExp][] = [
  ['foundation', /fundament|anker|foundation|anchor/i],
  ['yaw', /azimut|yaw/i],
  ['hub', /nabe|pitch|blattlager|blade bearing|\bhub\b/i],
  ['blade', /blatt|blade/i],
  ['brake', /brems|brake/i],
  ['gearbox', /getriebe|gearbox/i],
  ['generator', /generator/i],
  ['driveTrain', /hauptlager|welle|kupplung|main bearing|shaft|coupling/i],
  ['nacelle', /gondel|maschinen|nacelle/i],
  ['ladder', /\bleiter|steigleiter|ladder/i],
  ['tower', /turm|tower/i],
];

/** Suggests a finding's component from the name of a joint, in German or English. */
export function componentOfJoint(joint: string): Component {
  for (const [component, words] of COMPONENT_WORDS) {
    if (words.test(joint)) return component;
  }

  return null;
}
