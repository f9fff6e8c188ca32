import { writePublicContent } from './write-public-content';
import { PUBLIC_DIRECTORY, SOURCE_DIRECTORY } from '../lib/content-paths';
import { runScript } from '../lib/run-script';

runScript(() => {
  writePublicContent(SOURCE_DIRECTORY, PUBLIC_DIRECTORY);
  console.log(`Wrote the question banks and the officeholder feed to ${PUBLIC_DIRECTORY}.`);
});
