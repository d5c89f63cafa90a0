import { STATUS_BY_ERROR_CODE } from '@key-and-tempo/contract';

import { beginSession, useSession } from '@/features/account/sessionStore';

import { keychain } from '../support/fakeSecureStore';
import { standInServer } from '../support/standInServer';
import { serverRules } from './serverRules';

export const CODE = '123456';

/**
 * Answers the app's requests by the backend's own sync rules, and starts it as a guest. A token
 * stands for the account of the same name, which is the first part of its address.
 */
export function accountServer() {
  const rules = serverRules();
  /** `failure` is an error code for every answer, or `down`. */
  const server = { ...rules, requests: [], failure: null };

  function route(request, token, body, since) {
    const id = request.split('/')[2];
    if (request === 'POST /auth/verify') {
      const userId = body.email.split('@')[0];
      return body.code === CODE ? { userId, idToken: userId } : 'unauthorized';
    }
    if (request.startsWith('POST /auth')) return {};
    if (request.startsWith('GET')) return rules.list(token, since);
    if (request.startsWith('PUT')) return rules.put(token, body);
    return id ? rules.remove(token, id) : rules.removeAll(token).then((deleted) => ({ deleted }));
  }

  const tokenIn = (headers) => headers.Authorization?.replace('Bearer ', '');

  globalThis.fetch = async (url, { method, headers, body }) => {
    const { pathname, searchParams } = new URL(url);
    const request = `${method} ${pathname}`;
    server.requests.push(request);
    if (server.failure === 'down') throw new Error('Could not connect to the server');
    const answer =
      server.failure ??
      (await route(request, tokenIn(headers), body && JSON.parse(body), searchParams.get('since')));
    const isError = typeof answer === 'string';
    return {
      status: isError ? STATUS_BY_ERROR_CODE[answer] : 200,
      headers: new Map(answer === 'rate_limited' ? [['retry-after', '1500']] : []),
      text: async () => JSON.stringify(isError ? { errorCode: answer, message: answer } : answer),
    };
  };
  jest.spyOn(standInServer, 'receiveUpload').mockImplementation(async (upload) => {
    const form = { ...upload.parameters, format: 'mp3', sizeBytes: upload.size };
    const record = await rules.upload(tokenIn(upload.headers), form);
    return { status: 200, body: JSON.stringify(record), headers: {} };
  });

  keychain.clear();
  useSession.setState({ session: null, account: null });
  return server;
}

/** Stores a session as an earlier launch would have. */
export async function storeSession(userId) {
  await beginSession({ userId, idToken: userId }, `${userId}@example.com`);
  useSession.setState({ session: null, account: null });
}
