import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@test/fake-services';
import { launchApp } from '@test/launch-app';
import { getControl, press, startRound } from '@test/user-actions';

function ThrowingVideoClip(): never {
  throw new Error('render failed');
}

describe('after a render error', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    await launchApp({}, { ...createFakeServices(), VideoClip: ThrowingVideoClip });
    await startRound('full', 'Video');
  });

  it('shows a friendly screen', () => {
    expect(screen.getByText('Something went wrong')).toBeVisible();
  });

  it('returns to Home on Try again, with the free interview given back', async () => {
    await press('Try again');

    expect(getControl(/^Full interview.*1 free/)).toBeVisible();
  });
});
