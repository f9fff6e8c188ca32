import type { ReactNode } from 'react';
import { Image } from 'react-native';

import audio from '@assets/artwork/icon-audio.png';
import calendar from '@assets/artwork/icon-calendar.png';
import capitol from '@assets/artwork/icon-capitol.png';
import cards from '@assets/artwork/icon-cards.png';
import hint from '@assets/artwork/icon-hint.png';
import keyboard from '@assets/artwork/icon-keyboard.png';
import location from '@assets/artwork/icon-location.png';
import lock from '@assets/artwork/icon-lock.png';
import microphone from '@assets/artwork/icon-microphone.png';
import privacy from '@assets/artwork/icon-privacy.png';
import streak from '@assets/artwork/icon-streak.png';
import trophy from '@assets/artwork/icon-trophy.png';
import video from '@assets/artwork/icon-video.png';

const IMAGES = {
  audio,
  calendar,
  capitol,
  cards,
  hint,
  keyboard,
  location,
  lock,
  microphone,
  privacy,
  streak,
  trophy,
  video,
};

export type IllustrationName = keyof typeof IMAGES;

interface IllustrationProps {
  name: IllustrationName;
  size?: number;
}

export function Illustration({ name, size = 36 }: IllustrationProps): ReactNode {
  return <Image source={IMAGES[name]} style={{ width: size, height: size }} aria-hidden />;
}
