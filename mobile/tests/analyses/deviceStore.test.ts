import { editTimes, laterEdits } from '@key-and-tempo/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';
import { z } from 'zod';

import { loadSession, revokeEndedTokens, useSession } from '@/features/account/sessionStore';
import { analysisStore, visibleAnalyses } from '@/features/analyses/analysisStore';
import { decodeRow, encodeRow, syncCursor } from '@/features/analyses/storedRow';
import { clock } from '@/features/core/clock';
import { writeTextFile } from '@/features/core/files/textFiles';
import { readTakes } from '@/features/record/storedDraft';
import { loadSettings, useSettings } from '@/features/settings/settingsStore';

import { disk } from '../support/fakeFileSystem';
import { keychain } from '../support/fakeSecureStore';
import { renderApp } from '../support/renderApp';
import { sampleAnalysis } from '../support/sampleAnalysis';
import { withTimeline } from '../support/withTimeline';
import { accountServer } from '../sync/accountServer';
// What each release stores. Never edit them: a new format adds a sample beside them.
import firstFormat from './deviceStore.v1.json';
import secondFormat from './deviceStore.v2.json';

const ANN = firstFormat.storage.account.value.userId;
const rows = () => Object.values(analysisStore.rows.getState());

async function install({ storage, secureStore = {}, files = {} }) {
  const asText = (values) =>
    Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]);
  await AsyncStorage.multiSet(asText(storage));
  for (const [key, text] of asText(secureStore)) keychain.set(key, text);
  for (const [path, text] of asText(files)) await writeTextFile(path, text);
}

async function open(sample) {
  await install(sample);
  await Promise.all([analysisStore.load(), loadSettings(), loadSession(), clock.load()]);
}

let server;
beforeEach(() => void (server = accountServer()));

test.each([
  ['first', firstFormat],
  ['second', secondFormat],
])('a device store in the %s format opens whole', async (_name, sample) => {
  await open(sample);
  const stored = Object.entries(sample.storage).flatMap(([key, { row, value }]) =>
    key.startsWith('analysis:') ? [row ?? value] : [],
  );
  expect(stored.length).toBeGreaterThan(3);
  expect(rows()).toMatchObject(stored);
  expect(useSettings.getState().theme).toBe('dark');
  const { account, session } = useSession.getState();
  expect([account.email, session.idToken]).toEqual(['ann@example.com', 'sample-token']);
  jest.useFakeTimers({ now: 100_000 });
  expect(clock.now()).toBe(10_000);
  jest.useRealTimers();
});

test('what the second format added opens too', async () => {
  await open(secondFormat);
  const { storage, files } = secondFormat;
  const [row] = rows();
  expect(await analysisStore.readTimeline(row)).toEqual(files[row.localTimelinePath].value);
  expect(await syncCursor(AsyncStorage, ANN).read()).toEqual(storage[`lastSyncAt:${ANN}`].value);
  expect(await readTakes()).toMatchObject([{ title: 'Bridge idea', ownerId: ANN }]);
  expect(useSession.getState().visitors).toEqual(storage.visitors.value);
  await revokeEndedTokens();
  expect(server.revoked).toEqual(['ended-token']);
});

describe('after the upgrade from the first format', () => {
  const [, synced, edited] = Object.values(firstFormat.storage).map(({ row }) => row);

  test('all is pulled once more, which brings the fields that the old app dropped', async () => {
    jest.useFakeTimers({ now: Date.parse(synced.changedAt) });
    await server.put('sample-token', { ...synced, editedAt: {}, capoFret: 3, analyzerVersion: 2 });
    await install(firstFormat);
    await renderApp('/settings');
    const { changedAt } = synced;
    expect(analysisStore.find(synced.id)).toMatchObject({
      changedAt,
      capoFret: 3,
      analyzerVersion: 2,
    });
  });

  test('only an unsent edit can beat the server’s, and never its capo', async () => {
    await open(firstFormat);
    const against = ({ id, createdAt }) =>
      laterEdits(
        { editedAt: editTimes({ editedAt: {}, updatedAt: createdAt }) },
        analysisStore.find(id),
      );
    expect(against(synced)).toEqual([]);
    expect(against(edited)).toEqual(['title', 'transposeSemitones', 'keyOverride', 'bpmOverride']);
  });

  test.each([
    [['ann'], 2],
    [['ann', 'bob'], 1],
  ])('of rows kept by %j at sign-out, and a guest’s, %i show', async (owners, count) => {
    const kept = [null, ...owners].map((ownerId) => sampleAnalysis({ ownerId }));
    const entries = kept.map((row) => [`analysis:${row.id}`, { version: 1, row }]);
    await install({ storage: Object.fromEntries(entries) });
    await renderApp('/settings');
    expect([visibleAnalyses().length, rows().length]).toEqual([count, kept.length]);
  });

  test('what was made while the token was refused is the account’s', async () => {
    await install({ storage: firstFormat.storage });
    await renderApp('/settings');
    expect(new Set(rows().map(({ ownerId }) => ownerId))).toEqual(new Set([ANN]));
  });
});

test('a row takes its timeline and its playback with it, and a late write leaves nothing', async () => {
  const row = withTimeline(sampleAnalysis());
  await analysisStore.load();
  await analysisStore.add(row);
  const playback = analysisStore.playback(row.id, z.number());
  await playback.write(12);
  expect(await playback.read()).toBe(12);
  await analysisStore.remove(row.id);
  await playback.write(13);
  expect([await AsyncStorage.getAllKeys(), disk.files.size]).toEqual([[], 0]);
});

test('a row that cannot be read is kept and skipped', async () => {
  const good = sampleAnalysis();
  const unreadable = [
    ['analysis:cut', encodeRow(sampleAnalysis()).slice(0, 90)],
    ['analysis:later', JSON.stringify({ version: 3, value: sampleAnalysis() })],
    ['analysis:wrong', encodeRow(sampleAnalysis({ keyTonic: 12 }))],
    ['analysis:null', 'null'],
  ];
  await AsyncStorage.multiSet([...unreadable, [`analysis:${good.id}`, encodeRow(good)]]);
  await analysisStore.load();
  expect(analysisStore.rows.getState()).toEqual({ [good.id]: good });
  expect(await AsyncStorage.multiGet(unreadable.map(([key]) => key))).toEqual(unreadable);
});

test('any title is stored as it is', () => {
  const titles = fc.string({ unit: 'binary', maxLength: 78 }).map((text) => `<${text}"`);
  fc.assert(
    fc.property(titles, (title) => {
      fc.pre(!title.includes('\0'));
      const row = sampleAnalysis({ title });
      expect(decodeRow(encodeRow(row))).toEqual(row);
    }),
    { seed: 7 },
  );
});

test('a change that cannot be stored rejects, and does not show', async () => {
  const row = sampleAnalysis();
  await analysisStore.add(row);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await expect(analysisStore.edit(row.id, { title: 'Lost' })).rejects.toThrow();
  expect(analysisStore.find(row.id)).toEqual(row);
});
