import {
  LOWEST_NOTE,
  NOTE_COUNT,
  PITCH_BINS,
  type Rows,
  SAMPLE_RATE,
  STEP_HOP,
  STEPS_PER_FRAME,
} from './grid';
import { createSpectrogram, type Spectrogram } from './spectrogram';

// Notes can be named only once the tuning is known, so each frame's spectral peaks wait in a row
// of fine bins. A row starts a semitone under the lowest note and ends one over the highest.
export const FINE_PER_SEMITONE = 5;
export const FINE_BINS = FINE_PER_SEMITONE * (NOTE_COUNT + 2);
export const FINE_START_NOTE = LOWEST_NOTE - 1;

const FRAME_SIZE = 2 * STEP_HOP * STEPS_PER_FRAME;
const HZ_PER_BIN = SAMPLE_RATE / FRAME_SIZE;
const binOfNote = (note: number): number => (440 * 2 ** ((note - 69) / 12)) / HZ_PER_BIN;
const FIRST_BIN = Math.ceil(binOfNote(FINE_START_NOTE)) + 1;
const END_BIN = Math.floor(binOfNote(LOWEST_NOTE + NOTE_COUNT));

/** A peak is placed to a sixteenth of a bin, so that its pitch can be looked up. */
const PLACES_PER_BIN = 16;
const NOTE_AT_PLACE = Float32Array.from(
  { length: (END_BIN + 1) * PLACES_PER_BIN },
  (_, place) => 69 + 12 * Math.log2((Math.max(1, place) * HZ_PER_BIN) / PLACES_PER_BIN / 440),
);

/** The floor under a peak is the mean of this many bins on either side. */
const FLOOR_REACH = 20;
const CLEAR_PROMINENCE = 2;

const magnitudes = new Float32Array(END_BIN + FLOOR_REACH + 1);
const runningSums = new Float64Array(magnitudes.length + 1);
const peakBins = new Uint16Array(END_BIN);

/** Fills the three arrays above, and returns the number of peaks. */
function locatePeaks(spectrum: Float32Array): number {
  for (let bin = 1, sum = 0; bin < magnitudes.length; bin++) {
    const real = spectrum[2 * bin];
    const imaginary = spectrum[2 * bin + 1];
    sum += magnitudes[bin] = Math.sqrt(real * real + imaginary * imaginary);
    runningSums[bin + 1] = sum;
  }
  let count = 0;
  for (let bin = FIRST_BIN; bin < END_BIN; bin++) {
    peakBins[count] = bin;
    // Counted without branches, which the processor could not predict here.
    count += +(magnitudes[bin] > magnitudes[bin - 1]) & +(magnitudes[bin] >= magnitudes[bin + 1]);
  }
  return count;
}

/** Hears of a peak that stands clear of the spectrum around it, by its MIDI note with a fraction. */
type ClearPeakListener = (note: number, weight: number) => void;

function placePeaks(count: number, powers: Float32Array, onClearPeak: ClearPeakListener): void {
  for (let peak = 0; peak < count; peak++) {
    const bin = peakBins[peak];
    const below = magnitudes[bin - 1];
    const height = magnitudes[bin];
    const above = magnitudes[bin + 1];
    // Exact for a steady sine under a Hann window.
    const offset = (2 * (above - below)) / (below + 2 * height + above);
    const note = NOTE_AT_PLACE[((bin + offset) * PLACES_PER_BIN + 0.5) | 0];
    const fine = (note - FINE_START_NOTE) * FINE_PER_SEMITONE;
    const lower = fine | 0;
    const power = below * below + height * height + above * above;
    powers[lower] += power * (lower + 1 - fine);
    powers[lower + 1] += power * (fine - lower);

    if (bin <= FLOOR_REACH) continue;
    const around = runningSums[bin + FLOOR_REACH + 1] - runningSums[bin - FLOOR_REACH];
    const prominence = (height * (2 * FLOOR_REACH + 1)) / around;
    if (prominence > CLEAR_PROMINENCE) {
      onClearPeak(note, Math.sqrt(height) * (prominence - CLEAR_PROMINENCE));
    }
  }
}

/** Adds a row of fine bins to `frames` for each frame. */
export function createPartialMeter(frames: Rows, onClearPeak: ClearPeakListener): Spectrogram {
  return createSpectrogram(FRAME_SIZE, FRAME_SIZE / 2, (spectrum) =>
    placePeaks(locatePeaks(spectrum), frames.add(), onClearPeak),
  );
}

/** `PITCH_BINS` amplitudes a frame, times `gain`, with the tuning taken out. */
export function toPitches(frames: Rows, tuningSemitones: number, gain: number): Float32Array {
  const reach = FINE_PER_SEMITONE / 2;
  const centers = Float32Array.from(
    { length: PITCH_BINS },
    (_, bin) => FINE_PER_SEMITONE * (LOWEST_NOTE - FINE_START_NOTE + tuningSemitones + bin / 2),
  );
  const pitches = new Float32Array(frames.count() * PITCH_BINS);
  for (let frame = 0; frame < frames.count(); frame++) {
    const powers = frames.at(frame);
    for (let bin = 0; bin < PITCH_BINS; bin++) {
      const center = centers[bin];
      let power = 0;
      for (let fine = Math.ceil(center - reach); fine < center + reach; fine++) {
        power += powers[fine] * (1 - Math.abs(fine - center) / reach);
      }
      pitches[frame * PITCH_BINS + bin] = gain * Math.sqrt(Math.max(0, power));
    }
  }
  return pitches;
}
