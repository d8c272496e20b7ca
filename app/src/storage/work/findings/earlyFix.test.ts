import { APRIL, check, foundInJanuary, MAY, openOn } from '../../../../tests/fixtures/findingStory';

test('a fix entered ahead of its job’s day does not hide that the finding was seen again', async () => {
  const phone = await foundInJanuary();
  await check(phone, MAY, 'fixed', new Date('2027-03-10T11:00:00Z'));

  await check(phone, APRIL, 'stillThere');

  expect(await openOn(phone)).toHaveLength(1);
});
