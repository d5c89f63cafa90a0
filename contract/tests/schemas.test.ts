import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { analysisIdSchema, editsSchema, emailSchema, serverRecordSchema } from '../index';

const INSTANT = '2024-01-01T00:00:00.000Z';
const ID = '0f8fad5b-d9cb-469f-a165-70867728950e';
/** Only the fields that every client must send. */
const BARE_RECORD = {
  id: ID,
  title: 'Song',
  transposeSemitones: 0,
  sourceType: 'upload',
  fileName: 'song.mp3',
  format: 'mp3',
  sizeBytes: 1,
  durationSec: 5,
  keyTonic: null,
  keyMode: null,
  keyConfidence: null,
  dominantNotes: [],
  bpm: null,
  status: 'done',
  createdAt: INSTANT,
  updatedAt: INSTANT,
  syncState: 'local',
};

test('an id is a UUID in lower case, so it is safe as a file’s name', () => {
  assert.equal(analysisIdSchema.parse(ID.toUpperCase()), ID);
  fc.assert(
    fc.property(fc.uuid(), fc.string({ minLength: 1 }), (id, extra) => {
      assert.equal(analysisIdSchema.parse(id), id);
      assert.ok(!analysisIdSchema.safeParse(id + extra).success);
      assert.ok(!analysisIdSchema.safeParse(extra + id).success);
    }),
    { seed: 1 },
  );
});

test('an address is trimmed and lower-cased, and cannot carry a second line', () => {
  assert.equal(emailSchema.parse(' Ada+Keys@Example.COM\n'), 'ada+keys@example.com');
  fc.assert(
    fc.property(fc.emailAddress(), fc.constantFrom('\n', '\r\n', ',', ' '), (email, gap) => {
      assert.ok(!emailSchema.safeParse(email + gap + email).success);
    }),
    { seed: 1 },
  );
});

test('optional fields default to null, and unknown ones are dropped', () => {
  const record = serverRecordSchema.parse({ ...BARE_RECORD, fromALaterVersion: true });
  assert.deepEqual(record, { ...record, ownerId: null, keyOverride: null, changedAt: null });
  assert.ok(!('fromALaterVersion' in record));
});

test('a tombstone keeps nothing of its record', () => {
  const tombstone = { id: ID, syncState: 'deleted', updatedAt: INSTANT, changedAt: INSTANT };
  assert.deepEqual(serverRecordSchema.parse({ ...BARE_RECORD, ...tombstone }), tombstone);
});

test('transposing goes 11 semitones each way, and a corrected tempo from 20 to 480', () => {
  fc.assert(
    fc.property(fc.integer({ min: -14, max: 14 }), fc.nat(520), (transposeSemitones, bpm) => {
      const edits = { title: 'Song', transposeSemitones, bpmOverride: bpm };
      const inRange = Math.abs(transposeSemitones) <= 11 && bpm >= 20 && bpm <= 480;
      assert.equal(editsSchema.safeParse(edits).success, inRange);
    }),
    { seed: 1, numRuns: 500 },
  );
});
