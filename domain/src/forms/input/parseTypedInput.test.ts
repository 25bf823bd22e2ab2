import { normalizeDigits } from './normalizeDigits';
import { parseIdentityNumber } from './parseIdentityNumber';
import { parseMobileNumber } from './parseMobileNumber';
import { parseTypedDate } from './parseTypedDate';
import { parseTypedNumber } from './parseTypedNumber';

describe('normalizeDigits', () => {
  it.each(
    'deva beng guru gujr orya tamldec telu knda mlym arab arabext olck mtei fullwide'.split(
      ' ',
    ),
  )('converts the digits of the %s numbering system', numberingSystem => {
    const format = new Intl.NumberFormat(`en-u-nu-${numberingSystem}`, {
      useGrouping: false,
    });
    expect(normalizeDigits(format.format(1234567890))).toBe('1234567890');
  });

  it('keeps letters', () => {
    expect(normalizeDigits('गट क्र. १२')).toBe('गट क्र. 12');
  });
});

describe('parseTypedNumber', () => {
  it.each([
    '120000',
    '1,20,000',
    '120,000',
    '१,२०,०००',
    '௧,௨௦,௦௦௦',
    ' 1 20 000 ',
    '₹1,20,000',
    'Rs. 1,20,000/-',
    'INR 120000.00',
    'रु. १२००००',
    '120000 Rs',
    '\u200e120000\u00a0',
  ])('reads %j as 120000', text => {
    expect(parseTypedNumber(text)).toBe(120000);
  });

  it.each([
    ['0', 0],
    ['-0', 0],
    ['.5', 0.5],
    ['5.', 5],
    ['Rs.5.10', 5.1],
    ['-₹5', -5],
    ['−5', -5],
  ])('reads %j as %d', (text, expected) => {
    expect(parseTypedNumber(text)).toBe(expected);
  });

  it.each([
    '',
    '₹',
    '.',
    '12,50',
    '0,500',
    '1.200,50',
    '1,2,3',
    '1e5',
    '0x10',
    '2 lakh',
    '5-',
    '1234567890123456',
  ])('refuses %j', text => {
    expect(parseTypedNumber(text)).toBeNull();
  });
});

describe('parseMobileNumber', () => {
  it.each([
    '9876543210',
    '+91 98765 43210',
    '098765-43210',
    '919876543210',
    '0091 9876543210',
    '(+91) ९८७६५ ४३२१०',
    '\u202a+91 98765 43210\u202c',
  ])('reads %j as E.164', text => {
    expect(parseMobileNumber(text)).toBe('+919876543210');
  });

  it('keeps a leading 91 that belongs to the number', () => {
    expect(parseMobileNumber('9198765432')).toBe('+919198765432');
  });

  it.each([
    '',
    '987654321',
    '98765432101',
    '5876543210',
    '+449876543210',
    '+9198765432',
  ])('refuses %j', text => {
    expect(parseMobileNumber(text)).toBeNull();
  });
});

describe('parseIdentityNumber', () => {
  it.each(['234123412346', '2341 2341 2346', '२३४१-२३४१-२३४६'])(
    'reads %j',
    text => {
      expect(parseIdentityNumber(text)).toBe('234123412346');
    },
  );

  it.each([
    ['a wrong check digit', '234123412345'],
    ['two transposed digits', '324123412346'],
    ['eleven digits', '23412341234'],
  ])('refuses %s', (_, text) => {
    expect(parseIdentityNumber(text)).toBeNull();
  });
});

describe('parseTypedDate', () => {
  it.each([
    '01/02/2022',
    '1-2-2022',
    '1.2.2022',
    '01 02 2022',
    '०१/०२/२०२२',
    '01022022',
    '2022-02-01',
  ])('reads %j as 1 February 2022', text => {
    expect(parseTypedDate(text)).toBe('2022-02-01');
  });

  it('accepts 29 February in a leap year', () => {
    expect(parseTypedDate('29/2/2024')).toBe('2024-02-29');
  });

  it.each(['29/02/2023', '02/13/2022', '01/02/22', '2022-02-01T00:00:00Z', ''])(
    'refuses %j',
    text => {
      expect(parseTypedDate(text)).toBeNull();
    },
  );
});
