import type { ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Row';
import { MicrophoneDeniedNotice } from '@/components/SpeechNotice';
import { TextButton } from '@/components/TextButton';
import { MAX_TRANSCRIPT_LENGTH } from '@/domain/grading/transcript-limit';
import { colors } from '@/theme/colors';
import { sizes, spacing } from '@/theme/layout';
import { MAX_FONT_SCALE, textStyles } from '@/theme/typography';

import type { RoundController } from './round-controller';

interface TypingPanelProps {
  controller: RoundController;
  draft: string;
  onChangeDraft: (text: string) => void;
}

export function TypingPanel({
  controller: { round, dispatch },
  draft,
  onChangeDraft,
}: TypingPanelProps): ReactNode {
  const { typingReason, spokenMode } = round;
  const canSpeak =
    spokenMode !== 'typed' && (typingReason === 'userChoice' || typingReason === 'recognizerError');

  function submitDraft(): void {
    if (draft.trim() !== '') {
      dispatch({ type: 'answerSubmitted', transcript: draft });
    }
  }

  return (
    <>
      {typingReason === 'permissionDenied' && <MicrophoneDeniedNotice />}
      {typingReason === 'recognizerError' && (
        <Notice kind="warning" message="We could not listen just now. Please type this answer." />
      )}
      <Card variant="active" padding="small" fillsHeight>
        <Row justify="space-between" wraps>
          <Pill
            label={typingReason === 'unavailable' ? 'Speech is not available' : 'Typing'}
            icon="create"
          />
          {canSpeak && (
            <TextButton
              label="Speak instead"
              onPress={() => dispatch({ type: 'speechRequested' })}
            />
          )}
        </Row>
        <TextInput
          aria-label="Your answer"
          placeholder="Type your answer"
          placeholderTextColor={colors.optionalText}
          value={draft}
          onChangeText={onChangeDraft}
          onSubmitEditing={submitDraft}
          autoFocus={typingReason === 'userChoice'}
          maxLength={MAX_TRANSCRIPT_LENGTH}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          multiline
          returnKeyType="done"
          submitBehavior="submit"
          style={styles.input}
        />
        {draft.length >= MAX_TRANSCRIPT_LENGTH && (
          <AppText variant="caption" color={colors.danger}>
            An answer can have up to {MAX_TRANSCRIPT_LENGTH} characters.
          </AppText>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    ...textStyles.transcript,
    flexGrow: 1,
    minHeight: sizes.gradeButton,
    padding: spacing.xs,
    textAlignVertical: 'top',
    // The card shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
