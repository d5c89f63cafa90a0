import {
  accountUsageSchema,
  changeCheckAnswerSchema,
  editTimes,
  fitTitle,
  MIME_TYPE_BY_FORMAT,
  serverRecordSchema,
} from '@key-and-tempo/contract';
import { z } from 'zod';

import type { LocalAnalysis } from '@/features/analyses/localAnalysis';
import { recordFromRow } from '@/features/analyses/mergeRecord';
import { requestJson, uploadFile } from '@/features/core/api/client';

import type { SyncServer } from './syncContext';

const pageSchema = z.compile(z.array(serverRecordSchema));
const ANSWERS_RECORD = { schema: serverRecordSchema };

/** The whole record with each field's time, so that sending it twice or late does no harm. */
export function putBody(row: LocalAnalysis): object {
  // A title from before the rules for titles would be refused at every sync.
  return { ...recordFromRow(row), title: fitTitle(row.title), fieldTimes: editTimes(row) };
}

export const syncServer: SyncServer = {
  list(since, caller) {
    const path = `/analyses?since=${encodeURIComponent(since ?? '')}`;
    return requestJson({ ...caller, method: 'GET', path, schema: pageSchema });
  },
  async hasLost(changedAt, caller) {
    const call = { path: '/analyses/check-changes', schema: changeCheckAnswerSchema };
    const body = { changedAt: [changedAt] };
    return (await requestJson({ ...caller, ...call, method: 'POST', body })).lost;
  },
  check(ids, caller) {
    const call = { path: '/analyses/check', schema: pageSchema };
    return requestJson({ ...caller, ...call, method: 'POST', body: { ids } });
  },
  put(row, caller) {
    const path = `/analyses/${row.id}`;
    return requestJson({ ...caller, ...ANSWERS_RECORD, method: 'PUT', path, body: putBody(row) });
  },
  remove: (id, caller) =>
    requestJson({ ...caller, ...ANSWERS_RECORD, method: 'DELETE', path: `/analyses/${id}` }),
  putAudio: ({ id, format }, audioPath, caller) =>
    uploadFile({
      ...caller,
      ...ANSWERS_RECORD,
      method: 'PUT',
      path: `/analyses/${id}/audio`,
      audioPath,
      mimeType: MIME_TYPE_BY_FORMAT[format],
      fields: {},
      onProgress: () => undefined,
    }),
  putTimeline({ id, analyzerVersion }, body, caller) {
    const path = `/analyses/${id}/timeline?analyzerVersion=${analyzerVersion}`;
    return requestJson({ ...caller, ...ANSWERS_RECORD, method: 'PUT', path, body });
  },
  usage: (caller) =>
    requestJson({ ...caller, method: 'GET', path: '/account', schema: accountUsageSchema }),
};

export async function deleteAllRecords(token: string): Promise<void> {
  const schema = z.object({ deleted: z.int() });
  await requestJson({ method: 'DELETE', path: '/analyses', schema, token });
}
