import { act, fireEvent, screen } from '@testing-library/react-native';

import { SILENCE_TIMEOUT_MS } from '@/features/interview/use-listening';
import { DOUBLE_TAP_TIMEOUT_MS } from '@/lib/double-tap-filter';
import { TAB_ROLE } from '@/navigation/TabBar';
import { LISTENING_DELAY_MS } from '@/services/audio/audio-session-controller';

import { PLAYBACK_DURATION_MS, type FakeServices } from './fake-services';
import { advanceTime } from './launch-app';
import { findCorrectAnswer } from './test-content';

type Role = 'button' | 'link' | 'radio' | 'switch' | 'tab';

/** Of several matches it returns the last, which is the one on top. */
export function getControl(name: string | RegExp, role: Role = 'button') {
  const platformRole = role === 'tab' ? TAB_ROLE : role;
  const controls = screen
    .getAllByLabelText(name)
    .filter(({ props }) => props.role === platformRole);
  if (controls.length === 0) throw new Error(`no control has role ${role} and name ${name}`);
  return controls.at(-1);
}

export async function press(name: string | RegExp, role: Role = 'button') {
  fireEvent.press(getControl(name, role));
  await advanceTime(DOUBLE_TAP_TIMEOUT_MS);
}

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(100);
}

export async function gradeCards(gradeLabel: 'Again' | 'Hard' | 'Good' | 'Easy', cardCount = 1) {
  for (let index = 0; index < cardCount; index += 1) {
    await press('Reveal answer');
    await press(new RegExp(`^${gradeLabel},`));
  }
}

export async function startRound(
  kind: 'quick' | 'full',
  modeLabel: 'Video' | 'Audio only' | 'Typed',
) {
  await press(kind === 'full' ? /^Full interview/ : /^Quick practice/);
  await press(new RegExp(`^${modeLabel},`), 'radio');
  await press(kind === 'full' ? 'Start interview' : 'Start practice');
}

export function readCorrectAnswer() {
  return findCorrectAnswer(screen.getByRole('heading').props.children);
}

export async function typeAnswer(text: string) {
  await typeText('Your answer', text);
  await press('Done');
}

export async function typeCorrectAnswers(answerCount: number) {
  for (let index = 0; index < answerCount; index += 1) {
    await typeAnswer(readCorrectAnswer());
  }
}

export async function typeWrongAnswers(answerCount: number) {
  for (let index = 0; index < answerCount; index += 1) {
    await typeAnswer('purple bananas');
  }
}

export function waitForListening() {
  return advanceTime(PLAYBACK_DURATION_MS + LISTENING_DELAY_MS + 200);
}

export async function sayWords({ recognizer }: FakeServices, transcript: string) {
  await act(async () => recognizer.emitTranscript(transcript));
}

/** Waits for the officer, speaks, and stays silent until the answer is submitted. */
export async function sayAnswer(services: FakeServices, transcript: string) {
  await waitForListening();
  await sayWords(services, transcript);
  await advanceTime(SILENCE_TIMEOUT_MS + 100);
}

export async function lookUpAddress(street: string, zip: string) {
  await typeText('Street address', street);
  await typeText('ZIP code', zip);
  await press('Look up');
}
