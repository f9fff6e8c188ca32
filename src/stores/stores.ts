import type { StoreApi } from 'zustand/vanilla';

import { createInterviewHistory } from '@/domain/interview/interview-history';
import type { Services } from '@/services/services';

import { loadContentStore, type ContentState } from './content/content-store';
import { loadDiagnosticsStore, type DiagnosticsState } from './diagnostics-store';
import { createDownloadStore, type DownloadState } from './download-store';
import { loadEntitlementStore, type EntitlementState } from './entitlement-store';
import { loadInterviewStore, type InterviewState } from './interviews/interview-store';
import { loadLocationStore, type LocationState } from './location-store';
import { createModeSheetStore, type ModeSheetState } from './mode-sheet-store';
import { checkFormatVersion } from './persistence/format-version';
import { createStorageWriter, type WriteStatus } from './persistence/storage-writer';
import { loadSettingsStore, type SettingsState } from './settings-store';
import { deleteStoredData, isDeletionInProgress } from './stored-data-deletion';
import { loadStudyStore, type StudyState } from './study-store';
import { createTimeStore, type TimeState } from './time-store';

export interface Stores {
  content: StoreApi<ContentState>;
  diagnostics: StoreApi<DiagnosticsState>;
  download: StoreApi<DownloadState>;
  entitlement: StoreApi<EntitlementState>;
  interview: StoreApi<InterviewState>;
  location: StoreApi<LocationState>;
  modeSheet: StoreApi<ModeSheetState>;
  settings: StoreApi<SettingsState>;
  study: StoreApi<StudyState>;
  time: StoreApi<TimeState>;
  writeStatus: StoreApi<WriteStatus>;
  /** Resolves to whether every pending value was stored. */
  flushWrites: () => Promise<boolean>;
  /** Keeps the entitlement, the downloaded content and every setting but the interview date. */
  deleteAllData: () => Promise<void>;
}

/** Rejects when storage cannot be read, or with NewerFormatError. */
export async function loadStores(services: Services): Promise<Stores> {
  const writer = createStorageWriter(services.storage);
  const context = { services, writer };
  await checkFormatVersion(context);

  const settings = await loadSettingsStore(context);
  if (await isDeletionInProgress(context)) {
    await deleteStoredData(context, settings);
  }
  const [content, diagnostics, entitlement, location, study] = await Promise.all([
    loadContentStore(context),
    loadDiagnosticsStore(context, settings),
    loadEntitlementStore(context),
    loadLocationStore(context),
    loadStudyStore(context),
  ]);
  const interview = await loadInterviewStore(context, entitlement, study);
  interview.getState().abandonOpenInterviews();

  // A card that was just made due must not be compared with an earlier reading of the clock.
  const time = createTimeStore(services.clock);
  study.subscribe((state, previousState) => {
    if (state.cards !== previousState.cards) {
      time.getState().refreshTime();
    }
  });

  return {
    content,
    diagnostics,
    download: createDownloadStore(services.mediaCache),
    entitlement,
    interview,
    location,
    modeSheet: createModeSheetStore(),
    settings,
    study,
    time,
    writeStatus: writer.status,
    flushWrites: writer.flushWrites,
    async deleteAllData() {
      await deleteStoredData(context, settings);
      diagnostics.setState({ events: [] });
      interview.setState({ history: createInterviewHistory([]), gapIndex: {}, records: {} });
      location.setState({ location: null });
      study.setState({ cards: {}, streaks: [], latestSession: null });
    },
  };
}
