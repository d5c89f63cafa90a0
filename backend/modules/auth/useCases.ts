import { createHash, randomBytes, randomInt, randomUUID, scrypt } from 'node:crypto';

import { type Session, SIGN_IN_CODE_LENGTH } from '@key-and-tempo/contract';

import { CodedError } from '../../core/errors';
import type { Mailer } from '../../services/mailer';
import type { AuthRepository } from './repository';

const CODE_VALID_MINUTES = 10;
const TRIES_PER_CODE = 5;
const CODES_PER_HOUR = 5;
const HOUR_MS = 3_600_000;

export interface Auth {
  sendCode(email: string): Promise<{ expiresInSec: number }>;
  verifyCode(email: string, code: string): Promise<Session>;
  /** Resolves to the account's id, or throws `unauthorized`. */
  identify(token: string): Promise<string>;
  signOut(token: string): Promise<void>;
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

export function createAuth(repository: AuthRepository, mailer: Mailer, now: () => number): Auth {
  /** Resolves to the stored code's serial. */
  async function storeCode(email: string, salt: string, codeHash: string): Promise<number> {
    const createdAt = now();
    await repository.removeCodesBefore(createdAt - HOUR_MS);
    const sent = await repository.listCodes(email);
    if (sent.length >= CODES_PER_HOUR) {
      const waitSec = Math.ceil((sent[CODES_PER_HOUR - 1].createdAt + HOUR_MS - createdAt) / 1000);
      const message = `Too many codes for this address. Try again in ${Math.ceil(waitSec / 60)} min.`;
      throw new CodedError('rate_limited', message, { retryAfterSec: waitSec });
    }
    const serial = (sent[0]?.serial ?? 0) + 1;
    const row = { email, serial, salt, codeHash, triesLeft: TRIES_PER_CODE, createdAt };
    return (await repository.addCode(row)) ? serial : storeCode(email, salt, codeHash);
  }

  return {
    async sendCode(email) {
      const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
      const salt = randomBytes(16).toString('hex');
      const serial = await storeCode(email, salt, await hashCode(code, salt));
      try {
        await mailer.sendSignInCode(email, code, CODE_VALID_MINUTES);
      } catch (cause) {
        // Only a code that nobody has tried is given back, or failing mail would buy guesses.
        await repository.removeUntriedCode({ email, serial }, TRIES_PER_CODE);
        const message = 'The code could not be sent. Check the address and try again.';
        throw new CodedError('busy', message, { retryAfterSec: 30, cause });
      }
      return { expiresInSec: CODE_VALID_MINUTES * 60 };
    },

    async verifyCode(email, code) {
      const [latest] = await repository.listCodes(email);
      const accepted =
        latest &&
        now() - latest.createdAt < CODE_VALID_MINUTES * 60_000 &&
        (await repository.spendTry(latest)) &&
        (await hashCode(code, latest.salt)) === latest.codeHash &&
        (await repository.redeemCode(latest));
      if (!accepted) throw new CodedError('unauthorized', 'Code not accepted');
      const userId = await repository.findOrAddAccount(email, randomUUID());
      const idToken = randomBytes(32).toString('base64url');
      await repository.addSession(hashToken(idToken), userId, now());
      return { userId, idToken };
    },

    async identify(token) {
      const accountId = await repository.findSessionAccount(hashToken(token));
      if (!accountId) throw new CodedError('unauthorized', 'Sign in again.');
      return accountId;
    },

    signOut: (token) => repository.removeSession(hashToken(token)),
  };
}
