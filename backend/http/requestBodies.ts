import type { IncomingMessage } from 'node:http';
import { finished } from 'node:stream';

import type { Limits } from '../core/config';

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
      // Unchecked, each refused upload would be read megabytes at a time while others wait.
      request.pause();
      setImmediate(() => request.resume());
    });
    request.resume();
  });
}

/** Closes the connection of a body that only trickles, which a timeout on silence would miss. */
export function requireProgress(request: IncomingMessage, limits: Limits): void {
  const { headers, socket } = request;
  if (!headers['transfer-encoding'] && !Number(headers['content-length'])) return;
  let mark = { bytes: socket.bytesRead, time: performance.now() };
  const watch = setInterval(() => {
    if (request.complete || socket.destroyed) clearInterval(watch);
    else if (socket.bytesRead - mark.bytes >= limits.progressBytes) {
      mark = { bytes: socket.bytesRead, time: performance.now() };
    } else if (performance.now() - mark.time >= limits.stallMs) socket.destroy();
  }, limits.stallMs / 20).unref();
  request.once('close', () => clearInterval(watch));
}
