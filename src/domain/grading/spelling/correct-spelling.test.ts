import { getQuestion } from '@test/fixtures/grading/questions';

import { correctSpelling } from './correct-spelling';
import { createLexicon } from './lexicon';
import { splitWords } from '../text/split-words';

function correctText(text: string, answer: string) {
  const lexicon = createLexicon({ ...getQuestion('2025-002'), answers: [answer] }, '', []);
  return correctSpelling(splitWords(text), lexicon)
    .map((word) => word.text)
    .join(' ');
}

describe('correctSpelling', () => {
  it.each([
    ['congerss', 'congress'],
    ['masachusets', 'massachusetts'],
    ['twnety', 'twenty'],
    ['billofrights', 'bill of rights'],
    ['freedvthe slaves', 'freed the slaves'],
    ['thanks giving', 'thanksgiving'],
    ['louise anna', 'louisiana'],
    ['supreme cord', 'supreme court'],
    ['boat', 'vote'],
  ])('corrects %s to %s', (text, answer) => {
    expect(correctText(text, answer)).toBe(answer);
  });

  it.each([
    ['a number', 'sixty', 'sixth'],
    ['a civics term', 'iran', 'iraq'],
    ['an ordinary word', 'monkey', 'money'],
    ['an opposite', 'inequality', 'equality'],
  ])('does not change %s: %s is not %s', (_kind, text, answer) => {
    expect(correctText(text, answer)).toBe(text);
  });
});
