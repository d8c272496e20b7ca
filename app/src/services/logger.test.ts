import { createLogger, MAX_LOG_LINES } from './logger';
import { MemoryFiles } from '../../../dev/stand-ins/MemoryFiles';

const TIME = '2027-01-04T08:00:00.000Z';
const LOCKED = { message: 'database is locked' };
const LINE = `${TIME} saveJob: Error, database is locked`;

const aLogger = (files = new MemoryFiles()) => createLogger(files, () => new Date(TIME));

test('an error is still in the log after a restart', async () => {
  const files = new MemoryFiles();
  const logger = aLogger(files);
  logger.error('saveJob', LOCKED);
  await logger.read();

  expect(await aLogger(files).read()).toBe(LINE);
});

test('a full log drops its oldest line', async () => {
  const logger = aLogger();

  for (let step = 0; step <= MAX_LOG_LINES; step++) logger.error(`step${step}`, LOCKED);

  const lines = (await logger.read()).split('\n');
  expect(lines).toHaveLength(MAX_LOG_LINES);
  expect(lines[0]).toContain('step1:');
});

test('a repeated error takes one line', async () => {
  const logger = aLogger();

  logger.error('saveJob', LOCKED);
  logger.error('saveJob', LOCKED);

  expect(await logger.read()).toBe(LINE);
});

test('an error can be read even if the disk refused it', async () => {
  const files = new MemoryFiles();
  files.writeCache = () => Promise.reject(new Error('No space left on device'));
  const logger = aLogger(files);

  logger.error('saveJob', LOCKED);

  expect(await logger.read()).toBe(LINE);
});
