import { timingOf } from './channels';
import { addPower, autocorrelate, transformSeries } from './series';

/** About 24 s, so that an error of 0.01 BPM adds up to a visible share of a frame. */
export const LONG_WINDOW_FRAMES = 2048;
const TREND_RADIUS = 20;

export interface LongCorrelation {
  addWindow(frames: Float32Array[], freshFrames: number): void;
  finish(): Float32Array;
}

/** The onsets' autocorrelation at long lags, pooled over the whole audio. */
export function createLongCorrelation(): LongCorrelation {
  const power = new Float32Array(LONG_WINDOW_FRAMES);
  return {
    addWindow(frames, freshFrames) {
      const pulse = timingOf(frames);
      transformSeries(pulse, TREND_RADIUS, 2 * LONG_WINDOW_FRAMES);
      addPower(power, freshFrames / pulse.length);
    },
    finish: () => autocorrelate(power),
  };
}
