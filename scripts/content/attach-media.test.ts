import { setUpContentDirectory, VETO_QUESTION } from '@test/media-fixture';

import { attachMedia } from './attach-media';
import { loadQuestions } from './load-questions';
import { PUBLIC_DIRECTORY, SOURCE_DIRECTORY } from '../lib/content-paths';
import { planMedia } from '../media/media-plan';

const { directory, writeContentFile } = setUpContentDirectory();

function writeMediaFiles() {
  const [{ questionAudio, answerAudio, video }] = planMedia([VETO_QUESTION], directory);
  const urls = {
    questionAudioUrl: questionAudio.url,
    answerAudioUrl: answerAudio.url,
    videoUrl: video.url,
  };
  Object.values(urls).forEach((url) => writeContentFile(url, '12345'));
  return urls;
}

describe('attachMedia', () => {
  it('adds the URL of each rendered file', () => {
    const expectedUrls = writeMediaFiles();

    expect(attachMedia([VETO_QUESTION], directory, directory)).toMatchObject([expectedUrls]);
  });

  it('adds the combined size of the files', () => {
    writeMediaFiles();

    expect(attachMedia([VETO_QUESTION], directory, directory)).toMatchObject([
      { mediaByteCount: 15 },
    ]);
  });

  it('gives null where no file exists', () => {
    expect(attachMedia([VETO_QUESTION], directory, directory)).toMatchObject([
      { questionAudioUrl: null, answerAudioUrl: null, videoUrl: null, mediaByteCount: 0 },
    ]);
  });

  it('does not attach the audio of an answer that has changed', () => {
    writeMediaFiles();

    const [question] = attachMedia(
      [{ ...VETO_QUESTION, answers: ['Congress'] }],
      directory,
      directory,
    );

    expect(question.answerAudioUrl).toBeNull();
  });

  it('finds current media for every official question', () => {
    const questions = attachMedia(
      loadQuestions(SOURCE_DIRECTORY),
      SOURCE_DIRECTORY,
      PUBLIC_DIRECTORY,
    );

    const incompleteQuestions = questions.filter(
      ({ questionAudioUrl, answerAudioUrl, videoUrl, dynamicKind }) =>
        !questionAudioUrl || !videoUrl || (dynamicKind === 'none' && !answerAudioUrl),
    );
    expect(incompleteQuestions.map(({ id }) => id)).toEqual([]);
  });
});
