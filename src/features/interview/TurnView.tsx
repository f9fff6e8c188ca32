import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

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

interface TurnViewProps {
  controller: RoundController;
  hasVideoFailed: boolean;
}

export function TurnView({ controller, hasVideoFailed }: TurnViewProps): ReactNode {
  const { round, questions, dispatch } = controller;
  const { turn, turnIndex } = round;
  const scrollRef = useRef<ScrollView>(null);
  const [isTextHidden, setIsTextHidden] = useState(false);
  // The typed text is kept here, above the input, so that it survives a pause.
  const [typed, setTyped] = useState({ turnIndex, text: '' });
  const draft = typed.turnIndex === turnIndex ? typed.text : '';
  const header = <RoundHeader round={round} />;

  function keepInputVisible(): void {
    if (Keyboard.isVisible()) {
      scrollRef.current?.scrollToEnd();
    }
  }

  if (round.phase.name === 'offeringLookup') {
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
      onResize={keepInputVisible}
    >
      <OfficerStage controller={controller} hasVideoFailed={hasVideoFailed} />
      <QuestionPrompt
        turn={turn}
        isHidden={isTextHidden}
        onToggle={() => setIsTextHidden(!isTextHidden)}
      />
      {round.helpLevel !== 'none' && <HelpCard controller={controller} />}
      <AnswerArea
        controller={controller}
        draft={draft}
        onChangeDraft={(text) => setTyped({ turnIndex, text })}
      />
    </Screen>
  );
}
