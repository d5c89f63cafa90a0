import type { Chance } from '../../chance';
import type { Pattern, Style } from './styles';
import { drawKit, drawVoice, type Voice } from './voices';

/** The piece that the parts play into. Positions and lengths count steps from its start. */
export interface Session {
  chance: Chance;
  style: Style;
  bars: number;
  stepsPerBeat: number;
  stepsPerBar: number;
  stepSec: number;
  /** Steps from one chord to the next. */
  chordSteps: number;
  /** The MIDI note of a scale degree, counted from the root of the chord at that step. */
  pitch(step: number, degree: number): number;
  play(step: number, sound: Float32Array, gain: number): void;
}

export type Part = (session: Session) => void;

function oddsOf(pattern: Pattern): number[] {
  return [...pattern.replaceAll(' ', '')].map(
    (mark) => ({ x: 1, '.': 0 })[mark] ?? Number(mark) / 10,
  );
}

/** Draws a figure of one, two or four bars, and repeats it with the odd change. */
function drawSteps({ chance, bars, stepsPerBar }: Session, odds: number[]): number[] {
  const length = stepsPerBar * chance.pick([1, 1, 2, 2, 4]);
  const draw = (step: number): boolean => chance.happens(odds[step % stepsPerBar]);
  const figure = Array.from({ length }, (_, step) => draw(step));
  const variation = chance.pick([0, 0, 0.1, 0.3]);
  return Array.from({ length: bars * stepsPerBar }, (_, step) => step).filter((step) =>
    chance.happens(variation) ? draw(step) : figure[step % length],
  );
}

/** Odds that favour the strong steps, with fewer short notes the faster the piece is. */
function metricalOdds({ chance, stepsPerBar, stepsPerBeat, stepSec }: Session): number[] {
  const isPlain = chance.happens(0.15);
  const beat = isPlain ? 1 : chance.between(0.25, 0.95);
  const eighth = isPlain ? 0 : chance.between(0.1, 1) * beat;
  const sixteenth = chance.happens(7 * stepSec - 0.4) ? chance.between(0.2, 0.9) * eighth : 0;
  const tresillo =
    stepsPerBar === 16 && !isPlain && chance.happens(0.2)
      ? chance.pick([
          [3, 6, 8, 11, 14],
          [3, 6, 10, 12],
          [6, 12],
          [3, 6],
        ])
      : null;
  return Array.from({ length: stepsPerBar }, (_, step) => {
    if (step === 0) return Math.max(beat, 0.95);
    if (tresillo) return tresillo.includes(step) ? 0.9 : 0.05;
    if (step % stepsPerBeat === 0) return beat;
    return step % stepsPerBeat === 2 ? eighth : sixteenth;
  });
}

function playNotes(
  session: Session,
  voice: Voice,
  steps: number[],
  degreesAt: (step: number) => number[],
): void {
  const { chance, bars, stepsPerBar, stepSec } = session;
  const gain = chance.between(0.04, 0.14);
  const longest = chance.pick([1, 2, 4, 16, 32]);
  const dynamics = chance.pick([0, 0.2, 0.5]);
  const strum = chance.pick([0, 0, 0, 0.012]) / stepSec;
  steps.forEach((step, index) => {
    const length = Math.min(longest, (steps[index + 1] ?? bars * stepsPerBar) - step);
    const velocity = gain * (1 - dynamics * chance.between(0, 1));
    degreesAt(step).forEach((degree, string) =>
      session.play(
        step + string * strum,
        voice(session.pitch(step, degree), length * stepSec),
        velocity,
      ),
    );
  });
}

const struckVoice = (chance: Chance): Voice =>
  drawVoice(chance, 0.002 * 2 ** chance.between(0, 4), 0.1 * 2 ** chance.between(0, 4.5));

function everyNthStep({ bars, stepsPerBar }: Session, stride: number): number[] {
  return Array.from(
    { length: Math.ceil((bars * stepsPerBar) / stride) },
    (_, index) => index * stride,
  );
}

export const drums: Part = (session) => {
  const { chance, style, stepsPerBeat } = session;
  const kit = drawKit(chance);
  const hit = (sound: Float32Array, odds: number[], gain: number, weakGain: number): void => {
    for (const step of drawSteps(session, odds)) {
      session.play(
        step,
        sound,
        gain * (step % stepsPerBeat === 0 ? 1 : weakGain) * chance.between(0.9, 1),
      );
    }
  };
  if (chance.happens(0.92))
    hit(kit.kick, oddsOf(style.kick), chance.between(0.4, 1), chance.between(0.7, 1));
  if (chance.happens(0.9))
    hit(kit.snare, oddsOf(style.snare), chance.between(0.2, 0.7), chance.between(0.3, 1));
  if (chance.happens(0.92))
    hit(
      kit.hat,
      oddsOf(chance.pick(style.hats)),
      chance.between(0.02, 0.15),
      chance.between(0.5, 1.2),
    );
  if (chance.happens(0.4))
    hit(
      kit.tom,
      Array(session.stepsPerBar).fill(chance.between(0.1, 0.5)),
      chance.between(0.05, 0.3),
      1,
    );
};

const pad: Part = (session) => {
  const { chance, chordSteps, stepSec } = session;
  const voice = drawVoice(chance, 0.005 * 2 ** chance.between(0, 6), chance.between(1, 10));
  for (const step of everyNthStep(session, chordSteps)) {
    for (const degree of [0, 4, 7, 9])
      session.play(step, voice(session.pitch(step, degree), chordSteps * stepSec), 0.05);
  }
};

const chords: Part = (session) => {
  const voicing = session.chance.pick([
    [0, 2, 4],
    [0, 4, 7, 9],
    [2, 4, 6, 8],
  ]);
  playNotes(
    session,
    struckVoice(session.chance),
    drawSteps(session, metricalOdds(session)),
    () => voicing,
  );
};

/** Voices that swell from note to note, as strings or a choir do, with next to no attack. */
const legato: Part = (session) => {
  const { chance, stepsPerBeat } = session;
  const voice = drawVoice(chance, chance.between(0.04, 0.25), 20);
  const steps = everyNthStep(session, stepsPerBeat).filter(
    (step) => step % session.chordSteps === 0 || chance.happens(0.7),
  );
  steps.forEach((step, index) => {
    const seconds = ((steps[index + 1] ?? step + stepsPerBeat) - step) * session.stepSec;
    for (const degree of [-7, chance.pick([0, 2, 4]), 7 + chance.below(5)]) {
      session.play(step, voice(session.pitch(step, degree), seconds), 0.05);
    }
  });
};

const arpeggio: Part = (session) => {
  const { chance, stepsPerBeat, stepSec } = session;
  const stride =
    stepsPerBeat === 3 || chance.happens(Math.min(0.6, 8 * stepSec - 0.5))
      ? 1
      : chance.pick([2, 2, 2, 2, 4]);
  const figure = Array.from({ length: chance.pick([3, 4, 4, 6, 8, 8, 16]) }, () =>
    chance.pick([0, 2, 4, 7, 9, 11]),
  );
  playNotes(session, struckVoice(chance), everyNthStep(session, stride), (step) => [
    figure[((step % session.chordSteps) / stride) % figure.length],
  ]);
};

/** A beginner's accompaniment, with or without a top note that moves. */
export const onEveryBeat: Part = (session) => {
  const { chance, stepsPerBeat } = session;
  const tune = Array.from({ length: chance.pick([1, 1, 3, 4, 8]) }, () => chance.pick([7, 9, 11]));
  playNotes(session, struckVoice(chance), everyNthStep(session, stepsPerBeat), (step) => [
    -7,
    0,
    2,
    4,
    tune[(step / stepsPerBeat) % tune.length],
  ]);
};

const bass: Part = (session) => {
  const { chance, style } = session;
  const odds = chance.happens(0.4) ? oddsOf(style.kick) : metricalOdds(session);
  playNotes(session, struckVoice(chance), drawSteps(session, odds), () => [
    chance.pick([-14, -14, -14, -10, -7]),
  ]);
};

const melody: Part = (session) => {
  const { chance, stepsPerBar } = session;
  const tune = Array.from(
    { length: stepsPerBar * chance.pick([1, 2, 4, 8]) },
    () => 4 + chance.below(8),
  );
  playNotes(session, struckVoice(chance), drawSteps(session, metricalOdds(session)), (step) => [
    tune[step % tune.length],
  ]);
};

export const PITCHED_PARTS = [
  pad,
  pad,
  legato,
  chords,
  chords,
  arpeggio,
  arpeggio,
  bass,
  bass,
  melody,
  melody,
];
