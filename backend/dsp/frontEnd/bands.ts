import { BAND_COUNT, type Rows, STEP_HOP } from './grid';
import { createSpectrogram, type Spectrogram } from './spectrogram';

const FRAME_SIZE = 2 * STEP_HOP;
/** Up to about 470 Hz each band is one bin of the FFT. From there they widen by equal ratios. */
const NARROW_BANDS = 21;
/** Resamplers and codecs differ above 5.2 kHz. */
const TOP_BIN = 242;

const EDGES = Int32Array.from({ length: BAND_COUNT + 1 }, (_, band) => {
  const climbed = (band - NARROW_BANDS) / (BAND_COUNT - NARROW_BANDS);
  const first = NARROW_BANDS + 1;
  return climbed <= 0 ? band + 1 : Math.round(first * (TOP_BIN / first) ** climbed);
});

function measureBands(spectrum: Float32Array, bands: Float32Array): void {
  for (let band = 0; band < BAND_COUNT; band++) {
    let power = 0;
    for (let at = 2 * EDGES[band], end = 2 * EDGES[band + 1]; at < end; at++) {
      power += spectrum[at] * spectrum[at];
    }
    bands[band] = Math.sqrt(power);
  }
}

/** Adds a row of band amplitudes to `steps` for each step. */
export function createBandMeter(steps: Rows): Spectrogram {
  return createSpectrogram(FRAME_SIZE, STEP_HOP, (spectrum) => measureBands(spectrum, steps.add()));
}
