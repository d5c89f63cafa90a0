import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextRound } from 'node:timers/promises';

import fc from 'fast-check';

import { createFairQueue, createPlaces, createTurns } from '../core/fairness';

const NEVER = new AbortController().signal;

test('whatever up to five clients take and leave, a newcomer finds a place', () => {
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.nat(4), fc.nat(9)), { maxLength: 400, size: 'max' }),
      (steps) => {
        const take = createPlaces(64);
        const held: (() => void)[][] = [[], [], [], [], []];
        for (const [client, chance] of steps) {
          try {
            if (chance === 0) held[client].pop()?.();
            else held[client].push(take(String(client)));
          } catch (error) {
            assert.equal(error.errorCode, 'busy');
          }
          assert.ok(held[client].length <= 32);
          take('newcomer')();
        }
      },
    ),
    { seed: 4 },
  );
});

function startQueue(workers: number) {
  const run = createFairQueue(workers);
  const started: string[] = [];
  const enders = new Map<string, (value?: unknown) => void>();
  return {
    started,
    /** A job's first letter names its client. */
    add: (name: string, signal = NEVER) =>
      run(name[0], signal, () => new Promise((end) => started.push(name) && enders.set(name, end))),
    end: (name: string) => (enders.get(name)!(), nextRound()),
  };
}

test('one client leaves a worker free, so that another starts at once', () => {
  const { add, started } = startQueue(3);
  for (const name of ['a1', 'a2', 'a3', 'b1', 'b2']) add(name);
  assert.deepEqual(started, ['a1', 'a2', 'b1']);
});

test('clients take turns, however many jobs one has waiting', async () => {
  const { add, end, started } = startQueue(1);
  for (const name of ['a1', 'a2', 'a3', 'b1', 'b2', 'c1']) add(name);
  for (let count = 0; count < 5; count++) await end(started[count]);
  assert.deepEqual(started, ['a1', 'b1', 'c1', 'a2', 'b2', 'a3']);
});

test('a cancelled job never starts, or holds its worker until it has really ended', async () => {
  const { add, end, started } = startQueue(1);
  const cancel = new AbortController();
  const cancelled = [add('a1', cancel.signal), add('a2', cancel.signal)];
  add('a3');
  cancel.abort();
  await Promise.all(cancelled.map((job) => assert.rejects(job)));
  assert.deepEqual(started, ['a1']);
  await end('a1');
  assert.deepEqual(started, ['a1', 'a3']);
});

test('turns are few at a time for each client, and its line is bounded', async () => {
  const take = createTurns(2, 3);
  const leaves: (() => void)[] = [];
  const waiting = [1, 2, 3].map(async () => leaves.push(await take('a')));
  await assert.rejects(take('a'), { errorCode: 'rate_limited' });
  await Promise.all(waiting.slice(0, 2));
  for (let round = 0; round < 5; round++) (await take('b'))();
  assert.equal(leaves.length, 2);
  leaves[0]();
  await Promise.all(waiting);
});
