import { getDocumentAsync } from 'expo-document-picker';
import { set } from 'idb-keyval';

import { blobStore } from './blobStore.web';
import { PICKER_OPTIONS } from './pickerOptions';
import type { PickedFile } from './types';

export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync(PICKER_OPTIONS)).assets?.[0];
  if (!asset?.file) return null;
  const { file, uri } = asset;
  return {
    name: file.name,
    sizeBytes: file.size,
    mimeType: file.type,
    keepAs: (path) => set(path, file, blobStore),
    discard: () => URL.revokeObjectURL(uri),
  };
}
