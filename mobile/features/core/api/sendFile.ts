import { UploadType } from 'expo-file-system';

import { documentFile } from '../files/documentFile';
import type { FileUpload, RawAnswer } from './transport';

/** Streams from disk. `fetch` would build the whole form in memory. */
export async function sendFile(upload: FileUpload): Promise<RawAnswer> {
  const { status, body, headers } = await documentFile(upload.audioPath).upload(upload.url, {
    httpMethod: upload.method,
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    mimeType: upload.mimeType,
    parameters: upload.fields,
    headers: upload.headers,
    signal: upload.signal,
    // The default, a background transfer, waits without a word for a network or server that is
    // down. This kind is cut when the app is left, and `resumeOnReturn` then sends it again.
    sessionType: 'foreground',
    onProgress: ({ bytesSent, totalBytes }) => upload.onProgress(bytesSent / totalBytes),
  });
  const received = new Headers(headers);
  return { status, body, header: (name) => received.get(name) };
}
