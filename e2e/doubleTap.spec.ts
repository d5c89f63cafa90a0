import type { Page } from '@playwright/test';

import { newEmail } from '../backend/tests/support/api';
import { historyRows, signIn } from './support/account';
import { analyzeSong, button, openTab, songFile } from './support/app';
import { expect, liveMicrophones, test } from './support/microphone';
import { recordUntil } from './support/recording';
import { aimAt, doubleTap } from './support/taps';

// The slowest double tap, 400 ms, is in the unit test: here a busy machine would stretch it.
const QUICK_MS = 120;
const SLOW_MS = 280;

const dialog = (page: Page) => page.getByRole('dialog');

/** Fails if the dialog has been answered or closed. */
async function dismiss(page: Page, name = 'Cancel') {
  await dialog(page).getByRole('button', { name }).click();
  await expect(dialog(page)).toBeHidden();
}

test('a double tap acts once on Record: Start, Stop, Discard, Analyze and Retry', async ({
  openWithMicrophone,
}) => {
  const page = await openWithMicrophone(songFile('song.wav'));
  await page.goto('/record');
  await recordUntil(page, 6);
  await doubleTap(button(page, 'Stop recording'), SLOW_MS);
  await doubleTap(button(page, 'Discard'), QUICK_MS);
  await dismiss(page);
  expect(await liveMicrophones(page)).toEqual([]);

  const uploads: (() => Promise<void>)[] = [];
  await page.route('**/analyses', (route) => void uploads.push(() => route.abort()));
  for (const name of ['Analyze', 'Retry']) {
    await doubleTap(button(page, name), SLOW_MS);
    await aimAt(button(page, 'Cancel'));
    await expect.poll(() => uploads.length).toBe(1);
    await uploads.pop()!();
  }

  await doubleTap(button(page, 'Start recording'), SLOW_MS);
  await expect(page.getByRole('timer')).toHaveText(/0:0[1-9]/);
});

test('a double tap acts once on Result, and steppers take both taps', async ({ page }) => {
  await page.goto('/');
  await analyzeSong(page, 'Song.wav');
  const key = page.getByTestId('key');
  await doubleTap(button(page, /Use this key/), QUICK_MS);
  await expect(key).toContainText('Set by you');
  await doubleTap(button(page, /Undo/), SLOW_MS);
  await aimAt(button(page, /Use this key/));
  await expect(key).toContainText('confidence');

  await doubleTap(page.getByTestId('tempo'), QUICK_MS);
  await doubleTap(button(page, 'Done'), SLOW_MS);
  await expect(dialog(page)).toBeHidden();
  await expect(page.getByTestId('elapsed')).toHaveText('0:00');
  await doubleTap(button(page, 'Play'), QUICK_MS);
  await button(page, 'Pause').click();

  await page.getByRole('radio', { name: 'Capo' }).click();
  await doubleTap(button(page, 'Up a semitone'), QUICK_MS);
  await expect(page.getByTestId('transposed-key')).toContainText('D major');

  // On a tablet the sheet does not lie under every card, so a second tap meets its backdrop.
  await page.setViewportSize({ width: 1180, height: 820 });
  await page.getByRole('radio', { name: 'Chords' }).click();
  await doubleTap(page.getByTestId('chord-card').first(), SLOW_MS);
  await dismiss(page, 'Close');
  await doubleTap(button(page, 'Delete'), QUICK_MS);
  await dismiss(page);
});

test('a double tap in Settings leaves each question to be read', async ({ page, server }) => {
  await page.goto('/');
  await analyzeSong(page, 'Song.wav', { seconds: 6 });
  await button(page, 'Back').click();
  await signIn(page, server, newEmail());
  await expect(page.getByText('Up to date')).toBeVisible();
  for (const name of ['Delete synced history', 'Sign out', 'Delete account']) {
    await doubleTap(button(page, name), SLOW_MS);
    await dismiss(page);
  }
  await openTab(page, 'History');
  await expect(historyRows(page)).toHaveText([/Song.*Synced/]);
});
