import { setImmediate } from 'node:timers/promises';

import { createAnalysisStore } from '@/features/analyses/createAnalysisStore';
import { createJobQueue } from '@/features/analyses/jobQueue';
import { UNEDITED } from '@/features/analyses/localAnalysis';
import { isAnalysis } from '@/features/analyses/storedRow';
import { RequestFailure } from '@/features/core/api/RequestFailure';
import { createClock } from '@/features/core/clock';
import { encodeValue } from '@/features/core/storedValue';
import { createSyncEngine } from '@/features/sync/createSyncEngine';

import { SAMPLE_TIMELINE, sampleAnalysis } from '../support/sampleAnalysis';

/** Lets everything run that is not waiting for a timer or the network. */
export const settle = () => setImmediate();

const never = new Promise(() => {});
const CALLS = ['list', 'hasLost', 'check', 'put', 'remove', 'putAudio', 'putTimeline', 'usage'];

/**
 * The app's store, clock, job queue and sync engine on a phone of their own.
 * `network(call, reachServer)` carries each request, and a token stands for the account of the
 * same name.
 */
export async function testDevice(server, options = {}) {
  const { skewMs = 0, serverNow = () => Date.now(), network = (_call, reach) => reach() } = options;
  const device = {
    values: new Map(),
    files: new Map(),
    calls: [],
    writtenKeys: [],
    account: null,
    /** The app is killed when this many more writes have been made. */
    writesLeft: Infinity,
    restart,
    /** Null signs out, and keeps the history. */
    signIn(ownerId, formerIds = []) {
      device.account = ownerId && { ownerId, token: ownerId, formerOwners: [null, ...formerIds] };
      device.engine.setAccount(device.account);
    },
    analyses: () => Object.values(device.store.rows.getState()).filter(isAnalysis),
    /** A guest's finished analysis with its audio, and with a timeline if asked. */
    async analyze({ withTimeline = false, ...changes } = {}) {
      const createdAt = new Date(device.clock.now()).toISOString();
      const row = sampleAnalysis({
        createdAt,
        updatedAt: createdAt,
        editedAt: UNEDITED,
        ...changes,
      });
      device.files.set((row.localAudioPath = `audio/${row.id}.mp3`), '');
      if (withTimeline) {
        device.files.set((row.localTimelinePath = `${row.id}.json`), encodeValue(SAMPLE_TIMELINE));
      }
      await device.store.add(row);
      return row;
    },
  };
  let launch;

  async function restart() {
    const thisLaunch = (launch = {});
    device.engine?.setAccount(null);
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
    const files = {
      readText: async (path) => device.files.get(path) ?? null,
      writeText: (path, text) => write(() => device.files.set(path, text)),
      remove: (path) => write(() => device.files.delete(path)),
    };
    const clock = createClock(storage, () => serverNow() + skewMs);
    const accountId = () => device.account?.ownerId ?? null;
    const store = createAnalysisStore({ storage, files, now: clock.now, accountId });
    const queue = createJobQueue(storage);

    async function request(name, ...parts) {
      const { token, signal } = parts.pop();
      if (signal.aborted) throw new RequestFailure('cancelled');
      device.calls.push(name);
      const answer = await network({ name }, () => server[name](token, ...parts));
      clock.noteServerTime(serverNow());
      return answer;
    }
    const engine = createSyncEngine({
      store,
      storage,
      uploads: queue.storing,
      hasAudio: async (path) => device.files.has(path),
      server: Object.fromEntries(CALLS.map((name) => [name, request.bind(null, name)])),
    });
    Object.assign(device, { clock, store, queue, engine });
    await Promise.all([clock.load(), store.load(), queue.load()]);
    engine.setAccount(device.account);
  }

  await restart();
  return device;
}
