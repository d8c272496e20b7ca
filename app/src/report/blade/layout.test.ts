import { PIN_HEIGHT, PIN_WIDTH, placePins } from './layout';
import { DRAWING_WIDTH, HUB_X, TIP_X } from './outline';
import { aBladeCrack, aBladeInspection } from '../../../tests/fixtures/reportFindings';
import type { JobFinding } from '../../types/finding';
import { numberFindings } from '../findingNumbers';

const TIP_RADIUS_M = 60;

const pinsOf = (findings: JobFinding[]) => placePins(numberFindings(findings), TIP_RADIUS_M);
const thirtyAt = (radiusM: number) => Array.from({ length: 30 }, () => aBladeCrack({ radiusM }));

test('a finding at half the radius lies halfway along the blade', () => {
  const [pin] = pinsOf([aBladeCrack({ radiusM: 30 })]);

  expect(pin?.spot.x).toBe((HUB_X + TIP_X) / 2);
});

test('pins with room stand straight over their spots', () => {
  const pins = pinsOf([aBladeCrack({ radiusM: 30 }), aBladeCrack({ radiusM: 45 })]);

  expect(pins.map(({ centre, spot }) => centre.x - spot.x)).toEqual([0, 0]);
});

test.each([
  ['leadingEdge', -1],
  ['suctionSide', 0],
  ['pressureSide', 0],
  ['trailingEdge', 1],
] as const)('a spot on the %s lies on its side of the axis', (side, sign) => {
  const pins = pinsOf([aBladeCrack({ side })]);

  expect(pins.map(({ spot }) => Math.sign(spot.y))).toEqual([sign]);
});

test('a radius far beyond the rotor lies past the tip and within the drawing', () => {
  const [pin] = pinsOf([aBladeCrack({ radiusM: 215 })]);

  expect(pin?.spot.x).toBeGreaterThan(TIP_X);
  expect(pin?.spot.x).toBeLessThan(DRAWING_WIDTH);
});

test('a finding without a radius has no pin', () => {
  expect(pinsOf([aBladeCrack({ radiusM: null })])).toEqual([]);
});

describe.each([
  ['along the blade', aBladeInspection()],
  ['at the root', thirtyAt(0)],
  ['at one radius', thirtyAt(30)],
  ['beyond the tip', thirtyAt(215)],
])('with 30 findings %s', (_, findings) => {
  const centres = pinsOf(findings).map(({ centre }) => centre);

  test('no pin covers another', () => {
    const clear = centres.filter((a) =>
      centres.every(
        (b) =>
          a === b ||
          Math.round(Math.abs(a.x - b.x)) >= PIN_WIDTH ||
          Math.abs(a.y - b.y) >= PIN_HEIGHT,
      ),
    );

    expect(clear).toHaveLength(30);
  });

  test('every pin lies within the drawing', () => {
    const xs = centres.map(({ x }) => x);

    expect(Math.min(...xs)).toBeGreaterThanOrEqual(PIN_WIDTH / 2);
    expect(Math.max(...xs)).toBeLessThanOrEqual(DRAWING_WIDTH - PIN_WIDTH / 2);
  });
});
