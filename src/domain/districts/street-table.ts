import { findTableEntries, type TableRow } from './lookup-table';

export const STREET_SHARD_COUNT = 10;

export interface NumberRange {
  /** `O` for odd numbers, `E` for even numbers, `B` for both. */
  parity: string;
  from: number;
  to: number;
}

export interface StreetSegment {
  district: string;
  /** Null when the whole street is in `district`. */
  range: NumberRange | null;
}

export interface Street {
  /** As `normalizeStreetName` returns it. */
  name: string;
  segments: StreetSegment[];
}

/** The last digit of a ZIP code spreads the streets evenly over the shards. */
export function getStreetShardIndex(zip: string): number {
  return Number(zip) % STREET_SHARD_COUNT;
}

function formatKey(zip: string, state: string): string {
  return `${zip} ${state}`;
}

function formatSegment({ district, range }: StreetSegment): string {
  return range ? `${district} ${range.parity} ${range.from} ${range.to}` : district;
}

function parseSegment(text: string): StreetSegment {
  const [district = '', parity, from, to] = text.split(' ');
  return { district, range: parity ? { parity, from: Number(from), to: Number(to) } : null };
}

export function createStreetRow(zip: string, state: string, streets: Street[]): TableRow {
  return {
    key: formatKey(zip, state),
    entries: streets.map(({ name, segments }) => ({ name, values: segments.map(formatSegment) })),
  };
}

export function findStreets(tableText: string, zip: string, state: string): Street[] {
  return findTableEntries(tableText, formatKey(zip, state)).map(({ name, values }) => ({
    name,
    segments: values.map(parseSegment),
  }));
}
