import { normalizeSearchText } from '../common/search';
import { normalizeDigits } from '../forms';

export function joinSearchTexts(texts: string[]): string {
  return normalizeSearchText(normalizeDigits(texts.join(' ')));
}

export function splitSearchTerms(searchText: string): string[] {
  return joinSearchTexts([searchText]).split(' ');
}

/** `joinedText` comes from `joinSearchTexts`. An empty term matches any text. */
export function matchesTerms(joinedText: string, terms: string[]): boolean {
  return terms.every(term => joinedText.includes(term));
}
