import type { Services } from '@/services/services';

import type { StorageWriter } from './persistence/storage-writer';

/** The dependencies of every `load*Store` function. */
export interface StoreContext {
  services: Services;
  writer: StorageWriter;
}
