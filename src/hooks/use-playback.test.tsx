import { NavigationContainer } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { noop } from 'es-toolkit';

import { createAudioSessionController } from '@/services/audio/audio-session-controller';
import { createFakeServices } from '@test/fake-services';

import { AppContext } from './app-context';
import { usePlayback } from './use-playback';

async function startPlayback(services = createFakeServices()) {
  const context = { audioSession: createAudioSessionController(services, noop) };
  const hook = renderHook((text: string) => usePlayback({ audioUrl: null, text }, 'normal'), {
    initialProps: 'Jane Doe',
    wrapper: ({ children }) => (
      <NavigationContainer>
        <AppContext value={context}>{children}</AppContext>
      </NavigationContainer>
    ),
  });
  await act(async () => hook.result.current.togglePlayback());
  return { ...hook, audioPlayer: services.audioPlayer };
}

beforeEach(() => {
  jest.useFakeTimers();
});

describe('usePlayback', () => {
  it('stops on a second toggle', async () => {
    const { result, audioPlayer } = await startPlayback();

    await act(async () => result.current.togglePlayback());

    expect([result.current.status, audioPlayer.isPlaying()]).toEqual(['idle', false]);
  });

  it('keeps playing through a render with an equal utterance', async () => {
    const { rerender, audioPlayer } = await startPlayback();

    rerender('Jane Doe');

    expect(audioPlayer.isPlaying()).toBe(true);
  });

  it('stops when the utterance changes', async () => {
    const { rerender, audioPlayer } = await startPlayback();

    rerender('John Roe');

    expect(audioPlayer.isPlaying()).toBe(false);
  });

  it('reports a sound that cannot be played', async () => {
    const services = createFakeServices();
    jest.spyOn(services.audioPlayer, 'speakText').mockResolvedValue('failed');

    const { result } = await startPlayback(services);

    expect(result.current.status).toBe('failed');
  });
});
