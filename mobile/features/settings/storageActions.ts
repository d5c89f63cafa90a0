import { confirmRemoval, tellUser } from '@/components/Prompts';
import { useSession } from '@/features/account/sessionStore';
import { visibleAnalyses } from '@/features/analyses/analysisStore';
import { countAnalyses } from '@/features/analyses/describeAnalysis';
import { reportUnexpected } from '@/features/core/failures';
import { useDrafts } from '@/features/record/draftStore';
import { syncEngine } from '@/features/sync/syncEngine';
import { isOnlyHere, withoutCache } from '@/features/sync/syncRules';

import { describeOnlyHere } from './localData';

const countCached = (): number =>
  visibleAnalyses().filter((row) => withoutCache(row) !== row).length;

/** Removes only what the server confirms that it also has. */
export async function clearCache(): Promise<void> {
  const count = countCached();
  if (count === 0) {
    const reason = 'The cache holds copies of synced analyses, and there are none here.';
    return tellUser('Nothing to clear', `${reason} What is only on this device was kept.`);
  }
  const unchecked = 'The app first checks that your account has what it would remove.';
  if (!useSession.getState().session) {
    return tellUser('Sign in to clear the cache', unchecked);
  }
  const message = `This removes the local copy of ${countAnalyses(count)}, once your account has confirmed each one. Results come back when you next sync, and their audio streams. Anything that is only on this device stays.`;
  if (!(await confirmRemoval('Clear local cache?', message, 'Clear cache'))) return;
  await removeFromDevice(async () => {
    if (await syncEngine.clearCache()) return;
    void tellUser('Nothing was removed', `${unchecked} Check your connection and try again.`);
  });
}

/** Removes what the dialog counted, and nothing that came while it was open. */
export async function eraseOnlyCopies(): Promise<void> {
  const { drafts, discardDraft } = useDrafts.getState();
  const rows = visibleAnalyses().filter(isOnlyHere);
  const message = `${describeOnlyHere(rows, drafts.length) ?? 'Nothing'} will be lost for good, because there is no other copy.`;
  if (!(await confirmRemoval('Erase what is only on this device?', message, 'Erase'))) return;

  const ids = new Set(rows.map(({ id }) => id));
  await removeFromDevice(async () => {
    await syncEngine.evict((row) => (ids.has(row.id) ? null : row));
    for (const { id } of drafts) await discardDraft(id);
  });
}

export async function removeFromDevice(remove: () => Promise<void>): Promise<void> {
  await remove().catch((error: unknown) => {
    reportUnexpected(error);
    void tellUser(
      'Not everything was removed',
      'This device’s storage did not respond. Try again.',
    );
  });
  void syncEngine.sync();
}
