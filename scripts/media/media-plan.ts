import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import type { Question } from '@/domain/questions/question';

import { MEDIA_DIRECTORY_NAME, OFFICER_ARTWORK_PATH } from './media-paths';
import { AUDIO_SETTINGS, VIDEO_SETTINGS, VOICE_SETTINGS } from './media-settings';
import { loadPronunciations, selectPronunciations, type Pronunciation } from './pronunciations';
import { findRecordings } from './recordings';
import { getAnswerUtterances, getQuestionUtterances } from './utterances';
import { readTextFile } from '../lib/read-text-file';

const HASH_LENGTH = 16;
// Added to the pause of about 0.4 s that flite leaves between two utterances.
const SENTENCE_GAP_SECONDS = 0.05;
const ANSWER_GAP_SECONDS = 0.4;

export interface SyntheticSpeech {
  kind: 'synthetic';
  utterances: string[];
  gapSeconds: number;
  pronunciations: Pronunciation[];
}

export type SpeechSource = SyntheticSpeech | { kind: 'recording'; filePath: string };

export interface Clip {
  kind: 'audio' | 'video';
  /** Identifies the clip in messages, as in `2025-001-answer`. */
  name: string;
  /** Relative to the public directory. */
  url: string;
  /** The words that the clip should contain. */
  spokenText: string;
  speech: SpeechSource;
}

export interface QuestionMedia {
  question: Question;
  questionAudio: Clip;
  answerAudio: Clip | null;
  video: Clip;
}

function computeHash(data: string | Buffer): string {
  return createHash('sha256').update(data).digest('hex').slice(0, HASH_LENGTH);
}

function hashSpeech(speech: SpeechSource): string {
  return speech.kind === 'recording'
    ? computeHash(readFileSync(speech.filePath))
    : computeHash(JSON.stringify([speech, VOICE_SETTINGS]));
}

function createAudioClip(name: string, spokenText: string, speech: SpeechSource): Clip {
  const hash = computeHash(JSON.stringify([hashSpeech(speech), AUDIO_SETTINGS]));
  return { kind: 'audio', name, url: `${MEDIA_DIRECTORY_NAME}/${hash}.m4a`, spokenText, speech };
}

function createVideoClip(name: string, audioClip: Clip, artworkHash: string): Clip {
  const hash = computeHash(JSON.stringify([audioClip.url, artworkHash, VIDEO_SETTINGS]));
  return { ...audioClip, kind: 'video', name, url: `${MEDIA_DIRECTORY_NAME}/${hash}.mp4` };
}

/** Names each question's files by a hash of their inputs. Runs no external tool. */
export function planMedia(questions: Question[], sourceDirectory: string): QuestionMedia[] {
  const allPronunciations = loadPronunciations(sourceDirectory);
  const recordingPaths = findRecordings(sourceDirectory, questions);
  // Git can check the artwork out with CRLF line endings.
  const artworkHash = computeHash(readTextFile(OFFICER_ARTWORK_PATH).replaceAll('\r\n', '\n'));

  function planAudio(name: string, utterances: string[], gapSeconds: number): Clip {
    const spokenText = utterances.join(' ');
    const filePath = recordingPaths.get(name);
    if (filePath) {
      return createAudioClip(name, spokenText, { kind: 'recording', filePath });
    }
    const pronunciations = selectPronunciations(allPronunciations, spokenText);
    return createAudioClip(name, spokenText, {
      kind: 'synthetic',
      utterances,
      gapSeconds,
      pronunciations,
    });
  }

  return questions.map((question) => {
    const { id, dynamicKind } = question;
    const questionAudio = planAudio(
      `${id}-question`,
      getQuestionUtterances(question),
      SENTENCE_GAP_SECONDS,
    );
    const answerAudio =
      dynamicKind === 'none'
        ? planAudio(`${id}-answer`, getAnswerUtterances(question), ANSWER_GAP_SECONDS)
        : null;
    const video = createVideoClip(`${id}-video`, questionAudio, artworkHash);
    return { question, questionAudio, answerAudio, video };
  });
}
