import { confirmRemoval, tellUser } from '@/components/Prompts';
import { accountId } from '@/features/account/sessionStore';

import { analysisStore } from './analysisStore';
import type { EditRequest } from './createAnalysisStore';
import { failureCodeOf, type LocalAnalysis } from './localAnalysis';

export const SAVE_FAILED = 'This device could not store the change. Free some space and try again.';

/** Why a write failed, in words for the user. A fault of the app's is also reported. */
export function explainUnsaved(error: unknown): string {
  return failureCodeOf(error) === 'device_full'
    ? SAVE_FAILED
    : 'This device could not store the change. Try again.';
}

/** Stores a user's edit, or tells them that it was not stored. */
export function saveEdit(id: string, edits: EditRequest): void {
  analysisStore.edit(id, edits).catch((error) => tellUser('Not saved', explainUnsaved(error)));
}

/** Asks first. True once the analysis has gone. */
export async function deleteAnalysis({ id, title, ownerId }: LocalAnalysis): Promise<boolean> {
  const where = ownerId && ownerId === accountId() ? 'on all your devices' : 'from this device';
  const message = `“${title}” and the app’s copy of its audio will be deleted ${where}.`;
  if (!(await confirmRemoval('Delete this analysis?', message, 'Delete'))) return false;
  try {
    await analysisStore.remove(id);
    return true;
  } catch (error) {
    await tellUser('Not deleted', explainUnsaved(error));
    return false;
  }
}
