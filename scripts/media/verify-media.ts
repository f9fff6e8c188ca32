import { orderBy, sumBy } from 'es-toolkit';
import path from 'node:path';

import type { Question } from '@/domain/questions/question';
import { createQuestionBankSchema } from '@/domain/questions/question-bank';
import { TEST_VERSIONS } from '@/domain/questions/test-version';

import { inspectClip, type ClipInspection } from './inspect-clip';
import { mapWithProgress } from './map-with-progress';
import { findUrlErrors } from './media-checks';
import { listClips } from './media-directory';
import { planMedia } from './media-plan';
import { selectMedia } from './select-media';
import { countWordErrors } from './word-errors';
import { PUBLIC_DIRECTORY, SOURCE_DIRECTORY } from '../lib/content-paths';
import { readYamlFile } from '../lib/read-yaml-file';
import { InputError, runScript } from '../lib/run-script';

const MAX_TOTAL_MEGABYTES = 30;
const LISTED_CLIP_COUNT = 20;

function loadPublishedQuestions(): Question[] {
  return TEST_VERSIONS.flatMap((testVersion) => {
    // JSON is valid YAML.
    const bankPath = path.join(PUBLIC_DIRECTORY, 'questions', `${testVersion}.json`);
    return readYamlFile(bankPath, createQuestionBankSchema(testVersion));
  });
}

function printIntelligibility(inspections: ClipInspection[]): void {
  const results = inspections.flatMap(({ clip, recognizedText }) =>
    recognizedText === null
      ? []
      : [{ clip, recognizedText, ...countWordErrors(clip.spokenText, recognizedText) }],
  );
  const imperfectResults = results.filter(({ errorCount }) => errorCount > 0);
  const worstFirst = orderBy(
    imperfectResults,
    [(result) => result.errorCount / result.wordCount],
    ['desc'],
  );

  console.log('\nThe clips that pocketsphinx understands worst:');
  for (const result of worstFirst.slice(0, LISTED_CLIP_COUNT)) {
    const { clip, recognizedText, errorCount, wordCount } = result;
    console.log(`${clip.name} (${clip.url}): ${errorCount} errors in ${wordCount} words`);
    console.log(`  expected:   ${clip.spokenText}\n  recognized: ${recognizedText}`);
  }
  const errorCount = sumBy(results, (result) => result.errorCount);
  const wordCount = sumBy(results, (result) => result.wordCount);
  console.log(`\nWord errors: ${errorCount} in ${wordCount} words.`);
  console.log(`Clips with word errors: ${imperfectResults.length} of ${results.length}.`);
}

runScript(async () => {
  const fullPlan = planMedia(loadPublishedQuestions(), SOURCE_DIRECTORY);
  const plan = selectMedia(fullPlan, process.argv.slice(2));
  const inspections = await mapWithProgress(listClips(plan), (clip) =>
    inspectClip(clip, PUBLIC_DIRECTORY),
  );
  const totalMegabytes = sumBy(inspections, ({ byteCount }) => byteCount) / 1_000_000;

  printIntelligibility(inspections);
  console.log(`Size: ${totalMegabytes.toFixed(1)} MB in ${inspections.length} files.`);

  const clipErrors = inspections.flatMap(({ clip, errors }) =>
    errors.map((error) => `${clip.name} (${clip.url}): ${error}`),
  );
  const errors = [...plan.flatMap(findUrlErrors), ...clipErrors];
  if (totalMegabytes > MAX_TOTAL_MEGABYTES) {
    errors.push(`the total size exceeds ${MAX_TOTAL_MEGABYTES} MB`);
  }
  if (errors.length > 0) {
    throw new InputError(errors.join('\n'));
  }
  console.log('Every media file passes the format, duration and loudness checks.');
});
