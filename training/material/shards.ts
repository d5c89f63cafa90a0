import { join } from 'node:path';

import { SAMPLE_RATE } from '../../backend/dsp/frames';
import type { Clip } from '../../bench/corpus';
import { type Chance, createChance } from './chance';
import { type Example, writeShard } from './example';
import { drawNonMusic } from './nonMusic';
import { perform } from './perform';
import { COMPOSERS } from './pieces';
import { examplesOfClip } from './recordings';
import { type Rooms, throughAnyRoom, withReverb } from './rooms';
import type { Sheet } from './sheet';

interface Sources {
  clips: Clip[];
  rooms: Rooms;
  charts: Sheet[];
  soundFonts: string[];
}

type Kind = keyof typeof COMPOSERS | 'non-music' | 'clips';

/** A batch of examples that one process makes. Its name seeds it. */
interface Shard {
  kind: Kind;
  index: number;
  size: number;
}

const SIZE = 50;
const SHARDS_BY_KIND = {
  song: 50,
  solo: 20,
  voice: 3,
  loop: 40,
  drums: 8,
  chord: 2,
  'non-music': 8,
};

/** A tiny plan has two examples of each kind, which only shows that a fit runs. */
export function planShards(clipCount: number, isTiny: boolean): Shard[] {
  return Object.entries({ clips: Math.ceil(clipCount / SIZE), ...SHARDS_BY_KIND }).flatMap(
    ([kind, count]) =>
      Array.from({ length: isTiny ? Math.min(1, count) : count }, (_, index) => ({
        kind: kind as Kind,
        index,
        size: isTiny ? 2 : SIZE,
      })),
  );
}

function inSomePlace(
  samples: Float32Array,
  roomChance: number,
  rooms: Rooms,
  chance: Chance,
): Float32Array {
  if (chance.happens(roomChance)) return throughAnyRoom(samples, rooms, chance);
  return chance.happens(0.6) ? withReverb(samples, chance) : samples;
}

function* examplesOf(
  { kind, index, size }: Shard,
  sources: Sources,
  path: string,
): Generator<Example> {
  const { clips, rooms, charts, soundFonts } = sources;
  const chance = createChance(`${kind} ${index}`);
  if (kind === 'clips') {
    for (const clip of clips.slice(index * size, (index + 1) * size))
      yield* examplesOfClip(clip, rooms, chance);
  } else if (kind === 'non-music') {
    for (let count = 0; count < size; count++) {
      const samples = inSomePlace(drawNonMusic(chance), 0.4, rooms, chance);
      const chords = [
        { startSec: 0, endSec: samples.length / SAMPLE_RATE, root: null, quality: null },
      ];
      yield {
        source: kind,
        fold: 0,
        samples,
        labels: { chords, beats: [], bpm: 0, isPitched: false },
      };
    }
  } else {
    const pieces = Array.from({ length: size }, () => COMPOSERS[kind](charts, chance));
    for (const { samples, labels } of perform(
      pieces,
      soundFonts[index % soundFonts.length],
      path,
    )) {
      const roomChance = labels.isLoop ? 0.05 : 0.35;
      yield {
        source: kind,
        fold: 0,
        samples: inSomePlace(samples, roomChance, rooms, chance),
        labels,
      };
    }
  }
}

export function makeShard(shard: Shard, sources: Sources, folder: string): void {
  const path = join(folder, `${shard.kind}-${shard.index}`);
  writeShard(path, examplesOf(shard, sources, path));
}
