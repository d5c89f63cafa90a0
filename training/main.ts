// Refits the models: npm run fit -- MUSIC ROOMS CHARTS.
// With --check, it lints and type-checks the Python, and shows that a tiny fit runs.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { timelineSchema } from '@key-and-tempo/contract';

import { SAMPLE_RATE } from '../backend/dsp/frames';
import {
  HELD_OUT_FOLDS,
  loadNetworks,
  modelFileName,
  type Networks,
} from '../backend/dsp/networks';
import { judge } from '../backend/dsp/verdict';
import { ROOT, stopWith, succeeds } from '../scripts/setup/commands';
import { printGeneratedFigures, printHeldOutFigures } from './evaluate';
import { LAYOUT } from './layout';
import { createChance } from './material/chance';
import type { Order } from './material/main';
import { drawNoise, framesOf } from './material/sound';
import { ensureInstruments, ensurePython, pythonProgram } from './setup';

const STEPS: Record<keyof Networks, number> = { harmony: 9000, rhythm: 10_000 };
const TINY_STEPS = 5;
const SHIPPED_MODELS = join(ROOT, 'backend', 'dsp', 'models');
const WORK = join(ROOT, '.cache', 'fit');
const [MATERIAL, MODELS] = [join(WORK, 'material'), join(WORK, 'models')];
const LANES = availableParallelism();

const ENVIRONMENT = {
  ...process.env,
  PYTHONDONTWRITEBYTECODE: '1',
  // Keeps glibc from handing each step's tensors back to the system, which costs a fifth of the time.
  MALLOC_MMAP_THRESHOLD_: String(2 ** 30),
  MALLOC_TRIM_THRESHOLD_: String(2 ** 32),
};

async function runSideBySide(commands: string[][]): Promise<void> {
  const queue = commands.values();
  async function runLane(): Promise<void> {
    for (const [program, ...args] of queue) {
      const [code] = await once(
        spawn(program, args, { cwd: ROOT, env: ENVIRONMENT, stdio: 'inherit' }),
        'exit',
      );
      if (code !== 0) throw new Error(`${args.join(' ')} failed.`);
    }
  }
  await Promise.all(Array.from({ length: LANES }, runLane));
}

async function fit(folders: Order['folders']): Promise<void> {
  ensurePython();
  const soundFonts = ensureInstruments(!folders);
  rmSync(WORK, { recursive: true, force: true });
  for (const folder of [MATERIAL, MODELS]) mkdirSync(folder, { recursive: true });
  writeFileSync(join(MATERIAL, 'layout'), JSON.stringify(LAYOUT));

  console.log('Making the material…');
  await runSideBySide(
    Array.from({ length: LANES }, (_, lane) => {
      const order: Order = { folders, soundFonts, output: MATERIAL, lane, laneCount: LANES };
      return [
        process.execPath,
        '--import',
        'tsx',
        'training/material/main.ts',
        JSON.stringify(order),
      ];
    }),
  );
  await runSideBySide(
    (['harmony', 'rhythm'] as const).flatMap((name) =>
      HELD_OUT_FOLDS[name].map((fold) => [
        ...[
          pythonProgram('python'),
          'training/fit.py',
          name,
          MATERIAL,
          join(MODELS, modelFileName(name, fold)),
        ],
        ...[`--held-out-fold=${fold}`, `--steps=${folders ? STEPS[name] : TINY_STEPS}`],
      ]),
    ),
  );
}

function checkPython(): void {
  ensurePython();
  const checks = [
    ['ruff', 'check'],
    ['ruff', 'format', '--check'],
    ['mypy', '.'],
  ];
  const cwd = join(ROOT, 'training');
  const failed = checks.filter(([name, ...args]) => !succeeds(pythonProgram(name), args, { cwd }));
  if (failed.length > 0)
    stopWith(`Failed checks: ${failed.map((check) => check.join(' ')).join(', ')}`);
}

/** Five steps teach nothing, but the analyzer must be able to run what they export. */
async function tryTinyModels(): Promise<void> {
  const networks = await loadNetworks((fileName) => readFile(join(MODELS, fileName)));
  for (const seconds of [6, 70]) {
    const { timeline } = await judge(
      framesOf(drawNoise(seconds * SAMPLE_RATE, createChance('tiny'))),
      networks,
    );
    timelineSchema.parse(timeline);
  }
  console.log('The tiny models run in the analyzer.');
}

const { values: flags, positionals } = parseArgs({
  options: { check: { type: 'boolean' }, figures: { type: 'boolean' } },
  allowPositionals: true,
});
// npm runs scripts from the project's root, and says in INIT_CWD where the user was.
const [music, rooms, charts] = positionals.map((path) =>
  resolve(process.env.INIT_CWD ?? '.', path),
);
if (flags.check) {
  checkPython();
  await fit(undefined);
  await tryTinyModels();
} else if (charts) {
  if (!flags.figures) {
    await fit({ music, rooms, charts });
    cpSync(MODELS, SHIPPED_MODELS, { recursive: true });
  }
  await printHeldOutFigures(music, rooms, SHIPPED_MODELS);
  await printGeneratedFigures(charts, ensureInstruments(true)[0], SHIPPED_MODELS);
} else {
  stopWith('Usage: npm run fit -- [--figures] MUSIC ROOMS CHARTS | --check');
}
