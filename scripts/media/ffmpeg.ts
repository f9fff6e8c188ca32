import { AUDIO_SETTINGS } from './media-settings';
import { runTool, type ToolArguments } from './run-tool';

/** Output options of every published file: an MP4 that plays while it downloads. */
export const MP4_OUTPUT_OPTIONS: ToolArguments = [
  ['-map_metadata', -1],
  ['-movflags', '+faststart'],
  ['-f', 'mp4'],
];

export async function runFfmpeg(options: ToolArguments, inputChunks?: Buffer[]): Promise<void> {
  await runTool('ffmpeg', [['-loglevel', 'error'], '-y', ...options], inputChunks);
}

/** Decodes the audio of any media file to a mono WAV file with a plain 44-byte header. */
export async function convertToWav(inputPath: string, wavPath: string): Promise<void> {
  await runFfmpeg([
    ['-i', inputPath],
    ['-ac', 1],
    ['-ar', AUDIO_SETTINGS.sampleRateHz],
    '-bitexact',
    ['-map_metadata', -1],
    wavPath,
  ]);
}
