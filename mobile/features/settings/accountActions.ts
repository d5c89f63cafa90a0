import type { Analysis } from '@key-and-tempo/contract';

import { askUser, confirmRemoval, tellUser } from '@/components/Prompts';
import { revokeToken } from '@/features/account/api';
import { endSession, useSession } from '@/features/account/sessionStore';
import { SAVE_FAILED } from '@/features/analyses/analysisActions';
import { analysisStore } from '@/features/analyses/analysisStore';
import { countAnalyses } from '@/features/analyses/describeAnalysis';
import { deleteAllRecords } from '@/features/sync/api';
import { syncEngine } from '@/features/sync/syncEngine';
import { rowsOf } from '@/features/sync/syncRules';

import { describeOnlyHere } from './localData';

function analysesOf(userId: string): Analysis[] {
  return rowsOf(analysisStore.rows.getState(), userId).filter((row) => row.syncState !== 'deleted');
}

export async function signOut(): Promise<void> {
  const { session, account } = useSession.getState();
  if (!account) return;
  const unsent = describeOnlyHere(analysesOf(account.userId));
  const history = await askUser({
    title: 'Sign out?',
    message: unsent
      ? `The server does not have ${unsent}. If you remove your history from this device, that is lost for good.`
      : 'Your history stays in your account. You can also keep a copy on this device.',
    choices: [
      { label: 'Sign out and keep history', answer: 'keep', kind: 'tinted' },
      { label: 'Sign out and remove history', answer: 'remove', kind: 'destructive' },
    ],
  });
  if (!history) return;

  try {
    await endSession();
    // Offline, the server keeps a token that no device holds any more.
    if (session) revokeToken(session.idToken).catch(() => undefined);
    if (history === 'keep') return;
    await syncEngine.evict((row) => (row.ownerId === account.userId ? null : row));
  } catch {
    await tellUser('Sign-out did not finish', SAVE_FAILED);
  }
}

export async function deleteSyncedHistory(): Promise<void> {
  const { session } = useSession.getState();
  if (!session) return;
  // The count must include what other devices have added.
  if (!(await syncEngine.sync())) {
    return tellUser('Nothing was deleted', 'Your account could not be reached. Try again.');
  }
  const count = analysesOf(session.userId).filter(({ status }) => status === 'done').length;
  if (count === 0) return tellUser('Nothing to delete', 'Your account holds no analyses.');

  const message = `${countAnalyses(count)} and the audio will be deleted on all your devices. This cannot be undone.`;
  if (!(await confirmRemoval('Delete synced history?', message, 'Delete'))) return;
  await deleteAllRecords(session.idToken).catch(() =>
    tellUser('Not deleted', 'The server did not confirm it. Check your connection and try again.'),
  );
  await syncEngine.sync();
}
