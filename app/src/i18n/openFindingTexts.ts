import type { Localizer } from './createLocalizer';
import { findingPlace, findingTitle } from './findingTexts';
import { identifierCell } from './identifierCell';
import type { Fact } from '../types/fact';
import type { OpenFinding } from '../types/finding';
import type { FarmFindings } from '../types/findingPage';

const COLUMNS = [
  'site',
  'turbine',
  'registerNumber',
  'component',
  'description',
  'severity',
  'action',
  'dueDate',
  'foundOn',
  'blade',
  'side',
  'radiusM',
  'damage',
  'category',
] as const;

type Cell = string | number | null;

/** Returns a row of headings, and then a row for each finding. */
export function openFindingsTable(farms: FarmFindings[], localizer: Localizer): Cell[][] {
  const headings = COLUMNS.map((column) => localizer.t(`openFindings.fields.${column}`));
  const rows = farms.flatMap(({ site, findings }) =>
    findings.map((finding) => cellsOf(finding, site, localizer)),
  );

  return [headings, ...rows.map((cells) => COLUMNS.map((column) => cells[column]))];
}

function cellsOf(
  { turbine, details, foundOn }: OpenFinding,
  site: string,
  localizer: Localizer,
): Record<(typeof COLUMNS)[number], Cell> {
  const { t } = localizer;
  const { component, severity, action, dueDate } = details;
  const onBlade = component === 'blade' ? details : null;

  return {
    site,
    turbine: identifierCell(turbine.name, localizer),
    registerNumber: turbine.id,
    component: component && t(`finding.components.${component}`),
    description: findingTitle(details, localizer),
    severity: t(`finding.severities.${severity}`),
    action,
    dueDate,
    foundOn,
    blade: onBlade?.blade ?? null,
    side: onBlade?.side ? t(`finding.sides.${onBlade.side}`) : null,
    radiusM: onBlade?.radiusM ?? null,
    damage: onBlade?.damage ? t(`finding.damages.${onBlade.damage}`) : null,
    category: onBlade?.category ?? null,
  };
}

/** Lists what a finding says beside its title and severity, and leaves out the empty fields. */
export function openFindingFacts({ details, foundOn }: OpenFinding, localizer: Localizer): Fact[] {
  const { t, format } = localizer;
  const onBlade = details.component === 'blade' ? details : null;
  const fact = (field: (typeof COLUMNS)[number], value: string | null | undefined): Fact[] =>
    value ? [{ label: t(`openFindings.fields.${field}`), value }] : [];

  return [
    ...fact('component', findingPlace(details, localizer)),
    ...fact('damage', onBlade?.damage && t(`finding.damages.${onBlade.damage}`)),
    ...fact('category', onBlade?.category?.toString()),
    ...fact('action', details.action),
    ...fact('dueDate', details.dueDate && format.date(details.dueDate)),
    ...fact('foundOn', format.date(foundOn)),
  ];
}
