import type { RoundEvent } from '@/domain/interview/round-reducer';
import type { RoundState } from '@/domain/interview/round-state';
import type { ResolvedQuestion } from '@/domain/questions/resolved-question';

export interface RoundController {
  round: RoundState;
  /** The whole bank, with today's answers. */
  questions: ResolvedQuestion[];
  dispatch: (event: RoundEvent) => void;
}
