import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { AUDIO_FORMATS, checkAudioFile, MAX_FILE_BYTES } from '../index';

const refusalOf = (facts: Parameters<typeof checkAudioFile>[0]) => {
  const check = checkAudioFile(facts);
  return check.ok ? null : check.errorCode;
};

test('the last extension decides, in any letter case and after any name', () => {
  const extensions = fc.mixedCase(fc.constantFrom(...AUDIO_FORMATS));
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), extensions, (stem, extension) => {
      const name = `${stem}.${extension}`;
      assert.deepEqual(checkAudioFile({ name }), { ok: true, format: extension.toLowerCase() });
      assert.equal(refusalOf({ name: `${name}.aiff` }), 'unsupported_format');
    }),
    { seed: 1 },
  );
  for (const name of ['', 'mp3', 'songmp3', 'song.mp34']) {
    assert.equal(refusalOf({ name }), 'unsupported_format');
  }
});

test('the five formats pass under their other names, and no other format does', () => {
  const formats = { opus: 'ogg', OGA: 'ogg', m4b: 'm4a', Mp4: 'm4a', wave: 'wav' };
  for (const [extension, format] of Object.entries(formats)) {
    assert.deepEqual(checkAudioFile({ name: `PTT-WA0003.${extension}` }), { ok: true, format });
  }
  for (const extension of ['aiff', 'aac', 'webm', 'ts', 'w64', 'mov', 'm3u8', 'constructor']) {
    assert.equal(refusalOf({ name: `song.${extension}` }), 'unsupported_format');
  }
});

test('200 × 1024² bytes and an unknown size pass, and one byte more does not', () => {
  assert.equal(MAX_FILE_BYTES, 209_715_200);
  for (const sizeBytes of [MAX_FILE_BYTES, 0, null, undefined]) {
    assert.equal(refusalOf({ name: 'a.wav', sizeBytes }), null);
  }
  assert.equal(refusalOf({ name: 'a.wav', sizeBytes: MAX_FILE_BYTES + 1 }), 'too_large');
});

test('a MIME type refuses only what is plainly not audio', () => {
  for (const mimeType of [null, '', 'audio/mpeg', 'video/mp4', 'application/octet-stream']) {
    assert.equal(refusalOf({ name: 'a.m4a', mimeType }), null);
  }
  for (const mimeType of ['image/jpeg', 'Text/Plain; charset=utf-8', 'application/pdf']) {
    assert.equal(refusalOf({ name: 'a.m4a', mimeType }), 'unsupported_format');
  }
});

test('a refusal has its fixed headline, the file’s name and what is accepted', () => {
  for (const [facts, headline] of [
    [{ name: 'Café #1.wav', sizeBytes: 250 * 1024 ** 2 }, 'File is larger than 200 MB'],
    [{ name: 'Café #1.aiff' }, 'Unsupported format'],
  ] as const) {
    const check = checkAudioFile(facts);
    assert.ok(!check.ok);
    assert.equal(check.headline, headline);
    assert.ok(check.detail.includes(facts.name));
    assert.match(check.detail, /MP3, WAV, FLAC, OGG or M4A, up to 200 MB/);
  }
});
