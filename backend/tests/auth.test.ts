import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { apiClient, assertRefused, newEmail } from './support/api';
import { runSql } from './support/database';
import { filesIn } from './support/files';
import { startTestServer } from './support/testServer';

const server = await startTestServer({ TRUST_PROXY: '127.0.0.1' });
const { guest, mailbox, clock } = server;

const askForCode = (email: string) => guest.call('POST', '/auth/code', { email });
const verify = (email: string, code: string) => guest.call('POST', '/auth/verify', { email, code });
const otherThan = (code: string, by = 1) => String((Number(code) + by) % 1e6).padStart(6, '0');
const statuses = (answers: { status: number }[]) => answers.map(({ status }) => status).sort();

async function newCode(email = newEmail()) {
  assert.equal((await askForCode(email)).status, 200);
  return { email, code: mailbox.latestCode(email) };
}

test('a code arrives over SMTP and signs in once', async () => {
  const { email, code } = await newCode();
  const { to, source } = mailbox.messages.at(-1)!;
  assert.deepEqual(to, [email]);
  assert.match(source, /^From: .*<codes@example\.com>/m);

  const { body } = await verify(email, code);
  assert.deepEqual(await apiClient(server.address, body.idToken).list(), []);
  assertRefused(await verify(email, code), 'unauthorized');
});

test('one code used at the same moment gives one session', async () => {
  const { email, code } = await newCode();
  const answers = await Promise.all([1, 2, 3].map(() => verify(email, code)));
  assert.deepEqual(statuses(answers), [200, 401, 401]);
});

test('an address is the same account in any letter case', async () => {
  const first = await server.signIn('ada@example.com');
  await askForCode(' ADA@Example.com ');
  const { body } = await verify('Ada@example.COM', mailbox.latestCode('ada@example.com'));
  assert.equal(body.userId, first.userId);
  assert.notEqual(body.idToken, first.token);
});

test('the fifth try still counts, and the sixth does not', async () => {
  for (const [wrongTries, status] of [
    [4, 200],
    [5, 401],
  ]) {
    const { email, code } = await newCode();
    const guesses = Array.from({ length: wrongTries }, (_, index) => otherThan(code, index + 1));
    for (const answer of await Promise.all(guesses.map((guess) => verify(email, guess)))) {
      assertRefused(answer, 'unauthorized');
    }
    assert.equal((await verify(email, code)).status, status);
  }
});

test('a code ends after ten minutes', async () => {
  const [early, late] = [await newCode(), await newCode()];
  clock.aheadMs += 9 * 60_000;
  assert.equal((await verify(early.email, early.code)).status, 200);
  clock.aheadMs += 60_000;
  assertRefused(await verify(late.email, late.code), 'unauthorized');
});

test('a code works only for its address, and only until the next is sent', async () => {
  const old = await newCode();
  assertRefused(await verify(newEmail(), old.code), 'unauthorized');
  const resent = await newCode(old.email);
  if (old.code !== resent.code) assertRefused(await verify(old.email, old.code), 'unauthorized');
  assert.equal((await verify(old.email, resent.code)).status, 200);
});

test('a client gets five codes an hour for an address, even when asked all at once', async () => {
  const email = newEmail();
  const answers = await Promise.all(Array.from({ length: 8 }, () => askForCode(email)));
  assert.deepEqual(statuses(answers), [200, 200, 200, 200, 200, 429, 429, 429]);
  assert.equal(mailbox.messages.filter(({ to }) => to.includes(email)).length, 5);

  const refused = await askForCode(email.toUpperCase());
  assertRefused(refused, 'rate_limited');
  clock.aheadMs += Number(refused.headers.get('retry-after')) * 1000;
  assert.equal((await askForCode(email)).status, 200);
});

test('failed mail says whose fault it is, and leaves the earlier code working', async () => {
  const { email, code } = await newCode();
  for (const [reply, errorCode, words] of [
    [451, 'busy', /on our side/],
    [550, 'bad_request', /Check the address/],
  ] as const) {
    mailbox.state.refusingWith = reply;
    const answer = await askForCode(email).finally(() => (mailbox.state.refusingWith = 0));
    assertRefused(answer, errorCode);
    assert.match(answer.body.message, words);
  }
  assert.equal((await verify(email, code)).status, 200);
});

test('anything but one address is refused, and no mail goes out', async () => {
  const sent = mailbox.messages.length;
  for (const email of ['', 'ada', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@c.de']) {
    assertRefused(await askForCode(email), 'bad_request');
  }
  assertRefused(await guest.call('POST', '/auth/code'), 'bad_request');
  assert.equal(mailbox.messages.length, sent);
});

test('signing out ends that token alone', async () => {
  const email = newEmail();
  const [phone, tablet] = [await server.signIn(email), await server.signIn(email)];
  assert.equal((await phone.call('POST', '/auth/sign-out')).status, 200);
  assertRefused(await phone.call('GET', '/analyses'), 'unauthorized');
  assert.equal((await tablet.call('GET', '/analyses')).status, 200);
});

test('neither codes nor tokens are stored as they are', async () => {
  const { token } = await server.signIn();
  const { email, code } = await newCode();
  const { databaseUrl } = server;
  const stored = databaseUrl
    ? JSON.stringify(await runSql(databaseUrl, 'table sessions; table sign_in_codes'))
    : filesIn(server.dataDir)
        .filter((path) => !path.endsWith('-shm'))
        .map((path) => readFileSync(path, 'latin1'))
        .join();
  assert.ok(stored.includes(email));
  assert.ok(!stored.includes(token));
  // Six digits can turn up by chance inside a hash.
  assert.ok(!stored.replace(/[0-9a-f]{8,}/g, '').includes(code));
});

const from = (network: string) => {
  const client = apiClient(server.address, undefined, network);
  return {
    ask: (email: string) => client.call('POST', '/auth/code', { email }),
    verify: (email: string, code: string) => client.call('POST', '/auth/verify', { email, code }),
  };
};

/** Uses all that a client may, and resolves to the number of guesses that were looked at. */
async function guessAway(network: string, email: string) {
  const stranger = from(network);
  for (let round = 0; round < 6; round++) {
    await stranger.ask(email);
    await Promise.all([1, 2, 3, 4, 5, 6].map(() => stranger.verify(email, 'wrong')));
  }
  const tries = await server.withDatabase((db) =>
    db.selectFrom('signInTries').selectAll().where('email', '=', email).execute(),
  );
  return tries.length;
}

test('a stranger can neither end an owner’s code nor keep the owner from a new one', async () => {
  const { email, code } = await newCode();
  for (let count = 0; count < 6; count++) await from('192.0.2.1').verify(email, 'wrong');
  assert.equal(await guessAway('192.0.2.1', email), 25);
  assert.equal((await verify(email, code)).status, 200);
  assert.equal((await verify(email, (await newCode(email)).code)).status, 200);
});

test('a code works after the phone has changed networks', async () => {
  const { email, code } = await newCode();
  assert.equal((await from('192.0.2.2').verify(email, code)).status, 200);
});

test('all clients together get 90 guesses an hour, and one IPv6 network is one client', async () => {
  const email = newEmail();
  await guessAway('2001:db8::1', email);
  assert.equal(await guessAway('2001:db8::2', email), 25);
  const counts = await Promise.all([1, 2, 3, 4].map((host) => guessAway(`192.0.2.${host}`, email)));
  assert.equal(Math.max(...counts), 90);

  const refused = await verify(email, (await newCode(email)).code);
  assertRefused(refused, 'rate_limited');
  clock.aheadMs += Number(refused.headers.get('retry-after')) * 1000;
  assert.equal((await verify(email, (await newCode(email)).code)).status, 200);
});

test('a token ends after a year without use, and lasts while it is used', async () => {
  const [used, unused] = [await server.signIn(), await server.signIn()];
  for (let half = 0; half < 2; half++) {
    clock.aheadMs += 183 * 86_400_000;
    assert.deepEqual(await used.list(), []);
  }
  assertRefused(await unused.call('GET', '/analyses'), 'unauthorized');
});
