import assert from 'node:assert/strict';
import { resolve } from 'node:path';
import { test } from 'node:test';

import { readConfig } from '../core/config';
import { createApp } from '../http/app';

test('the defaults need no set-up and listen on loopback only', () => {
  const config = readConfig({ PORT: '', SMTP_URL: ' ' });
  assert.deepEqual(config, {
    ...config,
    port: 8000,
    host: '127.0.0.1',
    dataDir: resolve('.data'),
    databaseUrl: undefined,
    s3: undefined,
    mail: undefined,
    rateLimitPerMinute: 30,
    trustProxy: undefined,
    accountAudioBytes: 5000 * 1024 ** 2,
    webDir: undefined,
  });
});

test('a bad setting is named in one line that does not repeat its value', () => {
  for (const [name, value] of [
    ['PORT', 'eighty'],
    ['PORT', '65536'],
    ['DATABASE_URL', 'mysql://user:secret@localhost'],
    ['S3_ENDPOINT', 'ftp://user:secret@localhost'],
    ['APP_ENV', 'staging'],
    ['SMTP_URL', 'user:secret@localhost'],
    ['RATE_LIMIT_PER_MINUTE', '0'],
    ['ACCOUNT_AUDIO_MB', '-1'],
    ['WEB_DIR', 'no/such/folder'],
  ]) {
    assert.throws(
      () => readConfig({ [name]: value }),
      ({ message }: Error) => message.startsWith(name) && !/\n|secret/.test(message),
    );
  }
});

test('a proxy must be named by its address', () =>
  assert.rejects(createApp(readConfig({ TRUST_PROXY: 'true' })), /TRUST_PROXY/));

test('production refuses to start without mail', () => {
  const production = { APP_ENV: 'production', SMTP_URL: 'smtps://localhost' };
  assert.throws(() => readConfig({ APP_ENV: 'production' }), /SMTP_URL and MAIL_FROM/);
  assert.throws(() => readConfig(production), /MAIL_FROM/);
  assert.ok(readConfig({ ...production, MAIL_FROM: 'codes@example.com' }).mail);
});
