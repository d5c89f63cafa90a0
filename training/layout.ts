import {
  BAND_COUNT,
  FRAMES_PER_SEC,
  PITCH_BINS,
  STEP_WIDTH,
  STEPS_PER_SEC,
} from '../backend/dsp/frontEnd/grid';
import { TRIAD_OF_QUALITY } from '../backend/dsp/harmony/classes';
import { HARMONY_WINDOWS } from '../backend/dsp/harmony/hearing';
import { RHYTHM_WINDOWS, TEMPI } from '../backend/dsp/rhythm/hearing';

/** What the Python side must know of the analyzer. It becomes `Layout` in fitting/material.py. */
export const LAYOUT = {
  steps_per_sec: STEPS_PER_SEC,
  frames_per_sec: FRAMES_PER_SEC,
  band_count: BAND_COUNT,
  step_width: STEP_WIDTH,
  pitch_bins: PITCH_BINS,
  triad_of_quality: TRIAD_OF_QUALITY,
  tempi: TEMPI,
  window_steps: RHYTHM_WINDOWS.size,
  window_frames: HARMONY_WINDOWS.size,
  step_multiple: RHYTHM_WINDOWS.multiple,
};
