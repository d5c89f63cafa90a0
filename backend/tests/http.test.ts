import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { assertRefused, newEmail } from './support/api';
import { tempFolder } from './support/files';
import { startTestServer } from './support/testServer';

const webDir = tempFolder();
writeFileSync(join(webDir, 'index.html'), '<p>App</p>');
writeFileSync(join(webDir, 'app.js'), 'start();');

const direct = await startTestServer({ RATE_LIMIT_PER_MINUTE: '2' });
const proxied = await startTestServer({
  RATE_LIMIT_PER_MINUTE: '2',
  TRUST_PROXY: '127.0.0.1',
  WEB_DIR: webDir,
});
const AS_BROWSER = { headers: { accept: 'text/html,*/*' } };

/** The rate limit counts an upload whatever becomes of it, and a refused one is quickest. */
const uploadFrom = (server: typeof direct, client: string) =>
  server.guest.upload(Buffer.alloc(5e6), { name: 'a.txt', headers: { 'x-forwarded-for': client } });

test('/health answers with the server’s clock', async () => {
  const { body, headers } = await direct.guest.call('GET', '/health');
  assert.deepEqual(body, { status: 'ok' });
  assert.ok(Math.abs(Date.parse(headers.get('date')!) - Date.now()) < 60_000);
});

test('/openapi.json describes every route', async () => {
  const { paths } = (await direct.guest.call('GET', '/openapi.json')).body;
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods!).map((method) => `${method} ${path}`),
  );
  assert.deepEqual(routes.sort(), [
    'delete /account',
    'delete /analyses',
    'delete /analyses/{id}',
    'get /account',
    'get /analyses',
    'get /analyses/{id}/audio',
    'get /analyses/{id}/timeline',
    'get /health',
    'get /privacy',
    'head /analyses/{id}/audio',
    'post /analyses',
    'post /analyses/check',
    'post /analyses/check-changes',
    'post /analyses/{id}/analyze',
    'post /auth/code',
    'post /auth/sign-out',
    'post /auth/verify',
    'put /analyses/{id}',
    'put /analyses/{id}/audio',
    'put /analyses/{id}/timeline',
  ]);
  const form = paths['/analyses'].post.requestBody.content['multipart/form-data'].schema;
  assert.deepEqual(form.required, ['id', 'title', 'sourceType', 'file']);
});

test('the web build is served, with its page for any address that a browser visits', async () => {
  const { send, call } = proxied.guest;
  assert.equal(await (await send('/app.js')).text(), 'start();');
  for (const path of ['/', '/history', '/result/1?x=1']) {
    const page = await send(path, AS_BROWSER);
    assert.deepEqual([page.status, await page.text()], [200, '<p>App</p>']);
  }
  assertRefused(await call('GET', '/missing.js'), 'not_found');
  assert.equal((await send('/analyses/1/notes', AS_BROWSER)).status, 404);
});

test('without a web build, nothing but the API is served', async () => {
  for (const path of ['/', '/database.sqlite']) {
    assert.equal((await direct.guest.send(path, AS_BROWSER)).status, 404);
  }
});

test('malformed addresses and JSON get the contract’s error', async () => {
  assertRefused(await direct.guest.call('GET', '/analyses/%E0%A4%A/audio'), 'bad_request');
  const headers = { 'content-type': 'application/json' };
  const response = await proxied.guest.send('/auth/code', { method: 'POST', headers, body: '{"' });
  assertRefused({ status: response.status, body: await response.json() }, 'bad_request');
});

test('uploads are limited per client, whatever address it claims', async () => {
  for (const client of ['192.0.2.1', '192.0.2.2']) {
    assertRefused(await uploadFrom(direct, client), 'unsupported_format');
  }
  const refused = await uploadFrom(direct, '192.0.2.3');
  assertRefused(refused, 'rate_limited');
  assert.ok(Number(refused.headers['retry-after']) > 0);
  assert.equal((await direct.guest.call('GET', '/health')).status, 200);
});

test('sign-in calls share an allowance apart from uploads', async () => {
  const body = { email: newEmail(), code: 'wrong' };
  assert.equal((await direct.guest.call('POST', '/auth/code', body)).status, 200);
  assertRefused(await direct.guest.call('POST', '/auth/verify', body), 'unauthorized');
  assertRefused(await direct.guest.call('POST', '/auth/verify', body), 'rate_limited');
});

test('behind a trusted proxy, each client has its own allowance', async () => {
  const statuses = [];
  for (const client of ['192.0.2.1', '192.0.2.1', '192.0.2.1', '192.0.2.2']) {
    statuses.push((await uploadFrom(proxied, client)).status);
  }
  assert.deepEqual(statuses, [415, 415, 429, 415]);
});
