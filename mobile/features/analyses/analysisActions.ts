import type { Analysis } from '@key-and-tempo/contract';

import { confirmRemoval, tellUser } from '@/components/Prompts';

import { analysisStore } from './analysisStore';
import type { EditRequest } from './createAnalysisStore';

export const SAVE_FAILED = 'This device could not store the change. Free some space and try again.';

/** Stores a user's edit, or tells them that it was not stored. */
export function saveEdit(id: string, edits: EditRequest): void {
  analysisStore.edit(id, edits).catch(() => tellUser('Not saved', SAVE_FAILED));
}

/** Asks first. True once the analysis has gone. */
export async function deleteAnalysis({ id, title, ownerId }: Analysis): Promise<boolean> {
  const where = ownerId ? 'on all your devices' : 'from this device';
  const message = `“${title}” and the app’s copy of its audio will be deleted ${where}.`;
  if (!(await confirmRemoval('Delete this analysis?', message, 'Delete'))) return false;
  try {
    await analysisStore.remove(id);
    return true;
  } catch {
    await tellUser('Not deleted', SAVE_FAILED);
    return false;
  }
}
