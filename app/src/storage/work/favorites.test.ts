import { listFavorites } from './favorites';
import { openEmptyDatabases } from '../../../tests/fixtures/directory';

/** Phones store a turbine in this form. A change to `Turbine` that fails this test needs a migration. */
const STORED_TURBINE = {
  id: 'SEE900000000007',
  name: 'WEA 07',
  windFarm: 'Windpark Nordfeld',
  manufacturer: 'Enercon',
  model: 'E-115',
  status: 'existing',
  temporarilyShutDown: false,
  commissioningDate: '2017-06-01',
  lat: 53.91,
  lon: 9.12,
  offshore: false,
  municipality: 'Itzehoe',
  district: 'Steinburg',
  postcode: '25524',
  state: 'SH',
  hubHeightM: 149,
  rotorDiameterM: 115.7,
  ratedPowerKw: 3000,
  updatedAt: '2027-01-02T06:00:00.000Z',
};

test('a favorite in the stored format opens', async () => {
  const { workDb } = await openEmptyDatabases();
  await workDb.transaction((transaction) =>
    transaction.runAsync('INSERT INTO favorites (turbineId, turbine, addedAt) VALUES (?, ?, ?)', [
      STORED_TURBINE.id,
      JSON.stringify(STORED_TURBINE),
      '2027-01-07T05:00:00.000Z',
    ]),
  );

  expect(await listFavorites(workDb)).toMatchObject([{ turbine: STORED_TURBINE }]);
});
