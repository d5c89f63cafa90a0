import {
  CIRCLE_KEYS,
  circleKeyName,
  circleLabel,
  describeSignature,
} from '@/features/theory/circle';
import {
  circlePosition,
  keyName,
  noteName,
  relativeKey,
  relativeKeyName,
  spoken,
  wheelCode,
} from '@/features/theory/keys';

import { EXPECTED_KEYS, pitchOf } from './expectedKeys';

describe.each(EXPECTED_KEYS)('$name', ({ key, name, scale, relative, wheel, outside }) => {
  test('has its name, relative key and wheel code', () => {
    expect([keyName(key), relativeKeyName(key), wheelCode(key)]).toEqual([name, relative, wheel]);
    const [tonic, mode] = relative.split(' ');
    expect(relativeKey(key)).toEqual({ tonic: pitchOf(tonic), mode });
  });

  test('spells all twelve notes', () => {
    const notes = [...scale, ...outside];
    expect(new Set(notes.map(pitchOf)).size).toBe(12);
    expect(notes.map((note) => noteName(pitchOf(note), key))).toEqual(notes);
  });

  test('lies where the circle draws it, with its signature', () => {
    expect(CIRCLE_KEYS).toContainEqual(
      expect.objectContaining({ key, position: circlePosition(key) }),
    );
    const altered = scale.filter((note) => note.length > 1);
    const sign = altered[0]?.endsWith('♯') ? 'sharp' : 'flat';
    expect(describeSignature(key)).toContain(altered.length ? `${altered.length} ${sign}` : 'no ');
  });
});

test('without a key, notes take their commonest names', () => {
  const names = Array.from({ length: 12 }, (_, note) => noteName(note, null));
  expect(names.join(' ')).toBe('C D♭ D E♭ E F F♯ G A♭ A B♭ B');
});

test('the circle runs in fifths, with both spellings at the bottom', () => {
  expect(CIRCLE_KEYS.map(circleLabel).join(' ')).toBe(
    'C G D A E B F♯/G♭ D♭ A♭ E♭ B♭ F Am Em Bm F♯m C♯m G♯m D♯m/E♭m B♭m Fm Cm Gm Dm',
  );
  expect(spoken(circleKeyName(CIRCLE_KEYS[6]))).toBe('F sharp or G flat major');
});
