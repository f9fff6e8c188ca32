import { readFileSync } from 'node:fs';
import { z } from 'zod';

import { readTextFile } from '../lib/read-text-file';

const MAX_BUNDLE_BYTE_COUNT = 6_500_000;
const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;
const ENTRY_SOURCE = '/index.ts';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test)\/|\/node_modules\/react-native-web\//;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

export interface BundleSummary {
  byteCount: number;
  magicNumber: bigint;
  /** Paths from the project root, each with a leading slash. */
  sources: string[];
}

export function readBundleSummary(bundlePath: string): BundleSummary {
  const bytecode = readFileSync(bundlePath);
  const { sources } = sourceMapSchema.parse(JSON.parse(readTextFile(`${bundlePath}.map`)));
  return { byteCount: bytecode.length, magicNumber: bytecode.readBigUInt64LE(), sources };
}

export function findBundleViolations({ byteCount, magicNumber, sources }: BundleSummary): string[] {
  const violations = sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `includes the development source ${source}`);
  // Without this check, a change in the format of source paths would pass unnoticed.
  if (!sources.includes(ENTRY_SOURCE)) {
    violations.push(`the source map does not list ${ENTRY_SOURCE}`);
  }
  if (magicNumber !== HERMES_MAGIC_NUMBER) {
    violations.push('is not Hermes bytecode');
  }
  if (byteCount > MAX_BUNDLE_BYTE_COUNT) {
    violations.push(`byteCount (${byteCount}) exceeds ${MAX_BUNDLE_BYTE_COUNT}`);
  }
  return violations;
}
