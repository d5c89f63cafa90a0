import { writeFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { historyRows } from './support/account';
import { button, chooseFile, openTab, scratchPath, songFile } from './support/app';
import { expect, test } from './support/microphone';
import { recordTake } from './support/recording';

const SMALL = { width: 320, height: 568 };
const LANDSCAPE = { width: 844, height: 390 };

/** Measures where it lies, since a click would scroll to it. */
async function expectAboveTabBar(page: Page, name: string) {
  await expect
    .poll(
      async () => {
        const { y, height } = (await button(page, name).boundingBox())!;
        return (await page.getByRole('tablist').boundingBox())!.y - (y + height);
      },
      { message: name },
    )
    .toBeGreaterThanOrEqual(0);
}

for (const size of [SMALL, LANDSCAPE]) {
  test(`the next step shows without scrolling at ${size.width}×${size.height}`, async ({
    openWithMicrophone,
  }) => {
    const page = await openWithMicrophone(songFile('Unheard.wav', { seconds: 1 }), {
      allowed: false,
    });
    await page.setViewportSize(size);
    await page.goto('/');
    await expectAboveTabBar(page, 'Choose file');
    await chooseFile(page, songFile('Old.aiff', { seconds: 1 }));
    await expect(page.getByRole('alert')).toContainText('Unsupported format');
    await expectAboveTabBar(page, 'Choose file');

    await openTab(page, 'History');
    await expectAboveTabBar(page, 'Record');
    await openTab(page, 'Tuner');
    await expectAboveTabBar(page, 'Try again');
    await openTab(page, 'Record');
    await button(page, 'Start recording').click();
    await expectAboveTabBar(page, 'Open Settings');
  });
}

test('a failed file leaves Choose file in view, and its page names it once', async ({ page }) => {
  writeFileSync(scratchPath('Broken.mp3'), Buffer.alloc(50_000));
  await page.setViewportSize(SMALL);
  await page.goto('/');
  await chooseFile(page, scratchPath('Broken.mp3'));
  await expect(button(page, 'Remove from History')).toBeVisible();
  await expectAboveTabBar(page, 'Choose file');

  await openTab(page, 'History');
  await historyRows(page).click();
  await expect(page.getByRole('heading', { name: 'Broken' })).toBeVisible();
  await expect(page.getByText('Broken', { exact: true }).filter({ visible: true })).toHaveCount(1);
});

test('a take made offline shows why it cannot be analyzed yet', async ({ openWithMicrophone }) => {
  const page = await openWithMicrophone(songFile('Room.wav'));
  await page.setViewportSize(SMALL);
  await page.goto('/record');
  await expect(button(page, 'Start recording')).toBeVisible();
  await page.context().setOffline(true);
  await recordTake(page, 6);
  await expect(button(page, 'Analyze')).toBeDisabled();
  await expect(button(page, 'Analyze')).toBeInViewport({ ratio: 1 });
  const reason = page.getByRole('alert').filter({ hasText: 'Analysis needs a connection' });
  await expect(reason).toBeInViewport({ ratio: 1 });
});
