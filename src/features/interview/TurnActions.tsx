import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { TileRow } from '@/components/TileRow';
import { allowsHelp, isListening } from '@/domain/interview/round-state';
import { useIsCompact } from '@/hooks/use-is-compact';

import type { RoundController } from './round-controller';
import type { Draft } from './use-draft';

function SkipAnswerButton({ round, dispatch }: RoundController): ReactNode {
  // A tap just after the silence timer would otherwise skip the next question unheard.
  const isDisabled = round.typingReason === null && round.phase.name === 'asking';

  return (
    <Button
      label="I don’t know"
      isDisabled={isDisabled}
      variant="secondary"
      onPress={() => dispatch({ type: 'answerSubmitted', transcript: '' })}
    />
  );
}

function SecondaryButton(controller: RoundController): ReactNode {
  const { round, dispatch } = controller;
  if (allowsHelp(round) && round.helpLevel === 'none') {
    return (
      <Button
        label="Help"
        icon="bulb"
        variant="secondary"
        onPress={() => dispatch({ type: 'hintRequested' })}
      />
    );
  }
  if (allowsHelp(round) && round.typingReason === null) {
    return (
      <Button
        label="Say it again"
        variant="secondary"
        onPress={() => dispatch({ type: 'speechRequested' })}
      />
    );
  }
  return <SkipAnswerButton {...controller} />;
}

interface TurnActionsProps {
  controller: RoundController;
  draft: Draft;
}

export function TurnActions({ controller, draft }: TurnActionsProps): ReactNode {
  const { round, questions, dispatch } = controller;
  const isCompact = useIsCompact();

  if (round.phase.name === 'paused') {
    return (
      <Button label="Resume" icon="play" onPress={() => dispatch({ type: 'resumed', questions })} />
    );
  }
  if (round.phase.name === 'noSpeech') {
    return (
      <TileRow>
        <SkipAnswerButton {...controller} />
        <Button label="Try again" onPress={() => dispatch({ type: 'speechRequested' })} />
      </TileRow>
    );
  }
  if (round.typingReason !== null) {
    return (
      <TileRow>
        <SecondaryButton {...controller} />
        <Button
          label="Done"
          isDisabled={draft.isEmpty}
          isLoading={round.phase.name === 'grading'}
          onPress={draft.submitText}
        />
      </TileRow>
    );
  }
  return (
    <>
      {!isCompact && (
        <AppText variant="label" isCentered>
          When you stop speaking, we continue.
        </AppText>
      )}
      <TileRow>
        <SecondaryButton {...controller} />
        <Button
          label="Done"
          isDisabled={!isListening(round)}
          onPress={() => dispatch({ type: 'speechEnded' })}
        />
      </TileRow>
    </>
  );
}
