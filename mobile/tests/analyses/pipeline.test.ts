import AsyncStorage from '@react-native-async-storage/async-storage';

import { useSession } from '@/features/account/sessionStore';
import { analysisStore, jobQueue } from '@/features/analyses/analysisStore';
import {
  cancelAnalyses,
  resumeAnalyses,
  retryAnalysis,
  startAnalyses,
  startAnalysis,
} from '@/features/analyses/pipeline';
import { reportError } from '@/features/core/crashReports';
import { useIsOffline } from '@/features/core/deviceState';

import { disk } from '../support/fakeFileSystem';
import { SAMPLE_TIMELINE } from '../support/sampleAnalysis';
import { standInServer } from '../support/standInServer';

jest.mock('@/features/core/crashReports');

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
  useIsOffline.setState(false);
  await Promise.all([analysisStore.load(), jobQueue.load()]);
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

test('the timeline is stored apart from its row', async () => {
  standInServer.timeline = SAMPLE_TIMELINE;
  const run = await start();
  await finish(run);
  expect(await analysisStore.readTimeline(analysisStore.find(run.id))).toEqual(SAMPLE_TIMELINE);
  expect(await AsyncStorage.getItem(`analysis:${run.id}`)).not.toContain('beats');
});

test.each([
  [new Error('database or disk is full (code 13)'), 'device_full', 0],
  [new TypeError('undefined is not a function'), 'unexpected', 1],
])('"%s" fails the row as %s', async (error, errorCode, reports) => {
  const run = await start();
  AsyncStorage.setItem.mockRejectedValueOnce(error);
  expect(await finish(run)).toBe('failed');
  expect(analysisStore.find(run.id)).toMatchObject({ status: 'failed', errorCode });
  expect(reportError).toHaveBeenCalledTimes(reports);
});

describe('chosen files', () => {
  function chosen(fileName) {
    const keepAs = jest.fn(async (path) => void disk.files.set(`file:///document/${path}`, 10));
    const audio = { keepAs, discard: jest.fn() };
    return { details: { ...details, sourceType: 'upload', fileName }, audio };
  }
  const startAll = (...names) => startAnalyses(names.map(chosen));
  const sent = () => standInServer.uploads.map(({ parameters }) => parameters.fileName).join('');
  const statuses = () => Object.values(analysisStore.rows.getState()).map(({ status }) => status);
  const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

  test('go in order, and a refused one stops no other', async () => {
    standInServer.script = ['answer', 'too_short'];
    await startAll('a', 'b', 'c');
    await pass(2);
    expect([sent(), statuses()]).toEqual(['abc', ['done', 'failed', 'done']]);
  });

  test('wait when the allowance is spent, without sending a file to be refused', async () => {
    standInServer.headers = { 'x-ratelimit-remaining': '0', 'x-ratelimit-reset': '40' };
    await startAll('a', 'b');
    await pass(40);
    expect([sent(), jobQueue.analyzing.pause.getState().reason]).toEqual(['a', 'rate_limited']);
    await pass(1);
    expect(statuses()).toEqual(['done', 'done']);
  });

  test.each(['rate_limited', 'busy', 'down'])('are tried again after %s', async (behaviour) => {
    standInServer.script = [behaviour];
    await startAll('a', 'b');
    await pass(1.9);
    expect(sent()).toBe('a');
    await pass(2);
    expect(statuses()).toEqual(['done', 'done']);
  });

  test('wait offline for any time, keep their order, and go on when woken', async () => {
    useIsOffline.setState(true);
    standInServer.script = Array(100).fill('down');
    await startAll('a', 'b');
    await pass(1800);
    standInServer.reset();
    jobQueue.wake();
    await pass(1);
    expect([sent(), statuses()]).toEqual(['ab', ['done', 'done']]);
  });

  test('fail in the end if the server stays away', async () => {
    standInServer.script = Array(100).fill('down');
    await startAll('a', 'b');
    await pass(1800);
    expect(statuses()).toEqual(['failed', 'failed']);
  });

  test('go on after a restart', async () => {
    const runs = await startAll('a', 'b', 'c');
    await pass(0.5);
    const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    const files = new Map(disk.files);
    cancelAnalyses(runs.map(({ id }) => id));
    await pass(0);

    await AsyncStorage.multiSet(stored);
    disk.files = files;
    await analysisStore.load();
    resumeAnalyses();
    await pass(1);
    expect([sent(), statuses()]).toEqual(['abbc', ['done', 'done', 'done']]);
  });

  test('let a single one go first', async () => {
    await startAll('a', 'b', 'c');
    await pass(0.1);
    await startAll('!');
    await pass(2);
    expect(sent()).toBe('a!bc');
  });

  test('are cancelled together with no further upload, and leave nothing', async () => {
    useSession.setState({ session: null });
    const inputs = ['a', 'b', 'c'].map(chosen);
    const runs = await startAnalyses(inputs);
    await pass(0.1);
    cancelAnalyses(runs.map(({ id }) => id));
    await pass(2);
    expect([sent(), statuses(), disk.files.size]).toEqual(['a', [], 0]);
    for (const { audio } of inputs) expect(audio.discard).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['No space left on device', 'device_full'],
    ['The provider has gone', 'copy_failed'],
  ])('whose copy met "%s" are copied again by Retry', async (message, errorCode) => {
    const input = chosen('a');
    input.audio.keepAs.mockRejectedValueOnce(new Error(message));
    const run = await startAnalysis(input);
    await finish(run);
    expect(analysisStore.find(run.id)).toMatchObject({ errorCode });
    expect(input.audio.discard).not.toHaveBeenCalled();
    expect(await finish(retryAnalysis(run.id))).toBe('done');
  });

  test('take back the row that they failed in, once', async () => {
    standInServer.script = ['down'];
    const [failed] = await startAll('a');
    await pass(1);
    const [again, twin] = await startAll('a', 'a');
    await pass(4);
    expect([again.id, twin.id]).toEqual([failed.id, expect.not.stringMatching(failed.id)]);
    expect(statuses()).toEqual(['done', 'done']);
  });

  test('that a proxy refuses with its own page are too large', async () => {
    const page = { status: 413, body: '<html>Request Entity Too Large</html>', headers: {} };
    jest.spyOn(standInServer, 'receiveUpload').mockResolvedValueOnce(page);
    const [run] = await startAll('a');
    await finish(run);
    expect(analysisStore.find(run.id).errorCode).toBe('too_large');
  });
});
