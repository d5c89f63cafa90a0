import { codeRequestSchema, sessionSchema, verifyRequestSchema } from '@key-and-tempo/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { BEARER_SECURITY, bearerToken, requireAccount } from '../../http/bearer';
import { answersWith } from '../../http/errorReplies';
import type { Auth } from './useCases';

export const authRoutes: FastifyPluginAsyncZod<{ auth: Auth }> = async (app, { auth }) => {
  // Empty options give sign-in an allowance of its own, apart from uploads.
  const rateLimit = app.rateLimit({});

  app.post(
    '/auth/code',
    {
      onRequest: rateLimit,
      schema: {
        summary: 'Send a sign-in code',
        body: codeRequestSchema,
        response: answersWith(z.object({ expiresInSec: z.int() })),
      },
    },
    ({ body }) => auth.sendCode(body.email),
  );

  app.post(
    '/auth/verify',
    {
      onRequest: rateLimit,
      schema: {
        summary: 'Exchange a code for a token',
        body: verifyRequestSchema,
        response: answersWith(sessionSchema),
      },
    },
    ({ body }) => auth.verifyCode(body.email, body.code),
  );

  app.post(
    '/auth/sign-out',
    {
      onRequest: requireAccount(auth),
      schema: {
        summary: 'End this token',
        security: BEARER_SECURITY,
        response: answersWith(z.object({})),
      },
    },
    async (request) => {
      await auth.signOut(bearerToken(request));
      return {};
    },
  );
};
