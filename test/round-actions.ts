import { act } from '@testing-library/react-native';
import { maxBy } from 'es-toolkit';

import type { RecognizerError } from '@/services/recognizer/recognizer';
import { INTERVIEW_KEY_PREFIX, readInterviewRecord } from '@/stores/interviews/interview-record';
import type { SampleOptions } from '@dev/sample-data/write-sample-data';

import type { FakeServices } from './fake-services';
import { launchApp } from './launch-app';
import { startRound } from './user-actions';

/** Launches the app and starts a round that draws `questionNumbers` first. */
export async function launchRound(
  kind: Parameters<typeof startRound>[0],
  modeLabel: Parameters<typeof startRound>[1],
  questionNumbers: number[] = [],
  sampleOptions: SampleOptions = {},
) {
  const services = await launchApp(sampleOptions);
  services.drawQuestions(questionNumbers, sampleOptions.testVersion);
  await startRound(kind, modeLabel);
  return services;
}

export async function emitRecognizerError(
  { recognizer }: FakeServices,
  kind: RecognizerError['kind'],
) {
  await act(async () => recognizer.emitError(kind));
}

/** The stored record of the round that started last. */
export async function readLatestRecord({ storage }: FakeServices) {
  const records = await Promise.all(
    [...storage.values.keys()]
      .filter((key) => key.startsWith(INTERVIEW_KEY_PREFIX))
      .map((key) => readInterviewRecord(storage, key.slice(INTERVIEW_KEY_PREFIX.length))),
  );
  return maxBy(records, ({ interview }) => interview.startedAt);
}

export async function readTranscripts(services: FakeServices) {
  const { answers } = await readLatestRecord(services);
  return answers.map(({ transcript }) => transcript);
}

export function readDiagnosticKinds({ storage }: FakeServices) {
  return (storage.readJson('diagnostics') ?? []).map(({ kind }) => kind);
}
