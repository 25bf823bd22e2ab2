import { normalizeNumericText } from './normalizeDigits';

const INDIAN_MOBILE_NUMBER = /^(?:\+91|0091|91)?0?([6-9]\d{9})$/;

/** Returns an Indian mobile number in E.164 form, or null if `text` is not one. */
export function parseMobileNumber(text: string): string | null {
  const compactText = normalizeNumericText(text).replace(/[ ().-]/g, '');
  const match = INDIAN_MOBILE_NUMBER.exec(compactText);
  return match ? `+91${match[1]}` : null;
}
