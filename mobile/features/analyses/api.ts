import {
  type Analysis,
  MIME_TYPE_BY_FORMAT,
  type ServerRecord,
  serverRecordSchema,
} from '@key-and-tempo/contract';

import { uploadFile } from '@/features/core/api/client';

interface UploadOptions {
  audioPath: string;
  token: string | null;
  signal?: AbortSignal;
  onProgress: (fraction: number) => void;
}

export function postAnalysis(analysis: Analysis, options: UploadOptions): Promise<ServerRecord> {
  const { id, title, sourceType, fileName, format } = analysis;
  return uploadFile({
    ...options,
    path: '/analyses',
    schema: serverRecordSchema,
    mimeType: MIME_TYPE_BY_FORMAT[format],
    fields: { id, title, sourceType, fileName },
  });
}
