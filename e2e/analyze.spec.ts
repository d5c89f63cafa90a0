import { truncateSync, writeFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import {
  A_MINOR,
  analyzeSong,
  button,
  chooseFile,
  expectAccessible,
  openTab,
  scratchPath,
  songFile,
} from './support/app';
import { expect, test } from './support/fixtures';

function fileOfSize(name: string, bytes: number) {
  const path = scratchPath(name);
  writeFileSync(path, '');
  truncateSync(path, bytes);
  return path;
}

async function expectRefusedUnsent(page: Page, path: string, message: RegExp) {
  const requests: string[] = [];
  page.on(
    'request',
    (request) => request.url().includes('/analyses') && requests.push(request.url()),
  );
  await page.goto('/');
  await chooseFile(page, path);
  await expect(page.getByRole('alert')).toContainText(message);
  await expectAccessible(page);
  await openTab(page, 'History');
  await expect(page.getByText('No analyses yet')).toBeVisible();
  expect(requests).toEqual([]);
}

test('acceptance 02: a 3-minute MP3 gets its Result, plays, and tops History', async ({ page }) => {
  await page.goto('/');
  await analyzeSong(page, 'Earlier.flac');
  await button(page, 'Back').click();
  await analyzeSong(page, 'Night Drive.mp3', { key: A_MINOR, bpm: 100, seconds: 180 });

  await expect(page.getByRole('heading', { name: 'Night Drive' })).toBeVisible();
  await expect(page.getByTestId('key')).toContainText('A minor');
  await expect(page.getByTestId('tempo')).toContainText('100.0 BPM');
  await expect(page.getByTestId('dominant-note')).toHaveCount(5);
  await expectAccessible(page);

  const elapsed = page.getByTestId('elapsed');
  await button(page, 'Play').click();
  await expect(elapsed).toHaveText(/^0:0[1-9]$/);
  const bar = (await page.getByRole('slider').boundingBox())!;
  const middle = bar.y + bar.height / 2;
  await page.touchscreen.tap(bar.x + bar.width / 2, middle);
  await expect(elapsed).toHaveText(/^1:3[1-9]$/);
  await button(page, 'Pause').click();
  await page.mouse.move(bar.x + bar.width / 2, middle);
  await page.mouse.down();
  await page.mouse.move(bar.x + bar.width * 0.253, middle - 60, { steps: 4 });
  await page.mouse.up();
  await expect(elapsed).toHaveText('0:45');

  await button(page, 'Back').click();
  await openTab(page, 'History');
  await expect(page.getByTestId('history-row')).toHaveText([
    /Night Drive.*A minor.*100\.0/,
    /Earlier/,
  ]);
});

test('acceptance 03: a 250 MB WAV is refused and nothing is uploaded', async ({ page }) => {
  const path = fileOfSize('Whole set.wav', 250 * 1024 ** 2);
  await expectRefusedUnsent(page, path, /File is larger than 200 MB.*Whole set\.wav.*MP3, WAV/);
});

test('acceptance 04: an AIFF is an unsupported format', async ({ page }) => {
  await expectRefusedUnsent(
    page,
    songFile('Take.aiff'),
    /Unsupported format.*Take\.aiff.*MP3, WAV/,
  );
});

for (const name of ['-Café #1 夜.WAV', 'Loop.flac', 'Loop.ogg', 'Loop.m4a']) {
  test(`${name} is analyzed, and still plays after a restart`, async ({ page }) => {
    await page.goto('/');
    await analyzeSong(page, name);
    await page.reload();
    await expect(page.getByRole('heading', { level: 1 })).toHaveText(name.split('.')[0]);
    await expect(page.getByTestId('key')).toContainText('C major');
    await expect(page.getByTestId('tempo')).toContainText('120.0 BPM');
    await button(page, 'Play').click();
    await expect(page.getByTestId('elapsed')).toHaveText(/^0:0[1-9]$/);
  });
}

test('a file that is not audio, or too short, says what to do', async ({ page }) => {
  await page.goto('/');
  await chooseFile(page, fileOfSize('Broken.mp3', 50_000));
  await expect(page.getByRole('alert')).toContainText('Couldn’t read this audio');
  await chooseFile(page, songFile('Blip.wav', { seconds: 4.9 }));
  await expect(page.getByRole('alert')).toContainText('at least 5 seconds');
  await expectAccessible(page);
});

test('an upload cut off by a restart is retried from History', async ({ page }) => {
  await page.goto('/');
  await page.route('**/analyses', () => undefined);
  const sent = page.waitForRequest('**/analyses');
  await chooseFile(page, songFile('Interrupted.mp3'));
  await sent;
  await expectAccessible(page);
  await page.goto('/history');
  await page.unroute('**/analyses');
  await button(page, /^Retry/).click();
  await expect(page.getByTestId('history-row')).toContainText('C major');
});

test('corrections and a new title are saved, and shown in History', async ({ page }) => {
  await page.goto('/');
  await analyzeSong(page, 'Demo.mp3');
  await page.getByTestId('tempo').click();
  await button(page, 'Halve the tempo').click();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await button(page, 'Rename').click();
  await page.getByLabel('Title').fill('<i>Demo</i> "2" 🎸');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('<i>Demo</i> "2" 🎸');
  await page.goto('/history');
  await expect(page.getByTestId('history-row')).toContainText(/<i>Demo<\/i> "2" 🎸.*60\.0 BPM/);
});
