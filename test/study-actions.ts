import { screen } from '@testing-library/react-native';

import type { CardState } from '@/domain/scheduling/card-state';
import { writeSampleData, type SampleOptions } from '@dev/sample-data/write-sample-data';

import { createFutureCard } from './deck-fixtures';
import { createFakeServices } from './fake-services';
import { renderApp } from './launch-app';
import { getQuestion, listQuestions } from './test-content';
import { press } from './user-actions';

/** Keyed by question number. Null is an unseen question. */
type CardsByNumber = Record<number, CardState | null>;

/** Launches the 2025 test. Every question that is not in `cardsByNumber` is due on February 1. */
export async function launchWithCards(cardsByNumber: CardsByNumber, options: SampleOptions = {}) {
  const services = createFakeServices();
  await writeSampleData(services, options);
  const cardEntries = listQuestions()
    .filter(({ number }) => cardsByNumber[number] !== null)
    .map(({ id, number }) => [
      id,
      { ...(cardsByNumber[number] ?? createFutureCard()), questionId: id },
    ]);
  await services.storage.multiSet([['cards', JSON.stringify(Object.fromEntries(cardEntries))]]);
  return renderApp(services);
}

export async function startStudy(cardsByNumber: CardsByNumber, options: SampleOptions = {}) {
  const services = await launchWithCards(cardsByNumber, options);
  await press('Start studying');
  return services;
}

export function expectQuestion(questionNumber: number) {
  expect(screen.getByText(getQuestion(questionNumber).text)).toBeVisible();
}

export function expectProgress(doneCount: number, totalCount: number) {
  expect(screen.getByLabelText(`${doneCount} of ${totalCount} cards done`)).toBeVisible();
}
