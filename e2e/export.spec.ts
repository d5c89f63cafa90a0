import { readFileSync } from 'node:fs';

import type { Locator } from '@playwright/test';
import Papa from 'papaparse';

import { deviceRecord, newEmail } from '../backend/tests/support/api';
import { historyRows, signIn } from './support/account';
import {
  button,
  chooseFile,
  expectAccessible,
  openTab,
  songFile,
  storeAnalyses,
} from './support/app';
import { PHONE } from './support/browser';
import { expect, test } from './support/microphone';
import { recordTake } from './support/recording';

async function download(control: Locator) {
  const [file] = await Promise.all([control.page().waitForEvent('download'), control.click()]);
  return { name: file.suggestedFilename(), bytes: readFileSync(await file.path()) };
}

test('the listed analyses read back from CSV, with accents and no formula', async ({ page }) => {
  await storeAnalyses(page, [
    deviceRecord({ title: '=1+1', keyTonic: 10, keyMode: 'major', bpm: 118 }),
    deviceRecord({ title: 'Café, "Nuit"', keyTonic: 3, keyMode: 'minor', bpm: 123.5 }),
    deviceRecord({ title: 'Not listed', bpm: 90 }),
  ]);
  await page.goto('/history');
  await page.getByRole('searchbox').fill('118-124');
  await button(page, 'Sort').click();
  await button(page, 'Tempo').click();

  const { name, bytes } = await download(button(page, 'Export this list as CSV'));
  expect(name).toMatch(/^Key and tempo \d{4}-\d\d-\d\d\.csv$/);
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(Papa.parse(bytes.toString(), { header: true, skipEmptyLines: true }).data).toMatchObject([
    { Title: "'=1+1", Key: 'B♭ major', 'Wheel code': '6B', BPM: '118' },
    { Title: 'Café, "Nuit"', Key: 'E♭ minor', 'Wheel code': '2A', BPM: '123.5' },
  ]);
});

test('a result’s chart and audio read back, also on another device', async ({
  page,
  browser,
  server,
}) => {
  const email = newEmail();
  const song = songFile('Été.flac', { key: { tonic: 5, mode: 'major' } });
  await page.goto('/');
  await signIn(page, server, email);
  await openTab(page, 'Analyze');
  await chooseFile(page, song);

  const other = await (await browser.newContext({ ...PHONE, baseURL: server.address })).newPage();
  await expect(page.getByTestId('key')).toBeVisible();
  await other.goto('/');
  await signIn(other, server, email);
  await openTab(other, 'History');
  await historyRows(other).click();

  for (const device of [page, other]) {
    await button(device, 'Share').click();
    await expectAccessible(device);
    const chart = await download(button(device, /Chord chart/));
    expect(chart.name).toBe('Été.txt');
    expect(chart.bytes.toString()).toMatch(
      /^Été\nKey: F major\nTempo: 120\.0 BPM\nCapo: none\n\n[^]*\| F \/ [^]*\| B♭ \/ /,
    );
    await button(device, 'Share').click();
    const audio = await download(button(device, /Audio/));
    expect(audio.name).toBe('Été.flac');
    expect(audio.bytes.equals(readFileSync(song))).toBe(true);
  }
  await other.context().close();
});

test('a take that was never analyzed reads back as the music', async ({ openWithMicrophone }) => {
  const page = await openWithMicrophone(songFile('Room.wav'));
  await page.goto('/record');
  await recordTake(page, 7);
  const take = await download(button(page, /^Share/));
  expect(take.name).toMatch(/\.m4a$/);

  await openTab(page, 'Analyze');
  await chooseFile(page, { name: take.name, mimeType: 'audio/mp4', buffer: take.bytes });
  await expect(page.getByTestId('key')).toContainText('C major');
});
