import { createStore, type StoreApi } from 'zustand/vanilla';

import { locationSchema, type Location } from '@/domain/officeholders/location';

import { readRecord, type StoredRecord } from './persistence/stored-record';
import type { StoreContext } from './store-context';

const LOCATION_RECORD: StoredRecord<Location | null> = {
  key: 'location',
  schema: locationSchema.nullable(),
  defaultValue: null,
};

export interface LocationState {
  location: Location | null;
  saveLocation: (location: Location | null) => void;
}

export async function loadLocationStore({
  services,
  writer,
}: StoreContext): Promise<StoreApi<LocationState>> {
  const storedLocation = await readRecord(services.storage, LOCATION_RECORD);

  return createStore<LocationState>((set) => ({
    location: storedLocation,
    saveLocation(location) {
      writer.writeRecord(LOCATION_RECORD, location);
      set({ location });
    },
  }));
}
