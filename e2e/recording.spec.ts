import type { Page } from '@playwright/test';

import { A_MINOR, button, expectAccessible, openTab, songFile } from './support/app';
import { expect, liveMicrophones, test } from './support/microphone';
import { recordTake, recordUntil } from './support/recording';

// Eight bars, so that the microphone's loop keeps the beat.
const song = () => songFile('song.wav', { key: A_MINOR, bpm: 120, seconds: 16 });

async function expectSongResult(page: Page) {
  await expect(page.getByTestId('key')).toContainText('A minor');
  const bpm = Number(/\d+\.\d/.exec(await page.getByTestId('tempo').innerText()));
  expect(Math.abs(bpm / 120 - 1)).toBeLessThan(0.04);
}

async function expectDraftToPlay(page: Page) {
  await button(page, 'Play').click();
  await expect(page.getByTestId('draft').getByRole('slider')).toHaveAttribute(
    'aria-valuenow',
    /^[1-9]/,
  );
}

test('recording: a take is played, analysed and listed first in History', async ({
  openWithMicrophone,
}) => {
  const page = await openWithMicrophone(song());
  await page.goto('/record');
  await expect(button(page, 'Start recording')).toBeVisible();
  await expectAccessible(page);
  await recordUntil(page, 14);
  await expect(page.getByText('Enough to analyze')).toBeVisible();
  await expect(page.getByRole('meter')).not.toHaveAttribute('aria-valuenow', '0');
  expect(await liveMicrophones(page)).toMatchObject([
    { autoGainControl: false, echoCancellation: false, noiseSuppression: false },
  ]);
  await button(page, 'Stop recording').click();
  const title = await page.getByTestId('draft').getByRole('heading').innerText();
  expect(await liveMicrophones(page)).toEqual([]);
  await expectAccessible(page);
  await expectDraftToPlay(page);

  await button(page, 'Analyze').click();
  await expectSongResult(page);
  await page.goBack();
  await expect(page.getByText('Ready')).toBeVisible();
  await openTab(page, 'History');
  await expect(page.getByRole('button', { name: /BPM/ }).first()).toContainText(title);
});

test('recording: a refused permission is explained, and noticed once it is given', async ({
  openWithMicrophone,
}) => {
  const page = await openWithMicrophone(song(), { allowed: false });
  await page.goto('/record');
  await button(page, 'Start recording').click();
  await expect(button(page, 'Open Settings')).toBeVisible();
  await expectAccessible(page);

  await page.context().grantPermissions(['microphone']);
  await expect(page.getByText('Microphone access is off')).toBeHidden();
  expect(await liveMicrophones(page)).toEqual([]);
  await recordUntil(page, 1);
  await expectAccessible(page);
});

test('recording: a draft survives a reload, and so does a take that the reload cut off', async ({
  openWithMicrophone,
}) => {
  const page = await openWithMicrophone(song());
  await page.goto('/record');
  await recordTake(page, 2);
  await page.reload();
  await expectDraftToPlay(page);

  await recordUntil(page, 7);
  await page.reload();
  await expect(page.getByText('Take recovered')).toBeVisible();
  await expectDraftToPlay(page);
  await button(page, 'Discard').click();
  await button(page, 'Discard').last().click();
  await expect(page.getByText('Take recovered')).toBeHidden();
  await expect(page.getByTestId('draft')).toBeVisible();
});

test('recording: a take made offline, and stopped by a change of tab, is analysed online', async ({
  openWithMicrophone,
}) => {
  const page = await openWithMicrophone(song());
  await page.goto('/record');
  await expect(button(page, 'Start recording')).toBeVisible();
  await page.context().setOffline(true);
  await recordUntil(page, 14);
  await openTab(page, 'History');
  await expect.poll(() => liveMicrophones(page)).toEqual([]);
  await openTab(page, 'Record');
  await expect(page.getByText('Recording stopped when you left this tab')).toBeVisible();
  await expect(button(page, 'Analyze')).toBeDisabled();

  await page.context().setOffline(false);
  await button(page, 'Analyze').click();
  await expectSongResult(page);
});
