// Writes one process's share of the material. training/main.ts starts it with an Order as JSON.
import { readCorpus } from '../../bench/corpus';
import { readCharts } from './charts';
import { NO_ROOMS, readRooms } from './rooms';
import { makeShard, planShards } from './shards';

export interface Order {
  /** Without them the material is tiny, and wholly generated. */
  folders?: { music: string; rooms: string; charts: string };
  soundFonts: string[];
  output: string;
  lane: number;
  laneCount: number;
}

const { folders, soundFonts, output, lane, laneCount } = JSON.parse(process.argv[2]) as Order;
const sources = {
  clips: folders ? readCorpus(folders.music) : [],
  rooms: folders ? readRooms(folders.rooms) : NO_ROOMS,
  charts: folders ? readCharts(folders.charts) : [],
  soundFonts,
};
planShards(sources.clips.length, !folders).forEach((shard, index) => {
  if (index % laneCount === lane) makeShard(shard, sources, output);
});
