import { setImmediate } from 'node:timers/promises';

import { createAnalysisStore } from '@/features/analyses/createAnalysisStore';
import { createClock } from '@/features/core/createClock';
import { createSyncEngine } from '@/features/sync/createSyncEngine';

import { sampleAnalysis } from '../support/sampleAnalysis';

/** Lets everything run that is not waiting for a timer or the network. */
export const settle = () => setImmediate();

const never = new Promise(() => {});

/**
 * The app's store, clock and sync engine on a phone of their own. `network(call, reachServer)`
 * carries each request, and a token stands for the account of the same name.
 */
export async function testDevice(server, options = {}) {
  const { skewMs = 0, serverNow = () => Date.now(), network = (_call, reach) => reach() } = options;
  const device = {
    values: new Map(),
    audio: new Set(),
    calls: [],
    writtenKeys: [],
    session: null,
    /** The app is killed when this many more writes have been made. */
    writesLeft: Infinity,
    restart,
    signIn(userId) {
      device.session = userId && { userId, idToken: userId };
      device.engine.setSession(device.session);
    },
    analyses: () =>
      Object.values(device.store.rows.getState()).filter((row) => row.syncState !== 'deleted'),
    /** A guest's finished analysis with its audio. */
    async analyze(changes = {}) {
      const createdAt = new Date(device.clock.now()).toISOString();
      const row = sampleAnalysis({ createdAt, updatedAt: createdAt, ...changes });
      row.localAudioPath = `audio/${row.id}.mp3`;
      device.audio.add(row.localAudioPath);
      await device.store.add(row);
      return row;
    },
  };
  let launch;

  async function restart() {
    const thisLaunch = (launch = {});
    device.engine?.setSession(null);
    device.writesLeft = Infinity;
    const write = async (change) =>
      launch === thisLaunch && device.writesLeft-- > 0 ? void change() : never;
    const set = ([key, text]) => device.values.set(key, text) && device.writtenKeys.push(key);
    const storage = {
      getAllKeys: async () => [...device.values.keys()],
      getItem: async (key) => device.values.get(key) ?? null,
      multiGet: async (keys) => keys.map((key) => [key, device.values.get(key)]),
      setItem: (key, text) => write(() => set([key, text])),
      multiSet: (pairs) => write(() => pairs.forEach(set)),
      removeItem: (key) => write(() => device.values.delete(key)),
      multiRemove: (keys) => write(() => keys.forEach((key) => device.values.delete(key))),
    };
    const clock = createClock(storage, () => serverNow() + skewMs);
    const removeAudio = (path) => write(() => device.audio.delete(path));
    const store = createAnalysisStore({ storage, removeAudio, now: clock.now });

    async function request(name, { token }, subject) {
      device.calls.push(name);
      const answer = await network({ name, subject }, () => server[name](token, subject));
      clock.noteServerTime(serverNow());
      return answer;
    }
    const engine = createSyncEngine({
      store,
      storage,
      now: clock.now,
      hasAudio: async (path) => device.audio.has(path),
      server: {
        list: (since, caller) => request('list', caller, since),
        put: (analysis, caller) => request('put', caller, analysis),
        remove: (id, caller) => request('remove', caller, id),
        uploadAudio: (analysis, _path, caller) => request('upload', caller, analysis),
      },
    });
    Object.assign(device, { clock, store, engine });
    await Promise.all([clock.load(), store.load()]);
    engine.setSession(device.session);
  }

  await restart();
  return device;
}
