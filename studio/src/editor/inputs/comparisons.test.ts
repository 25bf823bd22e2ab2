import { appendComparison, formatComparison } from './comparisons';

it.each([
  ['number', '>', '₹1,20,000', 'answer > 120000'],
  ['number', '>', 'many', null],
  ['date', '<', '01/02/2024', 'answer < "2024-02-01"'],
  ['text', '==', 'say "yes"', 'answer == "say \\"yes\\""'],
  ['checkbox', '!=', '', '!answer'],
  ['repeatingGroup', '>=', '2', 'size(answer) >= 2'],
])(
  'formats a %s field with %s and "%s" as %s',
  (type, operator, operand, expected) => {
    expect(formatComparison({ key: 'answer', type }, operator, operand)).toBe(
      expected,
    );
  },
);

it('parenthesises an "or" before appending a comparison', () => {
  expect(appendComparison('a || b', 'c')).toBe('(a || b) && c');
});
