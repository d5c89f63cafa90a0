import { SAMPLE_RATE } from '../../../../backend/dsp/detector';
import type { Chance } from '../../chance';
import { addEcho, addReverb, mixInto } from './mixing';
import { drums, onEveryBeat, type Part, PITCHED_PARTS, type Session } from './parts';
import { STYLES } from './styles';
import { drawClick } from './voices';

export interface Piece {
  samples: Float32Array;
  bpm: number;
  kind: 'click track' | 'with drums' | 'without drums';
}

const MINOR_SCALE = [0, 2, 3, 5, 7, 8, 10];
const CLICK_TRACK_SHARE = 0.07;

/** A loop, an excerpt or a click track. */
export function synthesizePiece(chance: Chance): Piece {
  return chance.happens(CLICK_TRACK_SHARE) ? clickTrack(chance) : arrangement(chance);
}

function clickTrack(chance: Chance): Piece {
  const bpm = chance.between(52, 215);
  const seconds = chance.between(5, 30);
  const samples = new Float32Array(Math.round(seconds * SAMPLE_RATE));
  const click = drawClick(chance);
  const downbeat = chance.happens(0.3) ? drawClick(chance) : click;
  const beatsPerBar = chance.pick([3, 4, 4, 4]);
  for (let beat = 0; (beat * 60) / bpm < seconds; beat++) {
    mixInto(samples, (beat * 60) / bpm, beat % beatsPerBar === 0 ? downbeat : click, 0.5);
  }
  return { samples, bpm, kind: 'click track' };
}

function drawParts(chance: Chance): Part[] {
  const pitched = (count: number): Part[] =>
    Array.from({ length: count }, () => chance.pick(PITCHED_PARTS));
  if (chance.happens(0.04)) return [onEveryBeat];
  if (chance.happens(0.45)) return pitched(chance.pick([1, 1, 2, 2, 3]));
  if (chance.happens(0.05)) return [drums, onEveryBeat];
  return [drums, ...pitched(chance.pick([0, 0, 1, 2, 3, 4]))];
}

function arrangement(chance: Chance): Piece {
  const style = chance.pick(STYLES);
  const bpm = Math.round(chance.between(...style.bpm));
  const beats = style.kick.split(' ');
  const stepsPerBeat = beats[0].length;
  const stepsPerBar = stepsPerBeat * beats.length;
  const stepSec = 60 / bpm / stepsPerBeat;
  const barSec = stepSec * stepsPerBar;
  const bars = chance.pick(
    [2, 4, 4, 4, 8, 8, 8, 16].filter((count) => count * barSec >= 5 && count * barSec <= 32),
  );
  const isExactLoop = chance.happens(0.6);
  const seconds =
    bars * barSec +
    (isExactLoop
      ? chance.pick([0, 0, chance.between(0, 0.12)])
      : chance.between(-0.25, 0.1) * bars * barSec);
  const samples = new Float32Array(Math.round(seconds * SAMPLE_RATE));

  const swing = chance.happens(style.swing) ? chance.between(0.08, 0.33) : 0;
  const looseSec = chance.pick([0, 0, 0.004, 0.012]);
  const chordSteps =
    stepsPerBar * chance.pick(bpm < 100 ? [0.5, 0.5, 1, 1, 1, 2] : [0.5, 1, 1, 1, 1, 2, 2]);
  const tonic = 48 + chance.below(12);
  const roots = Array.from({ length: chance.pick([2, 4, 4, 4, 8]) }, () => chance.below(7) - 2);
  const session: Session = {
    ...{ chance, style, bars, stepsPerBeat, stepsPerBar, stepSec, chordSteps },
    pitch(step, degree) {
      const note = roots[Math.floor(step / chordSteps) % roots.length] + degree;
      return tonic + 12 * Math.floor(note / 7) + MINOR_SCALE[(note + 28) % 7];
    },
    play(step, sound, gain) {
      const swung = step + swing * (Math.floor(step) % 2);
      mixInto(
        samples,
        swung * stepSec + looseSec * (chance.between(-1, 1) + chance.between(-1, 1)),
        sound,
        gain,
      );
    },
  };
  const parts = drawParts(chance);
  for (const part of parts) part(session);
  if (!parts.includes(drums) && chance.happens(0.25))
    addEcho(samples, stepSec * chance.pick([2, 3, 3, 4]), chance.between(0.15, 0.45));
  if (chance.happens(0.6)) addReverb(samples, chance);
  return { samples, bpm, kind: parts.includes(drums) ? 'with drums' : 'without drums' };
}
