import { chordInKey, diatonicChords, nameChord, spokenChord } from '@/features/theory/chords';

import { EVERY_CHORD, EXPECTED_KEYS, pitchesOf, pitchOf } from './expectedKeys';

const EXPECTED_DEGREES = {
  major: [
    ['I', 'maj', 'tonic'],
    ['ii', 'min', 'subdominant'],
    ['iii', 'min', 'mediant'],
    ['IV', 'maj', 'subdominant'],
    ['V', 'maj', 'dominant'],
    ['vi', 'min', 'submediant'],
    ['vii°', 'dim', 'leading tone'],
  ],
  minor: [
    ['i', 'min', 'tonic'],
    ['ii°', 'dim', 'subdominant'],
    ['III', 'maj', 'mediant'],
    ['iv', 'min', 'subdominant'],
    ['v', 'min', 'dominant'],
    ['VI', 'maj', 'submediant'],
    ['VII', 'maj', 'subtonic'],
  ],
};

test.each(EXPECTED_KEYS)('$name has seven triads stacked from its scale', ({ key, scale }) => {
  const chords = diatonicChords(key);
  expect(chords).toMatchObject(
    EXPECTED_DEGREES[key.mode].map(([numeral, quality, role], index) => ({
      quality,
      root: pitchOf(scale[index]),
      symbol: scale[index] + { maj: '', min: 'm', dim: 'dim' }[quality],
      notes: [0, 2, 4].map((step) => scale[(index + step) % 7]),
      place: { degree: index + 1, numeral, role, degreeName: index === 1 ? 'supertonic' : role },
    })),
  );
  expect(chords.flatMap(({ place }) => place.effect.match(/major V, \S+ major/) ?? [])).toEqual(
    key.mode === 'minor' ? [`major V, ${scale[4]} major`] : [],
  );
});

test.each(EXPECTED_KEYS)('$name gives every chord its true notes and a numeral', ({ key }) => {
  for (const harmony of EVERY_CHORD) {
    const { notes, place } = chordInKey(harmony, key);
    expect(notes.map(pitchOf)).toEqual(pitchesOf(harmony));
    expect(notes.join(' ')).toMatch(/^([A-G][♯♭]? ?)+$/);
    expect(place.numeral).toMatch(/^[♯♭]?([IV]+|[iv]+)(°|7|maj7)?$/);
  }
});

const C_MAJOR = { tonic: 0, mode: 'major' };
const A_MINOR = { tonic: 9, mode: 'minor' };

test.each([
  [A_MINOR, 4, '7', 'E7 V7 dominant: E G♯ B D'],
  [A_MINOR, 4, 'maj', 'E V dominant: E G♯ B'],
  [A_MINOR, 8, 'dim', 'G♯dim ♯vii° leading tone: G♯ B D'],
  [A_MINOR, 2, 'maj', 'D IV borrowed: D F♯ A'],
  [A_MINOR, 11, '7', 'B7 II7 secondary dominant: B D♯ F♯ A'],
  [A_MINOR, 10, 'maj', 'B♭ ♭II chromatic: B♭ D F'],
  [C_MAJOR, 10, 'maj', 'B♭ ♭VII borrowed: B♭ D F'],
  [C_MAJOR, 5, 'min', 'Fm iv borrowed: F A♭ C'],
  [C_MAJOR, 2, 'maj', 'D II secondary dominant: D F♯ A'],
  [C_MAJOR, 1, 'dim', 'C♯dim ♯i° chromatic: C♯ E G'],
  [C_MAJOR, 6, 'maj', 'G♭ ♭V chromatic: G♭ B♭ D♭'],
  [C_MAJOR, 2, 'min7', 'Dm7 ii7 subdominant: D F A C'],
  [C_MAJOR, 5, 'maj7', 'Fmaj7 IVmaj7 subdominant: F A C E'],
])('in %j, %i %s is %s', (key, root, quality, expected) => {
  const { symbol, place, notes } = chordInKey({ root, quality }, key);
  expect(`${symbol} ${place.numeral} ${place.role}: ${notes.join(' ')}`).toBe(expected);
});

test('with no key, a chord has a name and no place', () => {
  expect(nameChord({ root: 10, quality: 'min7' }, null)).toMatchObject({
    symbol: 'B♭m7',
    place: null,
  });
});

test('a screen reader gets words, not symbols', () => {
  expect(spokenChord(diatonicChords({ tonic: 0, mode: 'major' })[4])).toBe(
    'five, G major, dominant',
  );
  expect(spokenChord(diatonicChords({ tonic: 6, mode: 'major' })[6])).toBe(
    'seven, E sharp diminished, leading tone',
  );
});
