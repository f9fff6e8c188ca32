import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

import { isListening, type RoundState } from '@/domain/interview/round-state';

/** On Android, `keyboardDidShow` precedes the layout that makes room for the keyboard. */
const KEYBOARD_LAYOUT_DELAY_MS = 150;

/** A small screen cannot show both the officer and the answer, so it follows whoever has the turn. */
export function useTurnScrolling(round: RoundState): RefObject<ScrollView | null> {
  const scrollRef = useRef<ScrollView>(null);
  const { phase, helpLevel, turnIndex } = round;
  const showsAnswerArea = isListening(round) || phase.name === 'noSpeech' || helpLevel !== 'none';

  useEffect(() => {
    if (showsAnswerArea || Keyboard.isVisible()) {
      scrollRef.current?.scrollToEnd();
    } else {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }, [showsAnswerArea, helpLevel, turnIndex]);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      setTimeout(() => scrollRef.current?.scrollToEnd(), KEYBOARD_LAYOUT_DELAY_MS);
    });
    return () => subscription.remove();
  }, []);

  return scrollRef;
}
