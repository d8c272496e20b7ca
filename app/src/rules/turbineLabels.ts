import type { Turbine } from '@turmlog/contract';

import { dotted } from './dotted';

/** Hundreds of turbines are called "WEA 1", so a name never stands without this. */
export function siteOf(turbine: Turbine): string {
  // Some operators enter the turbine's own name as its farm.
  const farm = turbine.windFarm === turbine.name ? null : turbine.windFarm;

  return farm ?? turbine.municipality ?? turbine.district ?? turbine.id;
}

/** Null where the name has it already, as in "WEA 7 Windpark Nordfeld". */
export function siteBesideName(turbine: Turbine): string | null {
  const site = siteOf(turbine);

  return turbine.name.includes(site) ? null : site;
}

export function nameAndSite(turbine: Turbine): string {
  return dotted(turbine.name, siteBesideName(turbine));
}

/** "Vestas V90", also where the register's type already begins with the brand. */
export function makeOf({ manufacturer, model }: Turbine): string | null {
  if (manufacturer === null || model === null) return manufacturer ?? model;

  const namesBrand = model.toLowerCase().startsWith(manufacturer.toLowerCase());
  return namesBrand ? model : `${manufacturer} ${model}`;
}
