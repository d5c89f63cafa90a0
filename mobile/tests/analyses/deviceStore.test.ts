import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';

import { loadSession, useSession } from '@/features/account/sessionStore';
import { analysisStore } from '@/features/analyses/analysisStore';
import { decodeRow, encodeRow } from '@/features/analyses/storedRow';
import { clock } from '@/features/core/clock';
import { loadSettings, useSettings } from '@/features/settings/settingsStore';
import { lastSyncAt } from '@/features/sync/syncContext';

import { keychain } from '../support/fakeSecureStore';
import { sampleAnalysis } from '../support/sampleAnalysis';
// What the first release stores. Never edit it: a new format adds a sample beside it.
import firstFormat from './deviceStore.v1.json';

test('a device store in the first format opens whole', async () => {
  const { storage, secureStore } = firstFormat;
  const entries = Object.entries(storage);
  await AsyncStorage.multiSet(entries.map(([key, value]) => [key, JSON.stringify(value)]));
  keychain.set('session', JSON.stringify(secureStore.session));
  await Promise.all([analysisStore.load(), loadSettings(), loadSession(), clock.load()]);

  const rows = entries.flatMap(([, value]) => value.row ?? []);
  expect(rows).toHaveLength(5);
  expect(Object.values(analysisStore.rows.getState())).toMatchObject(rows);
  expect(useSettings.getState().theme).toBe('dark');
  const { account, session } = useSession.getState();
  expect([account.email, session.idToken]).toEqual(['ann@example.com', 'sample-token']);
  expect(await lastSyncAt(AsyncStorage, account.userId).read()).toBe('2026-03-02T09:30:00.000Z');
  jest.useFakeTimers({ now: 100_000 });
  expect(clock.now()).toBe(10_000);
  jest.useRealTimers();
});

test('a row that cannot be read is kept and skipped', async () => {
  const good = sampleAnalysis();
  const unreadable = [
    ['analysis:cut', encodeRow(sampleAnalysis()).slice(0, 90)],
    ['analysis:later', JSON.stringify({ version: 2, row: sampleAnalysis() })],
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
