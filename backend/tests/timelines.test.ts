import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import {
  ANALYZER_VERSION,
  MAX_BEATS,
  MAX_CHORDS,
  MAX_KEYS,
  MAX_WAVEFORM_LEVELS,
  timelineSchema,
} from '@key-and-tempo/contract';

import { assertRefused, deviceRecord, recordIn, sampleTimeline } from './support/api';
import { toneWav } from './support/files';
import { startTestServer } from './support/testServer';

const server = await startTestServer();
const WAV = toneWav(6);
const TIMELINE = sampleTimeline();
const pathOf = (id: string, query = '') => `/analyses/${id}/timeline${query}`;

test('an analysis answers with its timeline, which is stored apart from its record', async () => {
  const user = await server.signIn();
  const { body } = await user.upload(WAV);
  assert.ok(timelineSchema.parse(body.timeline).waveform.length > 0);
  assert.deepEqual([body.analyzerVersion, body.hasTimeline], [ANALYZER_VERSION, true]);
  assert.deepEqual((await server.guest.upload(WAV)).body.timeline, body.timeline);
  assert.deepEqual(await user.list(), [recordIn(body)]);
  assert.deepEqual((await user.call('GET', pathOf(body.id))).body, body.timeline);
  assert.deepEqual((await user.upload(WAV, { fields: { id: body.id } })).body, body);
});

test('a timeline follows its record, belongs to its account, and goes with a deletion', async () => {
  const [user, other] = [await server.signIn(), await server.signIn()];
  const { body: record } = await user.put(deviceRecord({ hasTimeline: true }));
  const path = pathOf(record.id);
  assert.equal(record.hasTimeline, false);
  assertRefused(await user.call('GET', path), 'not_found');

  const { body } = await user.call('PUT', path, TIMELINE);
  assert.deepEqual(await user.list(record.changedAt), [{ ...body, hasTimeline: true }]);
  assertRefused(await other.call('GET', path), 'not_found');
  assertRefused(await other.call('PUT', path, sampleTimeline(10)), 'not_found');
  assert.deepEqual((await user.call('GET', path)).body, TIMELINE);

  const { body: tombstone } = await user.remove(record.id);
  assert.deepEqual((await user.call('PUT', path, TIMELINE)).body, tombstone);
  assertRefused(await user.call('GET', path), 'not_found');
});

test('the largest timeline is stored, and a larger or malformed one is refused', async () => {
  const user = await server.signIn();
  const path = pathOf((await user.put(deviceRecord())).body.id);
  const sec = 1000 + 1 / 3;
  const span = { startSec: sec, endSec: sec };
  const largest = {
    beats: Array(MAX_BEATS).fill({ sec, inBar: 16 }),
    chords: Array(MAX_CHORDS).fill({ ...span, root: 11, quality: 'maj7' }),
    keys: Array(MAX_KEYS).fill({ ...span, tonic: 11, mode: 'major' }),
    waveform: Array(MAX_WAVEFORM_LEVELS).fill(1 / 3),
  };
  assert.equal((await user.call('PUT', path, largest)).status, 200);
  for (const fault of [
    { waveform: [...largest.waveform, 0] },
    { waveform: [2] },
    { more: 'x'.repeat(2e6) },
  ]) {
    assertRefused(await user.call('PUT', path, { ...TIMELINE, ...fault }), 'bad_request');
  }
  assert.deepEqual((await user.call('GET', path)).body, largest);
});

test('a newer analyzer’s findings replace older ones and their timeline, never the reverse', async () => {
  const user = await server.signIn();
  const old = deviceRecord({ analyzerVersion: 1, title: 'Mine', bpmOverride: 70 });
  await user.put(old);
  const { body: stored } = await user.call('PUT', pathOf(old.id), TIMELINE);

  const findings = { analyzerVersion: 2, keyTonic: 2, bpm: 99 };
  const { body } = await user.put({ ...old, ...findings, title: 'Stale' });
  assert.deepEqual(body, { ...stored, ...findings, hasTimeline: false, changedAt: body.changedAt });
  assert.deepEqual(await user.list(stored.changedAt), [body]);
  assertRefused(await user.call('GET', pathOf(old.id)), 'not_found');

  assert.deepEqual((await user.put(old)).body, body);
  assert.deepEqual(
    (await user.call('PUT', pathOf(old.id, '?analyzerVersion=1'), TIMELINE)).body,
    body,
  );
  assert.ok(
    (await user.call('PUT', pathOf(old.id, '?analyzerVersion=2'), TIMELINE)).body.hasTimeline,
  );
});

test('an older result is analyzed again from the stored audio, and keeps its edits', async () => {
  const user = await server.signIn();
  const again = (id: string) => user.call('POST', `/analyses/${id}/analyze`);
  const repeat = (id: string) => user.upload(toneWav(9), { fields: { id } });
  for (const analyze of [again, repeat]) {
    const old = deviceRecord({ analyzerVersion: 1, title: 'Mine', capoFret: 3, format: 'wav' });
    await user.put(old);
    assertRefused(await again(old.id), 'not_found');
    const { body: stored } = await user.putAudio(old.id, WAV);

    const { body } = await analyze(old.id);
    const { title, capoFret, editedAt, createdAt, updatedAt, remoteAudioPath } = stored;
    const kept = { title, capoFret, editedAt, createdAt, updatedAt, remoteAudioPath };
    assert.deepEqual(body, { ...body, ...kept, analyzerVersion: ANALYZER_VERSION, durationSec: 6 });
    assert.deepEqual(await user.list(stored.changedAt), [recordIn(body)]);
    assert.deepEqual((await analyze(old.id)).body, body);
    assert.deepEqual(await user.audio(old.id), WAV);
  }
  assertRefused(await again(randomUUID()), 'not_found');
  assert.deepEqual(server.tempFiles(), []);
});
