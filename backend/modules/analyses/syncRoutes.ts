import {
  analysisIdSchema,
  analysisSchema,
  changeCheckAnswerSchema,
  changeCheckSchema,
  editRequestSchema,
  instantSchema,
  recordCheckSchema,
  serverRecordSchema,
} from '@key-and-tempo/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { CodedError } from '../../core/errors';
import { answersWith, parseRequest } from '../../http/errorReplies';
import { BEARER_SECURITY as security, type Guards } from '../../http/guards';
import type { Sync } from './syncUseCases';

export const params = z.object({ id: analysisIdSchema });

export const syncRoutes: FastifyPluginAsyncZod<{ sync: Sync; guards: Guards }> = async (
  app,
  { sync, guards },
) => {
  for (const guard of guards.inTurn) app.addHook('onRequest', guard);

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
      onRequest: guards.writeRate,
      schema: {
        summary: 'Change the user’s fields, or create a record from a whole Analysis',
        security,
        params,
        body: editRequestSchema.loose(),
        response: answersWith(serverRecordSchema),
      },
    },
    async ({ accountId, params: { id }, body }) => {
      if (body.id && body.id !== id)
        throw new CodedError('bad_request', 'The id differs from the path’s.');
      const whole =
        'sourceType' in body ? parseRequest(analysisSchema, { ...body, id }) : undefined;
      return sync.put(accountId, id, { edits: body, whole });
    },
  );

  app.delete(
    '/analyses/:id',
    {
      onRequest: guards.writeRate,
      schema: {
        summary: 'Delete a record, its timeline and its audio for good',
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
      onRequest: guards.writeRate,
      schema: {
        summary: 'Delete every record, timeline and audio file for good',
        security,
        response: answersWith(z.object({ deleted: z.int() })),
      },
    },
    async ({ accountId }) => ({ deleted: await sync.removeAll(accountId) }),
  );

  app.post(
    '/analyses/check-changes',
    {
      schema: {
        summary: 'Has the server lost any of these writes, as it does in a restore?',
        security,
        body: changeCheckSchema,
        response: answersWith(changeCheckAnswerSchema),
      },
    },
    async ({ accountId, body }) => ({ lost: await sync.hasLost(accountId, body.changedAt) }),
  );

  app.post(
    '/analyses/check',
    {
      schema: {
        summary: 'Fetch records by id, making sure of the audio that they name',
        security,
        body: recordCheckSchema,
        response: answersWith(z.array(serverRecordSchema)),
      },
    },
    ({ accountId, body }) => sync.check(accountId, body.ids),
  );
};
