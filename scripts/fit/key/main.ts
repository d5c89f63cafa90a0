import { writeFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { format, resolveConfig } from 'prettier';

import { type Profiles, standardise } from '../../../backend/dsp/key/correlation';
import { type KeyModel, readKeyModel, type StoredKeyModel } from '../../../backend/dsp/key/model';
import { readCorpus } from '../../../bench/corpus';
import { fitClarity } from './fitClarity';
import { fitWeighting } from './fitWeighting';
import { gatherMaterial, type Material } from './material';
import { printReport } from './report';

const MODEL_PATH = resolve(import.meta.dirname, '../../../backend/dsp/key/model.json');

const SEEDS = [2, 3, 4];

const rounded = (values: Float64Array): number[] => [...values].map((value) => +value.toFixed(3));

function meanProfile(profiles: Float64Array[]): Float64Array {
  const units = profiles.map((profile) => standardise(profile).unit);
  return units[0].map(
    (_, degree) => units.reduce((sum, unit) => sum + unit[degree], 0) / units.length,
  );
}

const meanProfiles = (pairs: Profiles[]): StoredKeyModel['song'] => ({
  major: rounded(meanProfile(pairs.map(({ major }) => major))),
  minor: rounded(meanProfile(pairs.map(({ minor }) => minor))),
});

function fitModel(material: Material): StoredKeyModel {
  const fits = SEEDS.map((seed) => fitWeighting(material, seed));
  return {
    song: meanProfiles(fits.map(({ song }) => song)),
    loop: meanProfiles(fits.map(({ loop }) => loop)),
    clarity: rounded(fitClarity(material)),
    networks: fits.map(({ output, biases, hidden }) => ({
      output: rounded(output),
      biases: rounded(biases),
      hidden: rounded(hidden),
    })),
  };
}

const [folder] = process.argv.slice(2);
if (!folder) {
  console.error('Usage: node --import tsx scripts/fit/key/main.ts DIR');
  process.exit(1);
}

const material = gatherMaterial(readCorpus(folder));

const modelWithoutFold: Record<number, KeyModel> = {};
for (const fold of new Set(material.clips.map(({ clip }) => clip.fold))) {
  const clips = material.clips.filter(({ clip }) => clip.fold !== fold);
  modelWithoutFold[fold] = readKeyModel(fitModel({ ...material, clips }));
}
console.log('Cross-validated');
printReport(material.clips, (clip) => modelWithoutFold[clip.fold]);

const stored = fitModel(material);
const model = readKeyModel(stored);
console.log('Fitted on all clips');
printReport(material.clips, () => model);

const style = { ...(await resolveConfig(MODEL_PATH)), filepath: MODEL_PATH };
writeFileSync(MODEL_PATH, await format(JSON.stringify(stored), style));
