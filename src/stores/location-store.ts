import { createStore, type StoreApi } from 'zustand/vanilla';

import { locationSchema, type Location } from '@/domain/officeholders/location';

import { readRecord, writeRecord, type StoredRecord } from './persistence/stored-record';
import type { StoreContext } from './store-context';

const LOCATION_RECORD: StoredRecord<Location | null> = {
  key: 'location',
  schema: locationSchema,
  defaultValue: null,
};

export interface LocationState {
  location: Location | null;
  saveLocation: (location: Location | null) => void;
}

export async function loadLocationStore({
  database,
}: StoreContext): Promise<StoreApi<LocationState>> {
  const storedLocation = await readRecord(database, LOCATION_RECORD);

  return createStore<LocationState>((set) => ({
    location: storedLocation,
    saveLocation(location) {
      writeRecord(database, LOCATION_RECORD, location);
      set({ location });
    },
  }));
}
