import { refineTempo } from '../../../backend/dsp/tempo/refine';
import { chooseTempo, type Scorer } from '../../../backend/dsp/tempo/scorer';
import { meanPercent, tempoAcc1, tempoAcc2, tempoDecimalScore } from '../../../bench/scores';
import type { Example } from './examples';

type Test = (example: Example) => boolean;

const GROUPS: Record<string, Test> = {
  'All clips': ({ version }) => version === 'clip',
  Songs: ({ version, kind }) => version === 'clip' && kind === 'song',
  'Sequenced songs': ({ version, kind, bpmIsExact }) =>
    version === 'clip' && kind === 'song' && !!bpmIsExact,
  Loops: ({ version, kind }) => version === 'clip' && kind === 'loop',
  'All clips through the room': ({ version }) => version === 'room',
  '10 s of each song': ({ version }) => version === 'excerpt',
  'Altered copies': ({ version }) => version === 'altered',
  'Synthetic, with drums': ({ kind }) => kind === 'with drums',
  'Synthetic, without drums': ({ kind }) => kind === 'without drums',
  'Click tracks': ({ kind }) => kind === 'click track',
  'Noise, held notes, babble': ({ version }) => version === 'beatless',
};

function answer(scorer: Scorer, { candidates, rhythm }: Example): number | null {
  const bpm = chooseTempo(scorer, candidates);
  return bpm === null || !rhythm ? bpm : refineTempo(rhythm, bpm);
}

export function printScores(
  title: string,
  examples: Example[],
  scorerFor: (example: Example) => Scorer,
): void {
  const results = examples.map((example) => ({
    example,
    bpm: answer(scorerFor(example), example),
  }));
  const rows = Object.entries(GROUPS).map(([name, belongs]) => {
    const group = results.filter(({ example }) => belongs(example));
    const percent = (metric: typeof tempoAcc1, counts: Test = () => true): string =>
      meanPercent(
        group.flatMap(({ example, bpm }) =>
          example.bpm && counts(example) ? metric(example.bpm, bpm) : [],
        ),
      );
    const scores = {
      count: group.length,
      Acc1: percent(tempoAcc1),
      Acc2: percent(tempoAcc2),
      'within 0.1 of exact labels': percent(tempoDecimalScore, ({ bpmIsExact }) => !!bpmIsExact),
      'no answer': meanPercent(group.map(({ bpm }) => Number(bpm === null))),
    };
    return [name, scores];
  });
  console.log(title);
  console.table(Object.fromEntries(rows));
}
