import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createFakeServices } from './fake-services';
import { launchApp, renderApp } from './launch-app';
import { gradeCards, press } from './user-actions';

const TAB_NAMES: unknown[] = ['Questions', 'Progress', 'Settings'];

async function followPath(controlNames: (string | RegExp)[]) {
  for (const name of controlNames) {
    await press(name, TAB_NAMES.includes(name) ? 'tab' : 'button');
  }
}

function expectLabelledControls() {
  const pressables = screen.UNSAFE_root.findAll(
    (node) => node.type === 'View' && node.props.onClick,
  );
  const inputs = screen.UNSAFE_root.findAll((node) => node.type === 'TextInput');
  const labels = [...pressables, ...inputs].map(
    ({ props }) => props.accessibilityLabel ?? props['aria-label'],
  );

  expect(pressables).not.toHaveLength(0);
  expect(pressables.map(({ props }) => props.role)).not.toContain(undefined);
  expect(labels.filter((label) => !label)).toEqual([]);
}

describe('every control has a role and a label', () => {
  it.each([
    ['Study', ['Start studying', 'Reveal answer']],
    ['the date sheet', ['Add interview date']],
    ['Questions and a detail', ['Questions', /^1\. /]],
    ['the mode sheet', [/^Quick practice/]],
    ['a spoken round', [/^Quick practice/, 'Start practice', 'Help']],
    ['a typed round', [/^Quick practice/, 'Start practice', 'Type instead']],
    ['the leave dialog', [/^Quick practice/, 'Start practice', 'Close']],
    ['Results and the Paywall', [/^Last score/, /^Coaching on every answer/]],
    ['Progress and the history', ['Progress', 'See all']],
    ['the gaps', ['Progress', /to practice/]],
    ['the lookup', [/^Add your local answers/, /^State or territory/]],
    ['Settings and its dialog', ['Settings', 'Delete all data']],
    ['About', ['Settings', 'About and disclaimer']],
  ])('in %s', async (_screenName, controlNames) => {
    await launchApp({ fullInterviewCount: 2 });

    await followPath(controlNames);

    expectLabelledControls();
  });

  it('in onboarding', async () => {
    await renderApp(createFakeServices());

    await followPath(['Get started', 'Continue', 'Continue']);

    expectLabelledControls();
  });
});

describe('a screen reader is told of', () => {
  it('a new card', async () => {
    await launchApp();
    await press('Start studying');

    await gradeCards('Good');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'What is the supreme law of the land?',
    );
  });

  it('a revealed answer', async () => {
    await launchApp({ dueQuestionNumbers: [2] });

    await followPath(['Start studying', 'Reveal answer']);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Answer: (U.S.) Constitution',
    );
  });

  it('a result', async () => {
    await launchApp({ fullInterviewCount: 1 });

    await press(/^Last score/);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/passed\. \d+ of \d+ correct\.$/i),
    );
  });
});
