import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../fake-services';
import { renderApp } from '../launch-app';
import { press } from '../user-actions';

describe('acceptance check 1: fresh install', () => {
  beforeEach(async () => {
    await renderApp(createFakeServices());
    await press('Get started');
    await press(/^2025 test/, 'radio');
    await press('Continue');
    await press('Continue');
    await press('Skip');
  });

  it('shows the 2025 test with 0 interviews on Home', () => {
    expect(screen.getByText('2025 test')).toBeVisible();
    expect(screen.getByText('0 interviews')).toBeVisible();
  });

  it('says "No interviews yet" on Progress', async () => {
    await press('Progress', 'tab');

    expect(screen.getByText('No interviews yet')).toBeVisible();
  });
});
