import { readFile } from 'node:fs/promises';

import { accountUsageSchema, PRIVACY_PATH } from '@key-and-tempo/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { answersWith } from '../../http/errorReplies';
import { BEARER_SECURITY as security, type Guards } from '../../http/guards';
import type { Accounts } from './useCases';

export const accountRoutes: FastifyPluginAsyncZod<{ accounts: Accounts; guards: Guards }> = async (
  app,
  { accounts, guards },
) => {
  const privacyPage = await readFile(new URL('./privacy.html', import.meta.url));

  app.get(
    PRIVACY_PATH,
    { schema: { summary: 'A page that says what is stored, and for how long' } },
    (_request, reply) => reply.type('text/html; charset=utf-8').send(privacyPage),
  );

  app.get(
    '/account',
    {
      onRequest: guards.inTurn,
      schema: {
        summary: 'What the account holds, and what it may hold',
        security,
        response: answersWith(accountUsageSchema),
      },
    },
    ({ accountId }) => accounts.usage(accountId),
  );

  app.delete(
    '/account',
    {
      onRequest: guards.inTurn,
      schema: {
        summary: 'Erase the address, tokens, records, timelines and audio',
        security,
        response: answersWith(z.object({})),
      },
    },
    async ({ accountId }) => {
      await accounts.remove(accountId);
      return {};
    },
  );
};
