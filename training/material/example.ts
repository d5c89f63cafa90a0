import { closeSync, openSync, writeFileSync, writeSync } from 'node:fs';

import type { Mode } from '@key-and-tempo/contract';

import { chordClassOf } from '../../backend/dsp/harmony/classes';
import type { LabeledBeat, LabeledChord } from '../../bench/corpus';
import { framesOf } from './sound';

/** What is known of some audio. A missing field is unknown, and teaches nothing. */
export interface Labels {
  /** The mode is null where only the tonic is to be trusted. */
  keys?: { startSec: number; tonic: number; mode: Mode | null }[];
  chords?: LabeledChord[];
  /** Whether the chords come from a lead sheet, whose sevenths the player did not keep to. */
  hasLooseSevenths?: boolean;
  beats?: LabeledBeat[];
  /** 0 means that there is no steady beat. */
  bpm?: number;
  isPitched?: boolean;
  /** Whether it is a few whole bars, made to be repeated. */
  isLoop?: boolean;
}

export interface Example {
  /** The fit draws from each source by its own share. */
  source: string;
  /** The fold of the clip that it was made from, or 0 for none. */
  fold: number;
  samples: Float32Array;
  labels: Labels;
}

/** Writes the examples' frames to `path`.f32, and their labels and places to `path`.json. */
export function writeShard(path: string, examples: Iterable<Example>): void {
  const file = openSync(`${path}.f32`, 'w');
  const index: object[] = [];
  let written = 0;
  function append(values: Float32Array): [start: number, end: number] {
    writeSync(file, values);
    return [written, (written += values.length)];
  }
  for (const { source, fold, samples, labels } of examples) {
    const { seconds, steps, pitches } = framesOf(samples);
    const chords = labels.chords?.map((chord) => [
      chord.startSec,
      chord.endSec,
      chordClassOf(chord),
    ]);
    index.push({
      source,
      fold,
      seconds,
      ...labels,
      chords,
      steps: append(steps),
      pitches: append(pitches),
    });
  }
  closeSync(file);
  writeFileSync(`${path}.json`, JSON.stringify(index));
}
