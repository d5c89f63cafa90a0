import { execFile, spawn } from 'node:child_process';
import type { Readable } from 'node:stream';
import { promisify } from 'node:util';

import { BARE_FORMATS, type Source } from './source';

interface FfmpegArgs {
  input: string[];
  output: string[];
}

interface FfmpegRun {
  output: Readable;
  /** The start of what ffmpeg has logged, each line marked with its level. */
  log(): string;
  /** Resolves to false if ffmpeg refuses the file. Rejects if it is missing, crashes or is stopped. */
  succeeded: Promise<boolean>;
}

/** The five formats, then what recorders and download sites save under their names. */
const CONTAINERS = [
  ...['mp3', 'wav', 'flac', 'ogg', 'mov'],
  ...['aac', 'matroska', 'mpegts', 'aiff', 'w64', 'caf', 'amr', 'asf', 'flv'],
  ...Object.values(BARE_FORMATS).flat(),
];
// Without these lists, a playlist under an audio name makes ffmpeg open other files. Only a
// container that holds all of its own sound may be added.
const ONLY_THIS_FILE = ['-format_whitelist', CONTAINERS.join(), '-protocol_whitelist', 'file'];
/** With no stream named, ffmpeg picks the audio track that the file marks as its default. */
const ONLY_AUDIO = ['-vn', '-sn', '-dn'];
const PLAIN_LOG = ['-nostdin', '-nostats', '-hide_banner', '-v', 'level+info'];
const MAX_LOG_LENGTH = 64 * 1024;
const EXIT_CODE_AFTER_SIGNAL = 255;

export async function requireFfmpeg(): Promise<void> {
  await promisify(execFile)('ffmpeg', ['-version']).catch((cause: unknown) => {
    throw new Error('ffmpeg does not run. Install it and put it on the PATH.', { cause });
  });
}

/** Runs ffmpeg on the source's main audio track, until it ends or `signal` fires. */
export function runFfmpeg(source: Source, args: FfmpegArgs, signal: AbortSignal): FfmpegRun {
  signal.throwIfAborted();
  const input = [
    ...source.inputArgs,
    ...args.input,
    ...ONLY_THIS_FILE,
    '-i',
    `file:${source.path}`,
  ];
  const child = spawn('ffmpeg', [...PLAIN_LOG, ...input, ...ONLY_AUDIO, ...args.output], {
    signal,
    killSignal: 'SIGKILL',
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let log = '';
  child.stderr.on('data', (text) => {
    if (log.length < MAX_LOG_LENGTH) log += text;
  });
  const succeeded = new Promise<boolean>((resolve, reject) => {
    child.on('error', (error) => {
      child.stdout.destroy(error);
      reject(error);
    });
    child.on('close', (code, killedBy) => {
      if (!killedBy && code !== EXIT_CODE_AFTER_SIGNAL) resolve(code === 0);
      else reject(new Error(`ffmpeg was ended by ${killedBy ?? 'a signal'}`));
    });
  });
  // A caller that has stopped ffmpeg need not wait to hear that it failed.
  succeeded.catch(() => {});
  child.stdout.on('error', () => {});
  return { output: child.stdout, log: () => log, succeeded };
}
