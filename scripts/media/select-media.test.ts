import type { QuestionMedia } from './media-plan';
import { selectMedia } from './select-media';

const PLAN = [
  { question: { id: '2008-001' } },
  { question: { id: '2025-001' } },
] as QuestionMedia[];

describe('selectMedia', () => {
  it('selects the whole plan without ids', () => {
    expect(selectMedia(PLAN, [])).toEqual(PLAN);
  });

  it('selects the named questions', () => {
    expect(selectMedia(PLAN, ['2025-001'])).toEqual([{ question: { id: '2025-001' } }]);
  });

  it('rejects an unknown id', () => {
    expect(() => selectMedia(PLAN, ['2025-1'])).toThrow('"2025-1" is not a question id');
  });
});
