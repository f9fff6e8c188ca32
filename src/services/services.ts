import type { ComponentType } from 'react';

import type { AudioPlayer } from './audio/audio-player';
import type { Billing } from './billing/billing';
import type { Clock } from './clock/clock';
import type { ContentSource } from './content/content-source';
import type { DistrictLookup } from './district-lookup/district-lookup';
import type { LanguageModel } from './language-model/language-model';
import type { MediaCache } from './media-cache/media-cache';
import type { Recognizer } from './recognizer/recognizer';
import type { KeyValueStorage } from './storage/key-value-storage';
import type { VideoClipProps } from './video/video-clip';

/** Everything the app takes from the phone. An entry point builds it and passes it to `App`. */
export interface Services {
  appVersion: string;
  clock: Clock;
  /** Returns a number in [0, 1). */
  random: () => number;
  storage: KeyValueStorage;
  contentSource: ContentSource;
  mediaCache: MediaCache;
  audioPlayer: AudioPlayer;
  VideoClip: ComponentType<VideoClipProps>;
  recognizer: Recognizer;
  /** Null where the phone has no system language model. */
  languageModel: LanguageModel | null;
  districtLookup: DistrictLookup;
  billing: Billing;
}
