import { findTableEntries, type TableRow } from './lookup-table';

/** The part of a ZIP code that lies in one state. */
export interface ZipArea {
  state: string;
  /** The districts that a resident may live in, likeliest first. */
  districts: string[];
}

export function createZipRow(zip: string, areas: ZipArea[]): TableRow {
  return {
    key: zip,
    entries: areas.map(({ state, districts }) => ({ name: state, values: districts })),
  };
}

/** The areas of `zip`, most populous first. Empty for an unknown ZIP code. */
export function findZipAreas(tableText: string, zip: string): ZipArea[] {
  return findTableEntries(tableText, zip).map(({ name, values }) => ({
    state: name,
    districts: values,
  }));
}
