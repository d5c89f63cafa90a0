import * as fc from 'fast-check';

import { RequestFailure } from '@/features/core/api/RequestFailure';
import { withoutCache } from '@/features/settings/localData';

import { serverRules } from './serverRules';
import { settle, testDevice } from './testDevice';

const YEAR_MS = 365 * 86_400_000;
const WEIGHTS = { analyze: 2, rename: 6, delete: 1, sync: 5, clearCache: 1, restart: 1, kill: 1 };

const step = fc.record({
  action: fc.constantFrom(...Object.entries(WEIGHTS).flatMap(([name, n]) => Array(n).fill(name))),
  device: fc.nat(2),
  pick: fc.nat(20),
  /** Which waiting requests or answers then get through, and which of those are lost instead. */
  traffic: fc.array(fc.tuple(fc.nat(20), fc.constantFrom(false, false, false, false, true)), {
    maxLength: 14,
  }),
});
const skews = fc.array(fc.constantFrom(0, -YEAR_MS, YEAR_MS, -90_000, 3_600_000), {
  minLength: 3,
  maxLength: 3,
});

async function createWorld(skewsMs) {
  const world = {
    time: Date.UTC(2027, 0, 1),
    inFlight: [],
    /** By id: the titles that were stored, and whether every stamp came from a corrected clock. */
    made: new Map(),
    deleted: new Set(),
    /** Deletions that a kill may or may not have cut off. */
    maybeDeleted: new Set(),
  };
  const serverNow = () => world.time;
  const travel = () =>
    new Promise((resolve, reject) =>
      world.inFlight.push((isLost) =>
        isLost ? reject(new RequestFailure('unreachable')) : resolve(),
      ),
    );
  async function network(_call, reachServer) {
    await travel();
    const answer = await reachServer();
    await travel();
    return answer;
  }
  const server = serverRules({ now: serverNow });
  const devices = await Promise.all(
    skewsMs.map((skewMs) => testDevice(server, { skewMs, serverNow, network })),
  );
  return Object.assign(world, { server, devices });
}

function act(world, device, { action, pick }) {
  const rows = device.analyses();
  const id = rows[pick % rows.length]?.id;
  const isOnTime = device.clock.now() === world.time;
  const title = `Title at ${world.time}`;
  if (action === 'analyze') {
    void device.analyze({ title }).then(({ id }) => world.made.set(id, { title, isOnTime }));
  } else if (action === 'rename' && id) {
    void device.store.edit(id, { title }).then(() => {
      world.made.set(id, { title, isOnTime: isOnTime && world.made.get(id).isOnTime });
    });
  } else if (action === 'delete' && id) {
    world.maybeDeleted.add(id);
    void device.store.remove(id).then(() => world.deleted.add(id));
  } else if (action === 'clearCache') {
    void device.engine.evict(withoutCache);
  } else if (action === 'kill') {
    device.writesLeft = pick % 4;
  } else if (action === 'restart') {
    return device.restart();
  } else if (action === 'sync') {
    if (!device.session) device.signIn('ann');
    void device.engine.sync();
  }
}

async function deliver(world, index, isLost) {
  world.inFlight.splice(index % world.inFlight.length, 1)[0]?.(isLost);
  await settle();
}

async function heal(world) {
  for (const device of world.devices) {
    await device.restart();
    device.signIn('ann');
  }
  for (const device of [...world.devices, ...world.devices]) {
    const outcome = device.engine.sync();
    do await deliver(world, 0, false);
    while (world.inFlight.length > 0);
    expect(await outcome).toBe(true);
  }
}

const byId = (rows) =>
  Object.fromEntries(rows.map((row) => [row.id, { ...row, localAudioPath: null }]));

test('three devices with wrong clocks, lost messages and restarts converge, and lose nothing', async () => {
  const steps = fc.array(step, { minLength: 30, maxLength: 70 });
  const property = fc.asyncProperty(skews, steps, async (skewsMs, steps) => {
    const world = await createWorld(skewsMs);
    const removedOn = world.devices.map(() => new Set());
    for (const step of steps) {
      const device = world.devices[step.device];
      world.time += 10_000;
      if (device.writesLeft < 0) await device.restart();
      const deletedBefore = world.deleted.size;
      await act(world, device, step);
      await settle();
      [...world.deleted].slice(deletedBefore).forEach((id) => removedOn[step.device].add(id));
      for (const [index, isLost] of step.traffic) await deliver(world, index, isLost);
      world.devices.forEach((each, index) =>
        expect(each.analyses().filter(({ id }) => removedOn[index].has(id))).toEqual([]),
      );
    }
    await heal(world);

    const stored = byId(world.server.live('ann'));
    for (const device of world.devices) {
      expect(byId(Object.values(device.store.rows.getState()))).toEqual(stored);
      for (const { localAudioPath } of device.analyses()) {
        if (localAudioPath) expect(device.audio).toContain(localAudioPath);
      }
    }
    for (const [id, { title, isOnTime }] of world.made) {
      if (world.deleted.has(id)) expect(stored[id]).toBeUndefined();
      if (world.maybeDeleted.has(id)) continue;
      expect(stored[id]).toMatchObject({ remoteAudioPath: expect.any(String) });
      if (isOnTime) expect(stored[id].title).toBe(title);
    }
  });
  // Shrinking a history this long takes minutes.
  await fc.assert(property, { seed: 7, numRuns: 100, endOnFailure: true });
});
