import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

/** A folder that is removed when the test file ends. */
export function tempFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'key and tempo '));
  process.once('exit', () => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export function filesIn(folder: string) {
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => !entry.isDirectory())
    .map((entry) => join(entry.parentPath, entry.name));
}

export async function eventually(what: string, holds: () => unknown) {
  for (const start = Date.now(); !(await holds()); await sleep(10)) {
    assert.ok(Date.now() - start < 30_000, `Gave up waiting until ${what}`);
  }
}

/** The header of a 16-bit PCM WAV file. */
export function wavHeader(dataBytes: number, sampleRate: number, channels = 1) {
  const header = Buffer.from('RIFF....WAVEfmt ....................data....');
  header.writeUInt32LE(36 + dataBytes, 4);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(channels, 22);
  header.writeUInt32LE(sampleRate, 24);
  header.writeUInt32LE(sampleRate * channels * 2, 28);
  header.writeUInt16LE(channels * 2, 32);
  header.writeUInt16LE(16, 34);
  header.writeUInt32LE(dataBytes, 40);
  return header;
}

/** A WAV file of a steady tone, made without ffmpeg. */
export function toneWav(seconds: number, hz = 440, sampleRate = 8000) {
  const samples = Int16Array.from(
    { length: Math.round(seconds * sampleRate) },
    (_, index) => 8000 * Math.sin((2 * Math.PI * hz * index) / sampleRate),
  );
  return Buffer.concat([wavHeader(samples.byteLength, sampleRate), Buffer.from(samples.buffer)]);
}

/** An upload that sends its first bytes, then waits for `finish`. */
export function pausedContent(content: Buffer) {
  let finish = () => {};
  const finished = new Promise<void>((resolve) => (finish = resolve));
  async function* chunks() {
    yield content.subarray(0, 1000);
    await finished;
    yield content.subarray(1000);
  }
  return { chunks: chunks(), finish };
}
