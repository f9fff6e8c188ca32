import { createStore, type StoreApi } from 'zustand/vanilla';

import type { InterviewKind } from '@/domain/interview/interview';

/** The mode sheet opens over whichever screen requests a round, so its state is shared. */
export interface ModeSheetState {
  /** Null while the sheet is closed. */
  requestedKind: InterviewKind | null;
  openSheet: (kind: InterviewKind) => void;
  closeSheet: () => void;
}

export function createModeSheetStore(): StoreApi<ModeSheetState> {
  return createStore<ModeSheetState>((set) => ({
    requestedKind: null,
    openSheet: (requestedKind) => set({ requestedKind }),
    closeSheet: () => set({ requestedKind: null }),
  }));
}
