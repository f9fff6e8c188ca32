import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useFontScale } from '@/hooks/use-font-scale';
import { spacing } from '@/theme/layout';
import { textStyles } from '@/theme/typography';

import type { RoundController } from './round-controller';
import { SilenceTimer } from './SilenceTimer';
import { useListening } from './use-listening';

const MIN_LINE_COUNT = 2;

interface LiveTranscriptProps {
  controller: RoundController;
  placeholder: string;
  onVolume: (level: number) => void;
}

/** A long transcript scrolls inside its area, so that the newest words stay in view. */
export function LiveTranscript({
  controller,
  placeholder,
  onVolume,
}: LiveTranscriptProps): ReactNode {
  const { transcript, isSilenceTimerRunning } = useListening(controller, onVolume);
  const scrollRef = useRef<ScrollView>(null);
  const minHeight = MIN_LINE_COUNT * textStyles.transcript.lineHeight * useFontScale();

  return (
    <>
      <View style={[styles.area, { minHeight }]}>
        <ScrollView
          ref={scrollRef}
          nestedScrollEnabled
          onContentSizeChange={() => scrollRef.current?.scrollToEnd()}
          style={StyleSheet.absoluteFill}
        >
          {transcript === '' ? (
            <AppText>{placeholder}</AppText>
          ) : (
            <AppText variant="transcript">{transcript}</AppText>
          )}
        </ScrollView>
      </View>
      <View style={styles.timer}>{isSilenceTimerRunning && <SilenceTimer key={transcript} />}</View>
    </>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, marginHorizontal: spacing.xs, marginTop: spacing.xs },
  timer: { height: spacing.sm },
});
