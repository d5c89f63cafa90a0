import type { Key, Mode } from '@key-and-tempo/contract';

import {
  circlePosition,
  noteName,
  pitchClass,
  relativeKey,
  tonicOf,
  withAccidentalSigns,
} from './keys';

export interface CircleKey {
  key: Key;
  position: number;
  /** One, or at the bottom the sharp and the flat name. */
  spellings: string[];
}

const BOTTOM = 6;
const F_SHARP_MAJOR: Key = { tonic: 6, mode: 'major' };
const E_FLAT_MINOR: Key = { tonic: 3, mode: 'minor' };

function ring(mode: Mode): CircleKey[] {
  return Array.from({ length: 12 }, (_, position) => {
    const major: Key = { tonic: pitchClass(7 * position), mode: 'major' };
    const key = mode === 'major' ? major : relativeKey(major);
    const spellings =
      position === BOTTOM
        ? [noteName(key.tonic, F_SHARP_MAJOR), noteName(key.tonic, E_FLAT_MINOR)]
        : [withAccidentalSigns(tonicOf(key))];
    return { key, position, spellings };
  });
}

/** The majors clockwise from C, then their relative minors. */
export const CIRCLE_KEYS = [...ring('major'), ...ring('minor')];

/** "Am", "F♯/G♭". */
export function circleLabel({ key, spellings }: CircleKey): string {
  return spellings.map((tonic) => (key.mode === 'minor' ? `${tonic}m` : tonic)).join('/');
}

/** "A minor", "F♯ or G♭ major". */
export function circleKeyName({ key, spellings }: CircleKey): string {
  return `${spellings.join(' or ')} ${key.mode}`;
}

export function describeSignature(key: Key): string {
  const position = circlePosition(key);
  if (position === 0) return 'no sharps or flats';
  if (position === BOTTOM) return '6 sharps or 6 flats';
  const [count, sign] = position < BOTTOM ? [position, 'sharp'] : [12 - position, 'flat'];
  return `${count} ${sign}${count > 1 ? 's' : ''}`;
}
