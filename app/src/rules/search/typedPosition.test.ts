import { parsePosition } from './typedPosition';

test.each([
  '51,9974, 10,527',
  '51,9974,10,527',
  '51.9974 10.527',
  '10.527; 51.9974',
  '51,9974° N, 10,527° O',
  `N 51° 59.844' E 010° 31.62'`,
  `51°59'50.6"N 10°31'37.2"E`,
  '51°59‘50.6“N 10°31‘37.2“E',
  `51°59'50.6''N 10°31'37.2''E`,
  '51°59´50,6" 10°31´37,2"',
  'N 51° 59.844 E 010° 31.620',
  '51° 59.844 10° 31.620',
  'Lat 51.9974 Lon 10.527',
  'Breite: 51,9974 Länge: 10,527',
  '51.9974, 10.527.',
  '\u200e51.9974, 10.527',
  'geo:51.9974,10.527?z=17',
  'https://www.google.com/maps/search/?api=1&query=51.9974%2C10.527',
  'https://www.google.com/maps/place/Nordfeld/@52.1,10.4,12z/data=!3d51.9974!4d10.527',
  'https://maps.apple.com/?ll=51.9974,10.527&q=WEA%207',
  'https://www.openstreetmap.org/?mlat=51.9974&mlon=10.527#map=12/52.1/10.4',
])('%s is a position', (text) => {
  expect(parsePosition(text)?.lat).toBeCloseTo(51.9974, 4);
  expect(parsePosition(text)?.lon).toBeCloseTo(10.527, 4);
});

test.each([
  '52 10',
  '51,9974',
  'V 52,0 3,3 MW',
  '3.2 2.3',
  '51.9974, -10.527',
  'geo:-51.9974,10.527',
  'https://maps.app.goo.gl/abc',
])('%s is no position in Germany', (text) => {
  expect(parsePosition(text)).toBeNull();
});
