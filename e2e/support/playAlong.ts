import type { Timeline } from '@key-and-tempo/contract';
import { expect, type Page } from '@playwright/test';

import { writeAudioFile } from '../../backend/tests/audio/encode';
import { seededRandom, synthesizeSong } from '../../backend/tests/audio/synth';
import { button, C_MAJOR, chooseFile, scratchPath } from './app';

declare global {
  interface Window {
    /** The audio element that was made last. */
    songElement: HTMLAudioElement;
  }
}

const SAMPLE_RATE = 44_100;
/** A quiet tone that rises with time, above all that the analyzer hears, tells what is sounding. */
const PILOT = { fromHz: 6000, hzPerSec: 50 };

const ROOTS = { C: 0, A: 9, F: 5, G: 7 };
// prettier-ignore
const TRIADS = [[0, 4, 7], [9, 12, 16], [5, 9, 12], [7, 11, 14]];

/** C, Am, F and G, a bar of 2 s each. Hiss in its first half makes that half cost an encoder more bits. */
export function practiceSong(name: string, seconds: number, outputArgs: string[] = []) {
  const song = { key: C_MAJOR, chords: TRIADS, bpm: 120, sampleRate: SAMPLE_RATE };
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
  const slider = page.getByRole('slider', { name: 'Position' });
  const { width, height } = (await slider.boundingBox())!;
  await slider.click({ position: { x: share * width, y: height / 2 } });
}

/** Analyzes a practice song through the app, and gives the timeline that the server found. */
export async function openPracticeSong(page: Page, ...song: Parameters<typeof practiceSong>) {
  await catchSongElement(page);
  await page.goto('/');
  const answer = page.waitForResponse((response) => response.url().endsWith('/analyses'));
  await chooseFile(page, practiceSong(...song));
  await expect(page.getByTestId('chord-now')).toBeVisible();
  return (await (await answer).json()).timeline as Timeline;
}

export const bar = (page: Page, number: number) => button(page, new RegExp(`^Bar ${number},`));

export async function loopBars(page: Page, first: number, last: number) {
  await button(page, 'Loop').click();
  await bar(page, first).click();
  await bar(page, last).click();
}

export async function chooseSpeed(page: Page, percent: number) {
  const speed = button(page, /^Speed/);
  await speed.click();
  const preset = Math.min(25 * Math.ceil(percent / 25), 100);
  await page.getByRole('radio', { name: `${preset}%` }).click();
  for (let steps = Math.abs(percent - preset) / 5; steps > 0; steps--) {
    await button(page, percent > preset ? 'Faster' : 'Slower').click();
  }
  await speed.click();
}

/** Notes the audio's clock in the frame that shows each new chord, and before each seek. */
export function watchPlaying(page: Page) {
  return page.evaluateHandle(() => {
    const song = window.songElement;
    const marks: { symbol: string; clockSec: number }[] = [];
    const seeks: { fromSec: number; toSec: number; tookMs: number }[] = [];
    const shown = () => document.querySelector('[data-testid=chord-now]')!.textContent!;
    let symbol = shown();
    requestAnimationFrame(function look() {
      if (shown() !== symbol)
        marks.push({ symbol: (symbol = shown()), clockSec: song.currentTime });
      requestAnimationFrame(look);
    });

    const clock = Object.getOwnPropertyDescriptor(HTMLMediaElement.prototype, 'currentTime')!;
    Object.defineProperty(song, 'currentTime', {
      ...clock,
      set(toSec) {
        const [fromSec, since] = [song.currentTime, performance.now()];
        const note = () => seeks.push({ fromSec, toSec, tookMs: performance.now() - since });
        song.addEventListener('seeked', note, { once: true });
        clock.set!.call(song, toSec);
      },
    });
    return { marks, seeks };
  });
}

/** How long, in the listener's ms, the audio had been in each chord when it was marked. */
export function markDelays(
  marks: { symbol: string; clockSec: number }[],
  { chords }: Timeline,
  { speed, fromSec = 0 }: { speed: number; fromSec?: number },
) {
  return marks.map(({ symbol, clockSec }) => {
    const root = ROOTS[symbol[0] as keyof typeof ROOTS];
    const starts = chords
      .filter((chord) => chord.root === root && chord.endSec > fromSec)
      .map(({ startSec }) => Math.max(startSec, fromSec));
    return (1000 * Math.min(...starts.map((start) => Math.abs(clockSec - start)))) / speed;
  });
}
