import { Fragment, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { TextButton } from '@/components/TextButton';
import { isMiss } from '@/domain/interview/gaps';
import type { InterviewAnswer } from '@/domain/interview/interview-answer';
import { useInterviewStore } from '@/hooks/app-context';
import { colors, tones } from '@/theme/colors';
import { fonts } from '@/theme/typography';

/** What the user said, with the words that matched highlighted. */
export function Transcript({ answer }: { answer: InterviewAnswer }): ReactNode {
  const disputeAnswer = useInterviewStore((state) => state.disputeAnswer);
  const { interviewId, questionId, transcript, matchedSpans, verdict, gapStatus, helpUsed } =
    answer;

  if (verdict === 'skipped') {
    return <AppText variant="caption">You chose “I don’t know”.</AppText>;
  }
  return (
    <View>
      <Row justify="space-between" wraps>
        <AppText variant="caption">{helpUsed ? 'After help, you said' : 'You said'}</AppText>
        {isMiss(gapStatus) && (
          <TextButton
            label="I said this right"
            onPress={() => disputeAnswer(interviewId, questionId)}
          />
        )}
      </Row>
      <AppText color={colors.text}>
        “
        {matchedSpans.map(({ start, end }, index) => (
          <Fragment key={start}>
            {transcript.slice(matchedSpans[index - 1]?.end, start)}
            <Text style={styles.match}>{transcript.slice(start, end)}</Text>
          </Fragment>
        ))}
        {transcript.slice(matchedSpans.at(-1)?.end)}”
      </AppText>
      {gapStatus === 'disputed' && (
        <AppText variant="caption">You marked this as right. Your score does not change.</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  match: {
    fontFamily: fonts.extraBold,
    color: tones.success.text,
    backgroundColor: tones.success.tint,
  },
});
