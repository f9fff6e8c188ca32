import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createFakeLanguageModel } from '@test/fake-language-model';
import type { FakeServices } from '@test/fake-services';
import { advanceTime, relaunchApp } from '@test/launch-app';
import { launchRound, readLatestRecord, readTranscripts } from '@test/round-actions';
import {
  getControl,
  press,
  sayWords,
  typeCorrectAnswers,
  typeWrongAnswers,
  waitForListening,
} from '@test/user-actions';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

async function pressAndroidBack() {
  const [, handleBackPress] = addBackListener.mock.lastCall;
  await act(async () => handleBackPress());
}

function isFreeInterviewUsed({ storage }: FakeServices) {
  return storage.readJson('entitlement').freeFullInterviewUsed;
}

describe.each([
  ['Close', () => press('Close')],
  ['Android back', pressAndroidBack],
])('leaving the free interview by %s', (_name, requestLeave) => {
  it.each([
    [3, /You keep your free interview/, false],
    [4, /still counts as your free interview/, true],
  ])('after %i answers says %s and does so', async (answerCount, notice, expectedIsUsed) => {
    const services = await launchRound('full', 'Typed');
    await typeCorrectAnswers(answerCount);

    await requestLeave();
    expect(screen.getByText(notice)).toBeVisible();
    await press('Leave');

    expect(getControl(/^Full interview/)).toBeVisible();
    expect(isFreeInterviewUsed(services)).toBe(expectedIsUsed);
  });
});

describe('the question before leaving', () => {
  it('pauses the round, which Stay keeps', async () => {
    const services = await launchRound('full', 'Audio only');
    await waitForListening();
    await sayWords(services, 'a kingdom');

    await press('Close');
    await advanceTime(3000);
    await press('Stay');

    expect(getControl('Resume')).toBeVisible();
    expect(await readTranscripts(services)).toEqual([]);
  });

  it('gives way to Results when the deciding answer was being graded', async () => {
    const services = await launchRound('quick', 'Typed', [1, 2, 47]);
    await typeCorrectAnswers(2);
    services.languageModel = createFakeLanguageModel('noReply');
    await typeWrongAnswers(1);

    await press('Close');
    await advanceTime(2000);

    expect(screen.getByText('2 of 3 correct')).toBeVisible();
  });
});

describe('the free interview', () => {
  it('is marked used at the start', async () => {
    expect(isFreeInterviewUsed(await launchRound('full', 'Typed'))).toBe(true);
  });

  it('is not given back by leaving a quick practice', async () => {
    const services = await launchRound('quick', 'Typed', [], { fullInterviewCount: 1 });

    await press('Close');
    await press('Leave');

    expect(isFreeInterviewUsed(services)).toBe(true);
  });
});

describe('a killed app', () => {
  it.each([
    [3, false],
    [4, true],
  ])(
    'abandons a round of %i answers, with the free interview used: %s',
    async (askedCount, expectedIsUsed) => {
      const services = await launchRound('full', 'Typed');
      await typeCorrectAnswers(askedCount);

      await relaunchApp(services);

      expect((await readLatestRecord(services)).interview).toMatchObject({
        status: 'abandoned',
        askedCount,
      });
      expect(isFreeInterviewUsed(services)).toBe(expectedIsUsed);
    },
  );
});
