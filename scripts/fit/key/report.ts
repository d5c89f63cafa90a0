import { type Key, LOW_CONFIDENCE } from '@key-and-tempo/contract';

import { MODES } from '../../../backend/dsp/key/correlation';
import type { KeyModel } from '../../../backend/dsp/key/model';
import { decideKey } from '../../../backend/dsp/key/verdict';
import type { Clip } from '../../../bench/corpus';
import { exactKeyScore, meanPercent, weightedKeyScore } from '../../../bench/scores';
import { type HeardClip, isDrums } from './material';

type Version = Exclude<keyof HeardClip, 'clip' | 'remixes'>;

interface Answer {
  clip: Clip;
  key: Key | null;
  isConfident: boolean;
}

function scoreRow(answers: Answer[]) {
  const scores = (score: typeof exactKeyScore): string =>
    meanPercent(answers.flatMap(({ clip, key }) => (clip.key ? [score(clip.key, key)] : [])));
  return {
    clips: answers.length,
    exact: scores(exactKeyScore),
    weighted: scores(weightedKeyScore),
    'no key': meanPercent(answers.map(({ key }) => Number(!key))),
    confident: meanPercent(answers.map(({ isConfident }) => Number(isConfident))),
  };
}

/** Prints the scores that the clips get from the model that `modelFor` gives each. */
export function printReport(clips: HeardClip[], modelFor: (clip: Clip) => KeyModel): void {
  const answer = (version: Version, isWanted: (clip: Clip) => boolean): Answer[] =>
    clips
      .filter(({ clip }) => isWanted(clip))
      .map(({ clip, [version]: trial }) => {
        const {
          keyTonic: tonic,
          keyMode: mode,
          keyConfidence,
        } = decideKey(trial, trial.isWholeBars, modelFor(clip));
        const key = tonic === null || mode === null ? null : { tonic, mode };
        return { clip, key, isConfident: (keyConfidence ?? 0) >= LOW_CONFIDENCE };
      });
  const isReal = (clip: Clip): boolean => clip.key !== null && clip.kind !== 'rendered';
  const keyed = answer('whole', (clip) => clip.key !== null);
  const real = keyed.filter(({ clip }) => isReal(clip));
  const kinds = [...new Set(keyed.map(({ clip }) => clip.kind))].sort();
  const groups: [string, Answer[]][] = [
    ['real recordings', real],
    ...MODES.map((mode): [string, Answer[]] => [
      `real, ${mode}`,
      real.filter(({ clip }) => clip.key?.mode === mode),
    ]),
    ['real, confident', real.filter(({ isConfident }) => isConfident)],
    ['real, through a room', answer('room', isReal)],
    ['real, with reverberation', answer('reverberant', isReal)],
    ['real, first 10 s', answer('firstTenSeconds', isReal)],
    ['real, middle 10 s', answer('middleTenSeconds', isReal)],
    ...kinds.map((kind): [string, Answer[]] => [
      `kind: ${kind}`,
      keyed.filter(({ clip }) => clip.kind === kind),
    ]),
    ['music without a label', answer('whole', (clip) => !clip.key && !isDrums(clip))],
    ['drums alone', answer('whole', isDrums)],
  ];
  console.table(Object.fromEntries(groups.map(([name, answers]) => [name, scoreRow(answers)])));
}
