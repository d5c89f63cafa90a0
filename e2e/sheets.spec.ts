import type { Page } from '@playwright/test';

import { deviceRecord } from '../backend/tests/support/api';
import { button, storeAnalyses } from './support/app';
import { expect, test } from './support/fixtures';
import { aimAt } from './support/taps';

async function openKeySheet(page: Page) {
  const row = deviceRecord({ localAudioPath: null });
  await storeAnalyses(page, [row]);
  await page.goto(`/result/${row.id}`);
  await page.getByTestId('key').click();
}

test('a sheet follows its handle, comes back from a short drag and closes after a long one', async ({
  page,
}) => {
  await openKeySheet(page);
  const handle = page.getByTestId('sheet-handle');
  const { x, y } = await aimAt(handle);
  const drop = async () => Math.round((await handle.boundingBox())!.y + 2.5 - y);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, y + 200, { steps: 20 });
  await expect.poll(drop).toBeGreaterThan(150);
  await page.mouse.move(x, y + 40, { steps: 20 });
  await page.mouse.up();
  await expect.poll(drop).toBe(0);

  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, y + 200, { steps: 20 });
  await page.mouse.up();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('on a phone on its side, a sheet shows that more is below until its end is in view', async ({
  page,
}) => {
  await openKeySheet(page);
  const cue = page.getByTestId('more-below');
  await aimAt(button(page, 'Close'));
  await expect(cue).toBeHidden();
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(cue).toBeVisible();
  await page.mouse.move(422, 220);
  await page.mouse.wheel(0, 2000);
  await expect(cue).toBeHidden();
});
