import type { StoreApi } from 'zustand/vanilla';

import { createInterviewHistory } from '@/domain/interview/interview-history';

import { loadContentStore, type ContentState } from './content/content-store';
import {
  createResolvedContentStore,
  type ResolvedContentState,
} from './content/resolved-content-store';
import { loadDiagnosticsStore, type DiagnosticsState } from './diagnostics-store';
import { createDownloadStore, type DownloadState } from './download-store';
import { loadEntitlementStore, type EntitlementState } from './entitlement-store';
import { loadInterviewStore, type InterviewState } from './interviews/interview-store';
import { loadLocationStore, type LocationState } from './location-store';
import { createModeSheetStore, type ModeSheetState } from './mode-sheet-store';
import { openDatabase, type WriteStatus } from './persistence/database';
import { checkFormatVersion } from './persistence/format-version';
import { loadSettingsStore, type SettingsState } from './settings-store';
import type { StoreServices } from './store-context';
import { deleteStoredData } from './stored-data-deletion';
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
  resolvedContent: StoreApi<ResolvedContentState>;
  settings: StoreApi<SettingsState>;
  study: StoreApi<StudyState>;
  time: StoreApi<TimeState>;
  writeStatus: StoreApi<WriteStatus>;
  /** Resolves to whether every pending change was stored. */
  flushWrites: () => Promise<boolean>;
  /** Keeps the entitlement, the downloaded content and every setting but the interview date. */
  deleteAllData: () => Promise<void>;
}

/** Rejects when storage cannot be read, or with NewerFormatError, and then writes nothing. */
export async function loadStores(services: StoreServices): Promise<Stores> {
  const database = await openDatabase(services.storage);
  const context = { services, database };
  await checkFormatVersion(database);

  const settings = await loadSettingsStore(context);
  const [content, diagnostics, entitlement, location, study] = await Promise.all([
    loadContentStore(services),
    loadDiagnosticsStore(context, settings),
    loadEntitlementStore(context),
    loadLocationStore(context),
    loadStudyStore(context),
  ]);
  const interview = await loadInterviewStore(context, entitlement, study);
  interview.getState().abandonOpenInterviews();
  database.enableWrites();

  // A card that was just made due must not be compared with an earlier reading of the clock.
  const time = createTimeStore(services.clock);
  study.subscribe((state, previousState) => {
    if (state.cards !== previousState.cards) {
      time.getState().refreshTime();
    }
  });

  function resetStores(): void {
    diagnostics.setState({ events: [] });
    interview.setState({ history: createInterviewHistory([]), gapIndex: {}, records: {} });
    location.setState({ location: null });
    settings.getState().updateSettings({ interviewDate: null });
    study.setState({ cards: {}, streaks: [], latestSession: null });
  }

  return {
    content,
    diagnostics,
    download: createDownloadStore(services.mediaCache),
    entitlement,
    interview,
    location,
    modeSheet: createModeSheetStore(),
    resolvedContent: createResolvedContentStore(content, location, time),
    settings,
    study,
    time,
    writeStatus: database.status,
    flushWrites: database.flushWrites,
    deleteAllData: () => deleteStoredData(context, resetStores),
  };
}
