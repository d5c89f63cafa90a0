import { confirmRemoval, tellUser } from '@/components/Prompts';
import { useSession, viewerId } from '@/features/account/sessionStore';
import { analysisStore } from '@/features/analyses/analysisStore';
import { countAnalyses } from '@/features/analyses/describeAnalysis';
import { visibleAnalyses } from '@/features/analyses/visibility';
import { useDrafts } from '@/features/record/draftStore';
import { syncEngine } from '@/features/sync/syncEngine';

import { describeOnlyHere, isOnlyHere, withoutCache } from './localData';

const EVERYONE = null;

/** Removes only what the server also has. */
export async function clearCache(): Promise<void> {
  const rows = visibleAnalyses(analysisStore.rows.getState(), EVERYONE);
  const count = rows.filter((row) => withoutCache(row) !== row).length;
  if (count === 0) {
    const reason = 'The cache holds copies of synced analyses, and there are none here.';
    return tellUser('Nothing to clear', `${reason} What is only on this device was kept.`);
  }
  const message = `This removes the local copy of ${countAnalyses(count)}. Results come back when you next sync, and their audio streams. Anything that is only on this device stays.`;
  if (!(await confirmRemoval('Clear local cache?', message, 'Clear cache'))) return;
  await removeFromDevice(() => syncEngine.evict(withoutCache));
}

/** Removes what the dialog counted, and nothing that came while it was open. */
export async function eraseOnlyCopies(): Promise<void> {
  const { drafts, discardDraft } = useDrafts.getState();
  const viewer = viewerId(useSession.getState());
  const rows = visibleAnalyses(analysisStore.rows.getState(), viewer).filter(isOnlyHere);
  const message = `${describeOnlyHere(rows, drafts.length) ?? 'Nothing'} will be lost for good, because there is no other copy.`;
  if (!(await confirmRemoval('Erase what is only on this device?', message, 'Erase'))) return;

  const ids = new Set(rows.map(({ id }) => id));
  await removeFromDevice(async () => {
    await syncEngine.evict((row) => (ids.has(row.id) ? null : row));
    for (const { id } of drafts) await discardDraft(id);
  });
}

async function removeFromDevice(remove: () => Promise<void>): Promise<void> {
  await remove().catch(() =>
    tellUser('Not everything was removed', 'This device’s storage did not respond. Try again.'),
  );
  void syncEngine.sync();
}
