import { useSession } from '@/features/account/sessionStore';
import { analysisStore } from '@/features/analyses/analysisStore';
import { startAnalysis } from '@/features/analyses/pipeline';

import { disk } from '../support/fakeFileSystem';
import { standInServer } from '../support/standInServer';

const TAKE = 'file:///document/takes/one.m4a';
const details = {
  title: 'Take',
  sourceType: 'record',
  fileName: 'Take.m4a',
  format: 'm4a',
  sizeBytes: 10,
};

function start() {
  disk.files.set(TAKE, 10);
  return startAnalysis({ details, audio: { path: 'takes/one.m4a' } });
}

async function finish(run) {
  await jest.advanceTimersByTimeAsync(2000);
  return run.outcome;
}

beforeEach(async () => {
  jest.useFakeTimers();
  useSession.setState({ session: { userId: 'ann', idToken: 'ann' } });
  await analysisStore.load();
});

test('the upload streams from disk as multipart, in the foreground, with the token', async () => {
  const run = await start();
  expect(await finish(run)).toBe('done');
  expect(standInServer.uploads).toMatchObject([
    {
      url: 'http://localhost:8000/analyses',
      uploadType: 1,
      sessionType: 'foreground',
      fieldName: 'file',
      mimeType: 'audio/mp4',
      headers: { Authorization: 'Bearer ann' },
      parameters: { id: run.id, title: 'Take', sourceType: 'record', fileName: 'Take.m4a' },
    },
  ]);
  expect(analysisStore.find(run.id)).toMatchObject({
    syncState: 'synced',
    localAudioPath: 'takes/one.m4a',
  });
});

test('an upload that meets a 401 is repeated once as a guest, and waits to sync', async () => {
  standInServer.script = ['unauthorized'];
  const run = await start();
  expect(await finish(run)).toBe('done');
  expect(standInServer.uploads.map(({ headers }) => headers)).toEqual([
    { Authorization: 'Bearer ann' },
    {},
  ]);
  expect(analysisStore.find(run.id)).toMatchObject({
    ownerId: 'ann',
    syncState: 'dirty',
    bpm: 120,
  });
});

test('a rename during the upload outlives the answer', async () => {
  const run = await start();
  await jest.advanceTimersByTimeAsync(20);
  await analysisStore.edit(run.id, { title: 'Chorus idea' });
  await finish(run);
  expect(analysisStore.find(run.id)).toMatchObject({
    title: 'Chorus idea',
    status: 'done',
    syncState: 'dirty',
  });
});

test('deleting the row aborts its upload, and the answer does not bring it back', async () => {
  const run = await start();
  await jest.advanceTimersByTimeAsync(20);
  await analysisStore.remove(run.id);
  expect(await finish(run)).toBe('cancelled');
  expect(standInServer.uploads[0].signal.aborted).toBe(true);
  expect(analysisStore.rows.getState()[run.id]).toMatchObject({ syncState: 'deleted' });
});
