import { repeatJoint } from './tool';
import { aBoltEntry } from '../../../tests/fixtures/boltEntry';
import { aWrench } from '../../../tests/fixtures/wrench';

test('a repeated joint has no result', () => {
  const joint = repeatJoint(aBoltEntry({ movedBolts: [41] }), 'new', [aWrench()]);

  expect(joint).toEqual(aBoltEntry({ id: 'new', checkedCount: null }));
});

test('a repeated joint has today’s chart and date of its wrench', () => {
  const wrench = aWrench({ pressureUnit: 'psi', calibratedUntil: '2028-01-31' });

  expect(repeatJoint(aBoltEntry(), 'new', [wrench])).toMatchObject({
    pressure: { unit: 'psi' },
    calibratedUntil: '2028-01-31',
  });
});

test('a repeated joint whose wrench is gone has no pressure', () => {
  expect(repeatJoint(aBoltEntry(), 'new', [aWrench({ name: 'HS 10' })]).pressure).toBeNull();
});
