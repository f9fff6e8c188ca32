import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { findAndroidViolations, readAndroidProject } from './android-checks';
import { findBundleViolations, readBundleSummary } from './bundle-checks';
import { exportBundles } from './export-bundles';
import { findIosViolations, readIosProject } from './ios-checks';
import { findPrivacyPatchViolations, readRecognizerSources } from './privacy-patch-checks';
import { runCommand } from './run-command';
import { runScript } from '../lib/run-script';
import { withTemporaryDirectory } from '../lib/temporary-directory';

/** The checked bundles are deleted without running, so nothing requests this URL. */
const EXAMPLE_CONTENT_URL = 'https://content.example.org/';
const PREBUILD_INPUT_PATHS = ['app.config.ts', 'package.json', 'assets/app', 'modules', 'plugins'];

function reportCheck(checkName: string, violations: string[]): void {
  console.log(`${violations.length === 0 ? 'PASS' : 'FAIL'} ${checkName}`);
  for (const violation of violations) {
    console.log(`  ${violation}`);
    process.exitCode = 1;
  }
}

/** Prebuild runs in a copy, because it rewrites package.json, ios/ and android/. */
async function checkNativeProjects(projectDirectory: string): Promise<void> {
  for (const inputPath of PREBUILD_INPUT_PATHS) {
    cpSync(inputPath, path.join(projectDirectory, inputPath), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runCommand(['expo', 'prebuild', '--no-install'], { cwd: projectDirectory });

  reportCheck('iOS project', findIosViolations(readIosProject(projectDirectory)));
  reportCheck('Android project', findAndroidViolations(await readAndroidProject(projectDirectory)));
}

async function checkBundles(outputDirectory: string): Promise<void> {
  const bundles = await exportBundles(outputDirectory, EXAMPLE_CONTENT_URL);
  for (const { platform, bundlePath } of bundles) {
    const summary = readBundleSummary(bundlePath);
    const sizeMegabytes = (summary.byteCount / 1_000_000).toFixed(2);
    reportCheck(`${platform} bundle (${sizeMegabytes} MB)`, findBundleViolations(summary));
  }
}

runScript(async () => {
  reportCheck('Recognizer privacy patch', findPrivacyPatchViolations(readRecognizerSources()));
  await withTemporaryDirectory(checkNativeProjects);
  await withTemporaryDirectory(checkBundles);
});
