import { writeFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { format, resolveConfig } from 'prettier';

import { loadScorer } from '../../../backend/dsp/tempo/scorer';
import { readCorpus } from '../../../bench/corpus';
import { clipExamples, FOLDS, syntheticExamples } from './examples';
import { printScores } from './report';
import { trainScorer } from './train';

const WEIGHTS_PATH = resolve(import.meta.dirname, '../../../backend/dsp/tempo/weights.json');

const folder = process.argv[2];
if (!folder) {
  console.error('Usage: node --import tsx scripts/fit/tempo/main.ts FOLDER_WITH_LABELS_TSV');
  process.exit(2);
}

console.log('Measuring the clips, their altered copies and synthetic audio…');
const examples = [
  ...readCorpus(folder).flatMap(({ bpm, ...clip }, index) =>
    bpm === null ? [] : clipExamples({ ...clip, bpm }, index),
  ),
  ...syntheticExamples(),
];

const heldOut = new Map(
  FOLDS.map((fold) => [
    fold,
    loadScorer(trainScorer(examples.filter((example) => example.fold !== fold))),
  ]),
);
printScores('Cross-validated', examples, ({ fold }) => heldOut.get(fold)!);

const stored = trainScorer(examples);
const scorer = loadScorer(stored);
printScores('Fitted: the written weights on their own training data', examples, () => scorer);

const options = { ...(await resolveConfig(WEIGHTS_PATH)), filepath: WEIGHTS_PATH };
writeFileSync(WEIGHTS_PATH, await format(JSON.stringify(stored), options));
console.log(`Wrote ${WEIGHTS_PATH}`);
