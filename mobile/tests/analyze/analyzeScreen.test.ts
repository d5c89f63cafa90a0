import { MAX_FILE_BYTES } from '@key-and-tempo/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { analysisStore } from '@/features/analyses/analysisStore';

import { CLOUD_PROVIDER, disk } from '../support/fakeFileSystem';
import { setConnected } from '../support/fakeNetwork';
import { offerFile } from '../support/fakePicker';
import { passTime, press, renderApp, screen } from '../support/renderApp';
import { sampleAnalysis } from '../support/sampleAnalysis';
import { standInServer } from '../support/standInServer';

const rows = () => Object.values(analysisStore.rows.getState());

async function choose(file = { name: 'Blue Train.mp3' }) {
  await renderApp();
  offerFile(file);
  await press('Choose file');
}

test('shows upload progress, then analyzing, then the Result', async () => {
  await choose();
  await passTime(40);
  expect(screen.getByText('40%')).toBeOnTheScreen();
  await passTime(100);
  expect(screen.getByText('Analyzing key and tempo…')).toBeOnTheScreen();
  await passTime(400);
  expect(screen.getByRole('heading', { name: 'Blue Train' })).toBeOnTheScreen();
  expect(screen.getByTestId('key')).toHaveTextContent(/A minor/);
  expect(rows()).toMatchObject([
    { status: 'done', syncState: 'local', fileName: 'Blue Train.mp3' },
  ]);
});

test.each([
  ['File is larger than 200 MB', { name: 'set.wav', size: MAX_FILE_BYTES + 1 }],
  ['File is larger than 200 MB', { name: 'set.wav', size: MAX_FILE_BYTES + 1, reportsSize: false }],
  ['Unsupported format', { name: 'take.aiff' }],
  ['Unsupported format', { name: 'cover.mp3', mimeType: 'image/png' }],
])('"%s" comes before any copy, row or upload: %j', async (headline, file) => {
  await choose(file);
  expect(screen.getByText(headline)).toBeOnTheScreen();
  expect(
    screen.getByText(new RegExp(`${file.name}.*MP3, WAV, FLAC, OGG or M4A`)),
  ).toBeOnTheScreen();
  expect([rows(), standInServer.uploads, [...disk.files]]).toEqual([[], [], []]);
});

test.each([
  { name: 'SONG.MP3' },
  { name: '-Café #1 夜.flac' },
  { name: 'memo.m4a', mimeType: 'video/mp4' },
  { name: 'no type.ogg', mimeType: null, reportsSize: false },
  { name: 'PTT-20270110-WA0001.opus', mimeType: 'application/octet-stream' },
  { name: 'clip.mp4', mimeType: 'video/mp4' },
  { name: 'limit.wav', size: MAX_FILE_BYTES },
])('uploads %j under its own name', async (file) => {
  await choose(file);
  await passTime(1000);
  expect(standInServer.uploads).toMatchObject([{ parameters: { fileName: file.name } }]);
});

test.each([
  ['down', 'Can’t reach the server'],
  ['silent', 'The analysis timed out'],
  ['busy', 'The server is busy'],
  ['storage_full', 'The server is out of space'],
  ['internal', 'Something went wrong'],
])('%s keeps a failed row, says "%s", and Retry reuses the id', async (behaviour, headline) => {
  standInServer.script = [behaviour];
  await choose();
  await passTime(61_000);
  expect(screen.getByText(headline)).toBeOnTheScreen();
  expect(rows()).toMatchObject([{ status: 'failed' }]);

  await press('Retry');
  await passTime(1000);
  const [first, second] = standInServer.uploads;
  expect(second.parameters.id).toBe(first.parameters.id);
  expect(screen.getByTestId('key')).toHaveTextContent(/A minor/);
});

test.each([
  ['decode_error', 'Couldn’t read this audio'],
  ['too_short', 'Too short to analyze'],
  ['too_large', 'Too large for this server'],
])('%s says "%s", and offers to remove the row in place of Retry', async (behaviour, headline) => {
  standInServer.script = [behaviour];
  await choose();
  await passTime(1000);
  expect(screen.getByText(headline)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  await press('Remove from History');
  await press('Delete');
  expect([rows(), [...disk.files]]).toEqual([[], []]);
});

test('choosing a failed file again finishes its row, and makes no second one', async () => {
  standInServer.script = ['down'];
  await choose();
  const [{ id }] = rows();
  offerFile({ name: 'Blue Train.mp3' });
  await press('Choose file');
  await passTime(1000);
  expect(rows()).toMatchObject([{ id, status: 'done' }]);
});

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));
  afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  test('Retry repeats a copy that found the device full', async () => {
    disk.isFull = true;
    await choose();
    expect(screen.getByText('Couldn’t save on this device')).toBeOnTheScreen();
    disk.isFull = false;
    await press('Retry');
    await passTime(1000);
    expect(standInServer.uploads).toMatchObject([{ size: 4_000_000 }]);
    expect(rows()).toMatchObject([{ status: 'done' }]);
  });

  test('a cloud file that copies as nothing is not called damaged', async () => {
    await choose({ name: 'Drive.mp3', provider: CLOUD_PROVIDER });
    expect(screen.getByText(/If it is stored in the cloud/)).toBeOnTheScreen();
    expect(standInServer.uploads).toEqual([]);
  });
});

test('Cancel on Result goes back to History', async () => {
  standInServer.script = ['silent'];
  await choose();
  await press('History', 'tab');
  await press(/Blue Train/);
  await press('Cancel');
  expect(screen).toHavePathname('/history');
  expect(screen.queryByText('This analysis is not here')).toBeNull();
  expect(rows()).toEqual([]);
});

test('an upload that keeps moving outlasts the 60 s timeout', async () => {
  standInServer.tenthMs = 50_000;
  await choose();
  await passTime(501_000);
  expect(rows()).toMatchObject([{ status: 'done' }]);
});

test.each([
  ['uploading', 20],
  ['analyzing', 200],
])('Cancel while %s aborts, and removes the row and its copy', async (_phase, ms) => {
  await choose();
  await passTime(ms);
  await press('Cancel');
  expect(standInServer.uploads[0].signal.aborted).toBe(true);
  expect([rows(), [...disk.files], await AsyncStorage.getAllKeys()]).toEqual([[], [], []]);
  expect(screen.getByRole('button', { name: 'Choose file' })).toBeEnabled();
});

test('cancelling a Retry leaves the row failed, with its audio', async () => {
  standInServer.script = ['down'];
  await choose();
  await press('Retry');
  await press('Cancel');
  expect(rows()).toMatchObject([{ status: 'failed' }]);
  expect(disk.files.size).toBe(1);
});

test('a row left pending by a killed app comes back failed, and Retry finishes it', async () => {
  await choose();
  const [key] = await AsyncStorage.getAllKeys();
  const { value: row } = JSON.parse(await AsyncStorage.getItem(key));
  expect(row.status).toBe('pending');
  const audio = new Map(disk.files);
  await press('Cancel');
  screen.unmount();

  disk.files = audio;
  await renderApp(`/result/${row.id}`, [row]);
  expect(screen.getByText('Analysis was interrupted')).toBeOnTheScreen();
  await press('Retry');
  await passTime(1000);
  expect(screen.getByTestId('key')).toHaveTextContent(/A minor/);
});

test('Retry says so when the audio never reached the device', async () => {
  const row = sampleAnalysis({ status: 'pending', localAudioPath: 'audio/gone.mp3' });
  await renderApp(`/result/${row.id}`, [row]);
  await press('Retry');
  expect(screen.getByText('The audio is not on this device')).toBeOnTheScreen();
  expect(standInServer.uploads).toEqual([]);
});

test('a row that cannot be stored is reported, and nothing is sent', async () => {
  await renderApp();
  offerFile({ name: 'song.mp3' });
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await press('Choose file');
  expect(screen.getByText('Couldn’t save on this device')).toBeOnTheScreen();
  expect(standInServer.uploads).toEqual([]);
});

test('Choose file is disabled offline, but not while the network is unknown', async () => {
  await renderApp();
  expect(screen.getByRole('button', { name: 'Choose file' })).toBeEnabled();
  act(() => setConnected(false));
  expect(screen.getByText('Analysis needs a connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose file' })).toBeDisabled();
});

test('a result that arrives on another tab does not take the screen, and is told once on return', async () => {
  await choose();
  await press('Settings', 'tab');
  await passTime(1000);
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  await press('Analyze', 'tab');
  expect(screen.getByText('Analysis finished')).toBeOnTheScreen();
  await press('Open result');
  expect(screen.getByTestId('key')).toHaveTextContent(/A minor/);
  await press('Back');
  expect(screen.queryByText('Analysis finished')).toBeNull();
});
