import { setTimeout as sleep } from 'node:timers/promises';

import type { Locator } from '@playwright/test';

/** Waits until `target` takes taps, and gives its middle. Needed before raw mouse or touch input. */
export async function aimAt(target: Locator) {
  await target.click({ trial: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Two taps of a finger on one place, whatever comes to lie there after the first. */
export async function doubleTap(target: Locator, gapMs: number) {
  const { x, y } = await aimAt(target);
  const { touchscreen } = target.page();
  await Promise.all([
    touchscreen.tap(x, y),
    sleep(gapMs).then(() => touchscreen.tap(x + 3, y - 2)),
  ]);
}
