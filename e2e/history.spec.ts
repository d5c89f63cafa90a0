import type { Locator } from '@playwright/test';

import { deviceRecord } from '../backend/tests/support/api';
import { historyRows, rename } from './support/account';
import { analyzeSong, button, expectAccessible, openTab, storeAnalyses } from './support/app';
import { expect, test } from './support/fixtures';

async function swipeLeft(row: Locator) {
  const { x, y, width, height } = (await row.boundingBox())!;
  const { mouse } = row.page();
  await mouse.move(x + width - 20, y + height / 2);
  await mouse.down();
  await mouse.move(x + width - 180, y + height / 2, { steps: 12 });
  await mouse.up();
}

test('acceptance 01: a fresh install has an empty History with Analyze and Record', async ({
  page,
}) => {
  await page.goto('/');
  await openTab(page, 'History');
  await expect(page.getByText('No analyses yet')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Record').click();
  await expect(page).toHaveURL('/record');
  await openTab(page, 'History');
  await button(page, 'Analyze').click();
  await expect(button(page, 'Choose file')).toBeVisible();
});

test('acceptance 10: reopened offline, History is cached and Analyze is disabled', async ({
  page,
  context,
}) => {
  await page.goto('/');
  for (const name of ['One.mp3', 'Two.wav', 'Three.flac']) {
    await analyzeSong(page, name, { seconds: 8 });
    await button(page, 'Back').click();
  }

  // An installed app has its own files, so only they still load.
  await context.route(
    ({ pathname }) => !/^\/(analyses|auth)/.test(pathname),
    async (route) => route.fulfill({ response: await route.fetch() }),
  );
  await context.setOffline(true);
  await page.reload();

  await expect(page.getByText('Analysis needs a connection')).toBeVisible();
  await expect(button(page, 'Choose file')).toBeDisabled();
  await openTab(page, 'History');
  await expect(historyRows(page)).toHaveText([/Three.*BPM/, /Two.*BPM/, /One.*BPM/]);
  await expect(page.getByText('Showing cached results')).toBeVisible();
  await expectAccessible(page);

  await historyRows(page).first().click();
  await button(page, 'Play').click();
  await expect(page.getByTestId('elapsed')).not.toHaveText('0:00');
  await context.unrouteAll({ behavior: 'ignoreErrors' });
});

test('a swipe offers Delete without opening the row, and Delete asks first', async ({ page }) => {
  const title = '<img src=x onerror=alert(1)> "A" 🎸';
  const failed = deviceRecord({ status: 'failed', errorCode: 'timeout' });
  await storeAnalyses(page, [
    failed,
    deviceRecord({ title, createdAt: '2025-01-01T00:00:00.000Z' }),
  ]);
  await page.goto('/history');
  await expect(historyRows(page).first()).toContainText(title);
  await expectAccessible(page);

  await historyRows(page).first().click();
  await button(page, 'Back').click();
  await swipeLeft(historyRows(page).first());
  await button(page, 'Delete').click();
  await expect(page.getByRole('dialog')).toContainText(title);
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(historyRows(page)).toHaveText([/timed out/]);

  await historyRows(page).click();
  await expect(page).toHaveURL(`/result/${failed.id}`);
  await page.goto('/history');
  await expect(historyRows(page)).toHaveCount(1);
});

test('a long History draws only the rows in view, and keeps its place under Result', async ({
  page,
}) => {
  await storeAnalyses(
    page,
    Array.from({ length: 300 }, (_, minute) =>
      deviceRecord({
        title: `Take ${minute}`,
        localAudioPath: null,
        createdAt: new Date(Date.UTC(2025, 0, 15, 0, minute)).toISOString(),
      }),
    ),
  );
  await page.goto('/history');
  await historyRows(page).first().hover();
  const farDown = historyRows(page).filter({ hasText: 'Take 270' });
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(farDown).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });

  await farDown.click();
  await rename(page, 'Renamed');
  expect(await historyRows(page).count()).toBeLessThan(50);
  await button(page, 'Back').click();
  await expect(historyRows(page).filter({ hasText: 'Renamed' })).toBeInViewport();
});

test('search finds by title, key and tempo, and leads on to the matches', async ({ page }) => {
  const song = (title: string, keyTonic: number, keyMode: 'major' | 'minor', bpm: number) =>
    deviceRecord({ title, keyTonic, keyMode, bpm, localAudioPath: null });
  await storeAnalyses(page, [
    song('Café Nuit', 9, 'minor', 120),
    song('Dream', 10, 'major', 123),
    song('Slow burn', 4, 'minor', 61),
  ]);
  await page.goto('/history');
  const field = page.getByRole('searchbox');
  for (const [query, ...titles] of [
    ['Bb', 'Dream'],
    ['118-124', 'Café Nuit', 'Dream'],
    ['9a', 'Slow burn'],
    ['polka'],
    ...['CAFE', 'Am', 'a minor', '8A', '120'].map((query) => [query, 'Café Nuit']),
  ]) {
    await field.clear();
    await page.keyboard.type(query);
    await expect(historyRows(page)).toHaveCount(titles.length);
    for (const title of titles) await expect(historyRows(page).getByText(title)).toBeVisible();
  }
  await expectAccessible(page);

  await historyRows(page).click();
  await button(page, /Find matches/).click();
  await expect(historyRows(page).filter({ visible: true })).toHaveText([/Slow burn.*Half time/]);
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(field).toHaveValue('120');
});
