import type { IncomingMessage } from 'node:http';
import { finished } from 'node:stream';

/**
 * Reads and discards the rest of a refused request, because most clients look at the answer only
 * once they have sent everything. Resolves to false if the rest is more than `maxBytes`.
 */
export async function drain(request: IncomingMessage, maxBytes: number): Promise<boolean> {
  if (Number(request.headers['content-length']) > maxBytes) return false;
  return new Promise((resolve) => {
    let bytes = 0;
    finished(request, () => resolve(true));
    request.unpipe().on('data', (chunk: Buffer) => {
      bytes += chunk.length;
      if (bytes > maxBytes) resolve(false);
    });
    request.resume();
  });
}
