import { test } from './tour.ts';

test('the bolt record', async ({ tour }) => {
  const { tabs, bolts, wrenches, common } = tour.texts;
  await tour.start({ work: 'week', entitlement: 'active' });
  await tour.tap(tabs.Jobs, 'tab');
  await tour.text('Azimutbremse prüfen').click();
  await tour.tap(bolts.title);
  await tour.text(bolts.repeat.turbine).waitFor();
  await tour.screenshot('bolts-empty');

  await tour.tap(bolts.repeat.turbine);
  await tour.tap('Turmflansch 2');
  await tour.fill(bolts.checkedCount, '97');
  await tour.fill(bolts.movedBolts, '130');
  await tour.fill(bolts.torque, '12000');
  await tour.tap(`${bolts.tool} ·`);
  await tour.screenshot('bolt-entry-tools');
  await tour.screenshotFrom(tour.text(bolts.boltCount), 'bolt-entry-errors');

  await tour.tap('HS 3', 'radio');
  await tour.fill(bolts.checkedCount, '96');
  await tour.fill(bolts.movedBolts, '41');
  await tour.fill(bolts.torque, '2800');
  await tour.screenshot('bolt-entry');
  await tour.screenshotFrom(tour.text(bolts.addFinding), 'bolt-entry-moved');

  await tour.tap(common.done);
  await tour.text(bolts.add).waitFor();
  await tour.screenshot('bolts');

  await tour.tap(bolts.add);
  await tour.tap(`${bolts.tool} ·`);
  await tour.tap(bolts.otherTool, 'radio');
  await tour.screenshot('bolt-entry-other-tool');
  await tour.tap(`${bolts.tool} ·`);
  await tour.tap(wrenches.add);
  await tour.screenshot('bolt-entry-new-wrench');
});
