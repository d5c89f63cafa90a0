import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import type { Analysis } from '@key-and-tempo/contract';
import { expect, type FileChooser, type Page, test } from '@playwright/test';

import { writeAudioFile } from '../../backend/tests/audio/encode';
import { type SongOptions, synthesizeSong } from '../../backend/tests/audio/synth';

export const C_MAJOR = { tonic: 0, mode: 'major' } as const;
export const A_MINOR = { tonic: 9, mode: 'minor' } as const;

export function scratchPath(name: string) {
  const path = test.info().outputPath(name);
  mkdirSync(dirname(path), { recursive: true });
  return path;
}

/** Writes a generated song, by default 16 s of C major at 120 BPM. The name picks the format. */
export function songFile(name: string, options: Partial<SongOptions> = {}) {
  const sampleRate = 22_050;
  const song = synthesizeSong({ key: C_MAJOR, bpm: 120, seconds: 16, sampleRate, ...options });
  return writeAudioFile(scratchPath(name), song, { sampleRate });
}

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export async function chooseFile(page: Page, files: Parameters<FileChooser['setFiles']>[0]) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose file').click();
  await (await chooser).setFiles(files);
}

/** From the Analyze tab to the Result of a generated song, through the real backend. */
export async function analyzeSong(page: Page, name: string, options: Partial<SongOptions> = {}) {
  await chooseFile(page, songFile(name, options));
  await expect(page.getByTestId('key')).toBeVisible();
}

/** Puts rows in the device store, without audio, ready for the next `goto`. */
export async function storeAnalyses(page: Page, rows: Analysis[]) {
  await page.goto('/health');
  await page.evaluate((rows) => {
    for (const row of rows) {
      localStorage.setItem(`analysis:${row.id}`, JSON.stringify({ version: 1, row }));
    }
  }, rows);
}

/** The app's text is sized in rem, so this is the browser's text size setting. */
export async function setTextScale(page: Page, scale: number) {
  await page.evaluate(
    (size) => (document.documentElement.style.fontSize = size),
    `${16 * scale}px`,
  );
}

export async function expectAccessible(page: Page) {
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        (animation) =>
          animation.playState !== 'running' ||
          animation.effect?.getTiming().iterations === Infinity,
      ),
  );
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
}
