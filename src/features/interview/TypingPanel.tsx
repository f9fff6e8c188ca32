import type { ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Row';
import { TextButton } from '@/components/TextButton';
import { MAX_TRANSCRIPT_LENGTH } from '@/domain/grading/transcript-limit';
import { openSystemSettings } from '@/lib/open-link';
import { colors, tones } from '@/theme/colors';
import { sizes, spacing } from '@/theme/layout';
import { MAX_FONT_SCALE, textStyles } from '@/theme/typography';

import type { RoundController } from './round-controller';
import type { Draft } from './use-draft';

const TYPING_BADGE = { label: 'Typing', icon: 'create' } as const;
const DENIED_BADGE = { label: 'Microphone is off', icon: 'mic-off', tone: tones.warning } as const;

interface TypingPanelProps {
  controller: RoundController;
  draft: Draft;
}

export function TypingPanel({
  controller: { round, dispatch },
  draft,
}: TypingPanelProps): ReactNode {
  const { typingReason, spokenMode } = round;
  const isDenied = typingReason === 'permissionDenied';
  const canSpeak = spokenMode !== 'typed' && !isDenied && typingReason !== 'unavailable';
  const settingsLink = (
    <TextButton role="link" label="Open settings" onPress={openSystemSettings} />
  );

  return (
    <>
      {typingReason === 'recognizerError' && (
        <Notice kind="warning" message="We could not listen just now. Please type this answer." />
      )}
      {typingReason === 'dictationDisabled' && (
        <Notice
          kind="warning"
          message="To speak, turn on Dictation in your phone’s keyboard settings."
        >
          {settingsLink}
        </Notice>
      )}
      <Card variant="active" padding="small" fillsHeight>
        {(isDenied || canSpeak) && (
          <Row justify="space-between" wraps>
            <Pill {...(isDenied ? DENIED_BADGE : TYPING_BADGE)} />
            {isDenied && settingsLink}
            {canSpeak && (
              <TextButton
                label="Speak instead"
                onPress={() => dispatch({ type: 'speechRequested' })}
              />
            )}
          </Row>
        )}
        <TextInput
          aria-label="Your answer"
          placeholder="Type your answer"
          placeholderTextColor={colors.optionalText}
          value={draft.text}
          onChangeText={draft.changeText}
          onSubmitEditing={draft.submitText}
          autoFocus={typingReason === 'userChoice'}
          maxLength={MAX_TRANSCRIPT_LENGTH}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          multiline
          returnKeyType="done"
          submitBehavior="submit"
          style={styles.input}
        />
        {draft.text.length >= MAX_TRANSCRIPT_LENGTH && (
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
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
    textAlignVertical: 'top',
    // The card shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
