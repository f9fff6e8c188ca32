import { screen } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '../fake-services';
import { launchApp, relaunchApp } from '../launch-app';
import { getControl, gradeCards, press, startRound, typeCorrectAnswers } from '../user-actions';

// src/stores/faults covers every later write of each action.
async function killAfterFirstWrite({ storage }: FakeServices, runAction: () => Promise<void>) {
  storage.isRecordingSnapshots = true;
  await runAction();
  await relaunchApp(createFakeServices(storage.snapshots[0]));
}

describe('an app that is killed after the first write', () => {
  it('of a grade counts the card as studied', async () => {
    const services = await launchApp();
    await press('Start studying');

    await killAfterFirstWrite(services, () => gradeCards('Good'));

    expect(screen.getByText('1 of 128 studied')).toBeVisible();
  });

  it('of an answer lists the round as not finished, with that answer', async () => {
    const services = await launchApp();
    await startRound('full', 'Typed');

    await killAfterFirstWrite(services, () => typeCorrectAnswers(1));
    await press('Progress', 'tab');

    expect(getControl(/^Not finished, 1 of 1 correct/)).toBeVisible();
  });

  it('of a purchase is unlocked', async () => {
    const services = await launchApp({ fullInterviewCount: 1 });
    await press(/^Full interview/);

    await killAfterFirstWrite(services, () => press('Buy for $9.99'));
    await press(/^Full interview/);

    expect(getControl('Start interview')).toBeVisible();
  });

  it('of a deletion has no interviews', async () => {
    const services = await launchApp({ fullInterviewCount: 2 });
    await press('Settings', 'tab');
    await press('Delete all data');

    await killAfterFirstWrite(services, () => press('Delete everything'));
    await press('Progress', 'tab');

    expect(screen.getByText('No interviews yet')).toBeVisible();
  });
});
