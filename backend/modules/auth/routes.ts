import { codeRequestSchema, sessionSchema, verifyRequestSchema } from '@key-and-tempo/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { answersWith } from '../../http/errorReplies';
import { BEARER_SECURITY, bearerToken, type Guards, networkOf } from '../../http/guards';
import type { Auth } from './useCases';

export const authRoutes: FastifyPluginAsyncZod<{ auth: Auth; guards: Guards }> = async (
  app,
  { auth, guards },
) => {
  app.post(
    '/auth/code',
    {
      onRequest: guards.signInRate,
      schema: {
        summary: 'Send a sign-in code',
        body: codeRequestSchema,
        response: answersWith(z.object({ expiresInSec: z.int() })),
      },
    },
    (request) => auth.sendCode(request.body.email, networkOf(request)),
  );

  app.post(
    '/auth/verify',
    {
      onRequest: guards.signInRate,
      schema: {
        summary: 'Exchange a code for a token',
        body: verifyRequestSchema,
        response: answersWith(sessionSchema),
      },
    },
    (request) => auth.verifyCode(request.body.email, request.body.code, networkOf(request)),
  );

  app.post(
    '/auth/sign-out',
    {
      onRequest: guards.account,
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
