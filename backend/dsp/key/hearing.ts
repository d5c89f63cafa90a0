import type { Detector } from '../detector';
import { type Chromagram, foldChromagram } from './chromagram';
import { measureClaritySigns } from './clarity';
import { echoCancellingGains } from './echoes';
import { createPeakCollector, type PeakFrame, type Peaks } from './peaks';
import { estimateTuning } from './tuning';

/** Frames 35 dB under the loud ones hold the hiss and hum of a pause, and no music. */
const MIN_SHARE_OF_LOUD_POWER = 3e-4;
/** The loudest 3 s do not set the level, since they may be a knock on the microphone. */
const LOUDEST_FRAMES = 16;

/** All that is known about a recording before any fitted number is applied. */
export interface Hearing {
  chromagram: Chromagram;
  claritySigns: number[];
  tuningSemitones: number;
}

function withoutPauses(frames: PeakFrame[]): PeakFrame[] {
  const powers = Float64Array.from(frames, ({ power }) => power).sort();
  const loudPower = powers[Math.max(0, powers.length - 1 - LOUDEST_FRAMES)];
  return frames.filter(({ power }) => power > MIN_SHARE_OF_LOUD_POWER * loudPower);
}

function hear(peaks: Peaks): Hearing {
  const frames = withoutPauses(peaks.frames);
  const { semitones, agreement } = estimateTuning(frames);
  const chromagram = foldChromagram(frames, semitones, echoCancellingGains(peaks.logSpectrum));
  const claritySigns = measureClaritySigns(frames, agreement, chromagram);
  return { chromagram, claritySigns, tuningSemitones: semitones };
}

export function createListener(): Detector<Hearing> {
  const collector = createPeakCollector();
  return { ...collector, finish: () => hear(collector.finish()) };
}
