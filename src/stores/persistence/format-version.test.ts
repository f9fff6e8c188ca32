import { FORMAT_VERSION_1_VALUES } from '@test/fixtures/storage/stored-values';
import { launchStores, readUserData } from '@test/launch-stores';
import { createStoreServices } from '@test/store-services';

import { NewerFormatError } from './format-version';
import { loadStores } from '../stores';

describe('data in format version 1', () => {
  let data: Awaited<ReturnType<typeof readUserData>>;

  beforeEach(async () => {
    data = await readUserData((await launchStores(FORMAT_VERSION_1_VALUES)).stores);
  });

  it('opens without quarantining a value', async () => {
    const { storage } = await launchStores(FORMAT_VERSION_1_VALUES);

    const keys = [...storage.values.keys()];
    expect(keys.filter((key) => key.startsWith('quarantine/'))).toEqual([
      'quarantine/location/example',
    ]);
  });

  it('has its settings', () => {
    expect(data.settings).toEqual({
      testVersion: '2025',
      onboarded: true,
      diagnosticsEnabled: true,
      interviewDate: '2027-03-01',
      spokenMode: 'typed',
    });
  });

  it('has its entitlement', () => {
    expect(data.entitlement).toEqual({
      lifetimePro: true,
      freeFullInterviewUsed: true,
      transactionId: '2000000123456789',
    });
  });

  it('has its location', () => {
    expect(data.location).toEqual({
      state: 'CA',
      district: '7',
      representativeName: 'Jane Doe',
      senators: ['John Roe', 'Mary Major'],
      governor: 'Richard Miles',
      capital: 'Sacramento',
      savedAt: Date.parse('2027-01-05T08:00'),
    });
  });

  it('has a card with each last grade', () => {
    expect(Object.values(data.cards).map((card) => [card.questionId, card.lastGrade])).toEqual([
      ['2008-001', null],
      ['2025-001', 'good'],
      ['2025-002', 'hard'],
      ['2025-010', 'again'],
      ['2025-062', 'easy'],
    ]);
  });

  it('has every field of a card', () => {
    expect(data.cards['2025-062']).toEqual({
      questionId: '2025-062',
      ease: 2.65,
      intervalDays: 4,
      dueAt: Date.parse('2027-01-12T09:00'),
      reps: 2,
      lapses: 0,
      lastGrade: 'easy',
      lastReviewedAt: Date.parse('2027-01-08T09:00'),
      introducedAt: Date.parse('2027-01-05T09:00'),
      finalReviewAt: Date.parse('2027-01-07T09:00'),
      lastRecalledAt: Date.parse('2027-01-08T09:00'),
      studiedAnswers: ['Sacramento'],
    });
  });

  it('has its streaks', () => {
    expect(data.streaks).toEqual([
      { firstDate: '2027-01-05', lastDate: '2027-01-08' },
      { firstDate: '2026-12-20', lastDate: '2026-12-21' },
    ]);
  });

  it('has the study session that its journal holds', () => {
    expect(data.latestSession).toEqual({
      id: 'session',
      startedAt: Date.parse('2027-01-08T08:55'),
      cardsReviewed: 20,
      inviteShown: true,
      spokenMode: 'audio',
    });
  });

  it('has a diagnostic event of each kind', () => {
    expect(data.events.map(({ id, at, kind, detail }) => [id, at, kind, detail])).toEqual([
      ['event-4', Date.parse('2027-01-08T12:00'), 'videoStall', 'question 2025-003'],
      ['event-3', Date.parse('2027-01-07T12:00'), 'audioFail', 'question 2025-010'],
      ['event-2', Date.parse('2027-01-06T12:00'), 'recognizerError', 'busy on question 2025-010'],
      ['event-1', Date.parse('2027-01-05T12:00'), 'lookupFail', 'timeout'],
    ]);
  });

  it('has its interviews, newest first, with the open one abandoned', () => {
    expect(data.interviews.map(({ id, status, askedCount }) => [id, status, askedCount])).toEqual([
      ['open-quick', 'abandoned', 1],
      ['passed-quick', 'passed', 3],
      ['abandoned-full', 'abandoned', 1],
      ['failed-full', 'failed', 5],
    ]);
  });

  it('has every field of an interview', () => {
    expect(data.interviews.at(-1)).toEqual({
      id: 'failed-full',
      testVersion: '2008',
      kind: 'full',
      startedAt: Date.parse('2027-01-05T18:00'),
      endedAt: Date.parse('2027-01-05T18:05'),
      status: 'failed',
      correctCount: 0,
      askedCount: 5,
      usesFreeInterview: true,
    });
  });

  it('has an answer with each verdict and gap status', () => {
    expect(
      data.answers.map(({ id, verdict, gapStatus, helpUsed }) => [
        id,
        verdict,
        gapStatus,
        helpUsed,
      ]),
    ).toEqual([
      ['abandoned-full/2025-010', 'skipped', 'open', false],
      ['failed-full/2008-001', 'missing', 'disputed', false],
      ['failed-full/2008-002', 'skipped', 'open', false],
      ['failed-full/2008-003', 'skipped', 'open', false],
      ['failed-full/2008-004', 'skipped', 'open', false],
      ['failed-full/2008-005', 'skipped', 'open', false],
      ['open-quick/2025-003', 'skipped', 'open', false],
      ['passed-quick/2025-001', 'correct', 'none', true],
      ['passed-quick/2025-010', 'partial', 'added', false],
      ['passed-quick/2025-062', 'correct', 'none', false],
    ]);
  });

  it('has every field of an answer', () => {
    expect(data.answers).toContainEqual({
      id: 'passed-quick/2025-010',
      interviewId: 'passed-quick',
      questionId: '2025-010',
      transcript: 'liberty',
      verdict: 'partial',
      matchedAnswers: ['Liberty'],
      matchedSpans: [{ start: 0, end: 7 }],
      missingAnswers: ['Equality'],
      acceptedNames: [],
      coachingNote: 'Say one more.',
      helpUsed: false,
      gapStatus: 'added',
    });
  });

  it('has the names that a dynamic question accepted', () => {
    expect(data.answers.at(-1).acceptedNames).toEqual(['Sacramento']);
  });

  it('has its gap index', () => {
    expect(data.gapIndex['2025-010']).toEqual({
      missCount: 2,
      interviewId: 'passed-quick',
      answeredAt: Date.parse('2027-01-07T18:00'),
      gapStatus: 'added',
    });
  });

  it('has the time of its last content download', async () => {
    const { services, stores } = await launchStores(FORMAT_VERSION_1_VALUES);

    await stores.content.getState().refreshContent();

    expect(services.requestedPaths).toEqual([]);
  });
});

describe('a fresh install', () => {
  it('stores only the format version', async () => {
    const { storage } = await launchStores();

    expect(storage.readValues()).toEqual({ 'format-version': '1' });
  });
});

describe.each([
  ['in a newer format version', { 'format-version': '2', cards: '["new shape"]' }],
  [
    'whose migration to a newer format version was interrupted',
    { 'format-version': '1', cards: '["new shape"]', journal: '[["format-version","2"]]' },
  ],
])('data %s', (_name, storedValues) => {
  it('rejects with NewerFormatError', async () => {
    await expect(launchStores(storedValues)).rejects.toThrow(NewerFormatError);
  });

  it('is left unchanged', async () => {
    const services = createStoreServices(storedValues);

    await Promise.allSettled([loadStores(services)]);
    await jest.runAllTimersAsync();

    expect(services.storage.readValues()).toEqual(storedValues);
  });
});
