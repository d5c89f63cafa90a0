import { closeSync, fstatSync, openSync, readSync } from 'node:fs';

import { type ByteReader, readWavLayout, type WavLayout } from './wav';

/** An upload, with what ffmpeg must be told to read it as a player would. */
export interface Source {
  path: string;
  sizeBytes: number;
  /** Options that go before the file. */
  inputArgs: string[];
  /** Whether the container says when each packet sounds, and so can hold a delay or a gap. */
  isTimed: boolean;
}

/** MP4 and Matroska, of which WebM is one. */
const TIMED_CONTAINER = /^(....ftyp|.E\xdf\xa3)/s;
const BARE_TAG = /^(ID3|TAG|APETAGEX)/;
const CHUNK_NAME = /^\w[\w ]{3}/;

/** ffmpeg's names for bare samples, little- and big-endian, by encoding and bytes a sample. */
export const BARE_FORMATS: Record<string, [string, string]> = {
  '1:1': ['u8', 'u8'],
  '1:2': ['s16le', 's16be'],
  '1:3': ['s24le', 's24be'],
  '1:4': ['s32le', 's32be'],
  '3:4': ['f32le', 'f32be'],
  '3:8': ['f64le', 'f64be'],
  '6:1': ['alaw', 'alaw'],
  '7:1': ['mulaw', 'mulaw'],
};

/** A recorder that is killed leaves the length it last wrote. Tags after the samples are no sign. */
function hasSamplesPastItsLength(wav: WavLayout, read: ByteReader, sizeBytes: number): boolean {
  const end = wav.dataStart + wav.dataBytes;
  const startsTags = (position: number): boolean => {
    const head = read(position, 8);
    if (head.length < 8 || BARE_TAG.test(head.toString('latin1'))) return true;
    const chunkBytes = wav.isBigEndian ? head.readUInt32BE(4) : head.readUInt32LE(4);
    return CHUNK_NAME.test(head.toString('latin1')) && position + chunkBytes < sizeBytes;
  };
  // Samples of odd length should be followed by a byte of padding, which some programs leave out.
  return end < sizeBytes && !startsTags(end) && !startsTags(end + (wav.dataBytes % 2));
}

/**
 * ffmpeg is given the samples bare where it would misread the header: it takes big-endian samples
 * for little-endian, and spends seconds looking for tags in silence past a stale length.
 */
function wavArgs(wav: WavLayout, isStale: boolean): string[] {
  const { isBigEndian, encoding, channels, sampleRate, bytesPerFrame, dataStart, dataBytes } = wav;
  if (!isStale && !isBigEndian) return [];
  const bareFormat = BARE_FORMATS[`${encoding}:${bytesPerFrame / channels}`]?.[Number(isBigEndian)];
  if (!bareFormat) return isStale ? ['-f', 'wav', '-ignore_length', '1'] : [];
  const length = isStale ? [] : ['-t', (dataBytes / bytesPerFrame / sampleRate).toFixed(6)];
  const samples = ['-ar', sampleRate, '-ac', channels, '-skip_initial_bytes', dataStart];
  return ['-f', bareFormat, ...samples.map(String), ...length];
}

export function inspectSource(path: string): Source {
  const file = openSync(path, 'r');
  try {
    const { size: sizeBytes } = fstatSync(file);
    const read: ByteReader = (position, length) => {
      const bytes = Buffer.alloc(length);
      return bytes.subarray(0, readSync(file, bytes, { position }));
    };
    const wav = readWavLayout(read);
    return {
      path,
      sizeBytes,
      inputArgs: wav ? wavArgs(wav, hasSamplesPastItsLength(wav, read, sizeBytes)) : [],
      isTimed: TIMED_CONTAINER.test(read(0, 8).toString('latin1')),
    };
  } finally {
    closeSync(file);
  }
}
