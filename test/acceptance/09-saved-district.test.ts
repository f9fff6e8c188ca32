import { screen } from '@testing-library/react-native';

import { launchApp } from '../launch-app';
import { lookUpAddress, press } from '../user-actions';

describe('acceptance check 9: saved district', () => {
  it("shows and speaks the saved representative's name in Study", async () => {
    const { audioPlayer } = await launchApp({ dueQuestionNumbers: [29] });
    await press(/^Add your local answers/);
    await lookUpAddress('149 Church Street', '05401');
    await press('Save');

    await press('Start studying');
    await press('Reveal answer');
    await press('Play answer');

    expect(screen.getByText('Becca Balint')).toBeVisible();
    expect(audioPlayer.sounds).toEqual([{ text: 'Becca Balint', speed: 'normal' }]);
  });
});
