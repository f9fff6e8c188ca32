import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Officeholder } from '@/domain/officeholders/officeholder';
import type { QuestionBanks } from '@/domain/questions/question-bank';

import { loadCachedFile } from './cached-file';
import { createBankFile, FEED_FILE } from './content-files';
import type { StoreServices } from '../store-context';

export interface ContentState {
  banks: QuestionBanks;
  feed: Officeholder[];
  /** Downloads each file whose last valid download is over 24 hours old. Never rejects. */
  refreshContent: () => Promise<void>;
}

export async function loadContentStore(services: StoreServices): Promise<StoreApi<ContentState>> {
  const [bank2008File, bank2025File, feedFile] = await Promise.all([
    loadCachedFile(services, createBankFile('2008')),
    loadCachedFile(services, createBankFile('2025')),
    loadCachedFile(services, FEED_FILE),
  ]);

  return createStore<ContentState>((set, get) => ({
    banks: { '2008': bank2008File.initialItems, '2025': bank2025File.initialItems },
    feed: feedFile.initialItems,
    async refreshContent() {
      await Promise.all([
        feedFile.refreshItems((feed) => set({ feed })),
        bank2008File.refreshItems((bank) => set({ banks: { ...get().banks, '2008': bank } })),
        bank2025File.refreshItems((bank) => set({ banks: { ...get().banks, '2025': bank } })),
      ]);
    },
  }));
}
