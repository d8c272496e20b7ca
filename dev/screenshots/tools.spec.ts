import { test, type Tour } from './tour.ts';

async function openTorque(tour: Tour): Promise<void> {
  await tour.start();
  await tour.tap(tour.texts.tabs.Tools, 'tab');
  await tour.tap(tour.texts.torque.converter);
}

test('tools and news', async ({ tour, preview }) => {
  const { tabs, news } = tour.texts;
  await tour.start();
  await preview.setSwitch('network', '503');
  await tour.tap(tabs.Tools, 'tab');
  await tour.text(news.none).waitFor();
  await tour.screenshot('tools-no-news');

  await preview.setSwitch('network', 'normal');
  await tour.tap(news.refresh);
  await tour.screenshot('tools');
});

test('torque', async ({ tour, page }) => {
  const { torque } = tour.texts;
  await openTorque(tour);
  await tour.fill(torque.toConvert, '1.250');
  await tour.screenshot('torque-ambiguous');
  await tour.fill(torque.toConvert, '10000');
  await tour.screenshot('torque-convert');

  await tour.tap(torque.modes.extension, 'radio');
  await tour.fill(torque.required, '100');
  await tour.fill(torque.length, '500');
  await tour.fill(torque.extension, '100');
  await tour.screenshotFrom(
    page.getByRole('radiogroup', { name: torque.mode }),
    'torque-extension',
  );
  await tour.fill(torque.angle, '45');
  await tour.screenshot('torque-angle');
  await tour.fill(torque.angle, '90');
  await tour.screenshotFrom(tour.text(torque.setWrench), 'torque-right-angle');

  await tour.tap(torque.modes.multiplier, 'radio');
  await tour.fill(torque.required, '2800');
  await tour.fill(torque.ratio, '25');
  await tour.screenshot('torque-multiplier');
});

test('hydraulic wrenches', async ({ tour }) => {
  const { torque, wrenches } = tour.texts;
  const fillCell = (column: 'pressure' | 'torque', row: string, text: string) =>
    tour.fill(wrenches.cell[column].replace('{{row}}', row), text);
  await openTorque(tour);
  await tour.tap(torque.modes.hydraulic, 'radio');
  await tour.screenshot('torque-no-wrench');

  await tour.tap(wrenches.add);
  await tour.fill(wrenches.name, 'HS 3 · 20417');
  await fillCell('pressure', '1', '300');
  await fillCell('torque', '1', '2310');
  await fillCell('pressure', '2', '400');
  await fillCell('torque', '2', '3.090');
  await tour.tap(wrenches.save);
  await tour.screenshot('wrench');

  await fillCell('torque', '2', '3090');
  await tour.tap(wrenches.save);
  await tour.fill(torque.required, '2800');
  await tour.screenshot('torque-hydraulic');
  await tour.fill(torque.required, '3200');
  await tour.screenshot('torque-beyond-chart');
});

test('nearby', async ({ tour, preview, page }) => {
  const { nearby, turbine } = tour.texts;
  await tour.start({ entitlement: 'active' });
  await tour.openTurbine('wea 07 v162');
  await tour.screenshotFrom(page.getByRole('button', { name: nearby.title }), 'turbine-address');
  await tour.text(turbine.address).waitFor();
  await tour.tap(nearby.title);
  await tour.screenshot('nearby-hotels');

  await tour.tap(nearby.categories.supermarket, 'radio');
  await page.getByRole('button', { name: / 5: / }).dispatchEvent('click');
  await tour.screenshot('nearby-chosen');
  await tour.tap(nearby.categories.hospital, 'radio');
  await tour.screenshot('nearby-hospitals');

  await preview.setSwitch('network', '503');
  await tour.tap(nearby.categories.fuel, 'radio');
  await tour.text(nearby.needsConnection).waitFor();
  await tour.screenshot('nearby-offline');
});
