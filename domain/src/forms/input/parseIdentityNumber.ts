import { normalizeNumericText } from './normalizeDigits';

/** Verhoeff's multiplication table: the dihedral group D5, one row a string. */
const MULTIPLICATION_TABLE = [
  '0123456789',
  '1234067895',
  '2340178956',
  '3401289567',
  '4012395678',
  '5987604321',
  '6598710432',
  '7659821043',
  '8765932104',
  '9876543210',
];

/** Verhoeff's permutation for each digit position, counted from the right. */
const PERMUTATION_TABLE = [
  '0123456789',
  '1576283094',
  '5803796142',
  '8916043527',
  '9453126870',
  '4286573901',
  '2793806415',
  '7046913258',
];

function hasVerhoeffChecksum(digits: string): boolean {
  let checksum = 0;
  [...digits].reverse().forEach((digit, position) => {
    const permutation = PERMUTATION_TABLE[position % PERMUTATION_TABLE.length];
    const permutedDigit = Number(permutation?.[Number(digit)]);
    checksum = Number(MULTIPLICATION_TABLE[checksum]?.[permutedDigit]);
  });
  return checksum === 0;
}

/** Returns the 12 digits of a national identity number, or null if its format or checksum is wrong. */
export function parseIdentityNumber(text: string): string | null {
  const digits = normalizeNumericText(text).replace(/[ -]/g, '');
  return /^[2-9]\d{11}$/.test(digits) && hasVerhoeffChecksum(digits)
    ? digits
    : null;
}
