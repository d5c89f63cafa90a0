import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { documentFile } from './documentFile';
import { PICKER_OPTIONS } from './pickerOptions';
import type { PickedFile } from './types';

/** Empty when the user closes the picker. */
export async function pickFiles(): Promise<PickedFile[]> {
  return (await getDocumentAsync(PICKER_OPTIONS)).assets?.map(asPickedFile) ?? [];
}

function asPickedFile(asset: DocumentPickerAsset): PickedFile {
  const picked = new File(asset.uri);
  // iOS hands over a copy that is ours to move. Android hands over the user's own file.
  const isCopy = Platform.OS === 'ios';

  return {
    name: asset.name,
    sizeBytes: asset.size ?? picked.size,
    mimeType: asset.mimeType ?? null,
    async keepAs(path) {
      const kept = documentFile(path);
      kept.parentDirectory.create({ idempotent: true, intermediates: true });
      await (isCopy ? picked.move(kept) : copyWhole(picked, kept));
    },
    discard() {
      // A new File, since `move` points `picked` at the kept one.
      const leftover = new File(asset.uri);
      if (isCopy && leftover.exists) leftover.delete();
    },
  };
}

/** Copies by way of the cache, so that a kill halfway leaves no cut-off file for Retry to send. */
async function copyWhole(source: File, destination: File): Promise<void> {
  const partial = new File(Paths.cache, destination.name);
  try {
    await source.copy(partial);
    // A cloud provider may serve its file through a pipe, which copies as nothing, without an error.
    if (partial.size === 0) throw new Error('The copy is empty.');
    await partial.move(destination);
  } catch (error) {
    if (partial.exists) partial.delete();
    throw error;
  }
}
