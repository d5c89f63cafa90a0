import { create } from 'zustand';

import { accountId, isVisibleTo, useSession, viewerId } from '@/features/account/sessionStore';
import { analysisStore } from '@/features/analyses/analysisStore';
import { audioSize, removeAudio } from '@/features/core/files/audioFiles';
import { createSerialQueue } from '@/features/core/tasks';

import { salvageAudio } from './recorder/deviceRecorder';
import type { Measurement } from './recorder/types';
import type { TakeResult } from './recordingMachine';
import { type Draft, forgetTake, readTakes, type StoredTake, storeTake } from './storedDraft';

interface Drafts {
  /** Those that the viewer may see, newest first. */
  drafts: Draft[];
  /** What became of a take that a kill cut off, until the user has been told. */
  cutOff: Exclude<TakeResult, 'empty'> | null;
  /** Safe to call at any time. It also salvages takes that were cut off. */
  loadDrafts: () => Promise<void>;
  discardDraft: (id: string) => Promise<void>;
  renameDraft: (id: string, title: string) => Promise<void>;
}

/** Anything shorter is a double tap, not a take. */
export const SHORTEST_TAKE_SEC = 1;

const inTurn = createSerialQueue();
/** Takes that are being recorded, salvaged or analyzed. Loading leaves them alone. */
const inUse = new Set<string>();
/** Lengths that a full disk refused. The opening note stays, so a later launch salvages the take. */
const unstoredSec = new Map<string, number>();

export const useDrafts = create<Drafts>(() => ({
  drafts: [],
  cutOff: null,
  loadDrafts,
  discardDraft: (id) =>
    inTurn(async () => {
      const draft = findDraft(id);
      if (!draft) return;
      await erase(draft);
      show(othersThan(id));
    }),
  renameDraft: (id, title) =>
    inTurn(async () => {
      const draft = findDraft(id);
      if (!draft) return;
      await storeTake({ ...draft, title });
      show([{ ...draft, title }, ...othersThan(id)]);
    }),
}));

useSession.subscribe((state, before) => {
  if (viewerId(state) !== viewerId(before)) show(useDrafts.getState().drafts);
});

/** Gives an account the takes of its former owners. */
export function claimTakes(ownerId: string, formerOwners: (string | null)[]): Promise<void> {
  const claimed = <Take extends StoredTake>(take: Take): Take =>
    formerOwners.includes(take.ownerId ?? null) ? { ...take, ownerId } : take;
  return inTurn(async () => {
    for (const take of await readTakes())
      if (claimed(take) !== take) await storeTake(claimed(take));
    show(useDrafts.getState().drafts.map(claimed));
  });
}

export function eraseTakesOf(ownerId: string): Promise<void> {
  return inTurn(async () => {
    for (const take of await readTakes()) if (take.ownerId === ownerId) await erase(take);
    show(useDrafts.getState().drafts.filter((draft) => draft.ownerId !== ownerId));
  });
}

function withOwner(take: StoredTake): StoredTake {
  return { ...take, ownerId: take.ownerId ?? accountId() ?? undefined };
}

function findDraft(id: string): Draft | undefined {
  return useDrafts.getState().drafts.find((draft) => draft.id === id);
}

function othersThan(id: string): Draft[] {
  return useDrafts.getState().drafts.filter((draft) => draft.id !== id);
}

function show(drafts: Draft[]): void {
  const free = drafts.filter((draft) => !inUse.has(draft.id) && isVisibleTo(viewerId(), draft));
  useDrafts.setState({ drafts: free.sort((a, b) => b.createdAt.localeCompare(a.createdAt)) });
}

// The file goes first: a key left without one is dropped by the next load.
async function erase({ id, path }: StoredTake): Promise<void> {
  await removeAudio(path);
  await forgetTake(id).catch(() => undefined);
}

function isOwnedByAnalysis({ path }: StoredTake): boolean {
  return Object.values(analysisStore.rows.getState()).some(
    (row) => row.syncState !== 'deleted' && row.localAudioPath === path,
  );
}

async function loadDrafts(): Promise<void> {
  const unfinished: StoredTake[] = [];
  await inTurn(async () => {
    const drafts: Draft[] = [];
    for (const take of await readTakes()) {
      const hasFile = (await audioSize(take.path)) !== null;
      if (inUse.has(take.id) || !isVisibleTo(viewerId(), take)) continue;
      const durationSec = take.durationSec ?? unstoredSec.get(take.id);
      if (isOwnedByAnalysis(take) || (durationSec !== undefined && !hasFile)) {
        await forgetTake(take.id).catch(() => undefined);
      } else if (durationSec === undefined) unfinished.push(take);
      else drafts.push({ ...take, durationSec });
    }
    unfinished.forEach(({ id }) => inUse.add(id));
    show(drafts);
  });
  for (const take of unfinished) {
    const result = await closeTake(take, await measureTake(take));
    useDrafts.setState({ cutOff: result === 'empty' ? 'lost' : result });
  }
}

/** Notes a take before its first sound is recorded. Rejects if the device cannot store the note. */
export function openTake(take: StoredTake): Promise<void> {
  inUse.add(take.id);
  return storeTake(withOwner(take));
}

export function measureTake({ path }: StoredTake): Promise<Measurement> {
  return salvageAudio(path).catch(() => 'unknown');
}

/** Makes a draft of an open take, unless it holds nothing to play. Never rejects. */
export function closeTake(take: StoredTake, length: Measurement): Promise<TakeResult> {
  return inTurn(async () => {
    inUse.delete(take.id);
    if (length === 'unknown') return 'unsaved';
    if (length === 'unplayable' || length < SHORTEST_TAKE_SEC) {
      await erase(take).catch(() => undefined);
      return length === 'unplayable' ? 'lost' : 'empty';
    }
    const draft = { ...withOwner(take), durationSec: length };
    await storeTake(draft).catch(() => unstoredSec.set(take.id, length));
    show([draft, ...othersThan(take.id)]);
    return 'saved';
  });
}

/**
 * Hides a draft while it is analyzed. Its key outlives the attempt, and loading then decides: an
 * analysis that names the file owns it, and otherwise it is a draft again. So it is after a kill.
 */
export async function lendDraft(id: string, analyze: () => Promise<unknown>): Promise<void> {
  if (!findDraft(id)) return;
  inUse.add(id);
  show(othersThan(id));
  try {
    await analyze();
  } finally {
    inUse.delete(id);
    await loadDrafts();
  }
}
