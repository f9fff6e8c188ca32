import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import type { Question } from '@/domain/questions/question';

import { InputError } from '../lib/run-script';

const FILE_NAME_PATTERN = /^(\d{4}-\d{3})-(question|answer)\.(?:wav|flac|m4a|mp3)$/;

/** Maps a clip name, such as `2025-001-answer`, to the path of its human recording. */
export function findRecordings(
  sourceDirectory: string,
  questions: Question[],
): Map<string, string> {
  const directory = path.join(sourceDirectory, 'recordings');
  const fileNames = existsSync(directory) ? readdirSync(directory) : [];
  const recordingPaths = new Map<string, string>();

  for (const fileName of fileNames.filter((name) => !name.startsWith('.'))) {
    const filePath = path.join(directory, fileName);
    const [, questionId, part] = FILE_NAME_PATTERN.exec(fileName.toLowerCase()) ?? [];
    if (!questionId) {
      throw new InputError(
        `${filePath}: expected a name such as 2025-001-question.wav or 2025-001-answer.wav (or .flac, .m4a, .mp3)`,
      );
    }
    const question = questions.find(({ id }) => id === questionId);
    if (!question) {
      throw new InputError(`${filePath}: question ${questionId} does not exist`);
    }
    if (part === 'answer' && question.dynamicKind !== 'none') {
      throw new InputError(
        `${filePath}: question ${questionId} is dynamic and has no answer audio`,
      );
    }
    const clipName = `${questionId}-${part}`;
    if (recordingPaths.has(clipName)) {
      throw new InputError(`${filePath}: duplicates ${recordingPaths.get(clipName)}`);
    }
    recordingPaths.set(clipName, filePath);
  }
  return recordingPaths;
}
