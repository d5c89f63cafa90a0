import type { ChordQuality } from '@key-and-tempo/contract';

import type { Harmony } from './chords';

// Positions from @tombatossals/chords-db (MIT, © 2016 David Rubert), with any string under the root
// muted, by pitch class from C: frets, then fingers, from the low E string. The whole database is
// 238 kB, so a test holds these to it and the app leaves it out.
// prettier-ignore
const ROOT_POSITIONS: Record<ChordQuality, string[]> = {
  maj: [
    'x32010 032010', 'x46664 012341', 'xx0232 000132', 'x68886 012341',
    '022100 023100', '133211 134211', '244322 134211', '320003 210003',
    '466544 134211', 'x02220 001230', 'x13331 012341', 'x24442 012341',
  ],
  min: [
    'x35543 013421', 'x46654 013421', 'xx0231 000231', 'x68876 013421',
    '022000 023000', '133111 134111', '244222 134111', '355333 134111',
    '466444 134111', 'x02210 002310', 'x13321 013421', 'x24432 013421',
  ],
  7: [
    'x32310 032410', 'x46464 013141', 'xx0212 000213', 'xx1323 001324',
    '020100 020100', '131211 131211', '242322 131211', '320001 320001',
    '464544 131211', 'x02020 002030', 'x13131 013141', 'x21202 021304',
  ],
  maj7: [
    'x32000 032000', 'x46564 013241', 'xx0222 000111', 'x68786 013241',
    '021100 031200', 'xx3210 003210', '243322 142311', '320002 320001',
    '465544 142311', 'x02120 002130', 'x13231 013241', 'x24342 013241',
  ],
  min7: [
    'x35343 013121', 'x46454 013121', 'xx0211 000211', 'x68676 013121',
    '020000 020000', '131111 131111', '242222 131111', '353333 131111',
    '464444 131111', 'x02010 002010', 'x13121 013121', 'x24232 013121',
  ],
  dim: [
    'x3454x 012430', 'x4565x 012430', 'xx01x1 000102', 'xx12x2 001203',
    'xx23x3 001203', 'xx34x4 001203', 'xx45x5 001203', 'xx56x6 001203',
    'xx67x7 001203', 'x0121x 001320', 'x1232x 012430', 'x2343x 012430',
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

interface GuitarShape {
  /** By string: 0 is open and null is muted. */
  frets: (number | null)[];
  presses: Press[];
  /** The fret at the top of the diagram. */
  firstFret: number;
}

export function guitarShape({ root, quality }: Harmony): GuitarShape {
  const [fretText, fingerText] = ROOT_POSITIONS[quality][root].split(' ');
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
