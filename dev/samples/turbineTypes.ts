export interface TurbineType {
  manufacturer: string;
  model: string;
  rotorDiameterM: number;
  hubHeightM: number;
  ratedPowerKw: number;
  /** Farms of this type are built in the four years from this one. */
  firstYear: number;
}

type Row = [string, string, number, number, number, number];

export const LAND_TYPES = toTypes([
  ['Enercon', 'E-40', 44, 65, 600, 1998],
  ['Enercon', 'E-66', 70, 98, 1800, 2001],
  ['Enercon', 'E-70 E4', 71, 85, 2300, 2006],
  ['Enercon', 'E-82 E2', 82, 108.4, 2300, 2010],
  ['Enercon', 'E82', 82, 138.4, 2000, 2008],
  ['Enercon', 'E-101', 101, 135.4, 3050, 2013],
  ['Enercon', 'E-115', 115.7, 149, 3000, 2015],
  ['Enercon', 'E-175 EP5', 175, 162, 6000, 2027],
  ['Vestas', 'V80', 80, 100, 2000, 2002],
  ['Vestas', 'V90', 90, 105, 2000, 2006],
  ['Vestas', 'V112', 112, 140, 3300, 2013],
  ['Vestas', 'V162', 162, 169, 6200, 2022],
  ['Vestas', 'V172', 172, 175, 7200, 2027],
  ['Nordex', 'N117', 116.8, 141, 2400, 2013],
  ['Nordex', 'N149', 149.1, 164, 4500, 2020],
  ['Nordex', 'N163/6.X', 163, 164, 6800, 2027],
  ['Nordex', 'N175/6.X', 175, 179, 6800, 2027],
  ['Senvion', '3.2M114', 114, 123, 3200, 2014],
  ['REpower', 'MM92', 92.5, 100, 2050, 2008],
  ['GE', '1.5sl', 77, 96, 1500, 2003],
]);

export const SEA_TYPES = toTypes([
  ['Siemens Gamesa', 'SWT-6.0-154', 154, 105, 6300, 2016],
  ['Siemens Gamesa', 'SG 14-222 DD', 222, 140, 14_000, 2027],
  ['Vestas', 'V164', 164, 108, 8400, 2018],
  ['Adwen', 'AD 5-116', 116, 90, 5000, 2014],
]);

function toTypes(rows: Row[]): TurbineType[] {
  return rows.map(([manufacturer, model, rotorDiameterM, hubHeightM, ratedPowerKw, firstYear]) => ({
    manufacturer,
    model,
    rotorDiameterM,
    hubHeightM,
    ratedPowerKw,
    firstYear,
  }));
}
