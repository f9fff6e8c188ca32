import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';
import { EventEmitter } from 'node:events';
import { useEffect } from 'react';

import { DeviceVideoClip } from './DeviceVideoClip';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: 'VideoView' }));

jest.useFakeTimers();

function renderClip() {
  const emitter = new EventEmitter();
  const player = {
    timeUpdateEventInterval: 0,
    play: jest.fn(),
    addListener(eventName: string, listener: () => void) {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
  };
  (useVideoPlayer as jest.Mock).mockImplementation(function useMockPlayer() {
    // Like a released native player, a frozen object rejects assignments.
    useEffect(() => () => void Object.freeze(player), []);
    return player;
  });
  const callbacks = {
    onFirstFrame: jest.fn(),
    onProgress: jest.fn(),
    onEnd: jest.fn(),
    onInterrupt: jest.fn(),
    onError: jest.fn(),
  };
  render(<DeviceVideoClip uri="file:///clip.mp4" {...callbacks} />);

  function emitEvent(eventName: string, payload?: object) {
    act(() => void emitter.emit(eventName, payload));
  }

  return { player, emitEvent, ...callbacks };
}

function renderFirstFrame() {
  fireEvent(screen.root, 'firstFrameRender');
}

function renderPlayingClip() {
  const clip = renderClip();
  renderFirstFrame();
  clip.emitEvent('playingChange', { isPlaying: true });
  return clip;
}

describe('DeviceVideoClip', () => {
  it('covers its parent with a texture view that has no controls', () => {
    renderClip();

    expect(screen.root.props).toMatchObject({
      contentFit: 'cover',
      nativeControls: false,
      surfaceType: 'textureView',
    });
  });

  it('does not play when the player is ready but no frame is visible', () => {
    const { player, emitEvent } = renderClip();

    emitEvent('statusChange', { status: 'readyToPlay' });

    expect(player.play).not.toHaveBeenCalled();
  });

  it('reports the first frame before it plays', () => {
    const { player, onFirstFrame } = renderPlayingClip();

    expect(onFirstFrame.mock.invocationCallOrder[0]).toBeLessThan(
      player.play.mock.invocationCallOrder[0],
    );
  });

  it('plays once when the first frame is reported twice', () => {
    const { player } = renderPlayingClip();

    renderFirstFrame();

    expect(player.play).toHaveBeenCalledTimes(1);
  });

  it('enables time updates', () => {
    expect(renderClip().player.timeUpdateEventInterval).toBe(0.25);
  });

  it('reports progress only when the position advances', () => {
    const { emitEvent, onProgress } = renderPlayingClip();

    for (const currentTime of [0, 0.25, 0.25, 0.25, 0.5]) {
      emitEvent('timeUpdate', { currentTime });
    }

    expect(onProgress).toHaveBeenCalledTimes(2);
  });

  it('does not end while the player is still playing', () => {
    const { emitEvent, onEnd } = renderPlayingClip();

    emitEvent('playToEnd');

    expect(onEnd).not.toHaveBeenCalled();
  });

  it('does not end on a pause', () => {
    const { emitEvent, onEnd } = renderPlayingClip();

    emitEvent('playingChange', { isPlaying: false });

    expect(onEnd).not.toHaveBeenCalled();
  });

  it.each([
    ['reports a pause by the system as an interruption', 'readyToPlay', 1],
    ['does not report buffering as an interruption', 'loading', 0],
  ])('%s', (_title, status, expectedCallCount) => {
    const { player, emitEvent, onInterrupt } = renderPlayingClip();
    emitEvent('timeUpdate', { currentTime: 0.25 });

    Object.assign(player, { status });
    emitEvent('playingChange', { isPlaying: false });
    jest.advanceTimersByTime(500);

    expect(onInterrupt).toHaveBeenCalledTimes(expectedCallCount);
  });

  it('does not report the stop before playToEnd as an interruption', () => {
    const { player, emitEvent, onInterrupt } = renderPlayingClip();
    emitEvent('timeUpdate', { currentTime: 0.25 });

    Object.assign(player, { status: 'readyToPlay' });
    emitEvent('playingChange', { isPlaying: false });
    emitEvent('playToEnd');
    jest.advanceTimersByTime(500);

    expect(onInterrupt).not.toHaveBeenCalled();
  });

  it('ends when the player stops after playToEnd', () => {
    const { emitEvent, onEnd } = renderPlayingClip();

    emitEvent('playToEnd');
    emitEvent('playingChange', { isPlaying: false });

    expect(onEnd).toHaveBeenCalledTimes(1);
  });

  it('ends once when playToEnd repeats after the player stopped', () => {
    const { emitEvent, onEnd } = renderPlayingClip();

    emitEvent('playingChange', { isPlaying: false });
    emitEvent('playToEnd');
    emitEvent('playToEnd');

    expect(onEnd).toHaveBeenCalledTimes(1);
  });

  it('ignores a playToEnd that precedes playback', () => {
    const { emitEvent, onEnd } = renderClip();

    emitEvent('playToEnd');
    renderFirstFrame();

    expect(onEnd).not.toHaveBeenCalled();
  });

  it('reports the error status', () => {
    const { emitEvent, onError } = renderClip();

    emitEvent('statusChange', { status: 'loading' });
    emitEvent('statusChange', { status: 'error' });

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('disables time updates before the player is released', () => {
    const { player } = renderPlayingClip();

    screen.unmount();

    expect(player.timeUpdateEventInterval).toBe(0);
  });

  it('reports nothing after it unmounts', () => {
    const { emitEvent, onError } = renderPlayingClip();
    screen.unmount();

    emitEvent('statusChange', { status: 'error' });

    expect(onError).not.toHaveBeenCalled();
  });
});
