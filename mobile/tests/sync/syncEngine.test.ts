import { RequestFailure } from '@/features/core/api/RequestFailure';
import { withoutCache } from '@/features/settings/localData';

import { sampleAnalysis } from '../support/sampleAnalysis';
import { serverRules } from './serverRules';
import { settle, testDevice } from './testDevice';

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

const uploads = (device) => device.calls.filter((name) => name === 'upload').length;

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
  expect(device.calls).toEqual(['list', 'put']);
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
  const release = net.hold('upload');
  await sync();
  await device.store.remove(id);
  await sync();
  await release();
  expect(device.store.rows.getState()).toEqual({});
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

describe('audio', () => {
  test('goes one file at a time', async () => {
    const { server, net, device, sync } = await setUp();
    await Promise.all([device.analyze(), device.analyze()]);
    const release = net.hold('upload');
    await sync();
    await sync();
    expect(uploads(device)).toBe(1);
    await release();
    expect(server.live('ann').filter((row) => row.remoteAudioPath)).toHaveLength(2);
  });

  test('waits out Retry-After, across a restart', async () => {
    const { net, device, sync } = await setUp();
    await device.analyze();
    net.refuse('upload', 'rate_limited', 40);
    await sync();
    await device.restart();
    await sync();
    await jest.advanceTimersByTimeAsync(39_000);
    expect(uploads(device)).toBe(1);
    await jest.advanceTimersByTimeAsync(1000);
    expect(device.analyses()).toMatchObject([{ remoteAudioPath: expect.any(String) }]);
  });

  test('leaves half the upload allowance to the user', async () => {
    const { device, sync } = await setUp();
    for (let count = 0; count < 20; count++) await device.analyze();
    await sync();
    expect(uploads(device)).toBe(15);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(uploads(device)).toBe(20);
  });

  test('is not sent again and again to a full account, and is not cleared as cache', async () => {
    const { device, sync } = await setUp({ accountAudioBytes: 150 });
    for (const sizeBytes of [300, 200, 100]) await device.analyze({ sizeBytes });
    await sync();
    await sync();
    expect(uploads(device)).toBe(2);
    await device.engine.evict(withoutCache);
    expect(device.analyses().map((row) => row.sizeBytes)).toEqual([300, 200]);
    expect(device.audio.size).toBe(2);
  });

  test('passes over a file that is missing or refused', async () => {
    const { server, net, device, sync } = await setUp();
    const rows = await Promise.all([1, 2, 3].map((sizeBytes) => device.analyze({ sizeBytes })));
    device.audio.delete(rows[0].localAudioPath);
    net.refuse('upload', 'decode_error');
    await sync();
    expect(server.live('ann').filter((row) => row.remoteAudioPath)).toMatchObject([
      { id: rows[2].id },
    ]);
  });
});
