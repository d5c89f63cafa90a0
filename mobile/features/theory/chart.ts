import type { ChordSpan, Key, KeySpan, Timeline } from '@key-and-tempo/contract';

import { type Bar, lastAtOrBefore, songBars } from './bars';
import { capoName, fittingCapo, shapesName, transposeKey } from './capo';
import { type Chord, nameChord } from './chords';
import { isSameKey, keyName, pitchClass } from './keys';

/** What was heard and what the user has set, as an analysis holds them. */
interface ChartSettings {
  keyTonic: number | null;
  keyMode: Key['mode'] | null;
  keyOverride: Key | null;
  bpm: number | null;
  bpmOverride: number | null;
  transposeSemitones: number;
  capoFret: number | null;
}

/** A chord from its start to the next one's. */
export interface ChordChange {
  startSec: number;
  /** As it is fingered. Null where no chord sounds. */
  chord: Chord | null;
  /** The key that spells it. */
  shapeKey: Key | null;
}

export interface BarChord {
  chord: Chord | null;
  /** Beats from the barline. A whole number unless the chord is shorter than a beat. */
  beat: number;
  /** It rings on from the bar before. */
  isHeld: boolean;
}

export interface ChartBar extends Bar {
  chords: BarChord[];
  /** The key that the song moves to here, after transposing. */
  newKey: Key | null;
}

export interface Chart {
  /** False without a steady beat, when each "bar" is one chord. */
  hasBars: boolean;
  bars: ChartBar[];
  changes: ChordChange[];
  /** The song's key after transposing. */
  key: Key | null;
  /** The key that its chords are written in, which a capo lowers. */
  shapeKey: Key | null;
  /** 0 without one. */
  capoFret: number;
  /** How the chart differs from the recording: "Capo 3 · D shapes". */
  setting: string | null;
}

export function hasChords(timeline: Timeline): boolean {
  return timeline.chords.some(({ root }) => root !== null);
}

/**
 * The keys that the song passes through. A correction stands in for the detected key, unless it
 * only picks another of the song's keys as the main one.
 */
export function songKeys({ keys }: Timeline, settings: ChartSettings): KeySpan[] {
  const { keyTonic, keyMode, keyOverride } = settings;
  if (keys.length < 2) {
    const key = keyOverride ?? detectedKey(settings);
    return key ? [{ ...key, startSec: 0, endSec: Infinity }] : [];
  }
  if (!keyOverride || keys.some((span) => isSameKey(span, keyOverride))) return keys;
  return keys.map((span) =>
    span.tonic === keyTonic && span.mode === keyMode ? { ...span, ...keyOverride } : span,
  );
}

export function detectedKey(found: Pick<ChartSettings, 'keyTonic' | 'keyMode'>): Key | null {
  const { keyTonic, keyMode } = found;
  return keyTonic === null || keyMode === null ? null : { tonic: keyTonic, mode: keyMode };
}

/** The song as a player reads it: in bars, transposed, and in the shapes of the chosen capo. */
export function buildChart(timeline: Timeline, settings: ChartSettings): Chart {
  const { bpm, bpmOverride } = settings;
  const heard = settings.keyOverride ?? detectedKey(settings);
  const semitones = heard ? settings.transposeSemitones : 0;
  const key = heard && transposeKey(heard, semitones);
  const capo = key && fittingCapo(key, settings.capoFret);
  const shapeKey = key && transposeKey(key, -(capo ?? 0));

  const keys = songKeys(timeline, settings);
  const changes = nameChanges(timeline.chords, keys, semitones - (capo ?? 0));
  const bars = songBars(timeline, bpm && bpmOverride ? bpmOverride / bpm : 1);
  const filled = fillBars(bars, changes);
  const barStarts = bars.map(({ startSec }) => startSec);
  for (const span of keys.slice(1)) {
    const bar = filled[Math.round(positionIn(barStarts, span.startSec))];
    if (bar) bar.newKey = transposeKey(span, semitones);
  }

  const parts = [
    key && semitones !== 0 && `In ${keyName(key)}`,
    shapeKey && capo !== null && `${capoName(capo)} · ${shapesName(shapeKey)}`,
  ];
  return {
    hasBars: bars.some(({ number }) => number !== null),
    bars: withoutIdlePickup(withoutSilentEnds(filled)),
    changes,
    key,
    shapeKey,
    capoFret: capo ?? 0,
    setting: parts.filter(Boolean).join(' · ') || null,
  };
}

function nameChanges(spans: ChordSpan[], keys: KeySpan[], shift: number): ChordChange[] {
  const keyStarts = keys.map(({ startSec }) => startSec);
  const shapeKeys = keys.map((key) => transposeKey(key, shift));
  // A song has few different chords, and spelling one is slow.
  const named = new Map<string, Chord>();
  const changes: ChordChange[] = [];
  for (const { startSec, endSec, root, quality } of spans) {
    const keyIndex = Math.max(lastAtOrBefore(keyStarts, (startSec + endSec) / 2), 0);
    const shapeKey = shapeKeys[keyIndex] ?? null;
    const id = `${keyIndex} ${root} ${quality}`;
    if (root !== null && quality !== null && !named.has(id)) {
      named.set(id, nameChord({ root: pitchClass(root + shift), quality }, shapeKey));
    }
    const chord = named.get(id) ?? null;
    if (chord !== changes.at(-1)?.chord) changes.push({ startSec, chord, shapeKey });
  }
  return changes;
}

/** Where a time falls among rising marks: 2.5 is halfway from the third to the fourth. */
function positionIn(marks: number[], sec: number): number {
  const index = Math.max(lastAtOrBefore(marks, sec), 0);
  if (index >= marks.length - 1) return index;
  return index + Math.max(sec - marks[index], 0) / (marks[index + 1] - marks[index]);
}

/** Writes each chord on its nearest beat. One that would share that beat keeps its exact place. */
function fillBars(bars: Bar[], changes: ChordChange[]): ChartBar[] {
  const slotsOf = (bar: Bar): number[] => (bar.beats.length > 0 ? bar.beats : [bar.startSec]);
  const slots = [...bars.flatMap(slotsOf), bars.at(-1)?.endSec ?? 0];
  const freeStarts = new Set(bars.flatMap((bar) => (bar.number === null ? bar.startSec : [])));
  const exact = changes.map(({ startSec }) => positionIn(slots, startSec));
  const places = exact.map((place, index) => {
    const nearest = Math.round(place);
    const isShared = [exact[index - 1], exact[index + 1]].some(
      (other) =>
        Math.round(other) === nearest && Math.abs(other - nearest) < Math.abs(place - nearest),
    );
    return isShared && !freeStarts.has(slots[Math.floor(place)]) ? place : nearest;
  });

  let firstSlot = 0;
  return bars.map((bar) => {
    const start = firstSlot;
    firstSlot += slotsOf(bar).length;
    const first = Math.max(lastAtOrBefore(places, start), 0);
    const chords: BarChord[] = [];
    for (let index = first; places[index] < firstSlot; index++) {
      const beat = places[index] - start;
      chords.push({ chord: changes[index].chord, beat: Math.max(beat, 0), isHeld: beat < 0 });
    }
    return { ...bar, chords, newKey: null };
  });
}

/** Silence before and after the music needs no place in the chart. Counted bars keep theirs. */
function withoutSilentEnds(bars: ChartBar[]): ChartBar[] {
  const isKept = (bar: ChartBar): boolean => !!bar.number || bar.chords.some(({ chord }) => chord);
  return bars.slice(Math.max(bars.findIndex(isKept), 0), bars.findLastIndex(isKept) + 1);
}

/** One beat of the first bar's own chord says nothing, and would take a whole row. */
function withoutIdlePickup(bars: ChartBar[]): ChartBar[] {
  const [pickup, first, ...rest] = bars;
  const isIdle = pickup?.number === 0 && pickup.beats.length === 1 && pickup.chords.length === 1;
  if (!isIdle || !first?.chords[0].isHeld) return bars;
  return [
    { ...first, chords: first.chords.map((chord) => ({ ...chord, isHeld: false })) },
    ...rest,
  ];
}
