import { createRequire } from 'node:module';

import type { Locator, Page } from '@playwright/test';

import { analyzeSong, button, expectAccessible } from './support/app';
import { expect, test } from './support/fixtures';
import { choose } from './support/result';

// The app's package is CommonJS, whose names an import statement cannot see.
const { PALETTES } = createRequire(import.meta.url)('../mobile/theme/palettes');

const expectLines = (items: Locator, lines: (string | RegExp)[]) =>
  expect(items).toHaveText(lines, { useInnerText: true });

async function expectAccessibleInBothThemes(page: Page) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page);
  }
}

/** The topmost colour that the circle paints under a key's name. */
function fillUnder(key: Locator) {
  return key.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const centre = new DOMPoint(x + width / 2, y + height / 2);
    return [...element.parentElement!.querySelectorAll('path')]
      .findLast((path) =>
        path.isPointInFill(centre.matrixTransform(path.getScreenCTM()!.inverse())),
      )
      ?.getAttribute('fill');
  });
}

test.beforeEach(({ page }) => page.goto('/'));

test('acceptance 05: the chords of C major, and V is the dominant', async ({ page }) => {
  await analyzeSong(page, 'Song.wav');
  await choose(page, 'Chords');
  await expectLines(page.getByTestId('chord-card'), [
    /^I\sC\smaj\stonic/,
    /^ii\sDm\smin\ssubdom/,
    /^iii\sEm\smin\smediant/,
    /^IV\sF\smaj\ssubdom/,
    /^V\sG\smaj\sdominant/,
    /^vi\sAm\smin\ssubmed/,
    /^vii°\sBdim\sdim\sleading/,
  ]);
  await expectAccessibleInBothThemes(page);

  await button(page, 'five, G major, dominant').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByRole('heading')).toHaveText('G major');
  await expect(sheet.getByText('dominant', { exact: true })).toBeVisible();
  await expect(sheet.getByText('G – B – D')).toBeVisible();
  await expect(sheet.getByRole('img', { name: '3, 2, open, open, open, 3' })).toBeVisible();
  await expectAccessibleInBothThemes(page);
});

test('acceptance 06: C is marked on the outer ring and A minor on the inner', async ({ page }) => {
  await analyzeSong(page, 'Song.wav');
  await choose(page, 'Circle');
  const outer = page.getByTestId('outer-key');
  const inner = page.getByTestId('inner-key');
  await expect(outer).toHaveCount(12);
  await expect(inner).toHaveCount(12);
  await expect(outer.first()).toHaveAccessibleName('C major, Detected key');
  await expect(inner.first()).toHaveAccessibleName('A minor, Relative key');
  expect(await fillUnder(outer.first())).toBe(PALETTES.light['accent-fill']);
  expect(await fillUnder(inner.first())).toBe(PALETTES.light['accent-tint']);
  expect(await fillUnder(outer.nth(1))).toBe(PALETTES.light.line);

  await button(page, 'B minor').click();
  await expect(page.getByTestId('circle-legend')).toContainText('B minor, 2 sharps');
  await expectAccessibleInBothThemes(page);

  await page.getByTestId('key').click();
  await choose(page, 'G sharp minor');
  await button(page, 'Use G sharp minor').click();
  await expect
    .poll(() => fillUnder(button(page, 'G sharp minor, Your key')))
    .toBe(PALETTES.light['accent-fill']);
});

test('acceptance 07: capo rows for F major, and for G after two steps up', async ({ page }) => {
  await analyzeSong(page, 'Song.wav', { key: { tonic: 5, mode: 'major' } });
  await choose(page, 'Capo');
  const rows = page.getByTestId('capo-row');
  const transposed = page.getByTestId('transposed-key');
  await expectLines(transposed, ['F major +0 semitones']);
  await expectLines(rows, [
    'Capo 1 E shapes I E IV A V B',
    'Capo 3 D shapes I D IV G V A',
    'Capo 5 C shapes I C IV F V G',
  ]);

  await button(page, 'Up a semitone').dblclick();
  await expectLines(transposed, ['G major +2 semitones']);
  await expectLines(rows.first(), ['No capo G shapes I G IV C V D']);
  await expectAccessibleInBothThemes(page);

  await page.reload();
  await choose(page, 'Capo');
  await expectLines(transposed, ['G major +2 semitones']);
});

test('offline, the song plays on through panels, chords and the key picker', async ({ page }) => {
  await analyzeSong(page, 'Song.wav', { seconds: 90 });
  await page.context().setOffline(true);
  const sounds = await page.evaluateHandle(() => {
    const started: AudioBufferSourceNode[] = [];
    const { start } = AudioBufferSourceNode.prototype;
    AudioBufferSourceNode.prototype.start = function () {
      started.push(this);
      start.call(this);
    };
    return started;
  });

  await button(page, 'Play').click();
  for (const panel of ['Circle', 'Capo', 'Chords']) await choose(page, panel);
  await page.getByTestId('chord-card').first().click();
  await button(page, 'Play chord').click();
  await button(page, 'Close').click();
  await page.getByTestId('key').click();
  await choose(page, 'D minor');
  await expectAccessibleInBothThemes(page);
  await button(page, 'Use D minor').click();

  await expect(button(page, 'one, D minor, tonic')).toBeVisible();
  expect(await sounds.evaluate((all) => all.map(({ context }) => context.state))).toEqual([
    'running',
    'running',
  ]);
  const elapsed = page.getByTestId('elapsed');
  await expect(elapsed).not.toHaveText(await elapsed.innerText());
  await expect(button(page, 'Pause')).toBeVisible();
});
