import {
  type AnalysisAnswer,
  analysisAnswerSchema,
  MIME_TYPE_BY_FORMAT,
  type Timeline,
  timelineSchema,
} from '@key-and-tempo/contract';

import { type Caller, requestJson, uploadFile } from '@/features/core/api/client';

import type { LocalAnalysis } from './localAnalysis';

export function postAnalysis(
  { id, title, sourceType, fileName, format }: LocalAnalysis,
  options: Caller & { audioPath: string; onProgress: (fraction: number) => void },
): Promise<AnalysisAnswer> {
  return uploadFile({
    ...options,
    method: 'POST',
    path: '/analyses',
    schema: analysisAnswerSchema,
    mimeType: MIME_TYPE_BY_FORMAT[format],
    fields: { id, title, sourceType, fileName },
  });
}

export function analyzeStoredAudio(id: string, caller: Caller): Promise<AnalysisAnswer> {
  const path = `/analyses/${id}/analyze`;
  return requestJson({ ...caller, method: 'POST', path, schema: analysisAnswerSchema });
}

export function getTimeline(id: string, caller: Caller): Promise<Timeline> {
  const path = `/analyses/${id}/timeline`;
  return requestJson({ ...caller, method: 'GET', path, schema: timelineSchema });
}
