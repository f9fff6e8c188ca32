import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { LookupActions } from '@/components/LookupActions';
import { Screen } from '@/components/Screen';
import { UnknownAnswer } from '@/components/UnknownAnswer';

import { AnswerArea } from './AnswerArea';
import { HelpCard } from './HelpCard';
import { OfficerStage } from './OfficerStage';
import { QuestionPrompt } from './QuestionPrompt';
import type { RoundController } from './round-controller';
import { RoundHeader } from './RoundHeader';
import { TurnActions } from './TurnActions';
import { useDraft } from './use-draft';
import { useTurnScrolling } from './use-turn-scrolling';

interface TurnViewProps {
  controller: RoundController;
  hasVideoFailed: boolean;
}

export function TurnView({ controller, hasVideoFailed }: TurnViewProps): ReactNode {
  const { round, questions, dispatch } = controller;
  const { turn, phase } = round;
  const scrollRef = useTurnScrolling(round);
  const [isTextHidden, setIsTextHidden] = useState(false);
  const draft = useDraft(controller);
  const header = <RoundHeader round={round} />;

  if (phase.name === 'offeringLookup') {
    return (
      <Screen
        header={header}
        footer={<LookupActions onDone={() => dispatch({ type: 'lookupClosed', questions })} />}
      >
        <OfficerStage controller={controller} hasVideoFailed={hasVideoFailed} />
        <AppText role="heading" variant="question">
          {turn.question.text}
        </AppText>
        <UnknownAnswer question={turn.question} />
        <AppText variant="caption" isCentered>
          If you skip, you get a different question. Your score does not change.
        </AppText>
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={<TurnActions controller={controller} draft={draft} />}
      scrollRef={scrollRef}
    >
      <OfficerStage controller={controller} hasVideoFailed={hasVideoFailed} />
      <QuestionPrompt
        turn={turn}
        isHidden={isTextHidden}
        onToggle={() => setIsTextHidden(!isTextHidden)}
      />
      {round.helpLevel !== 'none' && <HelpCard controller={controller} />}
      <AnswerArea controller={controller} draft={draft} />
    </Screen>
  );
}
