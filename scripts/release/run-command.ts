import { spawnSync } from 'node:child_process';

/** Runs an installed package's command and returns its standard output. Throws when it fails. */
export function runCommand(
  commandArguments: string[],
  { cwd, env }: { cwd?: string; env?: Record<string, string> } = {},
): string {
  const { status, stdout, error } = spawnSync('npm', ['exec', '--no', '--', ...commandArguments], {
    cwd,
    env: { ...process.env, ...env },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  if (status !== 0) {
    throw error ?? new Error(`"${commandArguments.join(' ')}" exited with status ${status}`);
  }
  return stdout;
}
