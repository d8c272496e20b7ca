import { test } from './tour';

test('wind fields in imperial units', async ({ tour }) => {
  const { activities, jobForm, jobs, lmra, lmraForm, settings } = tour.texts;
  await tour.start({ entitlement: 'active', weather: 'calm' });
  await tour.tap(settings.title);
  await tour.tap(settings.imperial, 'radio');
  await tour.fill(settings.windLimit, '25');
  await tour.fill(activities.roof, '40');
  await tour.screenshotFrom(tour.text(settings.windLimit), 'settings-imperial');
  await tour.back();

  await tour.openTurbine('WEA 07');
  await tour.tap(jobs.new);
  await tour.fill(jobForm.title, 'Getriebe tauschen');
  await tour.tap(jobForm.create);
  await tour.tap(lmra.start);
  await tour.tap(activities.crane, 'radio');
  await tour.fill(lmraForm.liftLimit, '25');
  await tour.fill(lmra.measured, '8,5');
  await tour.screenshotFrom(tour.text(new RegExp(`^${lmraForm.liftLimit}$`)), 'lmra-imperial');
});
