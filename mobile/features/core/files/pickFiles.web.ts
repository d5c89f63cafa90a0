import { getDocumentAsync } from 'expo-document-picker';
import { set } from 'idb-keyval';

import { blobStore } from './blobStore.web';
import { PICKER_OPTIONS } from './pickerOptions';
import type { PickedFile } from './types';

export async function pickFiles(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync(PICKER_OPTIONS);
  return (assets ?? []).map(({ name, size, mimeType, file, uri }) => ({
    name,
    sizeBytes: size ?? null,
    mimeType: mimeType ?? null,
    keepAs: (path) => set(path, file, blobStore),
    discard: () => URL.revokeObjectURL(uri),
  }));
}
