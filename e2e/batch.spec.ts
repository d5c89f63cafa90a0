import { writeFileSync } from 'node:fs';

import { historyRows } from './support/account';
import {
  A_MINOR,
  button,
  chooseFile,
  expectAccessible,
  openTab,
  scratchPath,
  songFile,
} from './support/app';
import { expect, test } from './support/fixtures';
import { layoutFaults } from './support/layoutFaults';

function junkFile(name: string) {
  writeFileSync(scratchPath(name), Buffer.alloc(50_000));
  return scratchPath(name);
}

test('a mixed batch goes on after a restart and a lost connection', async ({ page, context }) => {
  const rows = page.getByTestId('batch-row');
  const summary = page.getByTestId('batch-summary');
  const files = [
    songFile('First.mp3'),
    songFile('Old.aiff'),
    junkFile('Broken.mp3'),
    songFile('Voice note.opus', { key: A_MINOR, bpm: 100 }),
    songFile('Blip.wav', { seconds: 3 }),
    songFile('Unwanted.flac'),
    songFile('Last.m4a'),
  ];
  let uploads = 0;
  await page.route('**/analyses', (route) => (++uploads <= 2 ? route.continue() : undefined));
  await page.goto('/');
  await chooseFile(page, files);
  await expect.poll(() => uploads).toBe(3);
  await expect(summary).toContainText('1 of 7 files analyzed, 2 failed');
  await button(page, 'Cancel Unwanted').click();
  await expect(rows).toHaveCount(6);
  await expectAccessible(page);

  await page.reload();
  await expect.poll(() => uploads).toBe(4);
  await expect(summary).toContainText('Analyzing');
  await context.setOffline(true);
  await page.unroute('**/analyses');
  await expect(summary).toContainText(/Waiting.*Paused until you are back online/);
  await context.setOffline(false);

  await expect(summary).toContainText(/Finished.*3 of 6 files analyzed, 3 failed/);
  await expect(rows).toHaveText([
    /First.*C major · 120\.0 BPM.*8B/,
    /Old\.aiff.*Unsupported format/,
    /Broken.*Couldn’t read this audio/,
    /Voice note.*A minor · 100\.0 BPM.*8A/,
    /Blip.*Too short/,
    /Last.*C major/,
  ]);
  await expect(button(page, /^Retry/)).toHaveCount(0);
  await page.setViewportSize({ width: 320, height: 568 });
  await expect.poll(() => layoutFaults(summary)).toEqual([]);
  await openTab(page, 'History');
  await expect(historyRows(page)).toHaveCount(5);
});

test('a proxy’s own 413 page names the size, and offers no Retry', async ({ page }) => {
  await page.route('**/analyses', (route) =>
    route.fulfill({ status: 413, contentType: 'text/html', body: '<h1>Too Large</h1>' }),
  );
  await page.goto('/');
  await chooseFile(page, junkFile('Set.wav'));
  await expect(page.getByRole('alert')).toContainText('Too large for this server');
  await expect(button(page, 'Retry')).toBeHidden();
});
