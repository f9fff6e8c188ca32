import { useState } from 'react';

import { isRepeatRequest } from '@/domain/interview/repeat-request';

import type { RoundController } from './round-controller';

export interface Draft {
  text: string;
  isEmpty: boolean;
  changeText: (text: string) => void;
  submitText: () => void;
}

/** The typed answer of the current turn. It is kept outside the input, so that it survives a pause. */
export function useDraft({ round: { turnIndex }, dispatch }: RoundController): Draft {
  const [typed, setTyped] = useState({ turnIndex, text: '' });
  const text = typed.turnIndex === turnIndex ? typed.text : '';
  const isEmpty = text.trim() === '';

  function changeText(nextText: string): void {
    setTyped({ turnIndex, text: nextText });
  }

  function submitText(): void {
    if (isEmpty) {
      return;
    }
    dispatch({ type: 'answerSubmitted', transcript: text });
    if (isRepeatRequest(text)) {
      changeText('');
    }
  }

  return { text, isEmpty, changeText, submitText };
}
