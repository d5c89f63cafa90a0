import type { Key } from '@key-and-tempo/contract';

// Written out from key signatures and the DJ wheel, independently of the code.
// Each row: the scale, the relative key, the wheel code and the five notes outside the scale.
const MAJORS = [
  'C D E F G A B | A minor | 8B | D♭ E♭ F♯ A♭ B♭',
  'D♭ E♭ F G♭ A♭ B♭ C | B♭ minor | 3B | D E G A B',
  'D E F♯ G A B C♯ | B minor | 10B | E♭ F G♯ B♭ C',
  'E♭ F G A♭ B♭ C D | C minor | 5B | E G♭ A B D♭',
  'E F♯ G♯ A B C♯ D♯ | C♯ minor | 12B | F G A♯ C D',
  'F G A B♭ C D E | D minor | 7B | G♭ A♭ B D♭ E♭',
  'F♯ G♯ A♯ B C♯ D♯ E♯ | D♯ minor | 2B | G A C D E',
  'G A B C D E F♯ | E minor | 9B | A♭ B♭ C♯ E♭ F',
  'A♭ B♭ C D♭ E♭ F G | F minor | 4B | A B D E G♭',
  'A B C♯ D E F♯ G♯ | F♯ minor | 11B | B♭ C D♯ F G',
  'B♭ C D E♭ F G A | G minor | 6B | B D♭ E G♭ A♭',
  'B C♯ D♯ E F♯ G♯ A♯ | G♯ minor | 1B | C D F G A',
];

const MINORS = [
  'C D E♭ F G A♭ B♭ | E♭ major | 5A | D♭ E F♯ A B',
  'C♯ D♯ E F♯ G♯ A B | E major | 12A | D F G A♯ B♯',
  'D E F G A B♭ C | F major | 7A | E♭ F♯ G♯ B C♯',
  'E♭ F G♭ A♭ B♭ C♭ D♭ | G♭ major | 2A | E G A C D',
  'E F♯ G A B C D | G major | 9A | F G♯ A♯ C♯ D♯',
  'F G A♭ B♭ C D♭ E♭ | A♭ major | 4A | G♭ A B D E',
  'F♯ G♯ A B C♯ D E | A major | 11A | G A♯ C D♯ E♯',
  'G A B♭ C D E♭ F | B♭ major | 6A | A♭ B C♯ E F♯',
  'G♯ A♯ B C♯ D♯ E F♯ | B major | 1A | A C D E♯ G',
  'A B C D E F G | C major | 8A | B♭ C♯ D♯ F♯ G♯',
  'B♭ C D♭ E♭ F G♭ A♭ | D♭ major | 3A | B D E G A',
  'B C♯ D E F♯ G A | D major | 10A | C D♯ F G♯ A♯',
];

const read = (mode: Key['mode']) => (row: string, tonic: number) => {
  const [scale, relative, wheel, outside] = row.split(' | ');
  const notes = scale.split(' ');
  const name = `${notes[0]} ${mode}`;
  return { key: { tonic, mode }, name, scale: notes, relative, wheel, outside: outside.split(' ') };
};

export const EXPECTED_KEYS = [...MAJORS.map(read('major')), ...MINORS.map(read('minor'))];

export function pitchOf(note: string) {
  const natural = { C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11 }[note[0]];
  return (natural + ({ '♯': 1, '♭': 11 }[note[1]] ?? 0)) % 12;
}

export const CHORD_STEPS = {
  maj: [0, 4, 7],
  min: [0, 3, 7],
  dim: [0, 3, 6],
  7: [0, 4, 7, 10],
  maj7: [0, 4, 7, 11],
  min7: [0, 3, 7, 10],
};

export const EVERY_CHORD = Object.keys(CHORD_STEPS).flatMap((quality) =>
  Array.from({ length: 12 }, (_, root) => ({ root, quality })),
);

export const pitchesOf = ({ root, quality }) =>
  CHORD_STEPS[quality].map((step) => (root + step) % 12);
