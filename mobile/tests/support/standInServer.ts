import { type ErrorCode, STATUS_BY_ERROR_CODE } from '@key-and-tempo/contract';

import { sampleAnalysis } from './sampleAnalysis';

/** `down` refuses the connection. `silent` takes the bytes and never answers. */
type Behaviour = 'answer' | 'down' | 'silent' | ErrorCode;

const DELAY_MS = 300;

/** The in-memory server of the screen tests: a fixed Analysis after a delay, or a chosen failure. */
export const standInServer = {
  /** What happens to the next uploads, in order. After these it answers. */
  script: [] as Behaviour[],
  uploads: [] as Record<string, any>[],
  /** How long each tenth of a file takes to send. */
  tenthMs: 10,
  /** What its answers carry. */
  timeline: null,
  headers: {} as Record<string, string>,

  reset() {
    Object.assign(this, { script: [], uploads: [], tenthMs: 10, timeline: null, headers: {} });
  },

  async receiveUpload(upload) {
    this.uploads.push(upload);
    const behaviour = this.script.shift() ?? 'answer';
    if (behaviour === 'down') throw new Error('Could not connect to the server');
    for (let tenths = 1; tenths <= 10; tenths++) {
      await wait(this.tenthMs, upload.signal);
      upload.onProgress({ bytesSent: (upload.size * tenths) / 10, totalBytes: upload.size });
    }
    await wait(behaviour === 'silent' ? 3_600_000 : DELAY_MS, upload.signal);

    if (behaviour !== 'answer') {
      const body = JSON.stringify({ errorCode: behaviour, message: behaviour });
      return { status: STATUS_BY_ERROR_CODE[behaviour], body, headers: { 'Retry-After': '2' } };
    }
    // A token stands for the account of the same name.
    const ownerId = upload.headers.Authorization?.replace('Bearer ', '') ?? null;
    const stored = ownerId && { ownerId, syncState: 'synced', remoteAudioPath: 'stored' };
    const createdAt = new Date().toISOString();
    const record = sampleAnalysis({
      ...upload.parameters,
      ...stored,
      createdAt,
      updatedAt: createdAt,
    });
    const body = JSON.stringify({ ...record, timeline: this.timeline });
    return { status: 200, body, headers: this.headers };
  },
};

function wait(ms: number, signal: AbortSignal) {
  return new Promise((resolve, reject) => {
    setTimeout(resolve, ms);
    signal.onabort = () => reject(new Error('The operation was aborted.'));
  });
}
