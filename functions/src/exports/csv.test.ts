import { formatCsvFile, formatCsvRow } from './csv';

test('a file is UTF-8 with a byte-order mark', () => {
  const bytes = Buffer.from(formatCsvFile([['पाटील']]));

  expect(bytes).toEqual(
    Buffer.concat([Buffer.from([0xef, 0xbb, 0xbf]), Buffer.from('पाटील\r\n')]),
  );
});

test.each(['=1+1', '+1', '-1+1', '@SUM(A1)'])(
  'the formula %s gets a leading apostrophe',
  formula => {
    expect(formatCsvRow([formula])).toBe(`'${formula}\r\n`);
  },
);

test('a negative number stays a number', () => {
  expect(formatCsvRow([-5])).toBe('-5\r\n');
});

test('leading zeros are in the file', () => {
  expect(formatCsvRow(['00123'])).toBe('00123\r\n');
});

test.each([
  ['a comma', 'Wagholi, Haveli', '"Wagholi, Haveli"'],
  ['quotes', 'the "old" road', '"the ""old"" road"'],
  ['a line feed', 'first\nsecond', '"first\nsecond"'],
  ['a carriage return', 'first\rsecond', '"first\rsecond"'],
])('a value with %s is quoted', (_name, value, expectedField) => {
  expect(formatCsvRow([value, 'next'])).toBe(`${expectedField},next\r\n`);
});
