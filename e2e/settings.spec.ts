import type { Page } from '@playwright/test';

import { deviceRecord } from '../backend/tests/support/api';
import { historyRows } from './support/account';
import { button, expectAccessible, openTab, storeAnalyses } from './support/app';
import { expect, test } from './support/fixtures';

const choose = (page: Page, name: string) => page.getByRole('radio', { name }).click();

/** Judged by the pixels on the screen, leaving room for text and accents. */
async function shade(page: Page) {
  const lightShare = await page.evaluate(
    async (png) => {
      const image = await createImageBitmap(new Blob([new Uint8Array(png)]));
      const canvas = new OffscreenCanvas(image.width, image.height).getContext('2d')!;
      canvas.drawImage(image, 0, 0);
      const { data } = canvas.getImageData(0, 0, image.width, image.height);
      const greens = data.filter((_value, index) => index % 4 === 1);
      return greens.filter((green) => green > 128).length / greens.length;
    },
    [...(await page.screenshot())],
  );
  return lightShare < 0.1 ? 'dark' : lightShare > 0.8 ? 'light' : `${lightShare} light`;
}

const expectShade = (page: Page, expected: string) => expect.poll(() => shade(page)).toBe(expected);

test('acceptance 12: Dark covers the tuner, circle and chords, and System follows the device', async ({
  page,
}) => {
  await storeAnalyses(page, [deviceRecord({ localAudioPath: null })]);
  await page.emulateMedia({ colorScheme: 'light' });
  await page.goto('/settings');
  await expectShade(page, 'light');
  await choose(page, 'Dark');
  await expectShade(page, 'dark');
  await expectAccessible(page);

  await openTab(page, 'Tuner');
  await expect(page.getByRole('heading', { name: 'Tuner' })).toBeVisible();
  await expectShade(page, 'dark');
  await openTab(page, 'History');
  await historyRows(page).click();
  for (const [panel, part] of [
    ['Circle', 'outer-key'],
    ['Chords', 'chord-card'],
  ]) {
    await choose(page, panel);
    await page.getByTestId(part).last().scrollIntoViewIfNeeded();
    await expectShade(page, 'dark');
  }

  await button(page, 'Back').click();
  await openTab(page, 'Settings');
  await choose(page, 'System');
  await expectShade(page, 'light');
  await expectAccessible(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectShade(page, 'dark');
});

test('the page has the chosen theme before the app’s code has loaded', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'light' });
  await page.goto('/settings');
  await choose(page, 'Dark');
  await page.route('**/*.js', (route) => route.abort());
  await page.reload();
  await expect(page.locator('#root')).toBeEmpty();
  await expectShade(page, 'dark');
});
