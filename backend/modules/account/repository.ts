import type { Database } from '../../models/tables';

export interface AccountRepository {
  /** Ends its tokens and forgets its address at once. From then on it takes no writes. */
  close(accountId: string): Promise<void>;
  listClosed(): Promise<string[]>;
  /** Removes a few of a closed account's rows, and last the account. False once none is left. */
  removeSomeRows(accountId: string): Promise<boolean>;
}

/** Few enough that other requests are not kept waiting. Timelines are the larger. */
const ROWS_AT_ONCE = { timelines: 25, analyses: 100 };

export function createAccountRepository(db: Database): AccountRepository {
  return {
    close: (id) =>
      db.transaction().execute(async (trx) => {
        const address = trx.selectFrom('accounts').select('email').where('id', '=', id);
        await trx.deleteFrom('signInCodes').where('email', 'in', address).execute();
        await trx.deleteFrom('signInTries').where('email', 'in', address).execute();
        await trx.deleteFrom('sessions').where('accountId', '=', id).execute();
        await trx
          .updateTable('accounts')
          .set({ email: id, closed: 1 })
          .where('id', '=', id)
          .execute();
      }),
    async listClosed() {
      const rows = await db.selectFrom('accounts').select('id').where('closed', '=', 1).execute();
      return rows.map(({ id }) => id);
    },
    async removeSomeRows(ownerId) {
      for (const table of ['timelines', 'analyses'] as const) {
        const some = db
          .selectFrom(table)
          .select('id')
          .where('ownerId', '=', ownerId)
          .limit(ROWS_AT_ONCE[table]);
        const { numDeletedRows } = await db
          .deleteFrom(table)
          .where('ownerId', '=', ownerId)
          .where('id', 'in', some)
          .executeTakeFirstOrThrow();
        if (numDeletedRows > 0) return true;
      }
      await db.deleteFrom('pastChanges').where('ownerId', '=', ownerId).execute();
      // A sign-in may have been under way when the account closed.
      await db.deleteFrom('sessions').where('accountId', '=', ownerId).execute();
      await db.deleteFrom('accounts').where('id', '=', ownerId).execute();
      return false;
    },
  };
}
