import { createHash, randomBytes, randomInt, randomUUID, scrypt } from 'node:crypto';

import { type Session, SIGN_IN_CODE_LENGTH, TRIES_PER_CODE } from '@key-and-tempo/contract';

import { CodedError, signInAgain } from '../../core/errors';
import type { SignInCodeRow, SignInEvent } from '../../models/tables';
import type { Mailer } from '../../services/mailer';
import type { AuthRepository } from './repository';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const CODE_VALID_MINUTES = 10;
const TOKEN_IDLE_MS = 365 * DAY_MS;
const SESSIONS_PER_ACCOUNT = 100;

/**
 * What one address gets in any hour, from one client and from all together. A try meets one code
 * of a million, so guessing succeeds at most 90 times in a million hours.
 */
const HOURLY = {
  codes: { perClient: 5, inAll: 30 },
  tries: { perClient: 5 * TRIES_PER_CODE, inAll: 90 },
};

export interface Auth {
  sendCode(email: string, client: string): Promise<{ expiresInSec: number }>;
  verifyCode(email: string, code: string, client: string): Promise<Session>;
  /** Resolves to the account's id, or throws `unauthorized`. */
  identify(token: string): Promise<string>;
  signOut(token: string): Promise<void>;
  removeExpired(): Promise<void>;
}

const hashToken = (token: string): string => createHash('sha256').update(token).digest('hex');

/** A slow hash, because with a fast one all six-digit codes can be tried in a second. */
function hashCode(code: string, salt: string): Promise<string> {
  return new Promise((resolve, reject) => {
    scrypt(code, salt, 32, { N: 4096 }, (error, hash) =>
      error ? reject(error) : resolve(hash.toString('hex')),
    );
  });
}

/** The event that follows `earlier`, which is newest first. Past a limit it throws. */
function nextEvent(
  kind: keyof typeof HOURLY,
  earlier: SignInEvent[],
  event: Omit<SignInEvent, 'serial'>,
): SignInEvent {
  const { perClient, inAll } = HOURLY[kind];
  const own = earlier.filter(({ client }) => client === event.client);
  const blockedFrom = Math.max(
    own[perClient - 1]?.createdAt ?? 0,
    earlier[inAll - 1]?.createdAt ?? 0,
  );
  const waitSec = Math.ceil((blockedFrom + HOUR_MS - event.createdAt) / 1000);
  if (waitSec > 0) {
    const message = `Too many ${kind} for this address. Try again in ${Math.ceil(waitSec / 60)} min.`;
    throw new CodedError('rate_limited', message, { retryAfterSec: waitSec });
  }
  return { ...event, serial: (earlier[0]?.serial ?? 0) + 1 };
}

export function createAuth(repository: AuthRepository, mailer: Mailer, now: () => number): Auth {
  async function storeCode(code: Omit<SignInCodeRow, 'serial' | 'createdAt'>): Promise<void> {
    const earlier = await repository.listCodes(code.email);
    const event = nextEvent('codes', earlier, { ...code, createdAt: now() });
    if (!(await repository.addCode({ ...code, ...event }))) await storeCode(code);
  }

  /** A client's own newest code, which a stranger's request cannot end. */
  async function codeToTry(email: string, client: string): Promise<SignInCodeRow | undefined> {
    const codes = await repository.listCodes(email);
    // A phone that has changed networks since it asked has none, and gets the address's newest.
    return [codes.find((code) => code.client === client), codes.at(0)].find(
      (code) => code?.codeHash && now() - code.createdAt < CODE_VALID_MINUTES * 60_000,
    );
  }

  /** False if this client has no tries left at the code. */
  async function spendTry(code: SignInCodeRow, client: string): Promise<boolean> {
    const { email, salt: codeSalt } = code;
    const earlier = await repository.listTries(email);
    const spent = earlier.filter((tried) => tried.client === client && tried.codeSalt === codeSalt);
    if (spent.length >= TRIES_PER_CODE) return false;
    const event = nextEvent('tries', earlier, { email, client, createdAt: now() });
    return (await repository.addTry({ ...event, codeSalt })) || spendTry(code, client);
  }

  return {
    async sendCode(email, client) {
      const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
      const salt = randomBytes(16).toString('hex');
      await storeCode({ email, client, salt, codeHash: await hashCode(code, salt) });
      await mailer.sendSignInCode(email, code, CODE_VALID_MINUTES).catch(async (error: unknown) => {
        await repository.removeCode({ email, salt });
        throw error;
      });
      return { expiresInSec: CODE_VALID_MINUTES * 60 };
    },

    async verifyCode(email, guess, client) {
      const code = await codeToTry(email, client);
      const accepted =
        code &&
        (await spendTry(code, client)) &&
        (await hashCode(guess, code.salt)) === code.codeHash &&
        (await repository.redeemCode(code));
      if (!accepted) throw new CodedError('unauthorized', 'Code not accepted');
      const userId = await repository.findOrAddAccount(email, randomUUID());
      const idToken = randomBytes(32).toString('base64url');
      await repository.addSession(
        { tokenHash: hashToken(idToken), accountId: userId, createdAt: now(), lastUsedAt: now() },
        SESSIONS_PER_ACCOUNT,
      );
      return { userId, idToken };
    },

    async identify(token) {
      const session = await repository.findSession(hashToken(token));
      if (!session || now() - session.lastUsedAt >= TOKEN_IDLE_MS) throw signInAgain();
      if (now() - session.lastUsedAt >= DAY_MS) {
        // A full disk must not keep anyone from reading, or from deleting to make room.
        await repository.markSessionUsed(session.tokenHash, now()).catch(() => {});
      }
      return session.accountId;
    },

    signOut: (token) => repository.removeSession(hashToken(token)),

    async removeExpired() {
      await repository.removeCodesAndTriesBefore(now() - HOUR_MS);
      await repository.removeSessionsUnusedSince(now() - TOKEN_IDLE_MS);
    },
  };
}
