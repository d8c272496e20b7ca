import type { NewsItem } from '@turmlog/contract';
import { subHours } from 'date-fns/subHours';

const STORIES = [
  {
    title: 'Repowering: Acht neue Anlagen ersetzen 21 alte im Windpark Lütjenbüll',
    summary: 'Der Park soll danach dreimal so viel Strom liefern. Der Rückbau beginnt im Frühjahr.',
  },
  {
    title: 'Service crews try drones for blade inspections in the North Sea',
    summary:
      'A flight takes twenty minutes for each turbine. Rope teams go up only where it finds damage.',
  },
  {
    title: 'Höhenretter üben in 160 Metern Nabenhöhe',
    summary: 'Feuerwehren aus drei Landkreisen probten die Rettung aus Nabe und Maschinenhaus.',
  },
  { title: 'Onshore tender oversubscribed again', summary: null },
  {
    title: 'Getriebeöl: Sensoren sollen feste Wechselintervalle ablösen',
    summary: 'Ein Feldversuch an 40 Anlagen zeigt, wann sich der Wechsel nach Zustand lohnt.',
  },
];

/** Returns made-up stories of the last days. */
export function sampleNews(now: Date): NewsItem[] {
  return STORIES.map((story, index) => ({
    ...story,
    id: `sample-${index}`,
    source: 'Sample data',
    publishedAt: subHours(now, 2 + index * 17).toISOString(),
    url: `https://example.org/news/${index}`,
  }));
}
