import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { describe, it } from 'node:test';

import { ROOM_FILTER } from '../../../bench/corpus';
import { SAMPLE_RATE } from '../../dsp/frames';
import { writeAudioFile } from '../audio/encode';
import { synthesizeSong } from '../audio/synth';
import { tempFolder } from '../support/files';
import { tempoOf } from './hear';

const BPM = 127.5;
const SONG = synthesizeSong({ key: { tonic: 2, mode: 'minor' }, bpm: BPM, seconds: 12 });
const folder = tempFolder();

const VERSIONS = {
  '8-bit at 8 kHz.wav': ['-ar', '8000', '-c:a', 'pcm_u8'],
  '16-bit at -50 dB.wav': ['-af', 'volume=-50dB'],
  '96 kHz.flac': ['-ar', '96000'],
  '32 kbit at 16 kHz.mp3': ['-ar', '16000', '-b:a', '32k'],
  'no gapless header.mp3': ['-write_xing', '0'],
  'AAC at 48 kHz.m4a': ['-ar', '48000'],
  'default codec.ogg': [],
  'through a room.m4a': ['-filter_complex', ROOM_FILTER],
};

function tempoOfFile(path: string) {
  const output = ['-ac', '1', '-ar', String(SAMPLE_RATE), '-f', 'f32le', 'pipe:1'];
  const bytes = execFileSync('ffmpeg', ['-v', 'error', '-i', `file:${path}`, ...output]);
  return tempoOf(new Float32Array(new Uint8Array(bytes).buffer));
}

describe('the tempo survives encoding', () => {
  for (const [name, outputArgs] of Object.entries(VERSIONS)) {
    it(name, async () => {
      assert.equal(
        await tempoOfFile(writeAudioFile(join(folder, name), SONG, { outputArgs })),
        BPM,
      );
    });
  }
});
