import type { Key } from '@key-and-tempo/contract';
import type { Page } from '@playwright/test';

import { analyzeSong, button, expectAccessible, setTextScale, storeAnalyses } from './support/app';
import { expect, test } from './support/fixtures';
import { choose, expectSoundLayout, sampleAnalysis } from './support/result';

const LONGEST_KEYS: Record<string, Key> = {
  'F♯ major': { tonic: 6, mode: 'major' },
  'E♭ minor': { tonic: 3, mode: 'minor' },
  'G♯ minor': { tonic: 8, mode: 'minor' },
};

// Width, height, and the cards in each row at 100% and at 200% text.
const WINDOWS = [
  [280, 653, '2 3 2', '1 1 1 1 1 1 1'],
  [320, 568, '4 3', '1 2 2 2'],
  [360, 800, '4 3', '1 2 2 2'],
  [390, 844, '4 3', '1 2 2 2'],
  [430, 932, '4 3', '1 2 2 2'],
  [768, 1024, '4 3', '4 3'],
  [1024, 1366, '4 3', '4 3'],
  [568, 320, '2 3 2', '1 1 1 1 1 1 1'],
  [844, 390, '4 3', '2 3 2'],
  [1024, 768, '4 3', '4 3'],
  [1366, 650, '7', '4 3'],
] as const;

/** The status bar and home bar of a 390×844 phone, which a browser does not have. */
const SAFE_AREAS = 81;

const cards = (page: Page) => page.getByTestId('chord-card');

/** The cards' rows, and what is wrong with their boxes. */
async function measureGrid(page: Page) {
  const [panel, ...boxes] = await page
    .getByTestId(/^(panels|chord-card)$/)
    .evaluateAll((all) => all.map((view) => view.getBoundingClientRect().toJSON() as DOMRect));
  const rows = [...new Set(boxes.map(({ top }) => top))].map((top) =>
    boxes.filter((box) => box.top === top),
  );
  const near = (one: number, other: number) => Math.abs(one - other) < 1;
  return {
    rows: rows.map((row) => row.length).join(' '),
    areEqual: boxes.every(
      ({ width, height }) => near(width, boxes[0].width) && near(height, boxes[0].height),
    ),
    areApart: boxes
      .slice(1)
      .every((box, before) => box.left > boxes[before].right || box.top > boxes[before].bottom),
    areCentred: rows.every((row) =>
      near(row[0].left + row.at(-1)!.right, 2 * panel.x + panel.width),
    ),
    fillThePanel: near(Math.min(...boxes.map(({ left }) => left)), panel?.x),
  };
}

async function atEverySize(page: Page, check: (size: string, rows: string) => Promise<void>) {
  for (const scale of [1, 2]) {
    await setTextScale(page, scale);
    for (const [width, height, ...rows] of WINDOWS) {
      await page.setViewportSize({ width, height });
      await check(`${width}×${height} at ${100 * scale}% text`, rows[scale - 1]);
    }
  }
}

async function openStored(page: Page, { tonic, mode }: Key) {
  const analysis = sampleAnalysis({ keyTonic: tonic, keyMode: mode, tuningCents: -32 });
  await storeAnalyses(page, [analysis]);
  await page.goto(`/result/${analysis.id}`);
  await expect(cards(page)).toHaveCount(7);
}

for (const [name, key] of Object.entries(LONGEST_KEYS)) {
  test(`chord grid in ${name} reflows to every width and text size`, async ({ page }) => {
    await openStored(page, key);
    await atEverySize(page, async (size, rows) => {
      await expect
        .poll(() => measureGrid(page), { message: size, intervals: [50] })
        .toEqual({ rows, areEqual: true, areApart: true, areCentred: true, fillThePanel: true });
      await expectSoundLayout(page, size);
    });
  });
}

test('chord grid shows whole above the player on a phone, and beside it on a tablet', async ({
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 844 - SAFE_AREAS });
  await page.goto('/');
  await analyzeSong(page, 'Out of tune.wav', {
    key: LONGEST_KEYS['G♯ minor'],
    cents: -30,
    bpm: 96,
  });
  await expect(page.getByText(/cents flat/)).toBeVisible();
  await choose(page, 'Chords');
  await expect(cards(page).last()).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Play')).toBeInViewport({ ratio: 1 });
  await page.setViewportSize({ width: 320, height: 568 });
  await choose(page, 'Song');
  await choose(page, 'Chords');
  await expect(cards(page).last()).toBeInViewport({ ratio: 1 });
  await expect(button(page, /Find matches/)).not.toBeInViewport();

  await button(page, 'Play').click();
  await page.setViewportSize({ width: 1024, height: 768 });
  await expect(async () => {
    const grid = (await page.getByTestId('panels').boundingBox())!;
    for (const beside of [page.getByTestId('tempo'), button(page, 'Back 10 seconds')]) {
      const { x, width } = (await beside.boundingBox())!;
      expect(x + width).toBeLessThan(grid.x);
    }
  }).toPass();
  await expect(button(page, 'Pause')).toBeVisible();
  await button(page, 'Pause').click();
  await expectAccessible(page);
  await atEverySize(page, (size) => expectSoundLayout(page, size));
});

test('chord grid’s sheet and the key picker fit every size', async ({ page }) => {
  await openStored(page, LONGEST_KEYS['G♯ minor']);
  for (const opener of [cards(page).nth(1), page.getByTestId('key')]) {
    await opener.click();
    await atEverySize(page, (size) => expectSoundLayout(page, size, page.getByRole('dialog')));
    await button(page, 'Close').click();
  }
});

test('chord grid’s neighbours, the circle and capo, fit every size', async ({ page }) => {
  await openStored(page, LONGEST_KEYS['F♯ major']);
  for (const name of ['Circle', 'Capo']) {
    await choose(page, name);
    await atEverySize(page, (size) => expectSoundLayout(page, size));
  }
});
