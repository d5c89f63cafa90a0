import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { EDIT_FIELDS, editTimes } from '@key-and-tempo/contract';
import fc from 'fast-check';

import { afterPut, toInstant } from '../modules/analyses/recordRules';
import { assertRefused, deviceRecord } from './support/api';
import { startTestServer } from './support/testServer';

const server = await startTestServer({}, { rememberedChanges: 3 });
const inMonth = (month: number) => `2024-0${month}-01T00:00:00.000Z`;

async function newRecord(changes = {}) {
  const user = await server.signIn();
  return { user, record: (await user.put(deviceRecord(changes))).body };
}

test('a rename and a correction on one device survive a later capo on another', async () => {
  const { user, record } = await newRecord();
  const edit = (changes: object, updatedAt: string) => {
    const times = Object.fromEntries(Object.keys(changes).map((field) => [field, updatedAt]));
    return user.put({
      ...record,
      ...changes,
      updatedAt,
      fieldTimes: { ...record.editedAt, ...times },
    });
  };
  const first = { title: 'Renamed', keyOverride: { tonic: 2, mode: 'major' } };
  await edit(first, inMonth(2));
  const { body } = await edit({ capoFret: 1 }, inMonth(3));
  assert.deepEqual(body, { ...body, ...first, capoFret: 1, updatedAt: inMonth(3) });
});

test('a bare title is a rename, which leaves the other fields and their times', async () => {
  const { user, record } = await newRecord({ bpmOverride: 70, capoFret: 2 });
  const rename = { title: 'Renamed', updatedAt: inMonth(2) };
  const { body } = await user.call('PUT', `/analyses/${record.id}`, rename);
  const editedAt = { ...record.editedAt, title: inMonth(2) };
  assert.deepEqual(body, { ...record, ...rename, editedAt, changedAt: body.changedAt });
  assertRefused(await user.call('PUT', `/analyses/${randomUUID()}`, rename), 'not_found');
});

test('a client that knows no capo leaves it alone', async () => {
  const { user, record } = await newRecord({ capoFret: 2 });
  const older = { ...record, capoFret: undefined, analyzerVersion: undefined, editedAt: undefined };
  const { body } = await user.put({ ...older, transposeSemitones: 1, updatedAt: inMonth(2) });
  assert.deepEqual([body.capoFret, body.transposeSemitones, body.analyzerVersion], [2, 1, 2]);
});

test('edits give the same record in any order, and each field has its latest', () => {
  const base = deviceRecord();
  const start = Date.parse(base.updatedAt);
  const valueAt = (field: string, step: number) =>
    ({
      title: `T${step}`,
      keyOverride: { tonic: step % 12, mode: 'major' },
      bpmOverride: 20 + step,
    })[field] ?? step % 8;
  const edit = fc.record({
    field: fc.constantFrom(...EDIT_FIELDS),
    step: fc.integer({ min: 1, max: 99 }),
  });
  fc.assert(
    fc.property(fc.array(edit, { maxLength: 12 }), (edits) => {
      const now = start + 1e6;
      let content = afterPut(undefined, { edits: base, whole: base }, now);
      for (const { field, step } of edits) {
        const updatedAt = toInstant(start + step);
        const fieldTimes = { ...editTimes(base), [field]: updatedAt };
        content = afterPut(
          content,
          { edits: { ...base, [field]: valueAt(field, step), updatedAt, fieldTimes } },
          now,
        );
      }
      for (const field of EDIT_FIELDS) {
        const latest = Math.max(0, ...edits.map((made) => (made.field === field ? made.step : 0)));
        assert.deepEqual(content[field], latest ? valueAt(field, latest) : base[field]);
      }
    }),
    { seed: 3, numRuns: 300 },
  );
});

test('a rename to a bad title is refused, and a new record’s is cleaned', async () => {
  const { user, record } = await newRecord({ title: 'Two\nlines\u202E' });
  assert.equal(record.title, 'Two lines');
  for (const title of ['a\nb', '\x1b[2J', 'a\u202Eb', '\u200B']) {
    assertRefused(await user.put({ ...record, title, updatedAt: inMonth(2) }), 'bad_request');
  }
  assert.deepEqual(await user.list(), [record]);
});

test('a write stays known after it is overwritten, until too many others are', async () => {
  const { user, record } = await newRecord();
  const rename = async (month: number) =>
    (await user.put({ id: record.id, title: `T${month}`, updatedAt: inMonth(month) })).body
      .changedAt;
  const later = [await rename(2), await rename(3), await rename(4)];
  assert.equal(await user.hasLost(record.changedAt, ...later, ...later), false);
  assert.equal(await (await server.signIn()).hasLost(record.changedAt), true);
  await user.remove(record.id);
  assert.deepEqual(
    [await user.hasLost(...later), await user.hasLost(record.changedAt)],
    [false, true],
  );
});

test('a damaged row is skipped, and a device can put it back', async () => {
  const { user, record } = await newRecord();
  const { body: sound } = await user.put(deviceRecord());
  await server.withDatabase((db) =>
    db.updateTable('analyses').set({ record: '{"title":7}' }).where('id', '=', record.id).execute(),
  );
  assert.deepEqual([await user.list(), await user.check(record.id)], [[sound], []]);
  const { body } = await user.put(record);
  assert.deepEqual(body, { ...record, changedAt: body.changedAt });
  assert.equal((await user.call('GET', '/account')).body.records, 2);
});
