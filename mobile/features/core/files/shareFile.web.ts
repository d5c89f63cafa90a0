import type { OutgoingFile } from './sharedFile';

/** Safari reads the address only once the user has allowed the download. */
const ADDRESS_LIFE_MS = 60_000;

/** A browser downloads the file. */
export async function shareFile(
  { name, mimeType, content }: OutgoingFile,
  signal?: AbortSignal,
): Promise<void> {
  const data =
    typeof content === 'string' ? content : await (await fetch(content.uri, { signal })).blob();
  const href = URL.createObjectURL(new Blob([data], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), ADDRESS_LIFE_MS);
}
