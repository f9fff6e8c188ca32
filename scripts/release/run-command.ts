import { execFileSync } from 'node:child_process';

/** Runs an installed package's command and returns its standard output. Throws when it fails. */
export function runCommand(
  commandArguments: string[],
  { cwd, env }: { cwd?: string; env?: Record<string, string> } = {},
): string {
  return execFileSync('npm', ['exec', '--no', '--', ...commandArguments], {
    cwd,
    env: { ...process.env, ...env },
    encoding: 'utf8',
  });
}
