import { analysisAnswerSchema } from '@key-and-tempo/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { answersWith } from '../../http/errorReplies';
import { BEARER_SECURITY, clientOf, type Guards, whenOver } from '../../http/guards';
import type { Requester } from '../../services/analysis/pool';
import type { UploadFolder } from '../../services/uploadFolder';
import type { Analyze } from './analyzeUseCases';
import { params } from './syncRoutes';
import { cancelled, receiveUpload, uploadFieldsSchema } from './uploadForm';

interface Options {
  analyze: Analyze;
  uploads: UploadFolder;
  guards: Guards;
}

function requesterOf(request: FastifyRequest, reply: FastifyReply): Requester {
  const abandoned = new AbortController();
  whenOver(reply, () => reply.raw.writableEnded || abandoned.abort(cancelled()));
  return { client: clientOf(request), signal: abandoned.signal };
}

export const uploadRoutes: FastifyPluginAsyncZod<Options> = async (app, options) => {
  const { analyze, uploads, guards } = options;

  app.post(
    '/analyses',
    {
      onRequest: [guards.analysisRate, guards.accountOrGuest],
      // The form is only described here: `receiveUpload` checks it as it streams.
      validatorCompiler: () => () => true,
      schema: {
        summary: 'Analyze a file, and store it if signed in',
        security: [{}, ...BEARER_SECURITY],
        consumes: ['multipart/form-data'],
        body: uploadFieldsSchema.extend({ file: z.string().meta({ format: 'binary' }) }),
        response: answersWith(analysisAnswerSchema),
      },
    },
    (request, reply) => {
      const requester = requesterOf(request, reply);
      return uploads.withTempFile(requester.client, async (file) => {
        const upload = await receiveUpload(request, file);
        return request.accountId
          ? analyze.forAccount(request.accountId, upload, requester)
          : analyze.forGuest(upload, requester);
      });
    },
  );

  app.post(
    '/analyses/:id/analyze',
    {
      onRequest: [guards.analysisRate, guards.account],
      schema: {
        summary: 'Analyze a record’s stored audio again, if an older analyzer made it',
        security: BEARER_SECURITY,
        params,
        response: answersWith(analysisAnswerSchema),
      },
    },
    (request, reply) => {
      const requester = requesterOf(request, reply);
      return uploads.withTempFile(requester.client, (file) =>
        analyze.again(request.accountId, request.params.id, file, requester),
      );
    },
  );
};
