import type { Mode } from '@key-and-tempo/contract';

import type { Chance } from './chance';
import { playClick, playDrums } from './drums';
import { beatsPerBarOf, type Groove, GROOVES, stepsPerBeatOf } from './grooves';
import { playMelody, VOICES } from './melody';
import {
  type Band,
  type Comping,
  GUITARS,
  OVERDRIVEN,
  PADS,
  type Part,
  PIANOS,
  playBass,
  playChords,
  SYNTHS,
} from './parts';
import { drawSheet, type Idiom } from './progressions';
import { type Sheet, transposeBar } from './sheet';

/** Music that is ready to be played, and how much of its sheet the parts let one hear. */
export interface Piece extends Band {
  bpm: number;
  parts: Part[];
  audible: 'chords' | 'key' | 'nothing';
  isSequenced: boolean;
  isLoop?: boolean;
  hasNoBeat?: boolean;
}

const SONG_SEC = 30;
const WHOLE_SONG_SEC = 240;
const MODULATIONS = [1, 1, 2, 2, 2, 3, -3, -2, 4, 5, 7];

const drawMode = (minorShare: number, chance: Chance): Mode =>
  chance.happens(minorShare) ? 'minor' : 'major';

function drawBpm([low, high]: Groove['bpm'], chance: Chance): number {
  const bpm = chance.between(low, high);
  return chance.happens(0.7) ? Math.round(bpm) : bpm;
}

/** Moves the sheet to any key, and now and then to another part way through. */
function inAnyKey(sheet: Sheet, modulationChance: number, chance: Chance): Sheet {
  const shift = chance.below(12);
  const turn = 4 * Math.round((chance.between(0.25, 0.75) * sheet.bars.length) / 4);
  const further = chance.happens(modulationChance) ? chance.pick(MODULATIONS) : 0;
  const bars = sheet.bars.map((bar, index) =>
    transposeBar(bar, shift + (index >= turn ? further : 0)),
  );
  return { ...sheet, bars };
}

/** So many seconds from anywhere in a real song's chart, at about its own tempo. */
function bandFromChart(charts: Sheet[], chance: Chance, seconds = SONG_SEC): Band {
  const mode = drawMode(0.3, chance);
  const chart = chance.pick(charts.filter(({ bars }) => bars[0].key.mode === mode));
  const bpm = (chart.bpm ?? 120) * chance.between(0.92, 1.08);
  const beatsPerBar = chart.bars[chart.bars.length >> 1].chords.length;
  const misfit = (groove: Groove): number =>
    1000 * Math.abs(beatsPerBarOf(groove) - beatsPerBar) +
    (chart.isCompound && stepsPerBeatOf(groove) !== 3 ? 100 : 0) +
    Math.max(0, groove.bpm[0] - bpm, bpm - groove.bpm[1]);
  const least = Math.min(...GROOVES.map(misfit));
  const groove = chance.pick(GROOVES.filter((other) => misfit(other) === least));
  const barCount = Math.ceil((seconds * bpm) / 60 / beatsPerBar);
  const first = chance.below(Math.max(1, chart.bars.length - barCount));
  const excerpt = { ...chart, bpm, bars: chart.bars.slice(first, first + barCount) };
  return { sheet: inAnyKey(excerpt, 0.08, chance), groove, chance };
}

function bandFromStock(idiom: Idiom, groove: Groove, chance: Chance, bpmRange = groove.bpm): Band {
  const bpm = drawBpm(bpmRange, chance);
  const beatsPerBar = beatsPerBarOf(groove);
  const minorShare = { loop: 0.6, riff: 0.7, song: 0.5, jazz: 0.3, blues: 0.25 }[idiom];
  const order = {
    idiom,
    mode: drawMode(minorShare, chance),
    beatsPerBar,
    barCount: Math.ceil((SONG_SEC * bpm) / 60 / beatsPerBar),
    stretch: chance.pick(
      bpm < 85 ? [0.5, 1, 1] : bpm < 135 ? [0.5, 1, 1, 1, 1, 1, 1, 2] : [1, 1, 1, 2],
    ),
  };
  return { sheet: inAnyKey({ ...drawSheet(order, chance), bpm }, 0.1, chance), groove, chance };
}

function drawBand(charts: Sheet[], chance: Chance): [Band, Idiom] {
  if (charts.length > 0 && chance.happens(0.55)) return [bandFromChart(charts, chance), 'song'];
  const idiom = chance.pick<Idiom>([
    'loop',
    'loop',
    'riff',
    'riff',
    'song',
    'song',
    'jazz',
    'blues',
  ]);
  return [bandFromStock(idiom, chance.pick(GROOVES), chance), idiom];
}

function accompany(band: Band, comping: Comping, isAlone = false): Part {
  const programs = {
    pad: PADS,
    power: OVERDRIVEN,
    strum: GUITARS,
    boogie: [...GUITARS, ...OVERDRIVEN, 0],
    stride: [...PIANOS, ...GUITARS, 21],
  }[comping as string] ?? [...PIANOS, ...GUITARS, ...SYNTHS.filter(() => band.chance.happens(0.4))];
  return playChords(band, comping, band.chance.pick(programs), isAlone);
}

function sing(band: Band, widestVibrato = 0.6): Part {
  const { chance } = band;
  const center = 57 + chance.below(18);
  return chance.happens(0.7)
    ? playMelody(band, chance.pick(VOICES), center, chance.between(0.1, widestVibrato))
    : playMelody(band, chance.pick([...SYNTHS, ...PIANOS, ...GUITARS, ...OVERDRIVEN]), center + 5);
}

const pieceOf = (band: Band, parts: Part[], isSequenced: boolean): Piece => ({
  ...band,
  bpm: band.sheet.bpm ?? 120,
  parts,
  audible: 'chords',
  isSequenced,
});

function arrange(band: Band, idiom: Idiom): Piece {
  const { chance } = band;
  const compings: Comping[] =
    idiom === 'riff'
      ? ['power', 'power', 'block', 'skank']
      : idiom === 'blues'
        ? ['boogie', 'block', 'strum']
        : [
            'block',
            'block',
            'block',
            'strum',
            'strum',
            'strum',
            'picking',
            'picking',
            'pad',
            'skank',
            'power',
            'stride',
          ];
  const parts = [accompany(band, chance.pick(compings))];
  if (chance.happens(0.55))
    parts.push(accompany(band, chance.pick(['pad', 'pad', 'block', 'picking', 'strum'])));
  if (chance.happens(0.92)) parts.push(playBass(band));
  if (chance.happens(0.88)) parts.push(playDrums(band));
  if (chance.happens(0.85)) parts.push(sing(band));
  if (chance.happens(0.2)) parts.push(sing(band));
  return pieceOf(band, parts, chance.happens(0.5));
}

const composeSong = (charts: Sheet[], chance: Chance): Piece =>
  arrange(...drawBand(charts, chance));

/** Longer than any window of the networks, so it serves only to measure them. */
export const composeWholeSong = (charts: Sheet[], chance: Chance): Piece =>
  arrange(bandFromChart(charts, chance, WHOLE_SONG_SEC), 'song');

/** One guitar or piano, often slow or in three, where the chords' pace must tell the tempo. */
function composeSolo(charts: Sheet[], chance: Chance): Piece {
  const inMeter = (beats: number): Groove =>
    chance.pick(GROOVES.filter((groove) => beatsPerBarOf(groove) === beats));
  const kind = chance.pick(['ballad', 'ballad', 'waltz', 'other', 'other', 'other']);
  const band =
    kind === 'ballad'
      ? bandFromStock('song', inMeter(4), chance, [56, 82])
      : kind === 'waltz'
        ? bandFromStock('song', inMeter(3), chance)
        : drawBand(charts, chance)[0];
  const comping =
    kind === 'waltz' && chance.happens(0.6)
      ? 'stride'
      : chance.pick<Comping>(['strum', 'strum', 'picking', 'picking', 'block']);
  const program = chance.pick(comping === 'strum' ? GUITARS : [...GUITARS, ...PIANOS]);
  const parts = [playChords(band, comping, program, true)];
  if (chance.happens(0.45))
    parts.push(chance.happens(0.5) ? sing(band) : playMelody(band, program, 72));
  return pieceOf(band, parts, chance.happens(0.3));
}

function composeVoice(_: Sheet[], chance: Chance): Piece {
  const band = bandFromStock('song', chance.pick(GROOVES), chance, [60, 110]);
  return { ...pieceOf(band, [sing(band, 0.85)], false), audible: 'key' };
}

function bandForLoop(chance: Chance): Band {
  const groove = chance.pick(
    GROOVES.filter((other) => beatsPerBarOf(other) === 4 && other.bpm[0] > 60),
  );
  const bpm = Math.round(drawBpm(groove.bpm, chance));
  const barCount = chance.pick(
    [2, 4, 4, 4, 8, 8].filter((bars) => bars * 240 >= 5 * bpm && bars * 240 < 29 * bpm),
  );
  const order = {
    idiom: chance.pick<Idiom>(['loop', 'loop', 'loop', 'riff']),
    mode: drawMode(0.68, chance),
    beatsPerBar: 4,
    barCount,
    stretch: chance.pick([Math.min(2, barCount / 4), barCount > 2 ? 1 : 0.5]),
  };
  return { sheet: inAnyKey({ ...drawSheet(order, chance), bpm }, 0, chance), groove, chance };
}

/** A producer's loop: often a single bass, lead or chord part. */
function composeLoop(_: Sheet[], chance: Chance): Piece {
  const band = bandForLoop(chance);
  const lineup = chance.pick([
    'c',
    'c',
    'c',
    'c',
    'b',
    'b',
    'm',
    'm',
    'cm',
    'cm',
    'cb',
    'cbm',
    'bm',
  ]);
  const parts: Part[] = [];
  if (lineup.includes('c'))
    parts.push(
      accompany(
        band,
        chance.pick(['pad', 'block', 'block', 'picking', 'picking', 'strum', 'skank', 'power']),
        true,
      ),
    );
  if (lineup.includes('b')) parts.push(playBass(band));
  if (lineup.includes('m'))
    parts.push(
      chance.happens(0.3)
        ? sing(band)
        : playMelody(band, chance.pick([...SYNTHS, ...PIANOS]), 50 + chance.below(30)),
    );
  if (chance.happens(0.2)) parts.push(playDrums(band));
  return {
    ...pieceOf(band, parts, true),
    audible: lineup.includes('c') ? 'chords' : 'key',
    isLoop: true,
  };
}

function composeDrums(_: Sheet[], chance: Chance): Piece {
  if (chance.happens(0.15)) {
    const band = bandFromStock('loop', GROOVES[0], chance, [52, 215]);
    return { ...pieceOf(band, [playClick(band)], true), audible: 'nothing' };
  }
  const band = bandForLoop(chance);
  return { ...pieceOf(band, [playDrums(band)], true), audible: 'nothing', isLoop: true };
}

/** One chord that is struck once and held. */
function composeChord(_: Sheet[], chance: Chance): Piece {
  const mode = drawMode(0.5, chance);
  const chord = { root: 0, tones: [0, mode === 'major' ? 4 : 3, 7], bass: 0 };
  const bars = [{ chords: [chord], key: { tonic: 0, mode } }];
  const sheet = inAnyKey({ bars, bpm: 60 / chance.between(5, 32) }, 0, chance);
  const band = { sheet, groove: GROOVES[0], chance };
  const parts = [playChords(band, 'pad', chance.pick([...PADS, 79, 79, 0, 25]), true)];
  return { ...pieceOf(band, parts, true), hasNoBeat: true };
}

export const COMPOSERS = {
  song: composeSong,
  solo: composeSolo,
  voice: composeVoice,
  loop: composeLoop,
  drums: composeDrums,
  chord: composeChord,
};
