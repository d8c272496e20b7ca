import { createJob } from './crew.ts';
import { test } from './tour.ts';

test("a day's times are recorded", async ({ tour, page }) => {
  const { common, lmraForm, times, timeForm } = tour.texts;
  const nameField = (number: string) => lmraForm.name.replace('{{number}}', number);
  const next = () => tour.tap(new RegExp(`^(${timeForm.next}|${common.next})$`));

  async function enter(kind: string, from: string, to: string): Promise<void> {
    await page.getByRole('button', { name: timeForm.delete }).waitFor({ state: 'hidden' });
    await tour.tap(kind, 'radio');
    await tour.fill(timeForm.from, from);
    await tour.fill(timeForm.to, to);
    await page.getByRole('button', { name: timeForm.delete }).waitFor();
  }

  await tour.start({ weather: 'calm' });
  await createJob(tour, page, 'Jahreswartung');
  await tour.tap(new RegExp(`^${times.title} · `));
  await tour.screenshot('times-empty');
  await tour.tap(times.add);
  await tour.screenshot('time-new');

  await tour.fill(nameField('1'), 'Jana Brandt');
  await tour.tap(lmraForm.addName);
  await tour.fill(nameField('2'), 'Murat Yilmaz');
  await enter(times.kinds.travel, '500', '600');
  await tour.fill(timeForm.distance, '62');
  await tour.screenshot('time-travel');
  await next();

  await enter(times.kinds.work, '600', '615');
  await tour.fill(timeForm.break, '30');
  await tour.screenshot('time-break-too-long');
  await tour.fill(timeForm.to, '930');
  await tour.screenshot('time-work');
  await next();

  await enter(times.kinds.waiting, '915', '');
  await tour.screenshotFrom(tour.text(timeForm.now.to), 'time-overlap');
  await tour.fill(timeForm.from, '930');
  await tour.tap(common.done);
  await tour.screenshot('times');
});
