import { format } from 'date-fns/format';
import { unparse } from 'papaparse';

import { currentBpm, currentKey } from '@/features/analyses/describeAnalysis';
import type { LocalAnalysis } from '@/features/analyses/localAnalysis';
import { describeFailure } from '@/features/analyze/failures';
import { findingNotes } from '@/features/analyze/Findings';
import { keyName, wheelCode } from '@/features/theory/keys';

/** Excel takes a file without it for the system's old code page, and garbles é and ♭. */
const BYTE_ORDER_MARK = '\uFEFF';
// Papa Parse's own pattern misses a formula that has a line break in it.
const FORMULA_START = /^[=+\-@\t\r]/;

const HEADINGS = [
  'Title',
  'Key',
  'Wheel code',
  'Key confidence (%)',
  'BPM',
  'Length (s)',
  'Date',
  'Source',
  'File name',
  'Notes',
];

function notesOn(analysis: LocalAnalysis): string[] {
  if (analysis.status === 'done') return findingNotes(analysis).map(({ text }) => text);
  return [analysis.status === 'failed' ? describeFailure(analysis).headline : 'Not analyzed yet'];
}

function cellsOf(analysis: LocalAnalysis): (string | number | null)[] {
  const { title, keyOverride, keyConfidence, durationSec, sourceType, fileName } = analysis;
  const key = currentKey(analysis);
  return [
    title,
    key && keyName(key),
    key && wheelCode(key),
    keyOverride || keyConfidence === null ? null : Math.round(100 * keyConfidence),
    currentBpm(analysis),
    analysis.status === 'done' ? Number(durationSec.toFixed(1)) : null,
    format(analysis.createdAt, 'yyyy-MM-dd HH:mm'),
    sourceType === 'record' ? 'Recording' : 'File',
    fileName,
    notesOn(analysis).join('. '),
  ];
}

export function analysesAsCsv(analyses: LocalAnalysis[]): string {
  const table = unparse([HEADINGS, ...analyses.map(cellsOf)], {
    escapeFormulae: FORMULA_START,
    // A spreadsheet may also split at semicolons and tabs.
    quotes: (cell) => typeof cell === 'string' && /[;\t]/.test(cell),
  });
  return `${BYTE_ORDER_MARK}${table}\r\n`;
}
