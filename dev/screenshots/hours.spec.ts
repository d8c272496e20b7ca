import { test } from './tour.ts';

test('the hours of a week', async ({ tour, page }) => {
  const { hours, tabs } = tour.texts;
  await tour.start({ work: 'week' });
  await tour.tap(tabs.Jobs, 'tab');
  await tour.screenshot('hours-button');

  await tour.tap(hours.title);
  await tour.screenshot('hours');
  await tour.screenshotFrom(page.getByRole('heading', { name: 'Jana Brandt' }), 'hours-person');

  await page
    .getByRole('button', { name: /^\S+ \d.* · \d+:\d\d/ })
    .first()
    .click();
  await tour.screenshotFrom(page.getByRole('button', { expanded: true }), 'hours-day');

  await tour.tap(hours.nextWeek);
  await tour.screenshot('hours-empty');
});
