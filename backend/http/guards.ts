import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import type { Limits } from '../core/config';
import { createTurns } from '../core/fairness';

declare module 'fastify' {
  interface FastifyRequest {
    /** The signed-in account behind a guard that looks for one, or else empty. */
    accountId: string;
  }
}

type Guard = (
  this: FastifyInstance,
  request: FastifyRequest,
  reply: FastifyReply,
) => Promise<unknown>;

/** `onRequest` hooks, so that a request is refused before its body is looked at. */
export interface Guards {
  account: Guard;
  accountOrGuest: Guard;
  /** For an account's short requests: a few run at a time, and the rest wait unread. */
  inTurn: Guard[];
  /** The same, one at a time and in a line of its own, for a route with large JSON. */
  inSingleFile(): Guard[];
  signInRate: Guard;
  analysisRate: Guard;
  audioRate: Guard;
  /** It counts by account, so it goes after `account`. */
  writeRate: Guard;
}

/** Marks a route as needing a token in the OpenAPI document. */
export const BEARER_SECURITY = [{ bearer: [] }];

export function bearerToken(request: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

/** The client's address. With IPv6 it is the /64, since one client has all of that. */
export const networkOf = (request: FastifyRequest): string => normalizeIP(request.ip ?? '');

/** Who shares the server's places. Accounts count apart, since many phones share an address. */
export const clientOf = (request: FastifyRequest): string =>
  request.accountId || networkOf(request);

/** Calls `release` once the answer has gone, or the client has. */
export function whenOver({ raw }: FastifyReply, release: () => void): void {
  if (raw.closed) release();
  else raw.once('close', release);
}

function takingTurns(
  lineOf: (request: FastifyRequest) => string,
  atOnce: number,
  mostWaiting: number,
): Guard {
  const takeTurn = createTurns(atOnce, mostWaiting);
  return async (request, reply) => whenOver(reply, await takeTurn(lineOf(request)));
}

export function createGuards(
  app: FastifyInstance,
  identify: (token: string) => Promise<string>,
  limits: Limits,
): Guards {
  const perNetwork = (allowance: string): Guard =>
    app.rateLimit({ keyGenerator: (request) => `${allowance} ${networkOf(request)}` });

  async function account(request: FastifyRequest, reply: FastifyReply): Promise<void> {
    reply.header('cache-control', 'private, no-store');
    request.accountId = await identify(bearerToken(request));
  }

  const networkTurns = takingTurns(networkOf, 16, 1024);

  return {
    account,
    async accountOrGuest(request, reply) {
      if (request.headers.authorization) await account(request, reply);
    },
    inTurn: [account, takingTurns(clientOf, 4, 256), networkTurns],
    inSingleFile: () => [account, takingTurns(clientOf, 1, 256), networkTurns],
    signInRate: perNetwork('sign-in'),
    analysisRate: perNetwork('analysis'),
    audioRate: perNetwork('audio'),
    writeRate: app.rateLimit({
      keyGenerator: ({ accountId }) => `write ${accountId}`,
      max: limits.accountWritesPerHour,
      timeWindow: '1 hour',
    }),
  };
}
