import type { Mode } from '@key-and-tempo/contract';

import { currentBpm, currentKey } from '@/features/analyses/describeAnalysis';
import type { LocalAnalysis } from '@/features/analyses/localAnalysis';
import { pitchClass, wheelCode } from '@/features/theory/keys';

type Test = (analysis: LocalAnalysis) => boolean;

// What Unicode does not split into a letter and an accent, and signs that keyboards vary.
const PLAIN_FORMS: Record<string, string> = {
  ...{ ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ð: 'd', ł: 'l', ı: 'i', ς: 'σ' },
  ...{ '♭': 'b', '♯': '#', '‘': "'", '’': "'", '“': '"', '”': '"', '–': '-', '—': '-' },
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

function fold(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(HAS_PLAIN_FORM, (letter) => PLAIN_FORMS[letter]);
}

const foldedTitles = new WeakMap<LocalAnalysis, string>();

/** The title without case or accents, worked out once for each version of a row. */
export function foldedTitle(analysis: LocalAnalysis): string {
  const title = foldedTitles.get(analysis) ?? fold(analysis.title);
  foldedTitles.set(analysis, title);
  return title;
}

// A mode may be half typed, so that the list holds still from "a m" to "a minor".
const MODE = 'm(?:i(?:n(?:or?)?)?|a(?:j(?:or?)?)?)?';
const BPM = String.raw`\d{2,3}(?:[.,]\d?)?`;
const KEY_TERM = `([a-g])(?:(#|[ -]?sharp)|(b|[ -]?flat))?(?: ?(${MODE}))?`;
const TEMPO_TERM = `(${BPM})(?: ?- ?(${BPM}|\\d)?)?(?: ?bpm?)?`;
const TERM = new RegExp(`(?:${KEY_TERM}|${TEMPO_TERM})(?= |$)|\\S+`, 'g');
const WHEEL_CODE = /^0?((?:[1-9]|1[0-2])[ab])$/;
const NATURALS = 'c d ef g a b';

function keyTest([term, letter, sharp, flat, modeWord]: RegExpMatchArray): Test | null {
  const code = WHEEL_CODE.exec(term)?.[1].toUpperCase();
  if (term === 'major' || term === 'minor') return (row) => currentKey(row)?.mode === term;
  if (!code && !letter) return null;

  // As on a chord chart, a bare letter is major.
  const mode: Mode = !modeWord || modeWord.startsWith('ma') ? 'major' : 'minor';
  const tonic = pitchClass(NATURALS.indexOf(letter) + (sharp ? 1 : flat ? -1 : 0));
  const wanted = code ?? wheelCode({ tonic, mode });
  return (row) => {
    const key = currentKey(row);
    return key !== null && wheelCode(key) === wanted;
  };
}

function tempoTest([, , , , , from, to = from]: RegExpMatchArray): Test | null {
  if (!from) return null;
  // "118-1" is on its way to "118-124", and "120" takes in 119.5 to 120.4.
  const ends = [from, parseInt(to) < 20 ? from : to].map((end) => Number(end.replace(',', '.')));
  const steps = /[.,]\d/.test(`${from} ${to}`) ? 10 : 1;
  const [lowest, highest] = [Math.min(...ends), Math.max(...ends)];
  return (row) => {
    const bpm = currentBpm(row);
    const shown = bpm === null ? NaN : Math.round(bpm * steps) / steps;
    return shown >= lowest && shown <= highest;
  };
}

function termTest(match: RegExpMatchArray): Test {
  const [term] = match;
  const hasFinding = keyTest(match) ?? tempoTest(match);
  if (!hasFinding) return (row) => foldedTitle(row).includes(term);
  // "Am" should find "Amazing Grace" as it is typed, but not every "Dream".
  const before = /^\d/.test(term) ? '\\d' : 'a-z';
  const wordStart = new RegExp(`(?:^|[^${before}])${term.replaceAll('.', '\\.')}`);
  return (row) => hasFinding(row) || wordStart.test(foldedTitle(row));
}

/** Passes an analysis when each term of the query fits its title, its key or its tempo. */
export function searchFor(query: string): Test {
  const tests = [...fold(query).matchAll(TERM)].map(termTest);
  return (analysis) => tests.every((test) => test(analysis));
}
