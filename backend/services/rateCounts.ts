import type { Database } from '../models/tables';

/** Request counts that every node shares. */
export interface RateCounts {
  /** Counts a request, and resolves to its window's count so far and the time left of it. */
  add(key: string, windowMs: number, most: number): Promise<{ count: number; leftMs: number }>;
  removeEnded(): Promise<void>;
}

export function createRateCounts(db: Database, now: () => number): RateCounts {
  // A client past its limit is refused from memory, so that its flood spares the database.
  const exceeded = new Map<string, { count: number; endsAt: number }>();

  function countInDatabase(key: string, time: number, windowMs: number) {
    return db
      .insertInto('rateCounts')
      .values({ key, count: 1, endsAt: time + windowMs })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet((row) => {
          const ifEnded = row.case().when('rateCounts.endsAt', '<=', time);
          return {
            count: ifEnded
              .then(1)
              .else(row('rateCounts.count', '+', 1))
              .end(),
            endsAt: ifEnded
              .then(row.ref('excluded.endsAt'))
              .else(row.ref('rateCounts.endsAt'))
              .end(),
          };
        }),
      )
      .returning(['count', 'endsAt'])
      .executeTakeFirstOrThrow();
  }

  return {
    async add(key, windowMs, most) {
      const time = now();
      let window = exceeded.get(key);
      if (!window || window.endsAt <= time) window = await countInDatabase(key, time, windowMs);
      if (window.count > most) exceeded.set(key, window);
      return { count: window.count, leftMs: window.endsAt - time };
    },
    async removeEnded() {
      for (const [key, { endsAt }] of exceeded) if (endsAt <= now()) exceeded.delete(key);
      await db.deleteFrom('rateCounts').where('endsAt', '<=', now()).execute();
    },
  };
}
