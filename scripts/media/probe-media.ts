import { z } from 'zod';

import { runTool } from './run-tool';

const probeSchema = z.object({
  streams: z.array(z.record(z.string(), z.unknown())),
  format: z.object({ duration: z.coerce.number() }),
});

export interface MediaProbe {
  /** The fields of each stream, under ffprobe's names. */
  streams: Record<string, unknown>[];
  durationSeconds: number;
}

export async function probeMedia(filePath: string): Promise<MediaProbe> {
  const { stdout } = await runTool('ffprobe', [
    ['-loglevel', 'error'],
    ['-print_format', 'json'],
    '-show_streams',
    '-show_format',
    filePath,
  ]);
  const { streams, format } = probeSchema.parse(JSON.parse(stdout));
  return { streams, durationSeconds: format.duration };
}
