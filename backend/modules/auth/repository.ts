import type { Database, SignInCodeRow } from '../../models/tables';

type CodeKey = Pick<SignInCodeRow, 'email' | 'serial'>;

/** Each change is one statement, so simultaneous requests cannot get around a limit. */
export interface AuthRepository {
  /** Newest first. */
  listCodes(email: string): Promise<SignInCodeRow[]>;
  /** False if another request took the serial first. */
  addCode(code: SignInCodeRow): Promise<boolean>;
  removeUntriedCode(code: CodeKey, allTries: number): Promise<void>;
  removeCodesBefore(time: number): Promise<void>;
  /** False if the code has no tries left. */
  spendTry(code: CodeKey): Promise<boolean>;
  /** False if the code has been redeemed before. */
  redeemCode(code: CodeKey): Promise<boolean>;
  /** Resolves to the account's id, which is `newId` if the address had none. */
  findOrAddAccount(email: string, newId: string): Promise<string>;
  addSession(tokenHash: string, accountId: string, createdAt: number): Promise<void>;
  findSessionAccount(tokenHash: string): Promise<string | undefined>;
  removeSession(tokenHash: string): Promise<void>;
}

export function createAuthRepository(db: Database): AuthRepository {
  const updateCode = ({ email, serial }: CodeKey) =>
    db.updateTable('signInCodes').where('email', '=', email).where('serial', '=', serial);

  return {
    listCodes: (email) =>
      db
        .selectFrom('signInCodes')
        .selectAll()
        .where('email', '=', email)
        .orderBy('serial', 'desc')
        .execute(),
    async addCode(code) {
      const { numInsertedOrUpdatedRows } = await db
        .insertInto('signInCodes')
        .values(code)
        .onConflict((conflict) => conflict.doNothing())
        .executeTakeFirstOrThrow();
      return Boolean(numInsertedOrUpdatedRows);
    },
    async removeUntriedCode({ email, serial }, allTries) {
      await db
        .deleteFrom('signInCodes')
        .where('email', '=', email)
        .where('serial', '=', serial)
        .where('triesLeft', '=', allTries)
        .execute();
    },
    async removeCodesBefore(time) {
      await db.deleteFrom('signInCodes').where('createdAt', '<=', time).execute();
    },
    async spendTry(code) {
      const { numUpdatedRows } = await updateCode(code)
        .where('triesLeft', '>', 0)
        .set((column) => ({ triesLeft: column('triesLeft', '-', 1) }))
        .executeTakeFirstOrThrow();
      return numUpdatedRows > 0;
    },
    async redeemCode(code) {
      const { numUpdatedRows } = await updateCode(code)
        .where('codeHash', '!=', '')
        .set({ codeHash: '', triesLeft: 0 })
        .executeTakeFirstOrThrow();
      return numUpdatedRows > 0;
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
    async addSession(tokenHash, accountId, createdAt) {
      await db.insertInto('sessions').values({ tokenHash, accountId, createdAt }).execute();
    },
    async findSessionAccount(tokenHash) {
      const session = db.selectFrom('sessions').selectAll().where('tokenHash', '=', tokenHash);
      return (await session.executeTakeFirst())?.accountId;
    },
    async removeSession(tokenHash) {
      await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
    },
  };
}
