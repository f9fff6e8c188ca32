import { PLAYBACK_DURATION_MS } from '@test/fake-services';
import { advanceTime } from '@test/launch-app';
import { launchWithCards, startStudy } from '@test/study-actions';
import { getQuestion } from '@test/test-content';
import { getControl, press } from '@test/user-actions';

const { questionAudioUrl, answerAudioUrl } = getQuestion(1);

describe('audio in Study', () => {
  it.each([
    ['Play question', 'normal'],
    ['Play question slowly', 'slow'],
  ])('"%s" plays the recording at %s speed', async (label, speed) => {
    const { audioPlayer } = await startStudy({ 1: null });

    await press(label);

    expect(audioPlayer.sounds).toEqual([{ uri: `cache://${questionAudioUrl}`, speed }]);
  });

  it('plays the recorded answer to its end', async () => {
    const { audioPlayer } = await startStudy({ 1: null });
    await press('Reveal answer');

    await press('Play answer');
    await advanceTime(PLAYBACK_DURATION_MS);

    expect(audioPlayer.sounds).toEqual([{ uri: `cache://${answerAudioUrl}`, speed: 'normal' }]);
    expect(getControl('Play answer')).toBeVisible();
  });

  it.each(['Stop answer', 'Good, 1 day', 'Close'])('stops on "%s"', async (label) => {
    const { audioPlayer } = await startStudy({ 1: null, 2: null });
    await press('Reveal answer');
    await press('Play answer');
    expect(audioPlayer.isPlaying()).toBe(true);

    await press(label);

    expect(audioPlayer.isPlaying()).toBe(false);
  });

  it('downloads the recordings of the first three cards in advance', async () => {
    const { mediaCache } = await startStudy({ 1: null, 2: null, 3: null, 4: null });

    const cachedNumbers = [1, 2, 3, 4].filter((questionNumber) =>
      mediaCache.hasClip(getQuestion(questionNumber).answerAudioUrl),
    );

    expect(cachedNumbers).toEqual([1, 2, 3]);
  });

  it("uses the phone's voice when a recording cannot be downloaded", async () => {
    const { audioPlayer, network } = await launchWithCards({ 2: null });
    network.isOnline = false;
    await press('Start studying');

    await press('Play question');

    expect(audioPlayer.sounds).toEqual([
      { text: 'What is the supreme law of the land?', speed: 'normal' },
    ]);
  });
});
