import { describeError } from './describeError';

function anError(message: string, fields: object = {}): Error {
  return Object.assign(new Error(message), { stack: `Error: ${message}` }, fields);
}

test.each([
  'Unexpected token in "Jana Petersen fell ill"',
  'Cannot move file:///documents/reports/WEA_07_Getriebe.pdf',
  'GET /poi?lat=54.1234&lon=9.1234 failed',
  'Bad note:\n    at Husum (gate:12:30)',
])('the message %j is left out', (message) => {
  expect(describeError(anError(message))).toBe('Error');
});

test('a thrown text is left out', () => {
  expect(describeError('Jana Petersen')).toBe('Thrown string');
});

test('a failed request is described by its code and status, without its URL', () => {
  const error = anError('Request failed', {
    name: 'AxiosError',
    code: 'ERR_BAD_RESPONSE',
    status: 502,
    config: { url: '/poi?lat=54.1234' },
  });

  expect(describeError(error)).toBe('AxiosError, ERR_BAD_RESPONSE, HTTP 502');
});

test('a known phrase is copied without the text around it', () => {
  expect(describeError(anError('Saving "Getriebe": database is locked'))).toBe(
    'Error, database is locked',
  );
});

test('a stack frame keeps its function and position, but not its path', () => {
  const stack = 'Error: A bug\n    at addJob (address at /var/Turmlog.app/main.jsbundle:1:4711)';

  expect(describeError(anError('A bug', { stack }))).toBe('Error, at addJob 1:4711');
});

test('the cause of an error is described too', () => {
  const error = anError('Not saved', { cause: anError('disk I/O error') });

  expect(describeError(error)).toBe('Error, caused by Error, disk I/O error');
});
