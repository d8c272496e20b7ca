import type { State } from '@turmlog/contract';

/** A region is a patch of the country that sample farms are scattered over. */
export interface Region {
  state: State;
  district: string | null;
  /** The region's postcodes start with these two digits. */
  postcodeZone: string | null;
  lat: number;
  lon: number;
  /** Farms are shared out among the regions in proportion to this weight. */
  weight: number;
}

type Row = [State, string | null, string | null, number, number, number];

const ROWS: Row[] = [
  ['AWZ', null, null, 54.4, 6.5, 1.4],
  ['AWZ', null, null, 54.8, 13.8, 0.3],
  ['SH', 'Nordfriesland', '25', 54.6, 9.1, 20],
  ['SH', 'Steinburg', '25', 54.0, 9.4, 14],
  ['SH', 'Ostholstein', '23', 54.1, 10.6, 8],
  ['NI', 'Aurich', '26', 53.4, 7.6, 22],
  ['NI', 'Cuxhaven', '27', 53.4, 9.0, 18],
  ['NI', 'Emsland', '49', 52.7, 7.6, 16],
  ['NI', 'Diepholz', '49', 52.7, 8.9, 12],
  ['NI', 'Uelzen', '29', 52.9, 10.4, 8],
  ['NI', 'Wolfenbüttel', '38', 52.1, 10.2, 9],
  ['MV', 'Ludwigslust-Parchim', '19', 53.7, 11.9, 13],
  ['MV', 'Vorpommern-Greifswald', '17', 53.9, 13.3, 13],
  ['BB', 'Prignitz', '16', 53.0, 12.2, 15],
  ['BB', 'Uckermark', '17', 53.0, 13.9, 18],
  ['BB', 'Teltow-Fläming', '14', 51.9, 13.6, 19],
  ['ST', 'Börde', '39', 52.3, 11.5, 17],
  ['ST', 'Saalekreis', '06', 51.5, 11.8, 14],
  ['NW', 'Steinfurt', '48', 52.0, 7.3, 22],
  ['NW', 'Paderborn', '33', 51.6, 8.6, 26],
  ['NW', 'Düren', '52', 50.9, 6.6, 15],
  ['HE', 'Vogelsbergkreis', '36', 50.7, 9.1, 17],
  ['TH', 'Sömmerda', '99', 51.0, 10.9, 11],
  ['SN', 'Mittelsachsen', '09', 51.1, 13.2, 10],
  ['RP', 'Rhein-Hunsrück-Kreis', '55', 50.0, 7.4, 23],
  ['SL', 'St. Wendel', '66', 49.4, 7.0, 3],
  ['BW', 'Schwäbisch Hall', '74', 49.1, 9.6, 8],
  ['BW', 'Rottweil', '78', 48.2, 8.6, 4],
  ['BY', 'Bayreuth', '95', 49.9, 11.4, 10],
  ['BY', 'Eichstätt', '85', 48.8, 11.3, 6],
];

export const REGIONS: Region[] = ROWS.map(([state, district, postcodeZone, lat, lon, weight]) => ({
  state,
  district,
  postcodeZone,
  lat,
  lon,
  weight,
}));
