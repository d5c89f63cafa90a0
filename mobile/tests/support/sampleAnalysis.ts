import type { Analysis } from '@key-and-tempo/contract';

let count = 0;

/** A guest's finished analysis in A minor, each with its own id and a later date than the last. */
export function sampleAnalysis(changes: Partial<Analysis> = {}): Analysis {
  count += 1;
  const createdAt = new Date(Date.UTC(2026, 2, 1, 12, count)).toISOString();
  return {
    id: `00000000-0000-4000-8000-${String(count).padStart(12, '0')}`,
    ownerId: null,
    title: `Song ${count}`,
    sourceType: 'upload',
    fileName: `Song ${count}.mp3`,
    format: 'mp3',
    sizeBytes: 4_000_000,
    durationSec: 180,
    analyzedSec: 180,
    localAudioPath: null,
    remoteAudioPath: null,
    keyTonic: 9,
    keyMode: 'minor',
    keyConfidence: 0.82,
    runnerUpKey: { tonic: 0, mode: 'major' },
    tuningCents: 2,
    dominantNotes: [9, 4, 0, 2, 8].map((pitchClass, rank) => ({
      pitchClass,
      weight: 1 / (rank + 1),
    })),
    bpm: 120,
    transposeSemitones: 0,
    keyOverride: null,
    bpmOverride: null,
    status: 'done',
    errorCode: null,
    createdAt,
    updatedAt: createdAt,
    changedAt: null,
    syncState: 'local',
    ...changes,
  };
}
