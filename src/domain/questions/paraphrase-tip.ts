import { upperFirst } from 'es-toolkit';

import type { ResolvedQuestion } from './resolved-question';

export const ANSWER_PLACEHOLDER = '{answer}';

/** Capitalizes `text` and ends it with one period, also after an abbreviation such as "Jr.". */
function formatSentence(text: string): string {
  return upperFirst(text).replace(/\.*$/, '.');
}

/** A short sentence that answers `question`, or null without coaching or a known answer. */
export function getParaphraseTip(question: ResolvedQuestion): string | null {
  const { coaching, answerStatus, dynamicAnswers } = question;
  if (!coaching || answerStatus !== 'known') {
    return null;
  }
  const [dynamicAnswer] = dynamicAnswers;
  if (!dynamicAnswer) {
    return coaching.tip;
  }
  if (dynamicAnswer.kind === 'noOffice') {
    return formatSentence(dynamicAnswer.text);
  }
  return formatSentence(coaching.tip.split(ANSWER_PLACEHOLDER).join(dynamicAnswer.text));
}
