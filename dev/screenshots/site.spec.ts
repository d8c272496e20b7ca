import { test } from './tour.ts';

test('site notes, emergency card and farm plan', async ({ tour, preview }) => {
  const { emergency, siteNotes, plan, map, common, tabs } = tour.texts;
  await tour.start();
  await tour.tap(emergency.card);
  await tour.screenshot('emergency-from-map');
  await tour.back();

  await tour.tap(map.myLocation);
  await tour.screenshot('map-nearest');
  await tour.tap(new RegExp(map.nearest));
  await tour.tap(siteNotes.add);
  await tour.fill(siteNotes.fields.towerId, 'V 248107');
  await tour.fill(siteNotes.fields.controlRoom, '040 66969 210');
  await tour.fill(siteNotes.fields.access, 'Feldweg ab Ortsausgang, hinter der Schranke links');
  await tour.screenshot('site-notes');
  await tour.tap(common.done);
  await tour.screenshotFrom(tour.text(siteNotes.title), 'turbine-site-notes');

  await tour.tap(emergency.card);
  await tour.tap(emergency.places.nacelle, 'radio');
  await tour.screenshot('emergency');
  await tour.screenshotFrom(tour.text(siteNotes.fields.access), 'emergency-end');
  await tour.back();

  await tour.tap(plan.title);
  await tour.screenshot('farm-plan');
  await tour.back();

  await preview.setSwitch('accuracy', '2000');
  await tour.tap(emergency.card);
  await tour.tap(emergency.change);
  await tour.screenshotFrom(tour.text(emergency.whichTurbine), 'emergency-rough-choice');
  await tour.screenshotFrom(tour.text(emergency.readAloud), 'emergency-rough-position');
  await tour.back();

  await preview.setSwitch('location', 'denied');
  await tour.tap(emergency.card);
  await tour.tap(emergency.change);
  await tour.screenshot('emergency-no-location');
  await tour.back();
  await tour.back();

  await tour.tap(tabs.Tools, 'tab');
  await tour.tap(siteNotes.title);
  await tour.screenshot('site-notes-all');
});

test('backup and restore', async ({ tour, page }) => {
  const { backup, settings, tabs, favorites } = tour.texts;
  async function choose(file: string): Promise<void> {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      tour.tap(backup.choose),
    ]);
    await chooser.setFiles(file);
  }
  async function openSettingsAfter(starButton: string): Promise<void> {
    await tour.openTurbine('wea 07 v162');
    await tour.tap(starButton);
    await tour.back();
    await tour.tap(tabs.Tools, 'tab');
    await tour.tap(settings.title);
  }
  await tour.start();

  await openSettingsAfter(favorites.add);
  const [download] = await Promise.all([page.waitForEvent('download'), tour.tap(backup.make)]);
  await tour.screenshotFrom(tour.text(tour.texts.backupFiles.wasSaved), 'settings-backup');
  await tour.back();

  await openSettingsAfter(favorites.remove);
  await tour.tap(backup.restore);
  await tour.screenshot('restore');
  await choose(import.meta.filename);
  await tour.screenshot('restore-refused');
  await choose(await download.path());
  await tour.screenshot('restore-offer');
  await page.getByRole('button', { name: backup.confirm, exact: true }).click();
  await tour.screenshot('restore-done');
});
