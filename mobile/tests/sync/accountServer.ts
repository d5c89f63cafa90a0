import { STATUS_BY_ERROR_CODE } from '@key-and-tempo/contract';

import { beginSession, useSession } from '@/features/account/sessionStore';

import { keychain } from '../support/fakeSecureStore';
import { SAMPLE_TIMELINE, sampleAnalysis } from '../support/sampleAnalysis';
import { standInServer } from '../support/standInServer';
import { serverRules } from './serverRules';

export const CODE = '123456';
const GUEST = { session: null, account: null, visitors: [] };

/**
 * Answers the app's requests by `serverRules`, and starts it as a guest. A token stands for the
 * account of the same name, which is the first part of its address unless `userIds` has another.
 */
export function accountServer(options = {}) {
  const rules = serverRules(options);
  /** `failure` is an error code for every answer, or `down`. */
  const server = { ...rules, requests: [], failure: null, userIds: {}, revoked: [] };

  async function route(request, token, body, query) {
    const id = request.match(/[\da-f-]{36}/)?.[0];
    const routes = {
      'POST /auth/code': () => ({ expiresInSec: 600 }),
      'POST /auth/verify'() {
        const userId = server.userIds[body.email] ?? body.email.split('@')[0];
        return body.code === CODE ? { userId, idToken: userId } : 'unauthorized';
      },
      'POST /auth/sign-out': () => (server.revoked.push(token), {}),
      'GET /account': () => rules.usage(token),
      'DELETE /account': () => rules.removeAll(token).then(() => ({})),
      'GET /analyses': () => rules.list(token, query.get('since')),
      'DELETE /analyses': async () => ({ deleted: await rules.removeAll(token) }),
      'POST /analyses': () =>
        token ? rules.upload(token, body) : { ...sampleAnalysis(body), timeline: SAMPLE_TIMELINE },
      'POST /analyses/check': () => rules.check(token, body.ids),
      'POST /analyses/check-changes': async () => ({
        lost: await rules.hasLost(token, body.changedAt[0]),
      }),
      'PUT /analyses/ID': () => rules.putBody(token, body),
      'DELETE /analyses/ID': () => rules.remove(token, id),
      'POST /analyses/ID/analyze': () => rules.analyze(token, id),
      'PUT /analyses/ID/audio': () => rules.putAudio(token, { id }),
      'GET /analyses/ID/timeline': async () => (await rules.timeline(token, id)) ?? 'not_found',
      'PUT /analyses/ID/timeline': () =>
        rules.putTimeline(token, { id, analyzerVersion: +query.get('analyzerVersion') }, body),
    };
    return routes[request.replace(id, 'ID')]();
  }

  async function answer(method, url, headers, body) {
    const { pathname, searchParams } = new URL(url);
    const request = `${method} ${pathname}`;
    server.requests.push(request);
    if (server.failure === 'down') throw new Error('Could not connect to the server');
    const token = headers.Authorization?.replace('Bearer ', '');
    // A call without a token has none to refuse.
    const failure = server.failure === 'unauthorized' && !token ? null : server.failure;
    const value =
      failure ?? (await route(request, token, body, searchParams).catch(({ code }) => code));
    const isError = typeof value === 'string';
    return {
      status: isError ? STATUS_BY_ERROR_CODE[value] : 200,
      headers: value === 'rate_limited' ? { 'retry-after': '1500' } : {},
      body: JSON.stringify(isError ? { errorCode: value, message: value } : value),
    };
  }

  globalThis.fetch = async (url, { method, headers, body }) => {
    const raw = await answer(method, url, headers, body && JSON.parse(body));
    return { ...raw, headers: new Map(Object.entries(raw.headers)), text: async () => raw.body };
  };
  jest
    .spyOn(standInServer, 'receiveUpload')
    .mockImplementation(({ httpMethod, url, headers, parameters }) =>
      answer(httpMethod, url, headers, parameters),
    );

  keychain.clear();
  useSession.setState(GUEST);
  return server;
}

/** Stores a session as an earlier launch would have. */
export async function storeSession(userId) {
  await beginSession({ userId, idToken: userId }, `${userId}@example.com`);
  useSession.setState(GUEST);
}
