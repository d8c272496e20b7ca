import { layOutMarkers, type LabelBox } from './markers';
import { metresFrom } from './view';
import { aTurbine } from '../../../../tests/fixtures/turbine';
import { distanceM } from '../../../rules/geo';

const origin = aTurbine();
const FARM_OF_80 = Array.from({ length: 80 }, (_, index) =>
  aTurbine({
    id: `${index}`,
    name: `NF ${index}`,
    lat: origin.lat + Math.floor(index / 8) * 0.006,
    lon: origin.lon + (index % 8) * 0.01,
  }),
);

test.each([4, 10, 16, 25, 60])(
  'at %d m a point, no two names in a farm of 80 overlap',
  (metresPerPt) => {
    const boxes = layOutMarkers(FARM_OF_80, { origin, chosenId: '35', metresPerPt }).flatMap(
      ({ x, y, label }) => (label ? { ...label.box, x: x + label.box.x, y: y + label.box.y } : []),
    );
    const areApart = (a: LabelBox, b: LabelBox) => a.x + a.width <= b.x || a.y + a.height <= b.y;

    expect(boxes.length).toBeGreaterThan(4);
    expect(
      boxes.filter((a) => boxes.some((b) => a !== b && !areApart(a, b) && !areApart(b, a))),
    ).toEqual([]);
  },
);

test('turbines that are too close to draw apart are counted, and none is lost', () => {
  const markers = layOutMarkers(FARM_OF_80, { origin, chosenId: '35', metresPerPt: 60 });

  expect(markers.length).toBeLessThan(80);
  expect(markers.flatMap(({ turbine, others }) => [turbine, ...others])).toHaveLength(80);
});

test('a shared position goes by the name of the chosen turbine', () => {
  const twins = [origin, aTurbine({ id: 'twin', name: 'WEA 08' })];

  expect(layOutMarkers(twins, { origin, chosenId: 'twin', metresPerPt: 2 })).toMatchObject([
    { label: { lines: ['WEA 08 +1'] } },
  ]);
});

test('north is up, and distances are to scale', () => {
  const northEast = { lat: origin.lat + 0.01, lon: origin.lon + 0.02 };
  const { x, y } = metresFrom(origin, northEast);

  expect([Math.sign(x), Math.sign(y)]).toEqual([1, -1]);
  expect(Math.hypot(x, y)).toBeCloseTo(distanceM(origin, northEast), 0);
});

test('neighbours keep their farms’ names where nothing else tells them apart', () => {
  const turbines = [
    aTurbine({ name: 'Nordfeld WEA 1' }),
    aTurbine({ id: 'other', name: 'Südacker WEA 1', windFarm: 'Südacker', lon: origin.lon + 0.01 }),
  ];

  expect(
    layOutMarkers(turbines, { origin, chosenId: origin.id, metresPerPt: 2 }).map(({ label }) =>
      label?.lines.join(' '),
    ),
  ).toEqual(['Nordfeld WEA 1', 'Südacker WEA 1']);
});
