import { toWords, toWordsOrdinal } from 'number-to-words';

const MONTH_AND_DAY_PATTERN =
  /\b(January|February|March|April|May|June|July|August|September|October|November|December) (\d{1,2})\b/g;
const ORDINAL_PATTERN = /\b(\d{1,3})(?:st|nd|rd|th)\b/g;
const CENTURY_PATTERN = /\b(\d\d)00s\b/g;
const YEAR_PATTERN = /\b(?:1[5-9]|20)\d\d\b/g;
// A number with a thousands separator or a decimal point is left to the synthesizer.
const CARDINAL_PATTERN = /(?<!\d[.,])\b\d{1,3}\b(?![.,]\d)/g;

function spellOutYear(year: number): string {
  const century = Math.floor(year / 100);
  const yearOfCentury = year % 100;
  if (yearOfCentury >= 10) {
    return `${toWords(century)} ${toWords(yearOfCentury)}`;
  }
  if (century === 20) {
    return toWords(year).replace(',', '');
  }
  return `${toWords(century)} ${yearOfCentury === 0 ? 'hundred' : `oh ${toWords(yearOfCentury)}`}`;
}

/** Synthesizers guess differently at digits: flite reads "1803" as "one eight zero three". */
export function spellOutNumbers(text: string): string {
  return text
    .replace(
      MONTH_AND_DAY_PATTERN,
      (_, month: string, day: string) => `${month} ${toWordsOrdinal(day)}`,
    )
    .replace(ORDINAL_PATTERN, (_, digits: string) => toWordsOrdinal(digits))
    .replace(CENTURY_PATTERN, (_, century: string) => `${toWords(century)} hundreds`)
    .replace(YEAR_PATTERN, (year) => spellOutYear(Number(year)))
    .replace(CARDINAL_PATTERN, (digits) => toWords(digits));
}
