import { act } from '@testing-library/react-native';

import { analysisStore } from '@/features/analyses/analysisStore';

import { passTime, press, renderApp } from '../support/renderApp';
import { standInServer } from '../support/standInServer';
import { drafts, resetRecording, setAppState } from './device';
import { recordFor, stopRecording } from './steps';

const rows = () => Object.values(analysisStore.rows.getState());
const sentIds = () => standInServer.uploads.map(({ parameters }) => parameters.id);

/** A foreground session's task fails once iOS has suspended the app. */
function cutConnection() {
  standInServer.uploads.at(-1).signal.onabort();
  return passTime(0);
}

async function analyzeAndLeave(...script) {
  standInServer.script = script;
  await press('Analyze');
  await passTime(50);
  act(() => setAppState('background'));
}

async function comeBack() {
  act(() => setAppState('active'));
  await passTime(1000);
}

beforeEach(async () => {
  resetRecording();
  await renderApp('/record');
  await recordFor(6);
  await stopRecording();
});

test.each([
  ['is cut while the app is away', cutConnection],
  ['has timed out by the time the app returns', () => passTime(120_000)],
  ['is found to be cut on return', () => comeBack().then(cutConnection)],
])('an upload that %s is sent again by itself, as the same analysis', async (_case, lose) => {
  await analyzeAndLeave('silent');
  await lose();
  await comeBack();
  expect(rows()).toMatchObject([{ status: 'done' }]);
  expect(sentIds()).toEqual([rows()[0].id, rows()[0].id]);
});

test('an upload that finishes while the app is away is sent once', async () => {
  await analyzeAndLeave();
  await passTime(1000);
  await comeBack();
  expect([rows(), sentIds().length]).toMatchObject([[{ status: 'done' }], 1]);
});

test('a server that is down on return fails the analysis, as it would have in front', async () => {
  await analyzeAndLeave('silent', 'down');
  await cutConnection();
  await comeBack();
  expect(rows()).toMatchObject([{ status: 'failed', errorCode: 'unreachable' }]);
});

test('an upload that waits for the app’s return can be cancelled', async () => {
  await analyzeAndLeave('silent');
  await cutConnection();
  await press('Cancel');
  await comeBack();
  expect([rows().length, drafts().length, sentIds().length]).toEqual([0, 1, 1]);
});
