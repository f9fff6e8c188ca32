import { screen } from '@testing-library/react-native';

import { createLearningCard } from '@test/deck-fixtures';
import { launchWithCards } from '@test/study-actions';
import { press, typeText } from '@test/user-actions';

/** Sorted, because FlashList recycles rows, so their order in the tree is not their order on screen. */
function listRowNumbers() {
  return screen
    .getAllByLabelText(/^\d+\. /)
    .map((row) => parseInt(row.props.accessibilityLabel, 10))
    .sort((first, second) => first - second);
}

describe('the question list', () => {
  beforeEach(async () => {
    await launchWithCards({
      2: createLearningCard(),
      3: createLearningCard(),
      126: createLearningCard(),
    });
    await press('Questions', 'tab');
  });

  it('finds a question by its words', async () => {
    await typeText('Search 128 questions', ' ECONOMIC sys');

    expect(listRowNumbers()).toEqual([12]);
  });

  it('filters by last grade', async () => {
    await press('Again 3', 'radio');

    expect(listRowNumbers()).toEqual([2, 3, 126]);
  });

  it('has one heading for each topic', async () => {
    await press('Again 3', 'radio');

    expect(
      screen.getByRole('heading', { name: 'Principles of American Government' }),
    ).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Holidays' })).toBeVisible();
  });

  it('searches within the filter', async () => {
    await press('Again 3', 'radio');

    await typeText('Search 128 questions', 'holidays');

    expect(listRowNumbers()).toEqual([126]);
  });

  it('offers all questions when nothing matches', async () => {
    await press('Again 3', 'radio');
    await typeText('Search 128 questions', 'bananas');

    await press('Show all questions');

    expect(listRowNumbers().slice(0, 4)).toEqual([1, 2, 3, 4]);
  });
});
