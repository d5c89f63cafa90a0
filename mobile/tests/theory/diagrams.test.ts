import database from '@tombatossals/chords-db/lib/guitar.json';

import { keyboardLayout, WHITE_KEYS } from '@/features/result/panels/chords/keyboardLayout';
import { DIAGRAM_FRETS, guitarShape, spokenShape } from '@/features/theory/guitar';

import { EVERY_CHORD, pitchesOf, pitchOf } from './expectedKeys';

const OPEN_STRINGS = ['E', 'A', 'D', 'G', 'B', 'E'].map(pitchOf);
const DATABASE_ROOTS = 'C Csharp D Eb E F Fsharp G Ab A Bb B'.split(' ');
const SUFFIXES = { maj: 'major', min: 'minor', dim: 'dim', 7: '7', maj7: 'maj7', min7: 'm7' };

/** The pitch of each string under the dots and barres that are drawn. */
function soundOf({ frets, presses }) {
  return OPEN_STRINGS.flatMap((open, string) => {
    const over = presses.filter(
      (press) => press.firstString <= string && string <= press.lastString,
    );
    const fret = Math.max(0, ...over.map((press) => press.fret));
    return frets[string] === null ? [] : (open + fret) % 12;
  });
}

describe.each(EVERY_CHORD)('$quality on $root', (chord) => {
  const shape = guitarShape(chord);
  const pitches = pitchesOf(chord);

  test('the guitar diagram sounds the chord, with its root in the bass', () => {
    const sound = soundOf(shape);
    // The open C7 has no fifth.
    const wanted = chord.root === 0 && chord.quality === '7' ? [0, 4, 10] : pitches;
    expect(new Set(sound)).toEqual(new Set(wanted));
    expect(sound[0]).toBe(chord.root);
    for (const { fret } of shape.presses) {
      expect(fret).toBeGreaterThanOrEqual(shape.firstFret);
      expect(fret).toBeLessThan(shape.firstFret + DIAGRAM_FRETS);
    }
  });

  test('the shape is in chords-db, but for muted bass strings', () => {
    const bass = shape.frets.findIndex((fret) => fret !== null);
    const positions = database.chords[DATABASE_ROOTS[chord.root]]
      .find(({ suffix }) => suffix === SUFFIXES[chord.quality])
      .positions.map(({ frets, baseFret }) =>
        frets.map((fret, string) =>
          fret < 0 || string < bass ? null : fret && fret + baseFret - 1,
        ),
      );
    expect(positions).toContainEqual(shape.frets);
  });

  test('the keyboard holds it in root position', () => {
    const keys = keyboardLayout(chord);
    const held = keys.filter(({ chordNote }) => chordNote >= 0);
    expect(keys.filter(({ isBlack }) => !isBlack)).toHaveLength(WHITE_KEYS);
    expect(held.map(({ chordNote }) => chordNote)).toEqual(pitches.map((_, index) => index));
    expect(held.map(({ isBlack }) => isBlack)).toEqual(
      pitches.map((pitch) => [1, 3, 6, 8, 10].includes(pitch)),
    );
  });
});

test('a screen reader gets the frets and the barre', () => {
  expect(spokenShape(guitarShape({ root: 10, quality: 'maj' }))).toBe(
    'Guitar frets from the low E string: muted, 1, 3, 3, 3, 1. Barre at fret 1',
  );
});
