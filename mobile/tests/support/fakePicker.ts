import { Platform } from 'react-native';

import { disk } from './fakeFileSystem';

// Stands in for expo-document-picker. iOS always hands over a copy; Android the user's own file.

let offered = [];
let count = 0;

/** Adds a file to those that the user will choose next. `provider` is Android's. */
export function offerFile({
  name,
  size = 4_000_000,
  mimeType = 'audio/mpeg',
  reportsSize = true,
  provider = 'content://documents',
}) {
  const uri = `${Platform.OS === 'ios' ? 'file:///tmp/Inbox' : provider}/${++count}`;
  disk.files.set(uri, size);
  offered.push({ uri, name, mimeType, size: reportsSize ? size : null });
  return uri;
}

export const getDocumentAsync = jest.fn(async ({ multiple }) => {
  const assets = multiple ? offered : offered.slice(0, 1);
  offered = [];
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
});
