import type { Detector } from '../detector';
import { type Chromagram, foldChromagram } from './chromagram';
import { measureClaritySigns } from './clarity';
import { undoEchoes } from './echoes';
import { measureNotes } from './notes';
import { withoutPauses } from './pauses';
import { createPeakCollector, type Peaks } from './peaks';
import { estimateTuning } from './tuning';

/** All that is known about a recording before any fitted number is applied. */
export interface Hearing {
  notes: Float32Array;
  chromagram: Chromagram;
  claritySigns: number[];
  tuningSemitones: number;
}

function hear(peaks: Peaks): Hearing {
  const frames = withoutPauses(peaks.frames);
  undoEchoes({ ...peaks, frames });
  const { semitones, agreement } = estimateTuning(frames);
  const notes = measureNotes(frames, semitones);
  const chromagram = foldChromagram(notes);
  const claritySigns = measureClaritySigns(frames, agreement, chromagram);
  return { notes, chromagram, claritySigns, tuningSemitones: semitones };
}

export function createListener(): Detector<Hearing> {
  const collector = createPeakCollector();
  return { ...collector, finish: () => hear(collector.finish()) };
}
