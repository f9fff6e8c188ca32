import { normalizeDigits } from './normalize-digits';
import { normalizeStreetName } from './street-name';

/** The sign in "#12 Main St" and "No. 12 Main St". */
const NUMBER_SIGN_PATTERN = /^ ?(?:#|no\.?) ?(?=\d+ [a-z])/i;

/** "Apt. 4B", "Suite #200", "Unit C", "#4". */
const UNIT_PATTERN =
  /(?:#|\b(?:apartment|apt|building|bldg|floor|fl|lot|room|rm|spc|suite|ste|trlr|unit))[\s.#]*(?:[a-z]?-?\d[\w-]*|\b[a-z]\b)/gi;
const FLOOR_PATTERN = /\b\d+(?:st|nd|rd|th) (?:floor|fl)\b/gi;

/** "12", "12B", "12-B", "12 1/2", "37-12". The lookahead excludes the ordinal in "5th Ave". */
const HOUSE_NUMBER_PATTERN = /^\W*(\d+)(?:[\s-]\d\/\d|([-/]\d+)|-?[a-z])?(?=[\s,]|$)/i;

export interface StreetAddress {
  /** Null when missing, or in two parts ("37-12"), which the number ranges cannot order. */
  houseNumber: number | null;
  streetName: string;
}

/** Reads the first line of an address as people type it. The unit and the city are dropped. */
export function parseStreetAddress(text: string): StreetAddress {
  // NFKC would join the numerator of "12½" to the house number.
  const address = normalizeDigits(text.replace(/½/g, ''))
    .replace(/\s+/g, ' ')
    .replace(NUMBER_SIGN_PATTERN, '')
    .replace(FLOOR_PATTERN, ',')
    .replace(UNIT_PATTERN, ',');
  const [houseNumberText = '', digits, secondPart] = HOUSE_NUMBER_PATTERN.exec(address) ?? [];
  const streetNames = address.slice(houseNumberText.length).split(',').map(normalizeStreetName);
  return {
    houseNumber: digits && !secondPart ? Number(digits) : null,
    streetName: streetNames.find((name) => name !== '') ?? '',
  };
}
