import { z } from 'zod';

import { keySchema, MAX_BPM, pitchClassSchema } from './analysis';
import { MAX_ANALYZED_SEC } from './audioFile';

export const CHORD_QUALITIES = ['maj', 'min', '7', 'maj7', 'min7', 'dim'] as const;

export const MAX_BEATS = (MAX_ANALYZED_SEC / 60) * MAX_BPM;
const MAX_BEATS_PER_BAR = 16;
export const MAX_CHORDS = 6000;
export const MAX_KEYS = 200;
export const MAX_WAVEFORM_LEVELS = 1000;

/** Encoders pad the end, so the longest audio runs a little past its limit. */
const secondsSchema = z
  .number()
  .min(0)
  .max(MAX_ANALYZED_SEC + 1);
const spanShape = { startSec: secondsSchema, endSec: secondsSchema };

const beatSchema = z.object({ sec: secondsSchema, inBar: z.int().min(1).max(MAX_BEATS_PER_BAR) });
const chordSpanSchema = z.object({
  ...spanShape,
  root: pitchClassSchema.nullable(),
  quality: z.enum(CHORD_QUALITIES).nullable(),
});
const keySpanSchema = z.object({ ...spanShape, ...keySchema.shape });

/** The song in time. Seconds count from the start of the file, pauses included. */
export const timelineSchema = z.object({
  beats: z.array(beatSchema).max(MAX_BEATS),
  chords: z.array(chordSpanSchema).max(MAX_CHORDS),
  keys: z.array(keySpanSchema).max(MAX_KEYS),
  waveform: z.array(z.number().min(0).max(1)).max(MAX_WAVEFORM_LEVELS),
});

export type ChordQuality = (typeof CHORD_QUALITIES)[number];
export type Beat = z.infer<typeof beatSchema>;
export type ChordSpan = z.infer<typeof chordSpanSchema>;
export type KeySpan = z.infer<typeof keySpanSchema>;
export type Timeline = z.infer<typeof timelineSchema>;
