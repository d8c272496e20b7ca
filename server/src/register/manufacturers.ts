import { cleanText } from './cleanText.ts';
import type { RegisterExport } from './openExport.ts';

const MANUFACTURER_CATEGORY = '74';
/** The catalog entry "Sonstige" (other) names no manufacturer. */
const OTHER_MANUFACTURER = '2554';

/** The catalog lists legal names, and one brand may have several. Earlier makers keep their own. */
export const CATALOG_IDS_BY_BRAND: Record<string, number[]> = {
  Adwen: [1572],
  'AN Bonus': [1577, 2889, 2890, 1001671, 1001692],
  Areva: [1578],
  BARD: [1581],
  bwu: [2886],
  DeWind: [1584],
  Enercon: [1586],
  'eno energy': [1587, 1001684],
  'Enron Wind': [2884],
  Frisia: [1592],
  Fuhrländer: [1593],
  Gamesa: [1596],
  GE: [1597, 1598, 2873],
  HSW: [1603, 2887],
  Jacobs: [2885],
  Kenersys: [1610],
  Lagerwey: [1614],
  'NEG Micon': [1625],
  Nordex: [1627, 1628, 1001682],
  Nordtank: [2891],
  Pfleiderer: [1630, 1631],
  REpower: [2888],
  Seewind: [1644],
  Senvion: [1645],
  'Siemens Gamesa': [1646, 1001679, 1001699],
  Südwind: [1652],
  Tacke: [1654],
  Vensys: [1657],
  Vestas: [1660, 2929],
  'Wind World': [2892],
};

/** Maps each catalog id to its brand, or to the catalog's name where we know no brand. */
export async function readManufacturers(
  registerExport: RegisterExport,
): Promise<Map<string, string>> {
  const names = new Map<string, string>();

  for await (const entry of registerExport.readTable('Katalogwerte', 'Katalogwert')) {
    if (entry.get('KatalogKategorieId') !== MANUFACTURER_CATEGORY) continue;

    const id = entry.get('Id');
    const name = cleanText(entry.get('Wert'));
    if (id && name) names.set(id, name);
  }
  if (names.size === 0) throw new Error('Katalogwerte.xml names no manufacturer.');

  for (const [brand, ids] of Object.entries(CATALOG_IDS_BY_BRAND)) {
    for (const id of ids) names.set(String(id), brand);
  }
  names.delete(OTHER_MANUFACTURER);

  return names;
}
