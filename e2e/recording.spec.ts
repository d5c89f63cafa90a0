import type { Page } from '@playwright/test';

import { A_MINOR, button, expectAccessible, openTab, songFile } from './support/app';
import { layoutFaults } from './support/layoutFaults';
import { expect, liveMicrophones, stallMicrophone, test } from './support/microphone';
import { elapsedSec, recordTake, recordUntil } from './support/recording';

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

test('recording: a take is played, analyzed and listed first in History', async ({
  openWithMicrophone,
}) => {
  const page = await openWithMicrophone(song());
  await page.goto('/record');
  await expect(button(page, 'Start recording')).toBeVisible();
  await expectAccessible(page);
  await recordUntil(page, 14);
  await expect(page.getByText('Keep going to 0:30')).toBeVisible();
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

test('recording: a take that is stopped as the clock turns 0:05 is long enough', async ({
  openWithMicrophone,
}) => {
  const page = await openWithMicrophone(song());
  await page.goto('/record');
  await recordUntil(page, 1);
  await page.waitForFunction(() => {
    if (document.querySelector('[role=timer]')!.textContent! < '0:05') return false;
    document.querySelector<HTMLElement>('[aria-label="Stop recording"]')!.click();
    return true;
  });
  await button(page, 'Analyze').click();
  await expect(page.getByTestId('key')).toBeVisible();
});

test('recording: the clock and the take count sound, not the time that a starved microphone lost', async ({
  openWithMicrophone,
}) => {
  const page = await openWithMicrophone(song());
  await page.goto('/record');
  await recordUntil(page, 1);
  await stallMicrophone(page, 3000);
  await expect.poll(() => elapsedSec(page), { intervals: [200] }).toBeGreaterThanOrEqual(6);
  await button(page, 'Stop recording').click();
  const shownSec = await page.getByRole('slider').getAttribute('aria-valuemax');
  const answer = page.waitForResponse('**/analyses');
  await button(page, 'Analyze').click();
  const { durationSec } = await (await answer).json();
  expect(durationSec).toBeGreaterThanOrEqual(Number(shownSec));
});

test('recording: the open take’s buttons are in view above the disc, also the last on a small phone', async ({
  openWithMicrophone,
}) => {
  const page = await openWithMicrophone(song());
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/record');
  const expectInView = async () => {
    const disc = (await button(page, 'Start recording').boundingBox())!;
    for (const name of ['Discard', 'Analyze']) {
      await expect(button(page, name)).toBeInViewport({ ratio: 1 });
      const { y, height } = (await button(page, name).boundingBox())!;
      expect(y + height).toBeLessThan(disc.y);
    }
  };
  for (let takes = 0; takes < 2; takes++) {
    await recordTake(page, 1);
    await expectInView();
  }
  await button(page, /[AP]M/).click();
  await expectInView();
  expect(await layoutFaults(page.getByTestId('draft'))).toEqual([]);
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

test('recording: a take made offline, and stopped by a change of tab, is analyzed online', async ({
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
