import {
  analysisIdSchema,
  analysisSchema,
  instantSchema,
  MIME_TYPE_BY_FORMAT,
  serverRecordSchema,
} from '@key-and-tempo/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { CodedError } from '../../core/errors';
import { BEARER_SECURITY as security, requireAccount } from '../../http/bearer';
import { answersWith } from '../../http/errorReplies';
import type { Auth } from '../auth/useCases';
import type { Sync } from './syncUseCases';

const params = z.object({ id: analysisIdSchema });

export const syncRoutes: FastifyPluginAsyncZod<{ auth: Auth; sync: Sync }> = async (
  app,
  { auth, sync },
) => {
  app.addHook('onRequest', requireAccount(auth));
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'private, no-store');
  });

  app.get(
    '/analyses',
    {
      schema: {
        summary: 'List what changed after a `changedAt`, tombstones included',
        security,
        querystring: z.object({ since: instantSchema.or(z.literal('')).optional() }),
        response: answersWith(z.array(serverRecordSchema)),
      },
    },
    ({ accountId, query }) => sync.list(accountId, query.since),
  );

  app.put(
    '/analyses/:id',
    {
      schema: {
        summary: 'Create a record, or change its title, transpose and corrections',
        security,
        params,
        body: analysisSchema,
        response: answersWith(serverRecordSchema),
      },
    },
    async ({ accountId, params: { id }, body }) => {
      if (body.id !== id) throw new CodedError('bad_request', 'The id differs from the path’s.');
      return sync.put(accountId, body);
    },
  );

  app.delete(
    '/analyses/:id',
    {
      schema: {
        summary: 'Delete a record and its audio for good',
        security,
        params,
        response: answersWith(serverRecordSchema),
      },
    },
    ({ accountId, params: { id } }) => sync.remove(accountId, id),
  );

  app.delete(
    '/analyses',
    {
      schema: {
        summary: 'Delete every record and all audio for good',
        security,
        response: answersWith(z.object({ deleted: z.int() })),
      },
    },
    async ({ accountId }) => ({ deleted: await sync.removeAll(accountId) }),
  );

  app.get(
    '/analyses/:id/audio',
    { schema: { summary: 'Stream the stored audio, whole or by Range', security, params } },
    async ({ accountId, params: { id } }, reply) => {
      const { folder, name, format } = await sync.findAudio(accountId, id);
      return reply
        .type(MIME_TYPE_BY_FORMAT[format])
        .sendFile(name, folder, { contentType: false, cacheControl: false });
    },
  );
};
