import type { Timeline } from '@key-and-tempo/contract';

import {
  currentBpm,
  currentKey,
  describeBpm,
  describeKey,
} from '@/features/analyses/describeAnalysis';
import type { LocalAnalysis } from '@/features/analyses/localAnalysis';
import { formatDuration } from '@/features/core/format';
import { fittingCapo, shapesName } from '@/features/theory/capo';
import { buildChart, type Chart, type ChartBar } from '@/features/theory/chart';
import { chordSymbol } from '@/features/theory/chords';
import { isSameKey, keyName } from '@/features/theory/keys';

const BARS_PER_LINE = 4;

/** One word a beat: a chord, or a slash for each beat that it goes on. "F / G7 /". */
function barText({ beats, chords }: ChartBar): string {
  const words = Array.from({ length: Math.max(beats.length, 1) }, (_, beat) =>
    chords
      .filter((placed) => Math.floor(placed.beat) === beat)
      .map(({ chord }) => chordSymbol(chord))
      .join('-'),
  );
  return words.map((word) => word || '/').join(' ');
}

/** A pickup, a chord in free time and a change of key each begin a line. */
function intoLines(bars: ChartBar[]): ChartBar[][] {
  const lines: ChartBar[][] = [];
  for (const bar of bars) {
    const line = lines.at(-1);
    const fits = line?.[0].number && line.length < BARS_PER_LINE && bar.number && !bar.newKey;
    if (fits) line.push(bar);
    else lines.push([bar]);
  }
  return lines;
}

function chartLines({ bars }: Chart): string[] {
  const lines = intoLines(bars);
  const timeWidth = formatDuration(bars.at(-1)?.startSec ?? 0).length;
  const widths = Array.from({ length: BARS_PER_LINE }, (_, column) =>
    Math.max(...lines.map((line) => (line[column] ? barText(line[column]).length : 0))),
  );
  return lines.flatMap((line) => {
    const [{ number, startSec, newKey }] = line;
    const cells = line.map((bar, column) => barText(bar).padEnd(widths[column]));
    const music = number === null ? barText(line[0]) : `| ${cells.join(' | ')} |`;
    const text = `${formatDuration(startSec).padStart(timeWidth)}  ${music}`;
    return newKey ? ['', `Changes to ${keyName(newKey)}`, text] : text;
  });
}

/** The chart as the Song panel shows it, under the song's key, tempo and capo. */
export function chartAsText(analysis: LocalAnalysis, timeline: Timeline): string {
  const chart = buildChart(timeline, analysis);
  const { key, shapeKey } = chart;
  const recorded = currentKey(analysis);
  const capo = key && fittingCapo(key, analysis.capoFret);
  const origin = isSameKey(key, recorded) ? '' : ` (recorded in ${describeKey(recorded)})`;
  return [
    analysis.title,
    `Key: ${describeKey(key)}${origin}`,
    `Tempo: ${describeBpm(currentBpm(analysis))}`,
    `Capo: ${capo && shapeKey ? `fret ${capo}, ${shapesName(shapeKey)}` : 'none'}`,
    '',
    ...chartLines(chart),
    '',
    'The chords were detected from the audio, and may be wrong.',
    '',
  ].join('\n');
}
