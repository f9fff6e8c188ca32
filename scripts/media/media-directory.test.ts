import { existsSync, readdirSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { setUpContentDirectory, VETO_QUESTION } from '@test/media-fixture';

import { listClips, removeOrphans, renderMissingClips } from './media-directory';
import { planMedia, type Clip } from './media-plan';

const { directory, writeContentFile } = setUpContentDirectory();

const CLIP: Clip = {
  kind: 'audio',
  name: '2025-044-question',
  url: 'media/current.m4a',
  spokenText: 'Who vetoes bills?',
  speech: { kind: 'recording', filePath: 'recordings/2025-044-question.wav' },
};

function writeClip(_clip: Clip, outputPath: string) {
  return writeFile(outputPath, 'audio');
}

async function failAfterWrite(clip: Clip, outputPath: string) {
  await writeClip(clip, outputPath);
  throw new Error('ffmpeg failed');
}

function listMediaFiles() {
  return readdirSync(path.join(directory, 'media'));
}

beforeAll(() => {
  jest.spyOn(console, 'log').mockImplementation();
});

describe('listClips', () => {
  it('lists a shared file once', () => {
    const plan = planMedia([VETO_QUESTION, { ...VETO_QUESTION, id: '2008-034' }], directory);

    expect(listClips(plan).map(({ name }) => name)).toEqual([
      '2025-044-question',
      '2025-044-answer',
      '2025-044-video',
    ]);
  });
});

describe('renderMissingClips', () => {
  it('renders a missing file', async () => {
    await renderMissingClips([CLIP], directory, writeClip);

    expect(listMediaFiles()).toEqual(['current.m4a']);
  });

  it('skips an existing file', async () => {
    const renderClip = jest.fn();
    writeContentFile(CLIP.url, 'audio');

    await renderMissingClips([CLIP], directory, renderClip);

    expect(renderClip).not.toHaveBeenCalled();
  });

  it('names the recording that cannot be rendered', async () => {
    await expect(renderMissingClips([CLIP], directory, failAfterWrite)).rejects.toThrow(
      'recordings/2025-044-question.wav: cannot be rendered: Error: ffmpeg failed',
    );
  });

  it('leaves no file under the final name after a failure', async () => {
    await Promise.allSettled([renderMissingClips([CLIP], directory, failAfterWrite)]);

    expect(existsSync(path.join(directory, CLIP.url))).toBe(false);
  });
});

describe('removeOrphans', () => {
  it('keeps only the files of the given clips', () => {
    for (const url of [CLIP.url, 'media/outdated.m4a', 'media/current.m4a.partial']) {
      writeContentFile(url, 'audio');
    }

    removeOrphans([CLIP], directory);

    expect(listMediaFiles()).toEqual(['current.m4a']);
  });
});
