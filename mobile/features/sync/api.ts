import { serverRecordSchema } from '@key-and-tempo/contract';
import { z } from 'zod';

import { postAnalysis } from '@/features/analyses/api';
import { requestJson } from '@/features/core/api/client';

import type { SyncServer } from './syncContext';

const pageSchema = z.compile(z.array(serverRecordSchema));

export const syncServer: SyncServer = {
  list: (since, { token, signal }) =>
    requestJson({
      method: 'GET',
      path: `/analyses?since=${encodeURIComponent(since ?? '')}`,
      schema: pageSchema,
      token,
      signal,
    }),
  put: (body, { token, signal }) =>
    requestJson({
      method: 'PUT',
      path: `/analyses/${body.id}`,
      schema: serverRecordSchema,
      body,
      token,
      signal,
    }),
  remove: (id, { token, signal }) =>
    requestJson({
      method: 'DELETE',
      path: `/analyses/${id}`,
      schema: serverRecordSchema,
      token,
      signal,
    }),
  uploadAudio: (analysis, audioPath, { token, signal }) =>
    postAnalysis(analysis, { audioPath, token, signal, onProgress: () => undefined }),
};

export async function deleteAllRecords(token: string): Promise<void> {
  const schema = z.object({ deleted: z.int() });
  await requestJson({ method: 'DELETE', path: '/analyses', schema, token });
}
