import * as fc from 'fast-check';

import { recordFromRow } from '@/features/analyses/mergeRecord';
import { needsPush } from '@/features/sync/syncRules';
import { RequestFailure } from '@/features/core/api/RequestFailure';
import { reportError } from '@/features/core/crashReports';

import { serverRules } from './serverRules';
import { settle, testDevice } from './testDevice';

jest.mock('@/features/core/crashReports');

const YEAR_MS = 365 * 86_400_000;
const ACCOUNTS = ['ann', 'bob'];
/** The accounts take turns on this device. The others are Ann's. */
const SHARED = 2;
const WEIGHTS = {
  ...{ analyze: 5, edit: 14, delete: 2, sync: 14, clearCache: 2 },
  ...{ restart: 1, kill: 2, signOut: 2, backUp: 1, restore: 2 },
};
/** A value that the field has not had lately, by the number of the step. */
const NEXT_VALUE = {
  title: (step) => `Title ${step}`,
  bpmOverride: (step) => 60 + step,
  transposeSemitones: (step) => 1 + (step % 11),
  capoFret: (step) => step % 8,
  keyOverride: (step) => ({ tonic: step % 12, mode: step % 24 < 12 ? 'major' : 'minor' }),
};

const step = fc.record({
  action: fc.constantFrom(...Object.entries(WEIGHTS).flatMap(([name, n]) => Array(n).fill(name))),
  device: fc.nat(2),
  pick: fc.nat(20),
  field: fc.constantFrom(...Object.keys(NEXT_VALUE)),
  /** Which waiting requests or answers then get through, and which of those are lost instead. */
  traffic: fc.array(fc.tuple(fc.nat(20), fc.constantFrom(...Array(14).fill(false), true)), {
    maxLength: 40,
    size: 'max',
  }),
});
const skews = fc.array(fc.constantFrom(0, -YEAR_MS, YEAR_MS, -90_000, 3_600_000), {
  minLength: 3,
  maxLength: 3,
});

async function createWorld(skewsMs) {
  jest.clearAllTimers();
  const world = {
    steps: 0,
    inFlight: [],
    /** By id, what must be there in the end: the row, its files, and the last edit of each field. */
    owed: new Map(),
    owners: new Map(),
    deleted: new Set(),
    /** Deletions that a kill may or may not have cut off. */
    maybeDeleted: new Set(),
  };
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
  const server = serverRules();
  const devices = await Promise.all(
    skewsMs.map((skewMs) => testDevice(server, { skewMs, network })),
  );
  return Object.assign(world, { server, devices, restore: server.backUp() });
}

const onServer = (world) => ACCOUNTS.flatMap((account) => world.server.live(account));

/** What has no copy left, after a restore or a local deletion, cannot be asked of anyone. */
function writeOffWhatNoOneHolds(world) {
  const all = [...onServer(world), ...world.devices.flatMap((device) => device.analyses())];
  for (const [id, owed] of world.owed) {
    const copies = all.filter((row) => row.id === id);
    owed.row &&= copies.length > 0;
    owed.audio &&= copies.some(
      (row) => row.localAudioPath || world.server.hasAudio(row.ownerId, id),
    );
    const stored = onServer(world).find((row) => row.id === id);
    owed.timeline &&= !!stored?.hasTimeline || copies.some((row) => row.localTimelinePath);
    for (const [field, edit] of Object.entries(owed.edits)) {
      const times = copies.map((row) => row.editedAt[field]);
      const isHeld = copies.some(
        (row) => JSON.stringify(row[field]) === JSON.stringify(edit.value),
      );
      edit.isSure &&= isHeld && (!owed.isOnTime || times.includes(edit.at));
    }
  }
}

function edit(world, device, id, field) {
  const owed = world.owed.get(id);
  if (!owed) return;
  const value = NEXT_VALUE[field](world.steps);
  owed.isOnTime &&= device.clock.now() === Date.now();
  // Whatever the clocks say, nothing but another edit of the same field may undo an edit.
  const isSure = owed.isOnTime || !owed.edits[field];
  owed.edits[field] = { value, isSure: false };
  void device.store.edit(id, { [field]: value }).then(() => {
    owed.edits[field] = { value, isSure, at: device.store.find(id).editedAt[field] };
  });
}

async function act(world, device, { action, pick, field, device: index }) {
  const ownerId = device.account?.ownerId ?? null;
  const rows = device.analyses().filter((row) => !row.ownerId || row.ownerId === device.viewer);
  const row = rows[pick % rows.length];
  const isOnTime = device.clock.now() === Date.now();
  if (action === 'analyze') {
    const made = { ownerId, syncState: ownerId ? 'dirty' : 'local', withTimeline: true };
    const owed = { row: true, audio: true, timeline: true, edits: {}, isOnTime };
    void device.analyze(made).then(({ id }) => world.owed.set(id, owed));
  } else if (action === 'edit' && row) {
    edit(world, device, row.id, field);
  } else if (action === 'delete' && row && ownerId && row.ownerId === ownerId) {
    world.maybeDeleted.add(row.id);
    void device.store.remove(row.id).then(() => world.deleted.add(row.id));
  } else if (action === 'delete' && row) {
    void device.store.remove(row.id);
    await settle();
    if (device.writesLeft < 0) await device.restart();
    writeOffWhatNoOneHolds(world);
  } else if (action === 'clearCache') {
    void device.engine.clearCache();
  } else if (action === 'kill') {
    device.writesLeft = pick % 4;
  } else if (action === 'restart') {
    await device.restart();
  } else if (action === 'signOut') {
    world.devices[SHARED].signIn(null);
  } else if (action === 'backUp') {
    world.restore = world.server.backUp();
  } else if (action === 'restore') {
    while (world.inFlight.length > 0) await deliver(world, 0, true);
    for (const each of world.devices) if (each.writesLeft < 0) await each.restart();
    world.restore();
    writeOffWhatNoOneHolds(world);
  } else if (action === 'sync') {
    if (!ownerId) device.signIn((device.viewer = ACCOUNTS[index === SHARED ? pick % 2 : 0]));
    void device.engine.sync();
  }
}

async function deliver(world, index, isLost) {
  world.inFlight.splice(index % world.inFlight.length, 1)[0]?.(isLost);
  await settle();
}

/** A row that has had an owner never has another, on a device or on the server. */
function expectOwnersKept(world) {
  const rows = [...onServer(world), ...world.devices.flatMap((device) => device.analyses())];
  const moved = rows.filter(({ id, ownerId }) => {
    if (ownerId && !world.owners.has(id)) world.owners.set(id, ownerId);
    return ownerId && world.owners.get(id) !== ownerId;
  });
  expect(moved).toEqual([]);
}

async function heal(world, account, devices) {
  jest.advanceTimersByTime(60_000);
  while (world.inFlight.length > 0) await deliver(world, 0, true);
  for (const device of devices) {
    await device.restart();
    device.signIn(account);
  }
  for (const device of [...devices, ...devices, ...devices]) {
    const outcome = device.engine.sync();
    do await deliver(world, 0, false);
    while (world.inFlight.length > 0);
    expect(await outcome).toBe(true);
  }

  const byId = (rows) => Object.fromEntries(rows.map((row) => [row.id, recordFromRow(row)]));
  for (const device of devices) {
    const rows = device.analyses().filter(({ ownerId }) => ownerId === account);
    expect(byId(rows)).toEqual(byId(world.server.live(account)));
    const paths = rows.flatMap((row) => [row.localAudioPath ?? [], row.localTimelinePath ?? []]);
    expect([...device.files.keys()]).toEqual(expect.arrayContaining(paths.flat()));
    expect(rows.filter(needsPush)).toEqual([]);
  }
}

function expectNothingLost(world) {
  const stored = new Map(onServer(world).map((record) => [record.id, record]));
  for (const [id, { row, audio, timeline, edits }] of world.owed) {
    const record = stored.get(id);
    if (world.deleted.has(id)) expect(record).toBeUndefined();
    if (world.maybeDeleted.has(id) || !row) continue;
    const sure = Object.entries(edits).filter(([, { isSure }]) => isSure);
    expect(record).toMatchObject({
      ...Object.fromEntries(sure.map(([field, { value }]) => [field, value])),
      ...(timeline && { hasTimeline: true }),
    });
    if (audio) expect(world.server.hasAudio(record.ownerId, id)).toBe(true);
  }
}

test('three devices and two accounts converge and lose nothing, through wrong clocks, lost messages, kills and restores', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'], now: Date.UTC(2027, 0, 1) });
  const steps = fc.array(step, { minLength: 40, maxLength: 80 });
  const property = fc.asyncProperty(skews, steps, async (skewsMs, steps) => {
    const world = await createWorld(skewsMs);
    const removedOn = world.devices.map(() => new Set());
    for (const step of steps) {
      const device = world.devices[step.device];
      world.steps++;
      jest.advanceTimersByTime(10_000);
      await settle();
      if (device.writesLeft < 0) await device.restart();
      const deletedBefore = world.deleted.size;
      await act(world, device, step);
      await settle();
      [...world.deleted].slice(deletedBefore).forEach((id) => removedOn[step.device].add(id));
      for (const [index, isLost] of step.traffic) {
        if (world.inFlight.length > 0) await deliver(world, index, isLost);
      }
      world.devices.forEach((each, index) =>
        expect(each.analyses().filter(({ id }) => removedOn[index].has(id))).toEqual([]),
      );
      expectOwnersKept(world);
    }
    await heal(world, 'bob', [world.devices[SHARED]]);
    await heal(world, 'ann', world.devices);
    expectOwnersKept(world);
    expectNothingLost(world);
    expect(reportError).not.toHaveBeenCalled();
  });
  // Shrinking a history this long takes minutes.
  await fc.assert(property, { seed: 7, numRuns: 100, endOnFailure: true });
});
