import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { Platform } from 'react-native';

import { analysisStore } from '@/features/analyses/analysisStore';
import { withBackups } from '@/plugins/withBackups';

import { disk } from '../support/fakeFileSystem';
import { renderApp } from '../support/renderApp';
import { sampleAnalysis } from '../support/sampleAnalysis';

const { mods } = withBackups({ name: 'App', slug: 'app' });
const run = async (mod, modResults, modRequest = {}) =>
  (await mod({ modResults, modRequest: { ...modRequest, nextMod: (config) => config } }))
    .modResults;

afterEach(() => void (Platform.OS = 'ios'));

test('iOS backs up the rows', async () => {
  expect(await run(mods.ios.infoPlist, {})).toEqual({ RCTAsyncStorageExcludeFromBackup: false });
});

test('Android leaves out only the token, and from its cloud the copies of chosen files', async () => {
  const platformProjectRoot = mkdtempSync(join(tmpdir(), 'backups-'));
  const application = { $: { 'android:name': '.MainApplication' } };
  await run(mods.android.manifest, { manifest: { application: [application] } });
  await run(mods.android.dangerous, {}, { platformProjectRoot });
  const [older, newer] = ['fullBackupContent', 'dataExtractionRules'].map((attribute) => {
    const name = application.$[`android:${attribute}`].slice(1);
    return readFileSync(join(platformProjectRoot, `app/src/main/res/${name}.xml`), 'utf8');
  });
  rmSync(platformProjectRoot, { recursive: true });

  const excluded = (rules) =>
    [...rules.matchAll(/<exclude .*?path="(.*?)"/g)].map(([, path]) => path);
  expect(older + newer).not.toContain('<include');
  expect([older, ...newer.split('</cloud-backup>')].map(excluded)).toEqual([
    ['SecureStore.xml', 'audio'],
    ['SecureStore.xml', 'audio'],
    ['SecureStore.xml'],
  ]);
});

test('rows from Android’s cloud keep their takes, and claim no audio that stayed behind', async () => {
  Platform.OS = 'android';
  disk.files.set('file:///document/Audio/take.m4a', 10);
  const take = sampleAnalysis({ sourceType: 'record', localAudioPath: 'Audio/take.m4a' });
  const chosen = [1, 2].map((name) => sampleAnalysis({ localAudioPath: `audio/${name}.mp3` }));
  await renderApp('/settings', [take, ...chosen]);
  expect(Object.values(analysisStore.rows.getState())).toEqual([
    take,
    ...chosen.map((row) => ({ ...row, localAudioPath: null })),
  ]);
});
