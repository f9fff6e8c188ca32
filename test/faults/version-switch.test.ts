import { screen } from '@testing-library/react-native';

import { launchApp, relaunchApp } from '../launch-app';
import { gradeCards, press, startRound, typeWrongAnswers } from '../user-actions';

async function switchTestVersion(testVersion: string) {
  await press('Settings', 'tab');
  await press(/^Test version/);
  await press(new RegExp(`${testVersion} test`), 'radio');
  await press('Done');
  await press('Home', 'tab');
}

async function studyCards(cardCount: number) {
  await press('Start studying');
  await gradeCards('Good', cardCount);
  await press('Close');
}

describe('a switch of test version', () => {
  it('keeps the cards of each version', async () => {
    const { storage } = await launchApp();
    await studyCards(2);

    await switchTestVersion('2008');
    await studyCards(1);
    await switchTestVersion('2025');
    await studyCards(1);

    expect(Object.keys(storage.readJson('cards'))).toEqual([
      '2025-001',
      '2025-002',
      '2008-001',
      '2025-003',
    ]);
  });

  it('keeps the questions and the gaps of an unfinished round in its own version', async () => {
    const services = await launchApp();
    await startRound('full', 'Typed');
    await typeWrongAnswers(1);
    await relaunchApp(services);

    await switchTestVersion('2008');
    await press('Progress', 'tab');
    await press(/^Not finished/);
    await press('Add gaps to Study');
    await press('Study now');

    expect(screen.getByText('What is the form of government of the United States?')).toBeVisible();
  });
});
