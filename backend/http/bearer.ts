import type { FastifyRequest } from 'fastify';

import type { Auth } from '../modules/auth/useCases';

declare module 'fastify' {
  interface FastifyRequest {
    /** The signed-in account on routes that use `requireAccount`. */
    accountId: string;
  }
}

/** Marks a route as needing a token in the OpenAPI document. */
export const BEARER_SECURITY = [{ bearer: [] }];

export function bearerToken(request: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

/** An `onRequest` hook, so that a stranger is refused before the body is looked at. */
export function requireAccount(auth: Auth): (request: FastifyRequest) => Promise<void> {
  return async (request) => {
    request.accountId = await auth.identify(bearerToken(request));
  };
}
