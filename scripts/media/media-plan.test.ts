import { setUpContentDirectory, VETO_QUESTION } from '@test/media-fixture';

import { planMedia } from './media-plan';

const { directory, writeContentFile } = setUpContentDirectory();

function planUrls(question = VETO_QUESTION): Record<string, string | undefined> {
  const [{ questionAudio, answerAudio, video }] = planMedia([question], directory);
  return { questionAudio: questionAudio.url, answerAudio: answerAudio?.url, video: video.url };
}

function listChangedClips(
  previousUrls: Record<string, string | undefined>,
  question = VETO_QUESTION,
) {
  const urls = planUrls(question);
  return Object.keys(urls).filter((clipKey) => urls[clipKey] !== previousUrls[clipKey]);
}

describe('planMedia', () => {
  it('gives identical questions the same files', () => {
    expect(listChangedClips(planUrls(), { ...VETO_QUESTION, id: '2008-034' })).toEqual([]);
  });

  it('plans no answer audio for a dynamic question', () => {
    const urls = planUrls({ ...VETO_QUESTION, dynamicKind: 'president', answers: [] });

    expect(urls.answerAudio).toBeUndefined();
  });

  it('renames the question audio and the video when the text changes', () => {
    const editedQuestion = { ...VETO_QUESTION, text: 'Who signs bills?' };

    expect(listChangedClips(planUrls(), editedQuestion)).toEqual(['questionAudio', 'video']);
  });

  it('renames only the clips that use a new pronunciation', () => {
    const previousUrls = planUrls();

    writeContentFile('pronunciations.yaml', 'President: p r eh1 z ih0 d ax0 n t');

    expect(listChangedClips(previousUrls)).toEqual(['answerAudio']);
  });

  it('uses a question recording for the video', () => {
    writeContentFile('recordings/2025-044-question.wav', 'first take');

    const [{ video }] = planMedia([VETO_QUESTION], directory);

    expect(video.speech.kind).toBe('recording');
  });

  it('renames the clips of a replaced recording', () => {
    writeContentFile('recordings/2025-044-question.wav', 'first take');
    const previousUrls = planUrls();

    writeContentFile('recordings/2025-044-question.wav', 'second take');

    expect(listChangedClips(previousUrls)).toEqual(['questionAudio', 'video']);
  });

  it('keeps a recording when a pronunciation changes', () => {
    writeContentFile('recordings/2025-044-answer.wav', 'first take');
    const previousUrls = planUrls();

    writeContentFile('pronunciations.yaml', 'President: p r eh1 z ih0 d ax0 n t');

    expect(listChangedClips(previousUrls)).toEqual([]);
  });
});
