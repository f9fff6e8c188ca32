import { nanoid } from 'nanoid/non-secure';
import { z } from 'zod/v4';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  diagnosticEventSchema,
  MAX_DIAGNOSTIC_EVENT_COUNT,
  type DiagnosticEvent,
  type DiagnosticKind,
} from '@/domain/diagnostics/diagnostic-event';

import { readRecord, writeRecord, type StoredRecord } from './persistence/stored-record';
import type { SettingsState } from './settings-store';
import type { StoreContext } from './store-context';

const DIAGNOSTICS_RECORD: StoredRecord<DiagnosticEvent[]> = {
  key: 'diagnostics',
  schema: z.array(diagnosticEventSchema),
  defaultValue: [],
};

export interface DiagnosticsState {
  /** Newest first. */
  events: DiagnosticEvent[];
  /** Does nothing while the diagnostics switch is off. */
  recordEvent: (kind: DiagnosticKind, detail: string) => void;
  clearEvents: () => void;
}

export async function loadDiagnosticsStore(
  { services, database }: StoreContext,
  settingsStore: StoreApi<SettingsState>,
): Promise<StoreApi<DiagnosticsState>> {
  const storedEvents = await readRecord(database, DIAGNOSTICS_RECORD);

  return createStore<DiagnosticsState>((set, get) => {
    function saveEvents(events: DiagnosticEvent[]): void {
      writeRecord(database, DIAGNOSTICS_RECORD, events);
      set({ events });
    }

    return {
      events: storedEvents,
      recordEvent(kind, detail) {
        if (settingsStore.getState().settings.diagnosticsEnabled) {
          const event = { id: nanoid(), at: services.clock.getNow(), kind, detail };
          saveEvents([event, ...get().events].slice(0, MAX_DIAGNOSTIC_EVENT_COUNT));
        }
      },
      clearEvents: () => saveEvents([]),
    };
  });
}
