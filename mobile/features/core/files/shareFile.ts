import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { OutgoingFile } from './sharedFile';

/** Offers a file in the system's share sheet, and resolves when that closes. */
export async function shareFile(
  { name, mimeType, content }: OutgoingFile,
  signal?: AbortSignal,
): Promise<void> {
  // The last file stays until now, because an Android app reads it after the sheet has closed.
  const folder = new Directory(Paths.cache, 'shared');
  if (folder.exists) folder.delete();
  folder.create();

  // The receiver sees the name on disk, so even audio that is on the device is copied.
  const file = new File(folder, name);
  if (typeof content === 'string') file.write(content);
  else if (content.uri.startsWith('file:')) await new File(content.uri).copy(file);
  else await File.downloadFileAsync(content.uri, file, { headers: content.headers, signal });

  if (!signal?.aborted) await shareAsync(file.uri, { mimeType });
}
