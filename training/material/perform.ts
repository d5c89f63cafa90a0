import { execFileSync } from 'node:child_process';
import { rmSync, writeFileSync } from 'node:fs';

import { type MidiEvent, writeMidi } from 'midi-file';

import { SAMPLE_RATE } from '../../backend/dsp/frames';
import type { LabeledChord } from '../../bench/corpus';
import { qualityOf } from '../../bench/harte';
import type { Labels } from './example';
import { stepsPerBeatOf } from './grooves';
import type { Part } from './parts';
import type { Piece } from './pieces';
import { decode } from './sound';

/** Turns a position in beats into seconds from the start of the piece. */
type Clock = (beat: number) => number;
type Untimed<Event> = Event extends { channel: number } | { type: 'endOfTrack' }
  ? Omit<Event, 'deltaTime'>
  : never;
type TimedEvent = Untimed<MidiEvent> & { sec: number };

const DRUM_CHANNEL = 9;
const [VOLUME, ALL_SOUND_OFF] = [7, 120];
const BEND_PER_SEMITONE = 4096;
const BEND_EVERY_SEC = 0.015;
/** Room after each piece for its last notes to ring. */
const TAIL_SEC = 2;
/** At 120 BPM, which a MIDI file assumes, a tick is then a millisecond. */
const TICKS_PER_BEAT = 500;

const beatCountOf = ({ sheet }: Piece): number => sheet.bars.flatMap(({ chords }) => chords).length;

/** Players drift in tempo; a sequencer does not. */
function createClock(piece: Piece): Clock {
  const { bpm, isSequenced, chance } = piece;
  const drift = isSequenced ? 0 : chance.between(0.002, 0.015);
  const times = [0];
  for (let beat = 0, pace = 0; beat <= beatCountOf(piece); beat++) {
    pace = 0.9 * pace + chance.between(-drift, drift);
    times.push(times[beat] + (60 / bpm) * (1 + pace));
  }
  return (beat) => {
    const whole = Math.min(Math.floor(beat), times.length - 2);
    return times[whole] + (beat - whole) * (times[whole + 1] - times[whole]);
  };
}

function playPart(part: Part, index: number, piece: Piece, clock: Clock): TimedEvent[] {
  const { chance, isSequenced } = piece;
  const channel = part.isDrums ? DRUM_CHANNEL : index;
  const bend = (sec: number, semitones: number): TimedEvent => ({
    sec,
    channel,
    type: 'pitchBend',
    value: Math.round(BEND_PER_SEMITONE * semitones),
  });
  const detune = part.isDrums
    ? chance.between(-1.9, 1.9)
    : isSequenced
      ? 0
      : chance.between(-0.1, 0.1);
  const events: TimedEvent[] = [
    { sec: 0, channel, type: 'programChange', programNumber: part.program },
    {
      sec: 0,
      channel,
      type: 'controller',
      controllerType: VOLUME,
      value: (part.vibrato ? 90 : 70) + chance.below(38),
    },
    bend(0, detune),
  ];
  const looseness = isSequenced ? 0 : chance.between(0.003, part.vibrato ? 0.04 : 0.015);
  const evenness = chance.pick([0, 0, 0.5, 1]);
  const vibratoHz = chance.between(4.5, 7);
  for (const { at, beats, pitch, force, delaySec = 0 } of part.notes) {
    const sec = Math.max(0, clock(at) + delaySec + chance.between(-looseness, looseness));
    const endSec = Math.max(sec + 0.03, clock(at + beats) - looseness - 0.005);
    const level =
      force + evenness * (0.75 - force) + (isSequenced ? 0 : chance.between(-0.08, 0.08));
    events.push(
      { sec, channel, type: 'noteOn', noteNumber: pitch, velocity: Math.round(127 * level) },
      { sec: endSec, channel, type: 'noteOff', noteNumber: pitch, velocity: 0 },
    );
    if (!part.vibrato) continue;
    // A singer scoops up to a note, and lands a little off it.
    const [scoop, miss] = [chance.pick([0, 0, 0.4, 0.9]), chance.between(-0.15, 0.15)];
    for (let since = 0; sec + since < endSec; since += BEND_EVERY_SEC) {
      const wave =
        part.vibrato * Math.min(1, 6 * since) * Math.sin(2 * Math.PI * vibratoHz * since);
      events.push(bend(sec + since, miss + wave - scoop * Math.exp(-15 * since)));
    }
  }
  return events;
}

function playPiece(piece: Piece, clock: Clock): TimedEvent[] {
  const { groove, chance } = piece;
  const swing =
    stepsPerBeatOf(groove) === 4 && chance.happens(groove.swing) ? chance.between(0.02, 0.08) : 0;
  const swung: Clock = (beat) => clock(beat + (beat % 0.5 === 0.25 ? swing : 0));
  return piece.parts.flatMap((part, index) => playPart(part, index, piece, swung));
}

function labelsOf(piece: Piece, clock: Clock): Labels {
  const { sheet, audible, hasNoBeat, isLoop } = piece;
  const slots = sheet.bars.flatMap(({ chords, key }) =>
    chords.map((chord, index) => ({ chord, key, inBar: index + 1 })),
  );
  const chords = slots.flatMap(({ chord }, beat): LabeledChord[] => {
    const span = { startSec: clock(beat), endSec: clock(beat + 1) };
    if (!chord || audible === 'nothing') return [{ ...span, root: null, quality: null }];
    const quality = qualityOf(chord);
    return quality && audible === 'chords' ? [{ ...span, root: chord.root, quality }] : [];
  });
  const keys = slots.flatMap(({ key }, beat) =>
    key.tonic === slots[beat - 1]?.key.tonic ? [] : { startSec: clock(beat), ...key },
  );
  return {
    chords,
    keys: audible === 'nothing' ? undefined : keys,
    beats: hasNoBeat ? [] : slots.map(({ inBar }, beat) => ({ sec: clock(beat), inBar })),
    bpm: hasNoBeat ? 0 : (60 * slots.length) / clock(slots.length),
    isPitched: audible !== 'nothing',
    isLoop,
  };
}

function toMidi(events: TimedEvent[], endSec: number): Uint8Array {
  const end: TimedEvent = { sec: endSec, type: 'endOfTrack', meta: true };
  let lastTick = 0;
  const track = [...events.sort((a, b) => a.sec - b.sec), end].map(({ sec, ...event }) => {
    const deltaTime = Math.round(1000 * sec) - lastTick;
    lastTick += deltaTime;
    return { ...event, deltaTime };
  });
  const header = { format: 0, numTracks: 1, ticksPerBeat: TICKS_PER_BEAT } as const;
  return Uint8Array.from(writeMidi({ header, tracks: [track] }));
}

interface Performance {
  samples: Float32Array;
  labels: Labels;
}

/** Plays the pieces one after another in a single run of FluidSynth, which is slow to start. */
export function perform(pieces: Piece[], soundFont: string, scratchPath: string): Performance[] {
  let endSec = 1;
  const takes = pieces.map((piece) => {
    const clock = createClock(piece);
    const [startSec, seconds] = [endSec, clock(beatCountOf(piece))];
    endSec = Math.ceil(startSec + seconds + TAIL_SEC + 0.2);
    const hush = Array.from({ length: 16 }, (_, channel): TimedEvent => ({
      sec: seconds + TAIL_SEC,
      channel,
      type: 'controller',
      controllerType: ALL_SOUND_OFF,
      value: 0,
    }));
    const events = [...playPiece(piece, clock), ...hush].map((event) => ({
      ...event,
      sec: startSec + event.sec,
    }));
    return { piece, startSec, seconds, events, labels: labelsOf(piece, clock) };
  });

  const [midiPath, wavPath] = [`${scratchPath}.mid`, `${scratchPath}.wav`];
  writeFileSync(
    midiPath,
    toMidi(
      takes.flatMap(({ events }) => events),
      endSec,
    ),
  );
  const settings = [
    '-niq',
    '-R0',
    '-C0',
    '-r',
    String(2 * SAMPLE_RATE),
    '-O',
    'float',
    '-o',
    'synth.polyphony=64',
  ];
  execFileSync('fluidsynth', [...settings, '-F', wavPath, soundFont, midiPath], {
    stdio: 'ignore',
  });
  const samples = decode(['-i', wavPath]);
  for (const path of [midiPath, wavPath]) rmSync(path);

  return takes.map(({ piece: { chance }, startSec, seconds, labels }) => {
    // Some loops are saved with their tail, and most encoders pad the end.
    const hasTail = labels.isLoop && chance.happens(0.12);
    const extraSec = hasTail ? chance.between(0.3, TAIL_SEC) : chance.pick([0, 0, 0.03, 0.06]);
    const [start, end] = [startSec, startSec + seconds + extraSec].map((sec) =>
      Math.round(sec * SAMPLE_RATE),
    );
    return {
      samples: samples.subarray(start, end),
      labels: { ...labels, isLoop: labels.isLoop && !hasTail },
    };
  });
}
