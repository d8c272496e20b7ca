import { test } from './tour.ts';

test('damage', async ({ tour, page, preview }) => {
  const { damage, firstLaunch, emergency, tabs, jobs } = tour.texts;
  await preview.open({ damaged: 'directory.db', network: 'drop' });
  await tour.text(firstLaunch.offline).waitFor();
  await tour.screenshot('damage-directory');

  await tour.tap(emergency.card);
  await tour.screenshotFrom(tour.text(emergency.whichTurbine), 'damage-emergency');
  await tour.back();
  await tour.tap(tabs.Jobs, 'tab');
  await tour.tap(jobs.new);
  await tour.screenshot('damage-new-job');

  await preview.open({ damaged: 'work.db', network: 'drop' });
  await tour.text(damage.workTitle).waitFor();
  await tour.screenshot('damage-work');

  await page.evaluate(() => localStorage.setItem('settings', '{"sta'));
  await preview.open({ network: 'drop' });
  await tour.text(damage.limitsTitle).waitFor();
  await tour.screenshot('damage-settings');
});

test('partly damaged work', async ({ tour }) => {
  const { backup, common, damage, hours, settings, tabs } = tour.texts;
  await tour.start({ work: 'week' });
  await tour.start({ damaged: 'times' });
  await tour.tap(tabs.Jobs, 'tab');

  await tour.tap(hours.title);
  await tour.text(common.readFailed).waitFor();
  await tour.screenshot('damage-hours');
  await tour.back();
  await tour.screenshot('damage-jobs');

  await tour.tap(settings.title);
  await tour.screenshot('damage-notice-in-settings');
  await tour.tap(backup.make);
  await tour.screenshotFrom(tour.text(damage.recordsLeftOut), 'damage-backup');
});
