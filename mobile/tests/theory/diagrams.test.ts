import database from '@tombatossals/chords-db/lib/guitar.json';

import { keyboardLayout, WHITE_KEYS } from '@/features/result/panels/chords/keyboardLayout';
import { diatonicChords } from '@/features/theory/chords';
import { DIAGRAM_FRETS, guitarShape, spokenShape } from '@/features/theory/guitar';

import { EXPECTED_KEYS, pitchOf } from './expectedKeys';

const OPEN_STRINGS = ['E', 'A', 'D', 'G', 'B', 'E'].map(pitchOf);
const DATABASE_ROOTS = 'C Csharp D Eb E F Fsharp G Ab A Bb B'.split(' ');
const SUFFIXES = { major: 'major', minor: 'minor', diminished: 'dim' };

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

describe.each(EXPECTED_KEYS)('in $name', ({ key }) => {
  const chords = diatonicChords(key);

  test('every guitar diagram sounds the notes of its chord, and no other', () => {
    for (const chord of chords) {
      const shape = guitarShape(chord);
      expect(new Set(soundOf(shape))).toEqual(new Set(chord.notes.map(pitchOf)));
      for (const { fret } of shape.presses) {
        expect(fret).toBeGreaterThanOrEqual(shape.firstFret);
        expect(fret).toBeLessThan(shape.firstFret + DIAGRAM_FRETS);
      }
    }
  });

  test('every shape is the first position in chords-db', () => {
    for (const chord of chords) {
      const { frets, fingers, barres, baseFret } = database.chords[DATABASE_ROOTS[chord.root]].find(
        ({ suffix }) => suffix === SUFFIXES[chord.quality],
      ).positions[0];
      const onNeck = (fret) => (fret < 0 ? null : fret && fret + baseFret - 1);
      const shape = guitarShape(chord);
      expect(shape.frets).toEqual(frets.map(onNeck));
      for (const press of shape.presses) expect(fingers[press.firstString]).toBe(press.finger);
      const drawnBarres = shape.presses.filter((press) => press.lastString > press.firstString);
      expect(drawnBarres.map(({ fret }) => fret)).toEqual(barres.map(onNeck));
    }
  });

  test('the keyboard holds each chord in root position', () => {
    for (const chord of chords) {
      const keys = keyboardLayout(chord);
      const held = keys.filter(({ chordNote }) => chordNote >= 0);
      expect(keys.filter(({ isBlack }) => !isBlack)).toHaveLength(WHITE_KEYS);
      expect(held.map(({ chordNote }) => chordNote)).toEqual([0, 1, 2]);
      expect(held.map(({ isBlack }) => isBlack)).toEqual(
        chord.notes.map((note) => note.length > 1 && !['E♯', 'C♭'].includes(note)),
      );
    }
  });
});

test('a screen reader gets the frets and the barre', () => {
  expect(spokenShape(guitarShape({ root: 10, quality: 'major' }))).toBe(
    'Guitar frets from the low E string: muted, 1, 3, 3, 3, 1. Barre at fret 1',
  );
});
