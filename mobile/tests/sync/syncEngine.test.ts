import { whereabouts } from '@/features/analyses/describeAnalysis';
import { RequestFailure } from '@/features/core/api/RequestFailure';
import { reportError } from '@/features/core/crashReports';
import { withoutCache } from '@/features/sync/syncRules';

import { sampleAnalysis } from '../support/sampleAnalysis';
import { serverRules } from './serverRules';
import { settle, testDevice } from './testDevice';

jest.mock('@/features/core/crashReports');

const DAY_MS = 86_400_000;

/** A network on which the next call of a name can be refused, or have its answer held back. */
function scriptedNetwork() {
  const script = {};
  return {
    network: (call, reach) => script[call.name]?.shift()?.(reach) ?? reach(),
    refuse: (name, ...error) =>
      (script[name] ??= []).push(() => Promise.reject(new RequestFailure(...error))),
    hold(name) {
      let release;
      const released = new Promise((resolve) => (release = resolve));
      script[name] = [(reach) => reach().then((answer) => released.then(() => answer))];
      return () => (release(), settle());
    },
  };
}

async function setUp(serverOptions = {}) {
  const server = serverRules(serverOptions);
  const net = scriptedNetwork();
  const device = await testDevice(server, net);
  device.signIn('ann');
  const sync = () => device.engine.sync().finally(settle);
  return { server, net, device, sync };
}

const uploads = (device) => device.calls.filter((name) => name === 'putAudio').length;

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));

test('one rename writes one row and sends one row', async () => {
  const { server, device, sync } = await setUp();
  for (let count = 0; count < 1200; count++) await server.put('ann', sampleAnalysis());
  await sync();
  expect(device.analyses()).toHaveLength(1200);

  device.calls.length = device.writtenKeys.length = 0;
  const { id } = device.analyses()[700];
  await device.store.edit(id, { title: 'New' });
  await sync();
  expect(device.calls).toEqual(['list', 'hasLost', 'put']);
  expect(new Set(device.writtenKeys)).toEqual(new Set([`analysis:${id}`]));
});

test('an answer that comes after a newer edit does not mark that edit as synced', async () => {
  const { server, net, device, sync } = await setUp();
  const { id } = await device.analyze();
  const release = net.hold('put');
  void sync();
  await settle();
  await device.store.edit(id, { title: 'Newer' });
  await release();
  expect(device.store.find(id)).toMatchObject({ title: 'Newer', syncState: 'dirty' });
  await sync();
  expect(server.live('ann')).toMatchObject([{ title: 'Newer' }]);
});

test('a page that comes after a change of account is dropped, and rows stay their owner’s', async () => {
  const { server, net, device, sync } = await setUp();
  await server.put('ann', sampleAnalysis({ title: 'Ann’s other song' }));
  const kept = await device.analyze();
  const release = net.hold('list');
  void sync();
  await settle();
  device.signIn('bob');
  await release();
  await sync();
  expect(device.analyses()).toMatchObject([{ id: kept.id, ownerId: 'ann', syncState: 'dirty' }]);
  expect(server.live('bob')).toEqual([]);
});

test('an upload’s answer does not bring back a row that was deleted meanwhile', async () => {
  const { net, device, sync } = await setUp();
  const { id } = await device.analyze();
  const release = net.hold('putAudio');
  await sync();
  await device.store.remove(id);
  await sync();
  await release();
  expect([device.analyses(), device.files.size]).toEqual([[], 0]);
});

test('a failed row is not sent, and takes the result when only its answer was lost', async () => {
  const { server, device, sync } = await setUp();
  const row = await device.analyze({ status: 'failed', errorCode: 'timeout' });
  await sync();
  await device.store.edit(row.id, { title: 'Renamed' });
  await sync();
  expect(server.live('ann')).toEqual([]);

  jest.advanceTimersByTime(5000);
  await server.upload('ann', row);
  await sync();
  const { localAudioPath } = row;
  expect(device.analyses()).toMatchObject([{ status: 'done', title: 'Renamed', localAudioPath }]);
  expect(server.live('ann')).toMatchObject([{ title: 'Renamed' }]);
});

test('a row that the server refuses fails the sync but holds back no other', async () => {
  const { server, net, device, sync } = await setUp();
  for (let count = 0; count < 10; count++) await device.analyze();
  net.refuse('put', 'bad_request');
  expect(await sync()).toBe(false);
  expect(server.live('ann')).toHaveLength(9);
});

test('a device whose clock is a year slow still wins with the later edit, also after a restart', async () => {
  const { server, device, sync } = await setUp();
  const slow = await testDevice(server, { skewMs: -365 * DAY_MS });
  const { id } = await device.analyze();
  await sync();
  slow.signIn('ann');
  await slow.engine.sync();
  await slow.restart();
  jest.advanceTimersByTime(5000);
  await device.store.edit(id, { title: 'Earlier' });
  await sync();
  jest.advanceTimersByTime(5000);
  await slow.store.edit(id, { title: 'Later' });
  await slow.engine.sync();
  expect(server.live('ann')).toMatchObject([{ title: 'Later' }]);
});

test('evicted rows come back, even if a page was on its way', async () => {
  const { server, net, device, sync } = await setUp();
  await server.put('ann', sampleAnalysis());
  await sync();
  await server.put('ann', sampleAnalysis());
  const release = net.hold('list');
  void sync();
  await settle();
  await Promise.all([device.engine.evict(withoutCache), release()]);
  expect(device.analyses()).toEqual([]);
  await sync();
  expect(device.analyses()).toHaveLength(2);
});

test('a rename and a key on one device, then a capo on another, are all kept', async () => {
  const { server, device, sync } = await setUp();
  const other = await testDevice(server);
  const { id } = await device.analyze();
  await sync();
  other.signIn('ann');
  await other.engine.sync();

  const first = { title: 'Renamed', keyOverride: { tonic: 7, mode: 'major' } };
  await device.store.edit(id, first);
  await sync();
  jest.advanceTimersByTime(5000);
  await other.store.edit(id, { capoFret: 1 });
  await other.engine.sync();
  await sync();
  const all = [{ ...first, capoFret: 1, syncState: 'synced' }];
  expect([device.analyses(), other.analyses(), server.live('ann')]).toMatchObject([all, all, all]);
});

test('an error that no request explains fails the sync, and is reported', async () => {
  const { server, net, sync } = await setUp();
  net.refuse('list', 'unreachable');
  expect([await sync(), reportError.mock.calls]).toEqual([false, []]);
  const fault = new TypeError('A fault');
  jest.spyOn(server, 'list').mockRejectedValueOnce(fault);
  expect([await sync(), reportError.mock.calls]).toEqual([false, [[fault]]]);
});

describe('after a restore', () => {
  /** Since the backup, one row was renamed, one deleted and one added. */
  async function restored({ pullsOwnWrites = true } = {}) {
    const parts = await setUp();
    const { server, device, sync } = parts;
    const [kept, deleted] = [await device.analyze(), await device.analyze()];
    await sync();
    await sync();
    const restore = server.backUp();
    await device.store.edit(kept.id, { title: 'Renamed' });
    await device.store.remove(deleted.id);
    const added = await device.analyze({ withTimeline: true });
    await sync();
    if (pullsOwnWrites) await sync();
    restore();
    const whole = [{ title: 'Renamed' }, { id: added.id, hasTimeline: true }];
    return { ...parts, added, whole };
  }

  test.each([true, false])(
    'all that was lost is sent again (pulled: %s)',
    async (pullsOwnWrites) => {
      const { server, sync, added, whole } = await restored({ pullsOwnWrites });
      // Another device's write must not hide the gap.
      const { id } = await server.put('ann', sampleAnalysis());
      await sync();
      expect(server.live('ann').filter((row) => row.id !== id)).toMatchObject(whole);
      expect(server.hasAudio('ann', added.id)).toBe(true);
    },
  );

  test('Clear local cache keeps it, even before a sync has noticed', async () => {
    const { server, device, sync, added, whole } = await restored();
    expect(await device.engine.clearCache()).toBe(true);
    await sync();
    expect(server.live('ann')).toMatchObject(whole);
    expect(server.hasAudio('ann', added.id)).toBe(true);
  });

  test('an account that has a new id gets the rows of its old one', async () => {
    const { server, device, sync, added, whole } = await restored();
    device.signIn('ann again', ['ann']);
    await sync();
    expect(server.live('ann again').sort((a, b) => a.id.localeCompare(b.id))).toMatchObject(whole);
    expect(server.hasAudio('ann again', added.id)).toBe(true);
  });
});

describe('audio', () => {
  test('goes one file at a time', async () => {
    const { server, net, device, sync } = await setUp();
    await Promise.all([device.analyze(), device.analyze()]);
    const release = net.hold('putAudio');
    await sync();
    await sync();
    expect(uploads(device)).toBe(1);
    await release();
    expect(server.live('ann').filter((row) => row.remoteAudioPath)).toHaveLength(2);
  });

  test('waits out Retry-After, across a restart', async () => {
    const { net, device, sync } = await setUp();
    await device.analyze();
    net.refuse('putAudio', 'rate_limited', 40);
    await sync();
    await device.restart();
    await sync();
    await jest.advanceTimersByTimeAsync(39_000);
    expect(uploads(device)).toBe(1);
    await jest.advanceTimersByTimeAsync(1000);
    expect(device.analyses()).toMatchObject([{ remoteAudioPath: expect.any(String) }]);
  });

  test('that is dropped goes behind the others, and is tried again with no sync', async () => {
    const { server, net, device, sync } = await setUp();
    const rows = await Promise.all([1, 2, 3].map((sizeBytes) => device.analyze({ sizeBytes })));
    const stored = () => rows.map(({ id }) => server.hasAudio('ann', id));
    net.refuse('putAudio', 'unreachable');
    await sync();
    expect(whereabouts(device.store.find(rows[0].id))).toBe('audioWaiting');
    await jest.advanceTimersByTimeAsync(2000);
    expect(stored()).toEqual([true, true, true]);
    const order = server.live('ann').sort((a, b) => a.changedAt.localeCompare(b.changedAt));
    expect(order.map(({ sizeBytes }) => sizeBytes)).toEqual([2, 3, 1]);
  });

  test('that keeps failing is tried ever more slowly, and then waits for the next sync', async () => {
    const { net, device, sync } = await setUp();
    await device.analyze();
    for (let count = 0; count < 8; count++) net.refuse('putAudio', 'timeout');
    await sync();
    await jest.advanceTimersByTimeAsync(14_000);
    expect(uploads(device)).toBe(4);
    await jest.advanceTimersByTimeAsync(DAY_MS);
    expect(uploads(device)).toBe(8);
    await sync();
    expect(device.analyses().map(whereabouts)).toEqual(['synced']);
  });

  test('is not sent to a full account or cleared as cache, and goes once there is room', async () => {
    const { device, sync } = await setUp({ audioLimitBytes: 250 });
    const [, , small] = await Promise.all(
      [300, 200, 100].map((sizeBytes) => device.analyze({ sizeBytes })),
    );
    await sync();
    expect([uploads(device), device.engine.status.getState().isAccountFull]).toEqual([1, true]);
    await device.engine.clearCache();
    expect(device.analyses().map((row) => row.sizeBytes)).toEqual([300, 200]);

    await sync();
    await device.store.remove(small.id);
    await sync();
    expect(device.analyses().map(whereabouts)).toEqual(['audioWaiting', 'synced']);
  });

  test('that the server has lost is not cleared as cache, and is sent again', async () => {
    const { server, device, sync } = await setUp();
    const { id } = await device.analyze();
    await sync();
    server.loseAudio('ann', id);
    await device.engine.clearCache();
    expect(device.files.size).toBe(1);
    await sync();
    expect(server.hasAudio('ann', id)).toBe(true);
  });

  test('passes over a file that is missing or refused', async () => {
    const { server, net, device, sync } = await setUp();
    const rows = await Promise.all([1, 2, 3].map((sizeBytes) => device.analyze({ sizeBytes })));
    device.files.delete(rows[0].localAudioPath);
    net.refuse('putAudio', 'decode_error');
    await sync();
    expect(server.live('ann').filter((row) => row.remoteAudioPath)).toMatchObject([
      { id: rows[2].id },
    ]);
  });
});
