import { execFile } from 'node:child_process';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import which from 'which';

import { InputError } from '../lib/run-script';

type Tool = 'flite' | 'ffmpeg' | 'ffprobe' | 'pocketsphinx_batch' | 'pocketsphinx_continuous';

/** An inner array groups an option with its value. */
export type ToolArguments = (string | (string | number)[])[];

const execFileAsync = promisify(execFile);

/** Runs `tool`, writes `inputChunks` to its standard input, and rejects on a non-zero exit code. */
export async function runTool(
  tool: Tool,
  toolArguments: ToolArguments,
  inputChunks: Buffer[] = [],
): Promise<{ stdout: string; stderr: string }> {
  const toolPath = await which(tool, { nothrow: true });
  if (!toolPath) {
    throw new InputError(`${tool} is not on PATH; docs/media.md lists the prerequisites`);
  }
  const execution = execFileAsync(toolPath, toolArguments.flat().map(String));
  const { stdin } = execution.child;
  // A write fails only after the tool has exited, and the tool's own error names the cause.
  await Promise.allSettled([execution, stdin && pipeline(inputChunks, stdin)]);
  return execution;
}
