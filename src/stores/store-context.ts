import type { Services } from '@/services/services';

import type { Database } from './persistence/database';

export type StoreServices = Pick<
  Services,
  'appVersion' | 'billing' | 'clock' | 'contentSource' | 'mediaCache' | 'storage'
>;

/** The dependencies of every store that holds user data. */
export interface StoreContext {
  services: StoreServices;
  database: Database;
}
