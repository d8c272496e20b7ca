import { jobDetailsSchema, type JobFormValues } from './jobDetails';

const LIFT: JobFormValues = {
  title: 'Generator exchange',
  taskType: 'repair',
  activity: 'crane',
  liftLimit: '9',
  date: '2027-01-07',
  customer: '',
  orderNumber: '',
};

const parse = (change: Partial<JobFormValues>) =>
  jobDetailsSchema.safeParse({ ...LIFT, ...change });

test.each(['8.5', '8,5', ' 8,5 '])('the lift limit %j is 8.5 m/s', (liftLimit) => {
  expect(parse({ liftLimit }).data?.liftLimitMs).toBe(8.5);
});

test('a lift can be planned without its limit', () => {
  expect(parse({ liftLimit: ' ' }).data?.liftLimitMs).toBeNull();
});

test.each(['0', '31', '-9', '8.55', 'nine'])('the lift limit %j is refused', (liftLimit) => {
  expect(parse({ liftLimit }).error?.issues).toMatchObject([{ path: ['liftLimit'] }]);
});

test.each(['9', 'nine'])('another activity drops the hidden lift limit %j', (liftLimit) => {
  expect(parse({ activity: 'rope', liftLimit }).data?.liftLimitMs).toBeNull();
});
