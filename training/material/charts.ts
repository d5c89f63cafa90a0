import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Mode } from '@key-and-tempo/contract';

import { type Chord, parseChord, parseNote } from '../../bench/harte';
import { type Bar, type Sheet, spreadChords } from './sheet';

/** A chart is skipped unless this share of its tonic chords agree on the mode. */
const MIN_MODE_SHARE = 0.8;

function beatsOf(meter: string): number {
  const [count, unit] = meter.split('/').map(Number);
  return unit === 8 && count % 3 === 0 ? count / 3 : count;
}

/** A dot repeats the chord before it, and a bar may start with its own meter, as "(2/4)". */
function readBar(text: string, meter: string): (Chord | null)[] {
  const symbols = text.trim().split(/\s+/);
  const ownMeter = /^\((\d+\/\d+)\)$/.exec(symbols[0])?.[1];
  const chords: (Chord | null)[] = [];
  for (const symbol of symbols.slice(ownMeter ? 1 : 0)) {
    chords.push(symbol === '.' ? (chords.at(-1) ?? null) : parseChord(symbol));
  }
  return spreadChords(chords, beatsOf(ownMeter ?? meter));
}

/** The charts give only the tonic, so the mode is that of the chords on it. */
function modeOf(bars: Bar[]): Mode | null {
  const tonics = bars.flatMap(({ chords, key }) =>
    chords.filter((chord) => chord?.root === key.tonic),
  );
  const major = tonics.filter((chord) => chord?.tones.includes(4)).length;
  const minor = tonics.filter((chord) => chord?.tones.includes(3)).length;
  if (Math.max(major, minor) <= MIN_MODE_SHARE * (major + minor)) return null;
  return major > minor ? 'major' : 'minor';
}

function readChart(text: string): Sheet | null {
  const bars: Bar[] = [];
  const tempi: number[] = [];
  let [tonic, meter, lastSec, lastBeats] = [0, '4/4', 0, 0];
  for (const line of text.split('\n')) {
    const [, field, value] = /^# (tonic|metre): (\S+)/.exec(line) ?? [];
    if (field === 'tonic') tonic = parseNote(value);
    if (field === 'metre') meter = value;
    if (!/^\d/.test(line)) continue;
    if (lastBeats > 0) tempi.push((60 * lastBeats) / (parseFloat(line) - lastSec));
    const phrase = line
      .split('|')
      .slice(1, -1)
      .map((bar) => readBar(bar, meter));
    const repeats = Number(/\| x(\d+)/.exec(line)?.[1] ?? 1);
    for (let turn = 0; turn < repeats; turn++) {
      bars.push(...phrase.map((chords): Bar => ({ chords, key: { tonic, mode: 'major' } })));
    }
    [lastSec, lastBeats] = [parseFloat(line), repeats * phrase.flat().length];
  }
  const mode = modeOf(bars);
  if (!mode) return null;
  const isMinorSeventh = ({ chords, key }: Bar): boolean =>
    chords[0]?.root === key.tonic && chords[0].tones.includes(10);
  return {
    bars: bars.map((bar) => ({ ...bar, key: { ...bar.key, mode } })),
    bpm: tempi.sort((a, b) => a - b)[tempi.length >> 1],
    isCompound: meter.endsWith('/8'),
    isBluesy: bars.filter(isMinorSeventh).length > bars.length / 5,
  };
}

/** Reads each song of the McGill Billboard chord charts under `folder` once. */
export function readCharts(folder: string): Sheet[] {
  const textByTitle = new Map(
    readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter((path) => path.endsWith('salami_chords.txt'))
      .sort()
      .map((path) => readFileSync(join(folder, path), 'utf8'))
      .map((text) => [text.split('\n', 2).join(), text]),
  );
  return [...textByTitle.values()].flatMap((text) => readChart(text) ?? []);
}
