import { parsePosition } from './typedPosition';

test.each([
  '51,9974, 10,527',
  '51,9974,10,527',
  '51.9974 10.527',
  '10.527; 51.9974',
  '51,9974° N, 10,527° O',
  `N 51° 59.844' E 010° 31.62'`,
  `51°59'50.6"N 10°31'37.2"E`,
])('%s is a position', (text) => {
  expect(parsePosition(text)?.lat).toBeCloseTo(51.9974, 4);
  expect(parsePosition(text)?.lon).toBeCloseTo(10.527, 4);
});

test.each(['52 10', '51,9974', 'V 52,0 3,3 MW', '3.2 2.3', '51.9974, -10.527'])(
  '%s is no position in Germany',
  (text) => {
    expect(parsePosition(text)).toBeNull();
  },
);
