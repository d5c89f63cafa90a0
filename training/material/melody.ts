import type { Hit } from './grooves';
import { type Band, drawFigure, type Moment, type Part, playAlong, SCALES } from './parts';

export const VOICES = [52, 53, 53, 54, 85, 85, 22, 40, 56, 64, 65, 66, 68, 71, 73, 78, 79];

/** How readily a melody rests on each step above the tonic, where its scale has that step. */
const PULL_BY_DEGREE = [2, 1, 1.1, 1.4, 1.4, 0.8, 0.15, 1.6, 0.5, 0.9, 0.9, 0.45];
const BLUE_NOTES = [3, 6, 10];

/** The key's scale, with any note that clashes with the chord giving way to the chord's own. */
function degreesOver({ bar: { key }, chord }: Moment): number[] {
  const own = chord.tones.map((tone) => (chord.root + tone - key.tonic + 12) % 12);
  const foreign = own.filter((degree) => !SCALES[key.mode].includes(degree));
  const clashes = (degree: number): boolean =>
    foreign.some((other) => Math.abs(other - degree) === 1);
  return [...own, ...SCALES[key.mode].filter((degree) => !clashes(degree))];
}

/** A tune in phrases of two bars. It moves by small steps, and leans on chord tones on the beat. */
export function playMelody(band: Band, program: number, center: number, vibrato?: number): Part {
  const { sheet, chance } = band;
  const rests = chance.between(0, 0.35);
  const drawBar = (name: string): Hit[] =>
    drawFigure(name, band).filter((_, index) => index === 0 || !chance.happens(rests));
  const phrase = [
    'busy',
    chance.pick(['held', 'beats', 'busy']),
    'busy',
    chance.pick(['held', 'beats']),
  ].map((name) => drawBar(name === 'busy' && chance.happens(0.3) ? 'beats' : name));
  const chordPull = chance.between(1.5, 6);
  const blueness = sheet.isBluesy ? chance.between(0.2, 1) : 0;
  const legato = chance.between(0.7, 1);
  let last = center;

  function likelihood(pitch: number, moment: Moment, degrees: number[]): number {
    const { chord, bar, barIndex, at } = moment;
    const degree = (pitch - bar.key.tonic + 12) % 12;
    const inScale = degrees.includes(degree) ? 1 : BLUE_NOTES.includes(degree) ? blueness : 0;
    const inChord = chord.tones.includes((pitch - chord.root + 12) % 12);
    const endsPhrase = barIndex % 4 === 3 && inChord && degree === 0;
    const nearness = Math.exp(-Math.abs(pitch - last) / 2.5 - ((pitch - center) / 8) ** 2);
    const pull = inChord ? (at % 1 === 0 ? chordPull : 1.3) * (endsPhrase ? 3 : 1) : 1;
    return inScale * PULL_BY_DEGREE[degree] * nearness * pull * (pitch === last ? 0.5 : 1);
  }

  const notes = playAlong(
    sheet,
    (bar) => phrase[bar % 4],
    (moment) => {
      const degrees = degreesOver(moment);
      const weights = Array.from({ length: 25 }, (_, index) =>
        likelihood(center - 12 + index, moment, degrees),
      );
      let draw = chance.between(
        0,
        weights.reduce((sum, weight) => sum + weight),
      );
      last =
        center -
        12 +
        Math.max(
          0,
          weights.findIndex((weight) => (draw -= weight) < 0),
        );
      return [{ at: moment.at, beats: legato * moment.beats, pitch: last, force: 0.8 }];
    },
  );
  return { program, notes, vibrato };
}
