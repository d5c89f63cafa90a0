import { serverRecordSchema } from '@key-and-tempo/contract';
import type { FastifyReply } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { CodedError } from '../../core/errors';
import { BEARER_SECURITY, bearerToken } from '../../http/bearer';
import { answersWith } from '../../http/errorReplies';
import type { UploadFolder } from '../../services/uploadFolder';
import type { Auth } from '../auth/useCases';
import type { Analyse } from './analyseUseCases';
import { receiveUpload, uploadFieldsSchema } from './uploadForm';

interface Options {
  auth: Auth;
  analyse: Analyse;
  uploads: UploadFolder;
}

/** Fires when the client goes away without its answer. */
function whenAbandoned({ raw }: FastifyReply): AbortSignal {
  const abandoned = new AbortController();
  raw.on('close', () => {
    if (!raw.writableEnded)
      abandoned.abort(new CodedError('bad_request', 'The upload was cancelled.'));
  });
  return abandoned.signal;
}

export const uploadRoutes: FastifyPluginAsyncZod<Options> = async (app, options) => {
  const { auth, analyse, uploads } = options;

  app.post(
    '/analyses',
    {
      onRequest: app.rateLimit({}),
      // The form is only described here: `receiveUpload` checks it as it streams.
      validatorCompiler: () => () => true,
      schema: {
        summary: 'Analyse a file, and store it if signed in',
        security: [{}, ...BEARER_SECURITY],
        consumes: ['multipart/form-data'],
        body: uploadFieldsSchema.extend({ file: z.string().meta({ format: 'binary' }) }),
        response: answersWith(serverRecordSchema),
      },
    },
    async (request, reply) => {
      const signal = whenAbandoned(reply);
      const ownerId = request.headers.authorization && (await auth.identify(bearerToken(request)));
      // The parser would wait for ever on a request that has already closed.
      signal.throwIfAborted();
      return uploads.withTempFile(async (file) => {
        const upload = await receiveUpload(request, file);
        return ownerId
          ? analyse.forAccount(ownerId, upload, signal)
          : analyse.forGuest(upload, signal);
      });
    },
  );
};
