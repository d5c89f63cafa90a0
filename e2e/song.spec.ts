import type { Locator, Page } from '@playwright/test';

import { A_MINOR, analyzeSong, button, expectAccessible, setTextScale } from './support/app';
import { expect, test } from './support/fixtures';
import { choose, expectSoundLayout, openChart } from './support/result';
import { doubleTap } from './support/taps';

const WINDOWS = [
  [280, 653],
  [320, 568],
  [390, 844],
  [568, 320],
  [844, 390],
  [768, 1024],
  [1024, 768],
];

const VERSE = 'G#m . . . | C#m7 . D#7 . | Emaj7 . . . | A#dim D#7 G#m F# | . . | B . . . . . . |';
const G_SHARP_MINOR = { keyTonic: 8, keyMode: 'minor', tuningCents: -32 };

const bars = (page: Page) => page.getByTestId('bar');
const soundingBar = (page: Page) => page.locator('[data-testid=bar][aria-current=true]');
const placeOf = async (target: Locator) => (await target.boundingBox())!.y;

async function scrollPage(page: Page, by: number) {
  await page.getByTestId('result-page').evaluate((view, by) => void (view.scrollTop += by), by);
}

test('a piece in Am, Dm and E7 shows its own chords, not the textbook’s Em', async ({ page }) => {
  await page.goto('/');
  // prettier-ignore
  const chords = [[0, 3, 7], [5, 8, 12], [7, 11, 14, 17], [0, 3, 7]];
  await analyzeSong(page, 'Blues.wav', { key: A_MINOR, chords, seconds: 32 });
  await expect(page.getByRole('radio', { name: 'Song' })).toBeChecked();
  for (const [index, name] of [/A minor/, /D minor/, /E (major|seventh)/, /A minor/].entries()) {
    await expect(bars(page).nth(index)).toHaveAccessibleName(name);
  }
  await expectAccessible(page);

  await choose(page, 'Chords');
  await expect(page.getByTestId('other-chord')).toHaveAccessibleName(/^five, E .*, dominant$/);
  await expect(button(page, 'five, E minor, dominant')).toContainText('0%');
  await button(page, 'Play').click();
  await expect(page.getByTestId('other-chord')).toHaveAttribute('aria-current', 'true');
  await button(page, 'Pause').click();
  await expectAccessible(page);
});

test('the chart follows the song until the user scrolls, and on request again', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/');
  await analyzeSong(page, 'Song.wav', { seconds: 120 });
  await button(page, 'Play').click();
  await expect(page.getByTestId('folded-summary')).toContainText('C major · 120.0 BPM');
  await page.getByRole('slider', { name: 'Position' }).click();
  await expect(soundingBar(page)).toHaveAccessibleName(/^Bar [23]\d,/);
  await expect(soundingBar(page)).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('chord-now')).toBeInViewport({ ratio: 1 });

  await expect(async () => {
    await scrollPage(page, -300);
    await expect(button(page, 'Follow the song')).toBeVisible({ timeout: 500 });
  }).toPass();
  await button(page, 'Follow the song').click();
  await expect(soundingBar(page)).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Follow the song')).toBeHidden();
});

test('drums say why they have no chart', async ({ page }) => {
  await page.goto('/');
  await analyzeSong(page, 'Drums.wav', { key: undefined });
  await choose(page, 'Song');
  await expect(page.getByText(/drums or percussion/)).toBeInViewport();
});

test('the chart fits every size, and is accessible in both themes', async ({ page }) => {
  const keys = [
    { startSec: 0, endSec: 8.5, tonic: 8, mode: 'minor' },
    { startSec: 8.5, endSec: 99, tonic: 6, mode: 'major' },
  ];
  const changes = { ...G_SHARP_MINOR, title: 'Song', transposeSemitones: -1, capoFret: 3 };
  await openChart(page, `D#7 | ${VERSE.repeat(3)} N .`, changes, { pickup: true, keys });
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page);
  }
  for (const scale of [1, 2]) {
    await setTextScale(page, scale);
    for (const [width, height] of WINDOWS) {
      await page.setViewportSize({ width, height });
      await choose(page, 'Song');
      await expectSoundLayout(page, `${width}×${height} at ${100 * scale}% text`);
      await expect(page.getByTestId('chord-now')).toBeInViewport({ ratio: 1 });
    }
  }
});

test('focus steps through every bar of a chart that is many screens long', async ({ page }) => {
  await openChart(page, `${'C . . . | G . . . |'.repeat(60)} F . . .`);
  expect(await bars(page).count()).toBeLessThan(80);
  await bars(page).first().focus();
  for (let number = 1; number <= 120; number++) {
    await expect(button(page, new RegExp(`^Bar ${number + 1},`))).toBeAttached();
    await page.keyboard.press('Tab');
  }
  await expect(button(page, 'Bar 121, F major')).toBeFocused();
});

test('on a small phone, a chosen panel comes into view and no control moves', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openChart(page, `${VERSE} B .`, { keyTonic: 7, keyMode: 'major' });
  const selector = page.getByRole('radiogroup', { name: 'Panel' });
  const selectorPlace = await placeOf(selector);
  const firstParts = { Chords: 'chord-card', Song: 'bar', Circle: 'outer-key', Capo: 'capo-row' };
  for (const [panel, part] of Object.entries(firstParts)) {
    await choose(page, panel);
    await expect(page.getByTestId(part).first()).toBeInViewport({ ratio: 0.99 });
    expect(await placeOf(selector)).toBe(selectorPlace);
  }

  // G has four capo rows and the keys above it three, so the panel would shrink under the scroll.
  await scrollPage(page, 12);
  const up = button(page, 'Up a semitone');
  const upPlace = await placeOf(up);
  for (let step = 1; step <= 6; step++) {
    await up.click();
    await expect(page.getByTestId('transposed-key')).toContainText(`+${step}`);
    expect(await placeOf(up)).toBe(upPlace);
  }

  await page.getByTestId('folded-summary').click();
  await expect(page.getByTestId('key')).toBeInViewport({ ratio: 1 });
});

test('on its side, a phone shows the whole tempo and a sheet’s diagrams', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await openChart(page, `${VERSE} B .`, G_SHARP_MINOR);
  for (const part of ['key', 'tempo']) {
    await expect(page.getByTestId(part)).toBeInViewport({ ratio: 1 });
  }
  await button(page, /^Now:/).click();
  for (const name of [/^Guitar/, /^Keyboard/]) {
    await expect(page.getByRole('dialog').getByRole('img', { name })).toBeInViewport({
      ratio: 0.99,
    });
  }
});

test('a double tap on Undo does not take the runner-up', async ({ page }) => {
  await openChart(page, 'Am . . .', { keyOverride: { tonic: 2, mode: 'major' } });
  await doubleTap(button(page, /Undo$/), 200);
  await button(page, /^Runner-up/).click({ trial: true });
  await expect(page.getByTestId('key')).toContainText('A minor');
});
