import { test } from './tour.ts';

test('making and opening a hand-over', async ({ tour, page }) => {
  const { backup, billing, common, handOver, jobList, settings, tabs } = tour.texts;
  await tour.start({ work: 'week', entitlement: 'expired' });
  await tour.tap(tabs.Jobs, 'tab');
  await tour.tap(jobList.select);
  await tour.tap(jobList.selectAll, 'checkbox');
  await tour.screenshot('hand-over-dock');

  await tour.tap(tour.texts.export.send);
  await tour.text(billing.jobsStay).scrollIntoViewIfNeeded();
  await tour.screenshot('hand-over-paywall');
  await tour.tap(common.close);

  await tour.tap(handOver.start);
  await tour.tap(handOver.withSiteNotes, 'checkbox');
  await tour.screenshot('hand-over-question');
  const [download] = await Promise.all([page.waitForEvent('download'), tour.tap(handOver.share)]);

  await tour.tap(settings.title);
  await tour.tap(backup.restore);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tour.tap(backup.choose)]);
  await chooser.setFiles(await download.path());
  await tour.text(backup.nothingNew).waitFor();
  await tour.screenshot('hand-over-restore');
});
