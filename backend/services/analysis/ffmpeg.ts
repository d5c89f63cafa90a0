import { execFile, spawn } from 'node:child_process';
import type { Readable } from 'node:stream';
import { promisify } from 'node:util';

export interface FfmpegRun {
  output: Readable;
  /** Rejects if ffmpeg is missing, crashes or is stopped. `ok` is false if it refuses the file. */
  ended: Promise<{ ok: boolean; log: string }>;
}

// Without these lists, a playlist under an audio name makes ffmpeg open other files.
const ONLY_AUDIO_FILES = [
  ...['-format_whitelist', 'mp3,wav,flac,ogg,mov'],
  ...['-protocol_whitelist', 'file'],
];
const MAX_LOG_LENGTH = 8192;
const EXIT_CODE_AFTER_SIGNAL = 255;

export async function requireFfmpeg(): Promise<void> {
  await promisify(execFile)('ffmpeg', ['-version']).catch((cause: unknown) => {
    throw new Error('ffmpeg does not run. Install it and put it on the PATH.', { cause });
  });
}

/** Runs ffmpeg on the first audio stream of the file at `path`, until it ends or `signal` fires. */
export function runFfmpeg(
  path: string,
  args: { input: string[]; output: string[] },
  signal: AbortSignal,
): FfmpegRun {
  signal.throwIfAborted();
  const input = [...args.input, ...ONLY_AUDIO_FILES, '-i', `file:${path}`];
  const child = spawn(
    'ffmpeg',
    ['-nostdin', '-nostats', '-hide_banner', ...input, '-map', '0:a:0', ...args.output],
    { stdio: ['ignore', 'pipe', 'pipe'], signal, killSignal: 'SIGKILL' },
  );
  let log = '';
  child.stderr.on('data', (text) => {
    if (log.length < MAX_LOG_LENGTH) log += text;
  });
  const ended: FfmpegRun['ended'] = new Promise((resolve, reject) => {
    child.on('error', (error) => {
      child.stdout.destroy(error);
      reject(error);
    });
    child.on('close', (code, killedBy) => {
      if (killedBy || code === EXIT_CODE_AFTER_SIGNAL) {
        reject(new Error(`ffmpeg was ended by ${killedBy ?? 'a signal'}`));
      } else {
        resolve({ ok: code === 0, log });
      }
    });
  });
  // A caller that has stopped ffmpeg need not wait to hear that it failed.
  ended.catch(() => {});
  child.stdout.on('error', () => {});
  return { output: child.stdout, ended };
}
