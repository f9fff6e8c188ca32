import { uniq } from 'es-toolkit';

import type { StreetAddress } from './street-address';
import type { NumberRange, Street } from './street-table';
import { DIRECTIONS, STREET_TYPES } from './street-words';

const DIRECTION_WORDS = new Set(Object.values(DIRECTIONS));
const TYPE_WORDS = new Set(Object.values(STREET_TYPES));

function isQualifier(word: string): boolean {
  return DIRECTION_WORDS.has(word) || TYPE_WORDS.has(word);
}

/** Drops a unit or a city that no comma separates: `MAIN ST NW 4B` becomes `MAIN ST NW`. */
function removeTrailingWords(typedWords: string[]): string[] {
  const typeIndex = typedWords.findIndex((word, index) => index > 0 && TYPE_WORDS.has(word));
  const endIndex = typedWords.findIndex((word, index) => index > typeIndex && !isQualifier(word));
  return typeIndex === -1 || endIndex === -1 ? typedWords : typedWords.slice(0, endIndex);
}

/** True when `typedWords` is the street's name without some qualifiers: `MAIN` for `N MAIN ST`. */
function isShortForm(typedWords: string[], street: Street): boolean {
  const words = street.name
    .split(' ')
    .filter((word) => typedWords.includes(word) || !isQualifier(word));
  return words.join(' ') === typedWords.join(' ');
}

function findMatchingStreets(streetName: string, streets: Street[]): Street[] {
  const exactMatch = streets.find(({ name }) => name === streetName);
  if (exactMatch) {
    return [exactMatch];
  }
  const typedWords = streetName.split(' ');
  const matchLists = [typedWords, removeTrailingWords(typedWords)]
    // Qualifiers alone identify no street: `AVE` is no short form of `AVE N`.
    .filter((words) => !words.every(isQualifier))
    .map((words) => streets.filter((street) => isShortForm(words, street)));
  return matchLists.find((matches) => matches.length > 0) ?? [];
}

function isInRange(houseNumber: number | null, { parity, from, to }: NumberRange): boolean {
  if (houseNumber === null || houseNumber < from || houseNumber > to) {
    return false;
  }
  return parity === 'B' || parity === (houseNumber % 2 === 0 ? 'E' : 'O');
}

/** Null unless `districts` holds exactly one distinct value. */
function getOnlyDistrict(districts: (string | null)[]): string | null {
  const [district = null, ...otherDistricts] = uniq(districts);
  return otherDistricts.length === 0 ? district : null;
}

function findDistrict({ segments }: Street, houseNumber: number | null): string | null {
  const matches = segments.filter(({ range }) => !range || isInRange(houseNumber, range));
  return getOnlyDistrict(matches.map(({ district }) => district));
}

/** The district of `address`, or null unless every street that it may mean gives the same one. */
export function findStreetDistrict(address: StreetAddress, streets: Street[]): string | null {
  if (address.streetName === '') {
    return null;
  }
  const matchingStreets = findMatchingStreets(address.streetName, streets);
  return getOnlyDistrict(
    matchingStreets.map((street) => findDistrict(street, address.houseNumber)),
  );
}
