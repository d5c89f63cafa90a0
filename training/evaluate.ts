import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import {
  HELD_OUT_FOLDS,
  loadNetwork,
  loadNetworks,
  modelFileName,
  type Networks,
} from '../backend/dsp/networks';
import { judge } from '../backend/dsp/verdict';
import { accuracyTables, type Answer, toAnswer } from '../bench/accuracy';
import { readCorpus } from '../bench/corpus';
import { printTable } from '../bench/report';
import { createChance } from './material/chance';
import { readRooms, throughHeldOutRoom } from './material/rooms';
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
        [name]: await loadNetwork([await readModel(modelFileName(name, fold))]),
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
