import { uniq } from 'es-toolkit';

import type { ResolvedQuestion } from '@/domain/questions/resolved-question';

const DIFFICULT_TERMS = [
  'amendment',
  'Appomattox',
  'Articles of Confederation',
  'Bill of Rights',
  'Cabinet',
  'capitalism',
  'checks and balances',
  'Cherokee',
  'communism',
  'Constitution',
  'Declaration of Independence',
  'E Pluribus Unum',
  'Eisenhower',
  'Electoral College',
  'Emancipation Proclamation',
  'executive',
  'Federalist Papers',
  'Gettysburg',
  'Hamilton',
  'Iroquois',
  'Jefferson',
  'judicial',
  'Juneteenth',
  'legislative',
  'Louisiana',
  'Madison',
  'Mississippi',
  'Missouri',
  'naturalize',
  'Navajo',
  'popular sovereignty',
  'Publius',
  'Representatives',
  'republic',
  'Roosevelt',
  'Saratoga',
  'Selective Service',
  'Senate',
  'Sioux',
  'Soviet Union',
  'Star-Spangled Banner',
  'Supreme Court',
  'veto',
  'Yorktown',
];

/**
 * The phrases that the recognizer should favour. The list is the same for every question: favouring
 * only the current answers would turn wrong speech into right text.
 */
export function listContextualPhrases(questions: ResolvedQuestion[]): string[] {
  const names = questions
    .flatMap((question) => question.dynamicAnswers)
    .filter((answer) => answer.kind !== 'noOffice')
    .map((answer) => answer.text);
  return uniq([...names, ...DIFFICULT_TERMS]);
}
