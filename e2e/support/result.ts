import { createRequire } from 'node:module';

import { expect, type Page } from '@playwright/test';

import { storeWithTimelines } from './account';
import { layoutFaults } from './layoutFaults';

// The app's package is CommonJS, whose names an import statement cannot see.
const fromApp = createRequire(new URL('../../mobile/', import.meta.url));
export const { writtenTimeline } = fromApp('./tests/theory/writtenTimeline');
export const { sampleAnalysis } = fromApp('./tests/support/sampleAnalysis');

export const choose = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).click();

/** Opens a stored result, with no audio, whose timeline is a chart written one word a beat. */
export async function openChart(page: Page, chart: string, changes = {}, options = {}) {
  const analysis = sampleAnalysis(changes);
  await storeWithTimelines(page, [analysis], writtenTimeline(chart, options));
  await page.goto(`/result/${analysis.id}`);
  await expect(page.getByTestId('chord-now')).toBeVisible();
}

export async function expectSoundLayout(page: Page, size: string, root = page.locator('#root')) {
  // A new size takes effect over a few frames: window, then columns, then what is measured.
  await page.evaluate(async () => {
    for (let frame = 0; frame < 4; frame++) await new Promise(requestAnimationFrame);
  });
  await expect.poll(() => layoutFaults(root), { message: size }).toEqual([]);
}
