import { diatonicChords, majorDominantName, spokenChord } from '@/features/theory/chords';

import { EXPECTED_KEYS, pitchOf } from './expectedKeys';

const EXPECTED_DEGREES = {
  major: [
    ['I', 'major', 'tonic'],
    ['ii', 'minor', 'subdominant'],
    ['iii', 'minor', 'mediant'],
    ['IV', 'major', 'subdominant'],
    ['V', 'major', 'dominant'],
    ['vi', 'minor', 'submediant'],
    ['vii°', 'diminished', 'leading tone'],
  ],
  minor: [
    ['i', 'minor', 'tonic'],
    ['ii°', 'diminished', 'subdominant'],
    ['III', 'major', 'mediant'],
    ['iv', 'minor', 'subdominant'],
    ['v', 'minor', 'dominant'],
    ['VI', 'major', 'submediant'],
    ['VII', 'major', 'subtonic'],
  ],
};

test.each(EXPECTED_KEYS)('$name has seven triads stacked from its scale', ({ key, scale }) => {
  const chords = diatonicChords(key);
  expect(chords).toMatchObject(
    EXPECTED_DEGREES[key.mode].map(([numeral, quality, role], index) => ({
      degree: index + 1,
      numeral,
      quality,
      role,
      degreeName: index === 1 ? 'supertonic' : role,
      root: pitchOf(scale[index]),
      symbol: scale[index] + (quality === 'minor' ? 'm' : ''),
      notes: [0, 2, 4].map((step) => scale[(index + step) % 7]),
    })),
  );
  expect(chords.map(majorDominantName).filter(Boolean)).toEqual(
    key.mode === 'minor' ? [`${scale[4]} major`] : [],
  );
});

test('a screen reader gets words, not symbols', () => {
  expect(spokenChord(diatonicChords({ tonic: 0, mode: 'major' })[4])).toBe(
    'five, G major, dominant',
  );
  expect(spokenChord(diatonicChords({ tonic: 6, mode: 'major' })[6])).toBe(
    'seven, E sharp diminished, leading tone',
  );
});
