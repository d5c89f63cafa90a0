import { execFileSync } from 'node:child_process';

/** Writes mono samples to `path`. Its extension picks the format, unless `outputArgs` do. */
export function writeAudioFile(
  path: string,
  samples: Float32Array,
  { sampleRate = 44_100, outputArgs = [] as string[] } = {},
): string {
  const input = ['-f', 'f32le', '-ar', String(sampleRate), '-ac', '1', '-i', 'pipe:0'];
  execFileSync('ffmpeg', ['-v', 'error', '-y', ...input, ...outputArgs, `file:${path}`], {
    input: new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength),
  });
  return path;
}
