import { expect, type Page } from '@playwright/test';

import { button } from './app';

export async function elapsedSec(page: Page) {
  const [minutes, seconds] = (await page.getByRole('timer').innerText()).split(':').map(Number);
  return 60 * minutes + seconds;
}

/** Starts a take on the Record tab, and waits until its clock shows `seconds`. */
export async function recordUntil(page: Page, seconds: number) {
  await button(page, 'Start recording').click();
  await expect(page.getByText('Recording', { exact: true })).toBeVisible();
  await expect
    .poll(() => elapsedSec(page), { timeout: 1000 * (seconds + 30), intervals: [200] })
    .toBeGreaterThanOrEqual(seconds);
}

export async function recordTake(page: Page, seconds: number) {
  await recordUntil(page, seconds);
  await button(page, 'Stop recording').click();
  await expect(page.getByTestId('draft')).toBeVisible();
}
