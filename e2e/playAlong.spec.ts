import { quantile } from '../bench/report';
import { button } from './support/app';
import { expect, test } from './support/fixtures';
import {
  bar,
  chooseSpeed,
  clockSec,
  listenToSong,
  loopBars,
  markDelays,
  openPracticeSong,
  seekTo,
  watchPlaying,
} from './support/playAlong';
import { doubleTap } from './support/taps';

const IN_STEP_MS = 100;
const PATIENTLY = { timeout: 80_000, intervals: [1000] };

/** A busy machine can hold the page up now and then, so the worst fifth is left to the benchmark. */
function expectInStep(delaysMs: number[]) {
  expect(quantile(delaysMs, 0.8), delaysMs.map(Math.round).join(' ')).toBeLessThan(IN_STEP_MS);
}

for (const percent of [50, 100]) {
  test(`at ${percent}% speed, the marked chord keeps to the audio’s clock`, async ({ page }) => {
    const timeline = await openPracticeSong(page, 'Practice.m4a', 40);
    await chooseSpeed(page, percent);
    const watched = await watchPlaying(page);
    await button(page, 'Play').click();
    await expect.poll(() => clockSec(page), PATIENTLY).toBeGreaterThan(12.5);

    const { marks } = await watched.jsonValue();
    const symbols = marks.map(({ symbol }) => symbol);
    expect(symbols.join(' ')).toContain('Am F G C Am F');
    expectInStep(markDelays(marks, timeline, { speed: percent / 100 }));
    expect(
      await page.evaluate(() => [
        window.songElement.playbackRate,
        window.songElement.preservesPitch,
      ]),
    ).toEqual([percent / 100, true]);
  });
}

test('ten turns of a loop keep to its bars, and the chords to the audio', async ({ page }) => {
  const timeline = await openPracticeSong(page, 'Practice.mp3', 40);
  await chooseSpeed(page, 125);
  await loopBars(page, 2, 3);
  const watched = await watchPlaying(page);
  await button(page, 'Play').click();
  await expect
    .poll(() => watched.evaluate(({ seeks }) => seeks.length), PATIENTLY)
    .toBeGreaterThan(10);

  const { marks, seeks } = await watched.jsonValue();
  const turns = seeks.slice(1);
  const [, startSec, , endSec] = timeline.beats
    .filter(({ inBar }) => inBar === 1)
    .map(({ sec }) => sec);
  for (const { toSec } of turns) expect(toSec).toBeCloseTo(startSec, 3);
  expectInStep(turns.map(({ fromSec }) => (1000 * Math.abs(fromSec - endSec)) / 1.25));
  expect(marks.length).toBeGreaterThanOrEqual(19);
  expectInStep(markDelays(marks, timeline, { speed: 1.25, fromSec: startSec }));
});

test('after a seek in a variable-bitrate MP3 with no index, the sound is where the clock says', async ({
  page,
}) => {
  await openPracticeSong(page, 'Practice.mp3', 40, ['-q:a', '2', '-write_xing', '0']);
  await button(page, 'Play').click();
  await expect.poll(() => clockSec(page)).toBeGreaterThan(0);
  const lead = await listenToSong(page);
  for (const share of [0.5, 0.3, 0.7]) {
    await seekTo(page, share);
    await expect
      .poll(async () => Math.abs(1000 * (await lead())), { timeout: 8000 })
      .toBeLessThan(IN_STEP_MS);
    expect(await clockSec(page)).toBeGreaterThan(40 * share - 0.5);
  }
});

test('four bars looped at 70% with a capo are found again, offline, after a restart', async ({
  page,
  context,
}) => {
  await openPracticeSong(page, 'Practice.mp3', 40, ['-q:a', '2']);
  await doubleTap(button(page, 'Loop'), 150);
  await doubleTap(bar(page, 5), 150);
  await bar(page, 8).click();
  await chooseSpeed(page, 70);
  await page.getByRole('radio', { name: 'Capo', exact: true }).click();
  await page.getByRole('radio', { name: 'Capo 5, G major shapes', exact: true }).click();
  await page.getByRole('radio', { name: 'Song', exact: true }).click();
  await bar(page, 6).click();

  // An installed app has its own files, so only they still load.
  await context.route(
    ({ pathname }) => !/^\/(analyses|auth)/.test(pathname),
    async (route) => route.fulfill({ response: await route.fetch() }),
  );
  await context.setOffline(true);
  await page.reload();

  await expect(page.getByTestId('chart-setting')).toHaveText('Capo 5 · G shapes');
  await expect(button(page, 'End loop, Bars 5–8')).toBeVisible();
  await expect(button(page, 'Speed, 70%')).toBeVisible();
  await expect(bar(page, 6)).toHaveAttribute('aria-current', 'true');
  await expect(bar(page, 6)).toBeInViewport();
  await expect(page.getByTestId('chord-now')).toHaveText('Em');
  await expect(page.getByTestId('chord-next')).toHaveText('C');

  await button(page, 'Play').click();
  await expect.poll(() => clockSec(page)).toBeGreaterThan(12);
  expect(await page.evaluate(() => window.songElement.playbackRate)).toBeCloseTo(0.7);
  await expect.poll(() => clockSec(page)).toBeLessThan(12);
  expect(await clockSec(page)).toBeGreaterThan(7.9);
  await context.unrouteAll({ behavior: 'ignoreErrors' });
});
