import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { hasKnownAnswer, type DeckEntry } from '@/domain/scheduling/deck';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useIsCompact } from '@/hooks/use-is-compact';

import { AnswerFace, QuestionFace, UnknownAnswerFace } from './CardFaces';
import { CardHeader } from './CardHeader';
import { CardScroller } from './CardScroller';

const HALF_FLIP_DURATION_MS = 130;

interface FlashcardProps {
  entry: DeckEntry;
  isRevealed: boolean;
}

/** Android cannot hide a back face reliably, so there is one face, replaced when the card is edge-on. */
export function Flashcard({ entry, isRevealed }: FlashcardProps): ReactNode {
  const { question } = entry;
  const [showsAnswer, setShowsAnswer] = useState(isRevealed);
  const duration = useReducedMotion() ? 0 : HALF_FLIP_DURATION_MS;
  const isCompact = useIsCompact();
  const angle = useSharedValue(0);
  const flipStyle = useAnimatedStyle(() => ({
    transform: [{ perspective: 1400 }, { rotateY: `${angle.get()}deg` }],
  }));

  useEffect(() => {
    if (isRevealed === showsAnswer) {
      return undefined;
    }
    angle.set(
      withSequence(
        withTiming(90, { duration }),
        withTiming(-90, { duration: 0 }),
        withTiming(0, { duration }),
      ),
    );
    const timer = setTimeout(() => setShowsAnswer(isRevealed), duration);
    return () => clearTimeout(timer);
  }, [isRevealed, showsAnswer, angle, duration]);

  useAnnouncement(isRevealed ? `Answer: ${question.answers.join('. ')}` : question.text);

  const KnownAnswerFace = showsAnswer ? AnswerFace : QuestionFace;
  const Face = hasKnownAnswer(entry) ? KnownAnswerFace : UnknownAnswerFace;

  return (
    // iOS hides the far half of a rotated view behind its siblings, unless it has a parent of its own.
    <View collapsable={false} style={styles.filling}>
      <Animated.View style={[styles.filling, flipStyle]}>
        <Card padding="none" isLarge fillsHeight>
          <CardScroller key={String(showsAnswer)}>
            {!(isCompact && showsAnswer) && <CardHeader entry={entry} />}
            {showsAnswer && entry.hasNewAnswer && (
              <Notice kind="warning" message="This answer changed. Learn the new one." />
            )}
            <Face question={question} />
          </CardScroller>
        </Card>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  filling: { flex: 1 },
});
