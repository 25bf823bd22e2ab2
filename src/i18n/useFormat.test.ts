import { renderHook } from '@testing-library/react-native';
import { createWrapper } from '../../test/support/renderComponent';
import { useFormat } from './useFormat';

function getFormat(language) {
  return renderHook(useFormat, { wrapper: createWrapper(language) }).result
    .current;
}

it('groups rupees in lakhs', () => {
  expect(getFormat('en').money(12_000_000)).toBe('₹1,20,000');
});

it('writes a Marathi date with Latin digits', () => {
  const instant = new Date(2027, 0, 11, 12).toISOString();

  expect(getFormat('mr').date(instant)).toMatch(/^11 जानेवारी,? 2027$/);
});

it('calls the minute before midnight yesterday', () => {
  const instant = new Date(2027, 0, 10, 23, 59).toISOString();

  expect(
    getFormat('en').relativeDay(instant, new Date(2027, 0, 11, 0, 1)),
  ).toBe('Yesterday');
});

it.each([
  [1, '1 KB'],
  [421_888, '412 KB'],
  [5_242_880, '5.0 MB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(getFormat('en').fileSize(byteCount)).toBe(expected);
});

it('uses the English label when the language has none', () => {
  expect(getFormat('ta').localize({ en: 'Income' })).toBe('Income');
});
