import type { Page } from '@playwright/test';

import { writeAudioFile } from '../../backend/tests/audio/encode';
import { seededRandom, synthesizeSong } from '../../backend/tests/audio/synth';
import { C_MAJOR, scratchPath } from './app';

declare global {
  interface Window {
    /** The audio element that was made last. */
    songElement: HTMLAudioElement;
  }
}

const SAMPLE_RATE = 44_100;
/** A quiet tone that rises with time, above all that the analyzer hears, tells what is sounding. */
const PILOT = { fromHz: 6000, hzPerSec: 50 };

export const PRACTICE_BPM = 120;
export const BAR_SEC = 240 / PRACTICE_BPM;
export const PRACTICE_CHORDS = ['C', 'Am', 'F', 'G'];
// prettier-ignore
const TRIADS = [[0, 4, 7], [9, 12, 16], [5, 9, 12], [7, 11, 14]];

/** C, Am, F and G, a bar each. Hiss in its first half makes that half cost an encoder more bits. */
export function practiceSong(name: string, seconds: number, outputArgs: string[] = []) {
  const song = { key: C_MAJOR, chords: TRIADS, bpm: PRACTICE_BPM, sampleRate: SAMPLE_RATE };
  const random = seededRandom(2);
  const samples = synthesizeSong({ ...song, seconds }).map((sample, index) => {
    const sec = index / SAMPLE_RATE;
    const pilot = Math.sin(2 * Math.PI * sec * (PILOT.fromHz + (PILOT.hzPerSec * sec) / 2));
    return sample + 0.05 * pilot + (sec < seconds / 2 ? 0.02 * (random() - 0.5) : 0);
  });
  return writeAudioFile(scratchPath(name), samples, { sampleRate: SAMPLE_RATE, outputArgs });
}

/** Call before `goto`. The player's element is in no document, so it is caught as it is made. */
export async function catchSongElement(page: Page) {
  await page.addInitScript(() => {
    window.Audio = new Proxy(Audio, {
      construct: (target, [uri]) => (window.songElement = new target(uri)),
    });
  });
}

export const clockSec = (page: Page) => page.evaluate(() => window.songElement.currentTime);

/** Returns a measure of how far the sound of a practice song is ahead of the player's clock. */
export async function listenToSong(page: Page) {
  const ear = await page.evaluateHandle(() => {
    const context = new AudioContext();
    const analyzer = new AnalyserNode(context, { fftSize: 2048, smoothingTimeConstant: 0 });
    context.createMediaElementSource(window.songElement).connect(analyzer);
    analyzer.connect(context.destination);
    return analyzer;
  });

  return () =>
    ear.evaluate(async (analyzer, { fromHz, hzPerSec }) => {
      const song = window.songElement;
      const levels = new Float32Array(analyzer.frequencyBinCount);
      const binHz = analyzer.context.sampleRate / analyzer.fftSize;
      const leads: number[] = [];
      while (leads.length < 25) {
        await new Promise((resolve) => setTimeout(resolve, 30));
        if (song.seeking) continue;
        analyzer.getFloatFrequencyData(levels);
        const lowest = Math.floor(fromHz / binHz) - 1;
        const peak = levels.indexOf(Math.max(...levels.subarray(lowest)), lowest);
        const [below, top, above] = levels.subarray(peak - 1);
        const hz = binHz * (peak + (below - above) / (2 * (below - 2 * top + above)));
        // The window's middle lies half its length in the past.
        const heardSec = (hz - fromHz) / hzPerSec + 0.5 / binHz;
        if (Number.isFinite(heardSec)) leads.push(heardSec - song.currentTime);
      }
      return leads.toSorted((one, other) => one - other)[leads.length >> 1];
    }, PILOT);
}

/** Taps the seek bar at a share of its width. */
export async function seekTo(page: Page, share: number) {
  const bar = page.getByRole('slider', { name: 'Position' });
  const { width, height } = (await bar.boundingBox())!;
  await bar.click({ position: { x: share * width, y: height / 2 } });
}
