import { askUser, confirmRemoval, tellUser } from '@/components/Prompts';
import { eraseAccount } from '@/features/account/api';
import { endSession, useSession } from '@/features/account/sessionStore';
import { explainUnsaved } from '@/features/analyses/analysisActions';
import { analysisStore } from '@/features/analyses/analysisStore';
import { countAnalyses } from '@/features/analyses/describeAnalysis';
import { isAnalysis, type Row, rowsOf } from '@/features/analyses/storedRow';
import { useIsOffline } from '@/features/core/deviceState';
import { reportUnexpected } from '@/features/core/failures';
import { formatCount } from '@/features/core/format';
import { eraseTakesOf, useDrafts } from '@/features/record/draftStore';
import { deleteAllRecords } from '@/features/sync/api';
import { syncEngine } from '@/features/sync/syncEngine';
import { needsPush } from '@/features/sync/syncRules';

import { describeOnlyHere } from './localData';
import { removeFromDevice } from './storageActions';

/** A slow server must not keep anyone from signing out. */
const CHECK_LIMIT_MS = 4000;
const NOT_CONFIRMED = 'The server did not confirm it. Check your connection and try again.';

const rowsOfAccount = (userId: string): Row[] => rowsOf(analysisStore.rows.getState(), userId);
const isUnsentDeletion = (row: Row): boolean => !isAnalysis(row) && needsPush(row);

/** Sends what is waiting, and learns whether the server still has the rest. */
async function checkWithServer(): Promise<boolean> {
  if (useIsOffline.getState()) return false;
  const checked = syncEngine.sync().then((isSynced) => isSynced && syncEngine.verify());
  const tooLate = new Promise<false>((resolve) => setTimeout(resolve, CHECK_LIMIT_MS, false));
  return Promise.race([checked, tooLate]);
}

function describeSignOut(userId: string, isChecked: boolean): string {
  const rows = rowsOfAccount(userId);
  const unsent = describeOnlyHere(rows.filter(isAnalysis), useDrafts.getState().drafts.length);
  const deletions = rows.filter(isUnsentDeletion).length;
  const sentences = [
    unsent
      ? `The server does not have ${unsent}. If you remove your history from this device, that is lost for good.`
      : isChecked
        ? 'Your history stays in your account. You can also keep a copy on this device.'
        : 'Your account could not be checked just now, so it is safer to keep your history on this device.',
    deletions > 0 &&
      `${formatCount(deletions, 'deletion')} will not reach your account until you sign in here again.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

function removeHistory(userId: string, keep: (row: Row) => boolean): Promise<void> {
  return removeFromDevice(async () => {
    await syncEngine.evict((row) => (row.ownerId !== userId || keep(row) ? row : null));
    await eraseTakesOf(userId);
  });
}

async function endSessionOrTell(keepsHistory: boolean): Promise<boolean> {
  return endSession({ keepsHistory }).then(
    () => true,
    (error: unknown) =>
      tellUser('Sign-out did not finish', explainUnsaved(error)).then(() => false),
  );
}

export async function signOut(): Promise<void> {
  const { account } = useSession.getState();
  if (!account) return;
  const history = await askUser({
    title: 'Sign out?',
    message: describeSignOut(account.userId, await checkWithServer()),
    choices: [
      { label: 'Sign out and keep history', answer: 'keep', kind: 'tinted' },
      { label: 'Sign out and remove history', answer: 'remove', kind: 'destructive' },
    ],
  });
  if (!history || !(await endSessionOrTell(history === 'keep'))) return;
  // A deletion holds only an id, and waits for its account to come back.
  if (history === 'remove') await removeHistory(account.userId, isUnsentDeletion);
}

export async function deleteSyncedHistory(): Promise<void> {
  const { session } = useSession.getState();
  if (!session) return;
  // The count must include what other devices have added.
  if (!(await syncEngine.sync())) {
    return tellUser('Nothing was deleted', 'Your account could not be reached. Try again.');
  }
  const analyses = rowsOfAccount(session.userId).filter(isAnalysis);
  const count = analyses.filter(({ status }) => status === 'done').length;
  if (count === 0) return tellUser('Nothing to delete', 'Your account holds no analyses.');

  const message = `${countAnalyses(count)} and the audio will be deleted on all your devices. This cannot be undone.`;
  if (!(await confirmRemoval('Delete synced history?', message, 'Delete'))) return;
  if (await isConfirmed(deleteAllRecords(session.idToken))) await syncEngine.sync();
}

export async function deleteAccount(): Promise<void> {
  const { session, account } = useSession.getState();
  if (!session || !account) return;
  const message = `${account.email}, with all its analyses, audio and recordings, will be erased from the server and from this device. This cannot be undone. Your other devices keep their copies until you sign out there.`;
  if (!(await confirmRemoval('Delete your account?', message, 'Delete account'))) return;
  if (!(await isConfirmed(eraseAccount(session.idToken)))) return;
  await endSessionOrTell(false);
  await removeHistory(account.userId, () => false);
  void tellUser('Account deleted', 'You can go on using the app without one.');
}

function isConfirmed(deletion: Promise<void>): Promise<boolean> {
  return deletion.then(
    () => true,
    (error: unknown) => {
      reportUnexpected(error);
      void tellUser('Not deleted', NOT_CONFIRMED);
      return false;
    },
  );
}
