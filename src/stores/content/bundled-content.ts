import type { Officeholder } from '@/domain/officeholders/officeholder';
import type { Question } from '@/domain/questions/question';
import type { QuestionBanks } from '@/domain/questions/question-bank';
import officeholders from '@content/officeholders.json';
import questions2008 from '@content/questions/2008.json';
import questions2025 from '@content/questions/2025.json';

// The content build and a test validate these files, so that launch does not have to.

export const BUNDLED_BANKS: QuestionBanks = {
  '2008': questions2008 as unknown as Question[],
  '2025': questions2025 as unknown as Question[],
};

export const BUNDLED_FEED = officeholders as Officeholder[];
