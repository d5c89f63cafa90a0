import {
  type ErrorBody,
  MIME_TYPE_BY_FORMAT,
  serverRecordSchema,
  timelineSchema,
} from '@key-and-tempo/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import parseRange from 'range-parser';
import { z } from 'zod';

import type { Limits } from '../../core/config';
import { createPlaces } from '../../core/fairness';
import { answersWith } from '../../http/errorReplies';
import { BEARER_SECURITY as security, clientOf, type Guards, whenOver } from '../../http/guards';
import type { UploadFolder } from '../../services/uploadFolder';
import type { Attachments, StoredAudio } from './attachmentUseCases';
import { params } from './syncRoutes';
import { receiveAudio } from './uploadForm';

interface Options {
  attachments: Attachments;
  uploads: UploadFolder;
  guards: Guards;
  limits: Limits;
}

/** The largest timeline that its schema allows, with its times written to the last digit. */
const TIMELINE_BODY_BYTES = 1024 ** 2;
const RANGE_PAST_THE_END = -1;

async function sendAudio(request: FastifyRequest, reply: FastifyReply, audio: StoredAudio) {
  const { sizeBytes, format } = audio;
  const asked = parseRange(sizeBytes, request.headers.range ?? '', { combine: true });
  if (asked === RANGE_PAST_THE_END) {
    // A player acts on this status and its Content-Range.
    const refusal: ErrorBody = { errorCode: 'bad_request', message: 'The range is past the end.' };
    return reply.code(416).header('content-range', `bytes */${sizeBytes}`).send(refusal);
  }
  // HTTP allows the whole in answer to several ranges, or to a malformed one.
  const range = Array.isArray(asked) && asked.length === 1 ? asked[0] : undefined;
  const content = request.method === 'HEAD' ? undefined : await audio.read(range);
  if (range)
    reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${sizeBytes}`);
  return reply
    .type(MIME_TYPE_BY_FORMAT[format])
    .header('accept-ranges', 'bytes')
    .header('content-length', range ? range.end - range.start + 1 : sizeBytes)
    .send(content);
}

const audioRoutes: FastifyPluginAsyncZod<Options> = async (app, options) => {
  const { attachments, uploads, guards, limits } = options;
  const takePlace = createPlaces(limits.downloadsInFlight);
  // A body of any type is left unread, for `receiveAudio` to stream.
  app.addContentTypeParser('*', (_request, _body, done) => done(null));
  app.removeContentTypeParser(['application/json', 'text/plain']);

  app.route({
    // Fastify's own answer to HEAD would read the whole file.
    method: ['GET', 'HEAD'],
    url: '/analyses/:id/audio',
    onRequest: guards.account,
    schema: { summary: 'Stream the stored audio, whole or by Range', security, params },
    async handler(request, reply) {
      whenOver(reply, takePlace(clientOf(request)));
      return sendAudio(
        request,
        reply,
        await attachments.findAudio(request.accountId, request.params.id),
      );
    },
  });

  app.put(
    '/analyses/:id/audio',
    {
      onRequest: [guards.audioRate, guards.account],
      schema: {
        summary: 'Store a record’s audio, sent as the body or as the form part `file`',
        security,
        params,
        response: answersWith(serverRecordSchema),
      },
    },
    (request) =>
      uploads.withTempFile(clientOf(request), async (file) => {
        const sizeBytes = await receiveAudio(request, file);
        const { accountId: ownerId, params } = request;
        return attachments.putAudio({ ownerId, id: params.id, sizeBytes, read: file.read });
      }),
  );
};

export const attachmentRoutes: FastifyPluginAsyncZod<Options> = async (app, options) => {
  const { attachments, guards } = options;
  await app.register(audioRoutes, options);

  app.get(
    '/analyses/:id/timeline',
    {
      onRequest: guards.inSingleFile(),
      schema: {
        summary: 'Fetch a record’s beats, chords, keys and waveform',
        security,
        params,
        response: answersWith(timelineSchema),
      },
    },
    ({ accountId, params: { id } }) => attachments.findTimeline(accountId, id),
  );

  app.put(
    '/analyses/:id/timeline',
    {
      onRequest: [...guards.inSingleFile(), guards.writeRate],
      bodyLimit: TIMELINE_BODY_BYTES,
      schema: {
        summary: 'Store a record’s timeline',
        security,
        params,
        querystring: z.object({ analyzerVersion: z.coerce.number().int().min(1).optional() }),
        body: timelineSchema,
        response: answersWith(serverRecordSchema),
      },
    },
    ({ accountId, params: { id }, body, query }) =>
      attachments.putTimeline(accountId, id, body, query.analyzerVersion),
  );
};
