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
function removeTrailingWords(typedName: string): string {
  const words = typedName.split(' ');
  const typeIndex = words.map((word) => TYPE_WORDS.has(word)).lastIndexOf(true);
  const endIndex = words.findIndex((word, index) => index > typeIndex && !isQualifier(word));
  return typeIndex === -1 || endIndex === -1 ? typedName : words.slice(0, endIndex).join(' ');
}

/** True when `typedWords` is the street's name without some qualifiers: `MAIN` for `N MAIN ST`. */
function isShortForm(typedWords: string[], street: Street): boolean {
  const words = street.name
    .split(' ')
    .filter((word) => typedWords.includes(word) || !isQualifier(word));
  return words.join(' ') === typedWords.join(' ') && !words.every(isQualifier);
}

/** An exact name excludes the streets for which it is only a short form. */
function findStreetsByName(typedName: string, streets: Street[]): Street[] {
  const exactMatch = streets.find(({ name }) => name === typedName);
  const typedWords = typedName.split(' ');
  return exactMatch ? [exactMatch] : streets.filter((street) => isShortForm(typedWords, street));
}

function findMatchingStreets(typedName: string, streets: Street[]): Street[] {
  const matches = findStreetsByName(typedName, streets);
  return matches.length > 0 ? matches : findStreetsByName(removeTrailingWords(typedName), streets);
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
  const matchingStreets = findMatchingStreets(address.streetName, streets);
  return getOnlyDistrict(
    matchingStreets.map((street) => findDistrict(street, address.houseNumber)),
  );
}
