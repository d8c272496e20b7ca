import { toBox, toPoint, zoomOf } from './mercator';
import { zoomedOnto } from './viewport';

const SIZE = { width: 360, height: 650 };
const USER = { lat: 52, lon: 10 };

test.each([
  ['north', { lat: 52.2, lon: 10 }],
  ['east', { lat: 52, lon: 11 }],
  ['south-west', { lat: 51.99, lon: 9.99 }],
])('the user and a turbine to the %s stay clear of bars, buttons and card', (_side, turbine) => {
  const { minX, minY, maxX, maxY } = toBox(zoomedOnto([USER, turbine], SIZE));
  const unitsPerPt = (maxX - minX) / SIZE.width;

  for (const { x, y } of [USER, turbine].map(toPoint)) {
    expect(Math.min(x - minX, maxX - x) / unitsPerPt).toBeGreaterThan(96);
    expect(Math.min(y - minY, maxY - y) / unitsPerPt).toBeGreaterThan(240);
  }
});

test('a user at the foot of the tower still sees the ground around it', () => {
  expect(zoomOf({ ...SIZE, bounds: zoomedOnto([USER, USER], SIZE) })).toBeCloseTo(16);
});
