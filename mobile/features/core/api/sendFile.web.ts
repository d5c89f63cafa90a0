import { readBlob } from '../files/blobStore.web';
import type { FileUpload, RawAnswer } from './transport';

/** `fetch` reports no upload progress, so this uses XMLHttpRequest. */
export async function sendFile(upload: FileUpload): Promise<RawAnswer> {
  const audio = await readBlob(upload.audioPath);
  upload.signal.throwIfAborted();
  const form = new FormData();
  for (const [name, value] of Object.entries(upload.fields)) form.append(name, value);
  form.append('file', audio.slice(0, audio.size, upload.mimeType), upload.audioPath);

  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(upload.method, upload.url);
    for (const [name, value] of Object.entries(upload.headers))
      request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => upload.onProgress(loaded / total);
    request.onload = () =>
      resolve({
        status: request.status,
        body: request.responseText,
        header: (name) => request.getResponseHeader(name),
      });
    request.onerror = request.onabort = () => reject(new Error('The upload did not finish.'));
    upload.signal.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}
