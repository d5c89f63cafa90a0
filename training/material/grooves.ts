import type { Chance } from './chance';

/**
 * One bar, a character a step: `x` always sounds, `.` never does, and a digit gives the chance in
 * tenths. Spaces separate the beats.
 */
export type Pattern = string;

export interface Groove {
  /** The range in which its producers and players count it. */
  bpm: [low: number, high: number];
  /** The chance that every second step comes late. */
  swing: number;
  kick: Pattern;
  snare: Pattern;
  /** One of these is drawn. */
  hats: Pattern[];
}

const QUARTERS = 'x... x... x... x...';
const OFFBEATS = '..x. ..x. ..x. ..x.';
const EIGHTHS = 'x.x. x.x. x.x. x.x.';
const BUSY_EIGHTHS = 'x2x2 x2x3 x2x2 x3x4';
const SIXTEENTHS = 'x9x9 x9x9 x9x9 x9x9';
const BROKEN = '7366 4375 6375 4466';
const BACKBEAT = '.... x... .... x...';
const GHOSTED_BACKBEAT = '.... x..3 .3.. x.12';
const HALF_TIME = '.... .... x... ..11';
const TRESILLO = 'x..x ..x. x..x ..x.';

type Row = [
  name: string,
  share: number,
  bpm: Groove['bpm'],
  swing: number,
  kick: Pattern,
  snare: Pattern,
  hats: Pattern[],
];

// prettier-ignore
const ROWS: Row[] = [
  ['house',       6, [116, 132], 0.3, QUARTERS,              BACKBEAT,              [OFFBEATS, EIGHTHS, SIXTEENTHS, BROKEN]],
  ['techno',      3, [124, 150], 0.1, QUARTERS,              '...1 5.1. .1.1 5.11', [OFFBEATS, SIXTEENTHS, BROKEN]],
  ['hard dance',  1, [145, 180], 0,   QUARTERS,              BACKBEAT,              [OFFBEATS, EIGHTHS]],
  ['disco',       2, [100, 126], 0.1, QUARTERS,              BACKBEAT,              [OFFBEATS, EIGHTHS, SIXTEENTHS]],
  ['boom bap',    5, [80, 102],  0.6, 'x.23 ..24 4282 .122', BACKBEAT,              [EIGHTHS, BUSY_EIGHTHS]],
  ['slow jam',    2, [66, 88],   0.5, 'x.13 ..24 5161 ..21', BACKBEAT,              [EIGHTHS, BUSY_EIGHTHS, SIXTEENTHS]],
  ['trap',        5, [120, 165], 0,   'x..2 1.5. ..32 3.3.', HALF_TIME,             [EIGHTHS, BUSY_EIGHTHS]],
  ['drill',       1, [138, 148], 0,   'x... ..3. ..2. 3.4.', '.... .... 8... 3...', [TRESILLO]],
  ['dubstep',     2, [138, 152], 0.2, 'x..2 ..2. ...1 ..2.', HALF_TIME,             [QUARTERS, OFFBEATS, EIGHTHS, BROKEN]],
  ['jungle',      3, [160, 178], 0,   'x.2. ..1. 1.92 ....', GHOSTED_BACKBEAT,      [EIGHTHS, BUSY_EIGHTHS, SIXTEENTHS]],
  ['breaks',      2, [110, 140], 0.4, 'x.4. ..32 1.83 .1..', GHOSTED_BACKBEAT,      [EIGHTHS, BUSY_EIGHTHS, BROKEN]],
  ['dembow',      2, [88, 108],  0,   QUARTERS,              '...x ..x. ...x ..x.', [EIGHTHS, QUARTERS, BUSY_EIGHTHS]],
  ['afrobeats',   2, [96, 120],  0.3, 'x... 6.2. 8.2. 6...', '...8 ..7. ..52 6.3.', [SIXTEENTHS, BROKEN, TRESILLO]],
  ['funk',        2, [88, 120],  0.4, 'x.33 ..33 4152 .221', GHOSTED_BACKBEAT,      [EIGHTHS, SIXTEENTHS, BUSY_EIGHTHS]],
  ['rock',        5, [88, 165],  0,   'x.2. ..4. 9.5. ..2.', BACKBEAT,              [EIGHTHS, EIGHTHS, QUARTERS]],
  ['plain',       2, [70, 175],  0,   'x... .... x... ....', BACKBEAT,              [EIGHTHS, EIGHTHS, QUARTERS]],
  ['pulse',       1, [70, 175],  0,   QUARTERS,              '.... 5... .... 5...', [EIGHTHS, OFFBEATS, QUARTERS]],
  ['punk',        1, [160, 200], 0,   'x.2. ..2. 9.6. ....', BACKBEAT,              [EIGHTHS, QUARTERS]],
  ['ballad',      1, [60, 84],   0.1, 'x..1 ..42 8.3. ...1', BACKBEAT,              [EIGHTHS, SIXTEENTHS]],
  ['shuffle',     1, [80, 150],  0,   'x.. ..4 9.. ..3',     '... x.. ... x.1',     ['x.x x.x x.x x.x', 'x.. x.x x.. x.x']],
  ['twelve-eight',1, [54, 84],   0,   'x.. ..5 9.. ..3',     '... x.. ... x..',     ['xxx xxx xxx xxx']],
  ['triplets',    2, [100, 150], 0,   'x.. x.. x.. x..',     '... 6.. ... 6..',     ['xxx xxx xxx xxx', '.xx .xx .xx .xx', 'x.x .x. x.x .x.']],
  ['swing',       2, [100, 210], 0,   '5.. ..1 3.. ..1',     '..1 ..2 ..1 ..3',     ['x.. x.8 x.. x.8']],
  ['two-step',    2, [84, 135],  0.2, QUARTERS,              OFFBEATS,              [EIGHTHS, SIXTEENTHS]],
  ['bossa',       1, [110, 165], 0,   'x... ..x. x... ..x.', '7... ..7. .... 7...', [EIGHTHS]],
  ['jig',         1, [56, 126],  0,   'x.. ..2',             '... x..',             ['xxx xxx', 'x.x x.x']],
  ['waltz',       4, [84, 190],  0,   'x... .... ..1.',      '.... 7... 9...',      ['x... x... x...', 'x.x. x.x. x.x.']],
  ['jazz waltz',  1, [84, 180],  0,   'x.. ... ..1',         '... 4.3 7..',         ['x.. x.x x..']],
];

/** Each groove as often as its share says, so that a plain draw follows the shares. */
export const GROOVES: Groove[] = ROWS.flatMap(([, share, bpm, swing, kick, snare, hats]) =>
  Array.from({ length: share }, () => ({ bpm, swing, kick, snare, hats })),
);

export const beatsPerBarOf = ({ kick }: Groove): number => kick.split(' ').length;
export const stepsPerBeatOf = ({ kick }: Groove): number => kick.indexOf(' ');

export interface Hit {
  /** In beats from the start of the bar. */
  at: number;
  /** Up to the next hit, or the end of the bar. */
  beats: number;
}

/** Settles a pattern's chances. */
export function drawHits(pattern: Pattern, chance: Chance): Hit[] {
  const beats = pattern.split(' ');
  const times = beats.flatMap((steps, beat) =>
    [...steps].flatMap((step, index) =>
      step === 'x' || chance.happens(Number(step) / 10) ? beat + index / steps.length : [],
    ),
  );
  return times.map((at, index) => ({ at, beats: (times[index + 1] ?? beats.length) - at }));
}
