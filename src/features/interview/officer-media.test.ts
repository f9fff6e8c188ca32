import { act, screen } from '@testing-library/react-native';

import { OfficerPoster } from '@/components/OfficerPoster';
import type { FakeServices } from '@test/fake-services';
import { advanceTime, launchApp, setAppState } from '@test/launch-app';
import { readDiagnosticKinds, readTranscripts } from '@test/round-actions';
import { getQuestion, listQuestions } from '@test/test-content';
import { press, sayAnswer, startRound, waitForListening } from '@test/user-actions';

import { VideoAttempt } from './VideoAttempt';

const { videoUrl, questionAudioUrl } = getQuestion(1);
const VIDEO_URI = `cache://${videoUrl}`;

let services: FakeServices;

async function emitClipEvent(eventName: 'onFirstFrame' | 'onProgress' | 'onError') {
  await act(async () => screen.UNSAFE_getByType(services.VideoClip).props[eventName]());
}

function isClipCovered() {
  return screen.UNSAFE_getByType(VideoAttempt).findAllByType(OfficerPoster).length > 0;
}

function listRequestedVideos() {
  return services.network.requestedPaths.filter((path) => path.endsWith('.mp4'));
}

beforeEach(async () => {
  services = await launchApp();
});

describe('the officer video', () => {
  it('is the only sound, and ends before the app listens', async () => {
    await startRound('full', 'Video');
    expect(services.recognizer.startCount).toBe(0);

    await waitForListening();

    expect(services.recognizer.isListening()).toBe(true);
    expect(services.audioPlayer.sounds).toEqual([]);
  });

  it('is prepared again on Replay, with the microphone off', async () => {
    await startRound('full', 'Video');
    await waitForListening();

    await press('Replay');

    expect(services.video.mountedUris).toEqual([VIDEO_URI, VIDEO_URI]);
    expect(services.recognizer.isListening()).toBe(false);
  });
});

describe('a clip without a first frame', () => {
  beforeEach(async () => {
    services.video.stallCount = 1;
    await startRound('full', 'Video');
  });

  it('is covered by the poster until the frame is ready', async () => {
    expect(isClipCovered()).toBe(true);

    await emitClipEvent('onFirstFrame');

    expect(isClipCovered()).toBe(false);
  });

  it('is retried after 3 s, without a diagnostic', async () => {
    await advanceTime(3000);

    expect(services.video.mountedUris).toEqual([VIDEO_URI, VIDEO_URI]);
    expect(readDiagnosticKinds(services)).toEqual([]);
  });

  it('stalls only 3 s after its last progress', async () => {
    await emitClipEvent('onFirstFrame');
    await advanceTime(2900);
    await emitClipEvent('onProgress');

    await advanceTime(2900);
    expect(services.video.mountedUris).toHaveLength(1);
    await advanceTime(200);
    expect(services.video.mountedUris).toHaveLength(2);
  });

  it('is downloaded again after a playback error', async () => {
    services.network.requestedPaths.length = 0;

    await emitClipEvent('onError');

    expect(listRequestedVideos()).toEqual([videoUrl]);
  });

  it('does not stall in the background', async () => {
    await setAppState('background');

    await advanceTime(7000);

    expect(services.video.mountedUris).toHaveLength(1);
  });
});

describe('a clip that stalls twice', () => {
  beforeEach(async () => {
    services.video.stallCount = 2;
    await startRound('full', 'Video');
    await advanceTime(6200);
  });

  it('records videoStall', () => {
    expect(readDiagnosticKinds(services)).toEqual(['videoStall']);
  });

  it('leaves this question and the next to audio', async () => {
    await sayAnswer(services, 'a republic');

    expect(services.audioPlayer.sounds).toMatchObject([
      { uri: `cache://${questionAudioUrl}` },
      { uri: `cache://${getQuestion(2).questionAudioUrl}` },
    ]);
  });
});

describe('a video round that is offline with an empty cache', () => {
  beforeEach(async () => {
    services.network.isOnline = false;
    await startRound('full', 'Video');
  });

  it("goes on in the phone's voice", async () => {
    await sayAnswer(services, 'a republic');

    expect(services.audioPlayer.sounds[0]).toMatchObject({
      text: 'What is the form of government of the United States?',
    });
    expect(await readTranscripts(services)).toEqual(['a republic']);
  });

  it('records videoStall and audioFail', () => {
    expect(readDiagnosticKinds(services)).toEqual(['audioFail', 'videoStall']);
  });
});

describe('prefetching', () => {
  it('downloads every video of the round in order, during the first question', async () => {
    await startRound('full', 'Video');

    expect([...new Set(listRequestedVideos())]).toEqual(
      listQuestions()
        .slice(0, 20)
        .map((question) => question.videoUrl),
    );
  });

  it('downloads no video for an audio round', async () => {
    await startRound('full', 'Audio only');

    expect(listRequestedVideos()).toEqual([]);
  });

  it('stops when the user leaves', async () => {
    services.network.latencyMs = 500;
    await startRound('full', 'Audio only');
    await press('Close');
    await press('Leave');
    services.network.requestedPaths.length = 0;

    await advanceTime(2000);

    expect(services.network.requestedPaths).toEqual([]);
  });
});
