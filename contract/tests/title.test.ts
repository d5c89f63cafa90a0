import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { fitTitle, storedTitleSchema, titleFromFileName, titleSchema } from '../index';

test('a title is the file’s name without its extension', () => {
  assert.equal(titleFromFileName('Vol. 2 – Café.MP3'), 'Vol. 2 – Café');
  assert.equal(titleFromFileName(' .mp3'), 'Untitled');
});

test('a title has 1 to 80 characters, and an emoji counts once', () => {
  const isValid = (title: string) => titleSchema.safeParse(title).success;
  assert.deepEqual(['a', 'a'.repeat(80), '🎸'.repeat(80)].map(isValid), [true, true, true]);
  assert.deepEqual(['', ' \n', 'a'.repeat(81), 'a\0'].map(isValid), [false, false, false, false]);
});

test('a new title is one visible line, and one that was stored before still opens', () => {
  for (const title of [
    'a\nb',
    'a\u2028b',
    '\x1b[2Ja',
    'a\u202Eb',
    'a\u2067b',
    '\u200B',
    '\u3164',
  ]) {
    assert.ok(!titleSchema.safeParse(title).success, JSON.stringify(title));
    assert.equal(storedTitleSchema.parse(title), title);
  }
  for (const title of ['👩🏽‍🎤', 'می\u200Cخواهم', 'שיר', '…'])
    assert.equal(titleSchema.parse(title), title);
  assert.deepEqual(['a\r\nb\u202E', '\u200B'].map(fitTitle), ['a b', 'Untitled']);
});

test('any text is cut to a valid title, which needs no further cut', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 200, size: 'max' }), (text) => {
      const title = fitTitle(text);
      assert.equal(titleSchema.parse(title), title);
      assert.equal(fitTitle(title), title);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a cut keeps as many whole symbols as fit', () => {
  const symbol = fc.constantFrom('a', '夜', 'e\u0301', '🎸', '👍🏽', '👩🏽‍🎤', '👨‍👩‍👧‍👦', '🇫🇮', '1️⃣', '🏴󠁧󠁢󠁳󠁣󠁴󠁿');
  fc.assert(
    fc.property(fc.array(symbol, { minLength: 1, maxLength: 90, size: 'max' }), (symbols) => {
      const prefixes = symbols.map((_, index) => symbols.slice(0, index + 1).join(''));
      const longest = prefixes.findLast((prefix) => [...prefix].length <= 80);
      assert.equal(fitTitle(symbols.join('')), longest);
    }),
    { seed: 1, numRuns: 300 },
  );
});
