import { dialable } from './phoneNumber';

test.each([
  '+49 421 123450',
  '0421/123 45-0',
  '+49 (0)421 123450',
  '+ 49 ( 421) 123450',
  '0049 421 123450',
  '49 421 123450',
])('%s is dialled as +49421123450', (written) => {
  expect(dialable(written)).toBe('+49421123450');
});

test.each(['ask at the desk', '*21#', '3059012', '0421 12345 / 67890', ''])(
  '%j is not dialled',
  (written) => {
    expect(dialable(written)).toBeNull();
  },
);
