import { drawHits, type Hit, type Pattern, stepsPerBeatOf } from './grooves';
import { type Band, drawFigure, type Note, type Part } from './parts';

const KITS = [0, 0, 8, 16, 24, 25, 25, 32, 40];

// General MIDI percussion notes.
const DRUMS = {
  kicks: [35, 36],
  snares: [38, 38, 40, 39, 37],
  hats: [42, 42, 42, 44, 46, 51, 69, 70, 54],
  toms: [50, 48, 47, 45, 43, 41],
  hand: [56, 60, 61, 62, 63, 64, 67, 75, 76, 77],
  crash: 49,
};

export function playDrums(band: Band): Part {
  const { sheet, groove, chance } = band;
  const twoBars = (pattern: Pattern): Hit[][] => [0, 1].map(() => drawHits(pattern, chance));
  const voices = [
    { pitch: chance.pick(DRUMS.kicks), force: 0.9, bars: twoBars(groove.kick), share: 0.93 },
    { pitch: chance.pick(DRUMS.snares), force: 0.85, bars: twoBars(groove.snare), share: 0.9 },
    {
      pitch: chance.pick(DRUMS.hats),
      force: chance.between(0.4, 0.9),
      bars: twoBars(chance.pick(groove.hats)),
      share: 0.92,
    },
    ...[0, 1].map(() => ({
      pitch: chance.pick(DRUMS.hand),
      force: 0.6,
      bars: [drawFigure('busy', band)],
      share: 0.15,
    })),
  ].filter(({ share }) => chance.happens(share));
  const fillChance = chance.pick([0, 0.5, 0.9]);
  const steps = stepsPerBeatOf(groove);
  const notes: Note[] = [];
  let start = 0;
  sheet.bars.forEach(({ chords: { length } }, bar) => {
    const strike = (at: number, pitch: number, force: number): void => {
      if (at < length) notes.push({ at: start + at, beats: 0.2, pitch, force });
    };
    for (const { pitch, force, bars } of voices) {
      for (const { at } of bars[bar % bars.length])
        strike(at, pitch, at % 1 === 0 ? force : 0.75 * force);
    }
    if (bar % 4 === 0 && chance.happens(fillChance / 2)) strike(0, DRUMS.crash, 0.7);
    if (bar % 4 === 3 && chance.happens(fillChance)) {
      for (let step = 0; step < steps; step++)
        strike(length - 1 + step / steps, chance.pick(DRUMS.toms), 0.7);
    }
    start += length;
  });
  return { program: chance.pick(KITS), notes, isDrums: true };
}

export function playClick({ sheet, chance }: Band): Part {
  const pitch = chance.pick([37, 56, 75, 76, 77]);
  const weakForce = chance.pick([0.9, 0.9, 0.6]);
  const forces = sheet.bars.flatMap(({ chords }) =>
    chords.map((_, beat) => (beat === 0 ? 0.9 : weakForce)),
  );
  return {
    program: 0,
    isDrums: true,
    notes: forces.map((force, at) => ({ at, beats: 0.1, pitch, force })),
  };
}
