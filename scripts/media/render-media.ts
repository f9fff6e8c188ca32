import { writeFileSync } from 'node:fs';

import { listClips, removeOrphans, renderMissingClips } from './media-directory';
import { OFFICER_ARTWORK_PATH, POSTER_PATH } from './media-paths';
import { planMedia } from './media-plan';
import { createOfficerRasterizer } from './officer-rasterizer';
import { renderClip } from './render-clip';
import { selectMedia } from './select-media';
import { loadQuestions } from '../content/load-questions';
import { writePublicContent } from '../content/write-public-content';
import { PUBLIC_DIRECTORY, SOURCE_DIRECTORY } from '../lib/content-paths';
import { readTextFile } from '../lib/read-text-file';
import { runScript } from '../lib/run-script';

runScript(async () => {
  const questionIds = process.argv.slice(2);
  const plan = planMedia(loadQuestions(SOURCE_DIRECTORY), SOURCE_DIRECTORY);
  const clips = listClips(selectMedia(plan, questionIds));

  const rasterizer = createOfficerRasterizer(readTextFile(OFFICER_ARTWORK_PATH));
  writeFileSync(POSTER_PATH, await rasterizer.rasterizePoster());
  const renderedCount = await renderMissingClips(clips, PUBLIC_DIRECTORY, (clip, outputPath) =>
    renderClip(clip, outputPath, rasterizer),
  );
  console.log(`Rendered ${renderedCount} files; ${clips.length - renderedCount} were unchanged.`);

  const isPreview = questionIds.length > 0;
  if (isPreview) {
    console.log(clips.map(({ name, url }) => `${name}: ${PUBLIC_DIRECTORY}/${url}`).join('\n'));
    return;
  }
  const removedCount = removeOrphans(clips, PUBLIC_DIRECTORY);
  writePublicContent(SOURCE_DIRECTORY, PUBLIC_DIRECTORY);
  console.log(`Removed ${removedCount} orphaned files and rebuilt the question banks.`);
});
