import type { Mode } from '@key-and-tempo/contract';

import type { Chord } from '../../bench/harte';
import type { Chance } from './chance';
import { type Sheet, spreadChords } from './sheet';

export type Idiom = 'loop' | 'riff' | 'song' | 'jazz' | 'blues';

// Stock progressions, a chord a bar. A comma joins two chords that share a bar.
// prettier-ignore
const PROGRESSIONS: Record<Idiom, Record<Mode, string[]>> = {
  loop: {
    major: [
      'I V vi IV', 'I vi IV V', 'I IV', 'I IV V IV', 'I IV vi V', 'I iii vi IV', 'I ii', 'I V IV IV',
      'IV V I I', 'IV I V vi', 'ii V I I', 'I iii IV V', 'I I IV iv', 'I vi ii V', 'I', 'I V ii IV',
    ],
    minor: [
      'i bVI bIII bVII', 'i bVII bVI bVII', 'i iv', 'i v', 'i bVI', 'i i bVI bVII', 'i i iv v',
      'i bIII bVII bVI', 'i bVI iv v', 'i bVI iv V', 'i bVII bVI V', 'bVI bVII i i', 'i i bVI V',
      'i v bVI iv', 'i bIII bVI bVII', 'i iv bVI v', 'iv v i i', 'bVI iv i bVII', 'i bVII iv iv',
      'i i bVI v', 'i bIII iv bVI', 'i bVII v bVI', 'iv i', 'bVI v i i', 'i', 'i V', 'i bVII',
      'iv bVI i bVII', 'i i bIII iv', 'i iv bVII bIII', 'i i i bVII', 'i i bVI iv',
    ],
  },
  riff: {
    major: ['I', 'I I I IV', 'I I IV V', 'I I bVII IV', 'I IV I V', 'I I I V'],
    minor: [
      'i', 'i', 'i', 'i i i bVII', 'i i i bII', 'i i bIII iv', 'i i bVI bVII', 'i i iv i', 'i IV',
      'i i i i iv iv i i v iv i i', 'i i,bIII i iv,bIII', 'i i bVI v', 'i bVII,iv', 'i i i bVI,V',
    ],
  },
  song: {
    major: [
      'I I IV IV I I V V', 'I IV V I', 'I V vi IV', 'I vi IV V', 'IV V I I', 'I I V V V V I I',
      'IV IV I I II II V V', 'I I IV iv I V I I', 'vi IV I V', 'ii V I vi', 'I iii IV V',
      'IV V iii vi ii V I I', 'I bVII IV I', 'I III vi IV I V I I', 'I ii iii IV ii V', 'IV I V I',
      'I,V vi,iii IV,I IV,V', 'ii V ii V I I', 'vi V IV V I I',
    ],
    minor: [
      'i iv V i', 'i bVI bIII bVII', 'i bVII bVI V', 'i iv bVII bIII bVI iio V i', 'i i iv iv i V i i',
      'i iv V V', 'i i V V V V i i', 'i bVI iv V', 'i iv i V',
      'i v iv i', 'bVI bVII i i', 'i IV i IV', 'iv v i i', 'i bIII IV bVI i V i i', 'i i bVI V',
      'i bVII bVI bVII', 'iv i V i', 'i ii bIII ii', 'i i iv bVII', 'iv bVII i i', 'bVI v i i',
    ],
  },
  blues: {
    major: [
      'I7 I7 I7 I7 IV7 IV7 I7 I7 V IV7 I7 V', 'I7 IV7 I7 I7 IV7 IV7 I7 I7 V IV7 I7 I7', 'I7 I7 IV7 I7',
      'I7 I7 I7 I7 IV7 IV7 I7 I7 V V I7 I7', 'I7 V IV7 IV7 I7 V I7,IV7 I7,V', 'I7 I7 I7 IV7', 'I7',
      'I7 I7 bVII IV7', 'I7 I7 IV7 IV7 I7 V I7 I7', 'I7 IV7 I7 V',
    ],
    minor: ['i i i i iv iv i i v iv i i', 'i iv i i iv iv i i bVI7 V i V', 'i i i i iv iv i i V V i i'],
  },
  jazz: {
    major: [
      'ii V I I', 'I,vi ii,V', 'I,VI ii,V', 'iii VI ii V I I', 'I I II II ii V I ii,V',
      'I v,I7 IV iv,bVII iii,VI ii,V I I', 'I viio,III vi II ii V I I', 'ii,V iii,VI ii,V I',
      'III III VI VI II II V V I I', 'I7 IV7 I7 I7 IV7 IV7 I7 VI ii V I7,VI ii,V',
      'ii V I IV viio III vi II ii V I I', 'IV iv I VI II V I I', 'I iii,biiio ii V',
    ],
    minor: [
      'iio V i i', 'i,vio iio,V', 'i i iv iv i i bVI7 V i i', 'iv bVII bIII bVI iio V i i',
      'i i iv iv iio V i i', 'i IV7', 'i iio,V i I7 iv iv iio V', 'i bVII bVI7 V', 'i i i bII7',
    ],
  },
};

// Producers also string chords of the key together freely. Each stands as often as it is likely.
const FREE_CHORDS: Record<Mode, { first: string; later: string }> = {
  major: {
    first: 'I I I I I I I I I I I I IV IV IV IV ii ii vi V',
    later: 'I I I I IV IV IV IV IV V V V V vi vi vi ii ii iii iii',
  },
  minor: {
    first: 'i i i i i i i i i i i i bVI bVI bVI bVI iv iv iv v',
    later: 'i i i i bVI bVI bVI bVI bVII bVII bVII iv iv iv v v v bIII bIII V',
  },
};
const FREE_LOOP_SHARE = 0.6;

const NUMERALS = ['I', '', 'II', '', 'III', 'IV', '', 'V', '', 'VI', '', 'VII'];
const MAJOR_SEVENTH_ROOTS = { major: [0, 5], minor: [1, 3, 8] };

/** Always a seventh chord. */
function parseNumeral(symbol: string, mode: Mode): Chord {
  const [, flat, numeral, suffix] = /^(b?)([iv]+)([o7]?)$/i.exec(symbol) ?? [];
  const root = NUMERALS.indexOf(numeral.toUpperCase()) - flat.length;
  const isMajor = numeral === numeral.toUpperCase();
  const hasMajorSeventh = isMajor && !suffix && MAJOR_SEVENTH_ROOTS[mode].includes(root);
  const tones = [0, isMajor ? 4 : 3, suffix === 'o' ? 6 : 7, hasMajorSeventh ? 11 : 10];
  return { root, tones, bass: 0 };
}

function drawFreeBars(mode: Mode, chance: Chance): string[] {
  const { first, later } = FREE_CHORDS[mode];
  return [first, later, later, later].map((chords) => chance.pick(chords.split(' ')));
}

const SEVENTH_CHANCES: Record<Idiom, number[]> = {
  loop: [0, 0, 0.3, 1],
  riff: [0, 0, 0.2],
  song: [0, 0, 0.15, 0.5],
  jazz: [1],
  blues: [1],
};

interface SheetOrder {
  idiom: Idiom;
  mode: Mode;
  beatsPerBar: number;
  barCount: number;
  /** How many bars of the sheet each bar of the progression fills: ½, 1 or 2. */
  stretch: number;
}

/** A stock progression on C, repeated or followed by others until the sheet is full. */
export function drawSheet(order: SheetOrder, chance: Chance): Sheet {
  const { idiom, mode, beatsPerBar, barCount, stretch } = order;
  const seventhChance = chance.pick(SEVENTH_CHANCES[idiom]);
  function drawChord(symbol: string): Chord {
    const { root, tones } = parseNumeral(symbol, mode);
    const isSeventh = chance.happens(seventhChance + (symbol === 'V' ? 0.3 : 0));
    const ninth = isSeventh && tones[2] === 7 && root !== 4 && chance.happens(0.2) ? [2] : [];
    const bass = chance.happens(0.08) ? chance.pick(tones.slice(1, 3)) : 0;
    return { root, tones: [...tones.slice(0, isSeventh ? 4 : 3), ...ninth], bass };
  }
  function drawPhrase(): Chord[] {
    const isFree = idiom === 'loop' && chance.happens(FREE_LOOP_SHARE);
    const bars = isFree
      ? drawFreeBars(mode, chance)
      : chance.pick(PROGRESSIONS[idiom][mode]).split(' ');
    const beats = Math.ceil(beatsPerBar * stretch);
    return bars.flatMap((bar) => spreadChords(bar.split(',').map(drawChord), beats));
  }
  const chords: Chord[] = [];
  for (let phrase = drawPhrase(); chords.length < barCount * beatsPerBar; chords.push(...phrase)) {
    if (idiom !== 'loop' && chords.length % (8 * beatsPerBar) === 0 && chance.happens(0.5)) {
      phrase = drawPhrase();
    }
  }
  return {
    bars: Array.from({ length: barCount }, (_, bar) => ({
      chords: chords.slice(bar * beatsPerBar, (bar + 1) * beatsPerBar),
      key: { tonic: 0, mode },
    })),
    isBluesy: idiom === 'blues' || (idiom === 'riff' && chance.happens(0.5)),
  };
}
