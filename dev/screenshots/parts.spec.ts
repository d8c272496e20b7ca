import { createJob } from './crew.ts';
import { test } from './tour.ts';

test('parts are entered, and offered again', async ({ tour, page }) => {
  const { parts, common } = tour.texts;
  const enter = async (name: string, articleNumber: string) => {
    await tour.tap(parts.add);
    await tour.fill(parts.name, name);
    await tour.fill(parts.articleNumber, articleNumber);
  };
  await tour.start({ weather: 'calm' });
  await createJob(tour, page, 'Jahreswartung');
  await tour.tap(new RegExp(`^${parts.title} · `));
  await tour.screenshot('parts-empty');

  await enter('Ölfilterelement 10 µm', '104-2210');
  await tour.tap(common.done);
  await enter('Getriebeöl ISO VG 320', '520-0320');
  await tour.tap(parts.units.litre_one, 'radio');
  await tour.fill(parts.quantity, '5.000');
  await tour.tap(common.done);
  await tour.screenshot('part-quantity');
  await tour.fill(parts.quantity, '5');
  await tour.tap(common.done);
  await enter('Öldrucksensor', '310-0458');
  await tour.tap(parts.addSerialNumbers);
  await tour.fill(parts.oldSerialNumber, 'D-771204');
  await tour.fill(parts.newSerialNumber, 'D-903441');
  await tour.screenshot('part-serial-numbers');
  await tour.tap(common.done);
  await tour.screenshot('parts');

  await tour.tap(parts.add);
  await tour.fill(parts.name, 'Öl');
  await tour.screenshot('part-suggestions');
});
