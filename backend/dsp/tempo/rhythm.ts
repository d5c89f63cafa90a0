import { type Detector, SAMPLE_RATE } from '../detector';
import { createFrames, FRAME_LAYOUT } from './frames';
import { createPeriodicityMeter, type Periodicity, WINDOW_FRAMES } from './periodicity';
import { createLongCorrelation, LONG_WINDOW_FRAMES } from './longCorrelation';
import { createWindows } from './windows';

/** All that is measured before a tempo is chosen. */
export interface Rhythm {
  channels: Periodicity[];
  /** The onsets' autocorrelation over lags of up to 24 s. */
  longCorrelation: Float32Array;
  /** The length, less any silence at its ends that is too long to be a rest. */
  seconds: number;
}

/** −80 dB: dither stays under it. */
const SILENCE = 1e-4;
const LONGEST_OPENING_REST_SEC = 1;
const LONGEST_CLOSING_REST_SEC = 2;

const isAudible = (sample: number): boolean => Math.abs(sample) > SILENCE;

/** Answers null when there was next to nothing to hear. */
export function createRhythmMeter(): Detector<Rhythm | null> {
  const periodicity = createPeriodicityMeter();
  const longCorrelation = createLongCorrelation();
  const shortWindows = createWindows(FRAME_LAYOUT.width, WINDOW_FRAMES, periodicity.addWindow);
  const longWindows = createWindows(
    FRAME_LAYOUT.shape,
    LONG_WINDOW_FRAMES,
    longCorrelation.addWindow,
  );
  const frames = createFrames((frame) => {
    shortWindows.add(frame);
    longWindows.add(frame);
  });
  let sampleCount = 0;
  let soundStart = Infinity;
  let soundEnd = 0;

  function push(samples: Float32Array): void {
    const last = samples.findLastIndex(isAudible);
    if (last >= 0) {
      soundStart = Math.min(soundStart, sampleCount + samples.findIndex(isAudible));
      soundEnd = sampleCount + last + 1;
    }
    // Frames start with the sound, so silence before it changes nothing.
    frames.push(samples.subarray(Math.max(0, soundStart - sampleCount)));
    sampleCount += samples.length;
  }

  function cut(): void {
    frames.cut();
    shortWindows.flush();
    longWindows.flush();
  }

  function finish(): Rhythm | null {
    cut();
    const channels = periodicity.finish();
    if (channels.length === 0) return null;
    const start = soundStart > LONGEST_OPENING_REST_SEC * SAMPLE_RATE ? soundStart : 0;
    const end =
      sampleCount - soundEnd > LONGEST_CLOSING_REST_SEC * SAMPLE_RATE ? soundEnd : sampleCount;
    return {
      channels,
      longCorrelation: longCorrelation.finish(),
      seconds: (end - start) / SAMPLE_RATE,
    };
  }

  return { push, cut, finish };
}
