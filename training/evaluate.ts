import { readFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { HELD_OUT_FOLDS, loadNetwork, loadNetworks, type Networks } from '../backend/dsp/networks';
import { judge } from '../backend/dsp/verdict';
import { accuracyTables, type Answer, toAnswer } from '../bench/accuracy';
import { readCorpus } from '../bench/corpus';
import { printTable } from '../bench/report';
import { meanPercent, tempoAcc1, triadScore } from '../bench/scores';
import { createChance } from './material/chance';
import { readCharts } from './material/charts';
import { perform } from './material/perform';
import { COMPOSERS, composeWholeSong } from './material/pieces';
import { readRooms, throughHeldOutRoom, withReverb } from './material/rooms';
import { decode, framesOf } from './material/sound';

/** Which of the accuracy tables each network answers for. */
const TABLES: Record<keyof Networks, RegExp> = { harmony: /^(Key|Triads)/, rhythm: /^Tempo/ };

/** Scores each fit alone on the fold that it never heard, as it is and through unheard rooms. */
export async function printHeldOutFigures(
  music: string,
  roomFolder: string,
  models: string,
): Promise<void> {
  const readModel = (fileName: string): Promise<Uint8Array> => readFile(join(models, fileName));
  const [shipped, clips, rooms] = [
    await loadNetworks(readModel),
    readCorpus(music),
    readRooms(roomFolder),
  ];
  for (const name of ['harmony', 'rhythm'] as const) {
    const answers: Record<string, Answer[]> = { 'as they are': [], 'through a room': [] };
    for (const fold of HELD_OUT_FOLDS[name]) {
      const networks = {
        ...shipped,
        [name]: await loadNetwork(name, readModel, [fold]),
      };
      for (const clip of clips.filter((other) => other.fold === fold)) {
        const samples = decode(['-i', clip.path]);
        const versions = [samples, throughHeldOutRoom(samples, rooms, createChance(clip.file))];
        for (const [index, list] of Object.values(answers).entries()) {
          list.push(toAnswer(clip, await judge(framesOf(versions[index]), networks)));
        }
      }
    }
    for (const [version, list] of Object.entries(answers)) {
      for (const { caption, columns, rows } of accuracyTables(list)) {
        if (TABLES[name].test(caption))
          printTable(
            `${caption}: folds ${HELD_OUT_FOLDS[name].join(', ')}, ${version}`,
            columns,
            rows,
          );
      }
    }
  }
}

/** Whole songs and loops are scarce among the clips, so these are generated, from a seed of their own. */
export async function printGeneratedFigures(
  chartFolder: string,
  soundFont: string,
  models: string,
): Promise<void> {
  const networks = await loadNetworks((fileName) => readFile(join(models, fileName)));
  const [charts, chance] = [readCharts(chartFolder), createChance('figures')];
  const scores: Record<string, number[]> = {};
  const note = (name: string, score: number | boolean): void =>
    void (scores[name] ??= []).push(Number(score));
  const kinds = [
    ['Whole songs', composeWholeSong, 6, 12],
    ['Loops', COMPOSERS.loop, 3, 50],
  ] as const;
  for (const [kind, compose, batches, length] of kinds) {
    for (let batch = 0; batch < batches; batch++) {
      const pieces = Array.from({ length }, () => compose(charts, chance));
      for (const { samples, labels } of perform(
        pieces,
        soundFont,
        join(tmpdir(), `figures-${process.pid}`),
      )) {
        const { keyTonic, keyMode, bpm, timeline } = await judge(
          framesOf(withReverb(samples, chance)),
          networks,
        );
        const [[first, ...changes], trueBpm] = [labels.keys ?? [], labels.bpm ?? 0];
        note(`${kind}: tempo, Acc1`, tempoAcc1(trueBpm, bpm));
        if (changes.length === 0)
          note(`${kind} in one key: exact`, keyTonic === first.tonic && keyMode === first.mode);
        if (kind === 'Loops') continue;
        note(`${kind}: triads`, triadScore(labels.chords ?? [], timeline.chords));
        if (changes.length === 0) note(`${kind} in one key: one entry`, timeline.keys.length === 1);
        for (const { startSec } of changes) {
          const isNear = (key: { startSec: number }): boolean =>
            Math.abs(key.startSec - startSec) < (8.5 * 60) / trueBpm;
          note('Key changes found within two bars', timeline.keys.slice(1).some(isNear));
        }
      }
    }
  }
  const rows = Object.entries(scores).map(([name, values]) => [
    name,
    values.length,
    meanPercent(values),
  ]);
  printTable('Generated music, all fits together', ['Score', 'Count', '%'], rows.sort());
}
