import { setUpContentDirectory } from '@test/media-fixture';

import { loadPronunciations, selectPronunciations } from './pronunciations';

const { directory, writeContentFile } = setUpContentDirectory();
const UNUM = { word: 'unum', phonemes: ['uw1', 'n', 'ax0', 'm'] };

describe('loadPronunciations', () => {
  it.each(['unum: uw1 n ax0 m', '\uFEFFUnum :  UW1  N AX0 M \r\n\r\n'])('reads %j', (content) => {
    writeContentFile('pronunciations.yaml', content);

    expect(loadPronunciations(directory)).toEqual([UNUM]);
  });

  it.each([
    ['Unum: uw n ax0 m', 'pronunciations.yaml: Unum: 0: "uw" is neither a consonant nor a vowel'],
    ['Unum: uw1 q', 'pronunciations.yaml: Unum: 1: "q" is neither a consonant nor a vowel'],
    ['New York: n uw1', 'pronunciations.yaml: New York: expected one word'],
  ])('rejects %s', (content, expectedMessage) => {
    writeContentFile('pronunciations.yaml', content);

    expect(() => loadPronunciations(directory)).toThrow(expectedMessage);
  });
});

describe('selectPronunciations', () => {
  it('matches a word in any case', () => {
    expect(selectPronunciations([UNUM], 'E Pluribus Unum.')).toEqual([UNUM]);
  });

  it('does not match a part of a word', () => {
    expect(selectPronunciations([UNUM], 'jejunum')).toEqual([]);
  });
});
