import { Platform } from 'react-native';

import { disk } from './fakeFileSystem';

// Stands in for expo-document-picker. iOS always hands over a copy; Android the user's own file.

let next = null;

export function offerFile({ name, size = 4_000_000, mimeType = 'audio/mpeg', reportsSize = true }) {
  const uri = Platform.OS === 'ios' ? 'file:///tmp/Inbox/picked' : 'content://documents/42';
  disk.files.set(uri, size);
  next = { uri, name, mimeType, size: reportsSize ? size : null };
  return uri;
}

export const getDocumentAsync = jest.fn(async () => {
  const asset = next;
  next = null;
  return asset ? { canceled: false, assets: [asset] } : { canceled: true, assets: null };
});
