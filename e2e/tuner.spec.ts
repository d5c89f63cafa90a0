import { createRequire } from 'node:module';

import type { Page } from '@playwright/test';

import { writeAudioFile } from '../backend/tests/audio/encode';
import { button, expectAccessible, openTab, scratchPath, setTextScale } from './support/app';
import { expect, liveMicrophones, test } from './support/microphone';

// The app's folder is CommonJS.
const { noise, tone } = createRequire(import.meta.url)('../mobile/tests/tuner/signals');

const wav = (name: string, samples: Float32Array) => writeAudioFile(scratchPath(name), samples);
// Five seconds hold a whole number of cycles, so the file loops without a click.
const toneFile = (hz: number) => wav(`${hz}.wav`, tone(hz, { seconds: 5 }));
const string = (page: Page, name: string) => page.getByRole('checkbox', { name });

async function openTuner(page: Page) {
  await page.goto('/');
  await openTab(page, 'Tuner');
  return page;
}

/** Reads the parts together, so that they come from one reading. */
function expectShown(page: Page, ...texts: string[]) {
  return expect(page.getByTestId(/^tuner-(note|verdict|hz|cents)$/)).toHaveText(texts);
}

function expectNeedle(page: Page, rotation: RegExp) {
  return expect(page.getByTestId('tuner-needle')).toHaveAttribute('style', rotation);
}

test('acceptance 08: with A locked, 112 Hz is 31 cents sharp and 110.2 Hz is in tune', async ({
  openWithMicrophone,
}) => {
  const sharp = await openTuner(await openWithMicrophone(toneFile(112)));
  await string(sharp, 'A2').click();
  await expectShown(sharp, 'A2', 'Sharp', '112.0 Hz', '+31 cents');
  await expect(string(sharp, 'A2 string, Tune down')).toBeChecked();
  await expectNeedle(sharp, /rotate\(26\./);
  await expectAccessible(sharp);

  await openTab(sharp, 'History');
  await expect.poll(() => liveMicrophones(sharp)).toEqual([]);

  const inTune = await openTuner(await openWithMicrophone(toneFile(110.2)));
  await string(inTune, 'A2').click();
  await expectShown(inTune, 'A2', 'In tune', '110.2 Hz', '+3 cents');
  await expect(string(inTune, 'A2 string, Matched')).toBeChecked();
  await inTune.emulateMedia({ colorScheme: 'dark' });
  await expectAccessible(inTune);
});

test('acceptance 09: a denied microphone shows the permission card', async ({
  openWithMicrophone,
}) => {
  const page = await openTuner(await openWithMicrophone(toneFile(110), { allowed: false }));
  await expect(page.getByText('Microphone access is off')).toBeVisible();
  await expect(button(page, 'Open Settings')).toBeVisible();
  await expectAccessible(page);
});

test('noise reads "Play a string", and nothing moves as readings come and go', async ({
  openWithMicrophone,
}) => {
  const samples = new Float32Array([...tone(277.2, { seconds: 3 }), ...noise(3)]);
  const page = await openWithMicrophone(wav('note-then-noise.wav', samples));
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/tuner');
  await string(page, 'A2').click();

  const positions = async () =>
    Promise.all(
      [page.getByTestId('tuner-verdict'), string(page, 'E4')].map(
        async (part) => (await part.boundingBox())?.y,
      ),
    );
  for (const scale of [1, 2]) {
    await setTextScale(page, scale);
    await expectShown(page, '–', 'Play a string', '– Hz', '– cents');
    const idle = await positions();
    await expectShown(page, 'C♯4', 'Wrong string?', '277.2 Hz', '+1600 cents');
    expect(await positions()).toEqual(idle);
    await expectNeedle(page, /rotate\(42deg/);
  }
});

test('in drop D the low string is matched at 73.4 Hz', async ({ openWithMicrophone }) => {
  const page = await openTuner(await openWithMicrophone(toneFile(73.4)));
  await button(page, 'Tuning: Standard').click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Drop D' }).click();
  await string(page, 'D2').click();
  await expect(string(page, 'D2 string, Matched')).toBeChecked();
});

test('on its side, a phone shows the whole tuner above the tab bar', async ({
  openWithMicrophone,
}) => {
  const page = await openTuner(await openWithMicrophone(toneFile(112)));
  await expectShown(page, 'A2', 'Sharp', '112.0 Hz', '+31 cents');
  await button(page, 'Tuning: Standard').click();
  await page.getByRole('radio', { name: 'Half step down' }).click();
  const parts = [
    page.getByTestId('tuner-cents'),
    string(page, 'E♭4'),
    button(page, 'Tuning: Half step down'),
  ];
  for (const size of [
    { width: 844, height: 390 },
    { width: 568, height: 320 },
  ]) {
    await page.setViewportSize(size);
    await expect(async () => {
      const tabs = (await page.getByRole('tablist').boundingBox())!;
      for (const part of parts) {
        await expect(part).toBeInViewport({ ratio: 1, timeout: 1000 });
        const { y, height } = (await part.boundingBox())!;
        expect(y + height).toBeLessThanOrEqual(tabs.y);
      }
    }).toPass({ timeout: 20_000 });
  }
});

test('a microphone that was unplugged is opened again', async ({ openWithMicrophone }) => {
  const page = await openTuner(await openWithMicrophone(toneFile(41.2)));
  await page.getByRole('radio', { name: 'Bass' }).click();
  await expect(string(page, 'E1 string, Matched')).toBeVisible();
  await page.evaluate('microphoneTracks.forEach((track) => track.stop())');
  await expect.poll(() => liveMicrophones(page)).toHaveLength(1);
  await expect(string(page, 'E1 string, Matched')).toBeVisible();
});
