import type { Quality, Triad } from './chords';

// The first positions of @tombatossals/chords-db (MIT, © 2016 David Rubert), by pitch class from C:
// frets, then fingers, from the low E string. The whole database is 238 kB, so a test holds these
// to it and the app leaves it out.
// prettier-ignore
const FIRST_POSITIONS: Record<Quality, string[]> = {
  major: [
    'x32010 032010', 'x43121 043121', 'xx0232 000132', 'xx1343 001243',
    '022100 023100', '133211 134211', '244322 134211', '320003 210003',
    '43111x 321110', 'x02220 001230', 'x13331 012341', '224442 112341',
  ],
  minor: [
    'x31013 032014', 'x4212x 042130', 'xx0231 000231', 'xx1342 001342',
    '022000 023000', '133111 134111', '244222 134111', '310033 210034',
    '466444 134111', 'x02210 002310', 'x13321 013421', '224432 113421',
  ],
  diminished: [
    'x31x12 041023', 'x42x23 041023', 'xx01x1 000102', 'xx12x2 001203',
    'xx23x3 001203', 'xx34x4 001203', '20x21x 200310', '31x32x 310420',
    '42x43x 310420', 'x0121x 001320', 'x1232x 012430', 'x20x01 030002',
  ],
};

export const DIAGRAM_FRETS = 4;

/** One finger on one fret. It is a barre when it spans strings. The low E string is 0. */
interface Press {
  finger: number;
  fret: number;
  firstString: number;
  lastString: number;
}

export interface GuitarShape {
  /** By string: 0 is open and null is muted. */
  frets: (number | null)[];
  presses: Press[];
  /** The fret at the top of the diagram. */
  firstFret: number;
}

export function guitarShape({ root, quality }: Triad): GuitarShape {
  const [fretText, fingerText] = FIRST_POSITIONS[quality][root].split(' ');
  const presses = [1, 2, 3, 4].flatMap((finger) => {
    const firstString = fingerText.indexOf(String(finger));
    const lastString = fingerText.lastIndexOf(String(finger));
    if (firstString < 0) return [];
    return { finger, fret: Number(fretText[firstString]), firstString, lastString };
  });
  const pressed = presses.map(({ fret }) => fret);
  return {
    frets: [...fretText].map((fret) => (fret === 'x' ? null : Number(fret))),
    presses,
    firstFret: Math.max(...pressed) > DIAGRAM_FRETS ? Math.min(...pressed) : 1,
  };
}

export function spokenShape({ frets, presses }: GuitarShape): string {
  const strings = frets.map((fret) => (fret === null ? 'muted' : fret || 'open'));
  const barre = presses.find(({ firstString, lastString }) => lastString > firstString);
  return `Guitar frets from the low E string: ${strings.join(', ')}${barre ? `. Barre at fret ${barre.fret}` : ''}`;
}
