import { exifPosition, exifTime } from './exif';
import { MORNING } from '../../tests/fixtures/weather';

test('a time with an offset is that moment', () => {
  const exif = { DateTimeOriginal: '2027:01:05 09:30:00', OffsetTimeOriginal: '+01:00' };

  expect(exifTime(exif, MORNING)).toBe('2027-01-05T08:30:00.000Z');
});

test('a time without an offset is in the phone’s zone', () => {
  expect(exifTime({ DateTimeOriginal: '2027:01:05 09:30:00' }, MORNING)).toBe(
    new Date(2027, 0, 5, 9, 30).toISOString(),
  );
});

test.each([
  ['no time', {}],
  ['only the time of an edit', { DateTime: '2027:01:05 09:30:00' }],
  ['a clock that was never set', { DateTimeOriginal: '0000:00:00 00:00:00' }],
  ['a clock that counts from 1970', { DateTimeOriginal: '1970:01:03 14:00:00' }],
  ['the start of 1970 in a western zone', { DateTimeOriginal: '1969:12:31 19:00:00' }],
  ['a time in the future', { DateTimeOriginal: '2031:01:05 09:30:00' }],
])('a photo with %s does not tell when it was taken', (_what, exif) => {
  expect(exifTime(exif, MORNING)).toBeNull();
});

test.each([
  ['iOS', 3.5],
  ['Android', -3.5],
])('a position west of Greenwich is negative on %s', (_system, GPSLongitude) => {
  expect(exifPosition({ GPSLatitude: 54, GPSLongitude, GPSLongitudeRef: 'W' })).toEqual({
    lat: 54,
    lon: -3.5,
  });
});

test('a position that Android withholds is none', () => {
  expect(exifPosition({ GPSLatitude: 0, GPSLongitude: 0 })).toBeNull();
});

test('a position that the camera knew to be rough is left out', () => {
  const exif = { GPSLatitude: 53.9123, GPSLongitude: 9.1234, GPSHPositioningError: 1400 };

  expect(exifPosition(exif)).toBeNull();
});
