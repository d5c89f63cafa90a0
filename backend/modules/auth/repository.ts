import type { Database, SessionRow, SignInCodeRow, SignInTryRow } from '../../models/tables';

type CodeKey = Pick<SignInCodeRow, 'email' | 'salt'>;

/** Each change is one statement, so simultaneous requests cannot get around a limit. */
export interface AuthRepository {
  /** Newest first. */
  listCodes(email: string): Promise<SignInCodeRow[]>;
  listTries(email: string): Promise<SignInTryRow[]>;
  /** False if another request took the serial first. */
  addCode(code: SignInCodeRow): Promise<boolean>;
  addTry(attempt: SignInTryRow): Promise<boolean>;
  removeCode(code: CodeKey): Promise<void>;
  /** False if the code has been redeemed before. */
  redeemCode(code: CodeKey): Promise<boolean>;
  removeCodesAndTriesBefore(time: number): Promise<void>;
  /** Resolves to the account's id, which is `newId` if the address had none. */
  findOrAddAccount(email: string, newId: string): Promise<string>;
  /** Past `most` sessions, the account loses the one that it used longest ago. */
  addSession(session: SessionRow, most: number): Promise<void>;
  findSession(tokenHash: string): Promise<SessionRow | undefined>;
  markSessionUsed(tokenHash: string, time: number): Promise<void>;
  removeSession(tokenHash: string): Promise<void>;
  removeSessionsUnusedSince(time: number): Promise<void>;
}

export function createAuthRepository(db: Database): AuthRepository {
  async function addIfNew(table: 'signInCodes' | 'signInTries', row: SignInCodeRow | SignInTryRow) {
    const { numInsertedOrUpdatedRows } = await db
      .insertInto(table)
      .values(row)
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirstOrThrow();
    return Boolean(numInsertedOrUpdatedRows);
  }

  return {
    listCodes: (email) =>
      db
        .selectFrom('signInCodes')
        .selectAll()
        .where('email', '=', email)
        .orderBy('serial', 'desc')
        .execute(),
    listTries: (email) =>
      db
        .selectFrom('signInTries')
        .selectAll()
        .where('email', '=', email)
        .orderBy('serial', 'desc')
        .execute(),
    addCode: (code) => addIfNew('signInCodes', code),
    addTry: (attempt) => addIfNew('signInTries', attempt),
    async removeCode({ email, salt }) {
      await db
        .deleteFrom('signInCodes')
        .where('email', '=', email)
        .where('salt', '=', salt)
        .execute();
    },
    async redeemCode({ email, salt }) {
      const { numUpdatedRows } = await db
        .updateTable('signInCodes')
        .where('email', '=', email)
        .where('salt', '=', salt)
        .where('codeHash', '!=', '')
        .set({ codeHash: '' })
        .executeTakeFirstOrThrow();
      return numUpdatedRows > 0;
    },
    async removeCodesAndTriesBefore(time) {
      await db.deleteFrom('signInCodes').where('createdAt', '<=', time).execute();
      await db.deleteFrom('signInTries').where('createdAt', '<=', time).execute();
    },
    async findOrAddAccount(email, newId) {
      await db
        .insertInto('accounts')
        .values({ id: newId, email, lastChangedAt: 0 })
        .onConflict((conflict) => conflict.column('email').doNothing())
        .execute();
      const account = db.selectFrom('accounts').select('id').where('email', '=', email);
      return (await account.executeTakeFirstOrThrow()).id;
    },
    async addSession(session, most) {
      await db.insertInto('sessions').values(session).execute();
      const kept = db
        .selectFrom('sessions')
        .select('tokenHash')
        .where('accountId', '=', session.accountId)
        .orderBy('lastUsedAt', 'desc')
        .limit(most);
      await db
        .deleteFrom('sessions')
        .where('accountId', '=', session.accountId)
        .where('tokenHash', 'not in', kept)
        .execute();
    },
    findSession: (tokenHash) =>
      db.selectFrom('sessions').selectAll().where('tokenHash', '=', tokenHash).executeTakeFirst(),
    async markSessionUsed(tokenHash, lastUsedAt) {
      await db
        .updateTable('sessions')
        .where('tokenHash', '=', tokenHash)
        .set({ lastUsedAt })
        .execute();
    },
    async removeSession(tokenHash) {
      await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
    },
    async removeSessionsUnusedSince(time) {
      await db.deleteFrom('sessions').where('lastUsedAt', '<=', time).execute();
    },
  };
}
