import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import { hasAnswerStarted } from '@/domain/grading/has-answer-started';
import { MAX_TRANSCRIPT_LENGTH } from '@/domain/grading/transcript-limit';
import { listContextualPhrases } from '@/domain/interview/contextual-phrases';
import { isRepeatRequest } from '@/domain/interview/repeat-request';
import type { RoundEvent } from '@/domain/interview/round-reducer';
import { isListening } from '@/domain/interview/round-state';
import { useAppContext, useDiagnosticsStore } from '@/hooks/app-context';
import type { RecognizerError } from '@/services/recognizer/recognizer';

import type { RoundController } from './round-controller';

export const SILENCE_TIMEOUT_MS = 2500;
const NO_SPEECH_TIMEOUT_MS = 12_000;

function getErrorEvent(kind: RecognizerError['kind'], hasHeardWords: boolean): RoundEvent {
  switch (kind) {
    case 'noSpeech':
      return { type: 'noSpeechHeard' };
    case 'interrupted':
      return { type: 'paused' };
    case 'permissionDenied':
    case 'dictationDisabled':
      return { type: 'typingRequested', reason: kind };
    case 'languageMissing':
      return { type: 'typingRequested', reason: 'unavailable' };
    case 'failed':
      return { type: 'recognizerFailed', hasHeardWords };
  }
}

interface Listening {
  transcript: string;
  isSilenceTimerRunning: boolean;
}

/** Listens whenever the round does. The transcript is local state, so only the caller re-renders for it. */
export function useListening(
  { round, questions, dispatch }: RoundController,
  onVolume: (level: number) => void,
): Listening {
  const { audioSession } = useAppContext();
  const recordEvent = useDiagnosticsStore((state) => state.recordEvent);
  const [heard, setHeard] = useState({ phaseId: round.phaseId, transcript: '' });
  const { phase, phaseId } = round;
  const { question } = round.turn;
  const isActive = isListening(round);
  const listeningPhaseId = phase.name === 'finalizing' ? phase.listeningPhaseId : phaseId;
  const transcript = heard.phaseId === listeningPhaseId ? heard.transcript : '';
  const hasStarted = useMemo(
    () => transcript !== '' && hasAnswerStarted(question, transcript),
    [question, transcript],
  );

  const handleError = useEffectEvent(({ kind, code }: RecognizerError) => {
    if (kind === 'noSpeech' && hasStarted) {
      // The silence timer submits the words that were heard.
      return;
    }
    const endsSpeech =
      kind === 'languageMissing' ||
      kind === 'dictationDisabled' ||
      (kind === 'failed' && round.hasRetriedRecognizer);
    if (endsSpeech) {
      recordEvent('recognizerError', `${code} on question ${question.id}`);
    }
    dispatch(getErrorEvent(kind, transcript !== ''));
  });

  const startListening = useEffectEvent((signal: AbortSignal) => {
    function handleTranscript(text: string): void {
      setHeard({ phaseId, transcript: text.slice(0, MAX_TRANSCRIPT_LENGTH) });
      if (isRepeatRequest(text)) {
        dispatch({ type: 'replayRequested' });
      } else if (text.length >= MAX_TRANSCRIPT_LENGTH) {
        dispatch({ type: 'speechEnded' });
      }
    }

    void audioSession.startListening(
      {
        contextualPhrases: listContextualPhrases(questions),
        onPartialTranscript: handleTranscript,
        onVolume,
        onError: (error) => handleError(error),
      },
      signal,
    );
  });

  useEffect(() => {
    const controller = new AbortController();
    if (isActive) {
      startListening(controller.signal);
    }
    return () => controller.abort();
  }, [isActive, phaseId]);

  // Each change of the transcript restarts the timer.
  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const timer = hasStarted
      ? setTimeout(() => dispatch({ type: 'speechEnded' }), SILENCE_TIMEOUT_MS)
      : setTimeout(() => dispatch({ type: 'noSpeechHeard' }), NO_SPEECH_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isActive, phaseId, transcript, hasStarted, dispatch]);

  return {
    transcript: phase.name === 'grading' ? phase.transcript : transcript,
    isSilenceTimerRunning: isActive && hasStarted,
  };
}
