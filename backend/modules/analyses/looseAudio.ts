import type { Readable } from 'node:stream';

import type { ReportFault } from '../../core/errors';
import { isAbandoned, THIS_PROCESS } from '../../core/processMark';
import type { Database, LooseAudioRow } from '../../models/tables';
import { type AudioStore, newAudioKey } from '../../services/audio/audioStore';

export interface NewAudio {
  ownerId: string;
  id: string;
  sizeBytes: number;
  read(): Readable;
}

/**
 * Moves audio in and out of the store, outside any transaction. A key is noted in the database
 * before its audio arrives and until it is gone, so whatever a crash interrupts is swept up.
 */
export interface LooseAudio {
  /** Stores the audio, then runs `use`. Unless that claims the key, the audio is erased again. */
  withStored<Result>(audio: NewAudio, use: (key: string) => Promise<Result>): Promise<Result>;
  /** Erases those of the keys that no record names. What fails is left to the sweep. */
  erase(keys: (string | null | undefined)[]): Promise<void>;
  sweep(): Promise<void>;
}

/** No transfer to the store takes this long. */
const LONGEST_PUT_MS = 3_600_000;
const SWEEP_BATCH = 200;

export function createLooseAudio(db: Database, store: AudioStore, report: ReportFault): LooseAudio {
  async function eraseLoose(keys: string[]): Promise<void> {
    if (keys.length === 0) return;
    // Without its writer a key can no longer be claimed.
    const marked = await db
      .updateTable('looseAudio')
      .set({ writer: null })
      .where('key', 'in', keys)
      .returning('key')
      .execute();
    if (marked.length === 0) return;
    await store.delete(marked.map(({ key }) => key));
    await db.deleteFrom('looseAudio').where('key', 'in', keys).execute();
  }

  const erase: LooseAudio['erase'] = (keys) =>
    eraseLoose(keys.flatMap((key) => key ?? [])).catch((error) =>
      report(error, 'Could not erase audio'),
    );

  return {
    erase,
    async withStored({ ownerId, id, sizeBytes, read }, use) {
      const key = newAudioKey(ownerId, id);
      await db
        .insertInto('looseAudio')
        .values({ key, writer: THIS_PROCESS, createdAt: Date.now() })
        .execute();
      try {
        await store.put(key, read(), sizeBytes);
        return await use(key);
      } finally {
        await erase([key]);
      }
    },
    async sweep() {
      for (let after: string | undefined = ''; after !== undefined;) {
        const rows: LooseAudioRow[] = await db
          .selectFrom('looseAudio')
          .selectAll()
          .where('key', '>', after)
          .orderBy('key')
          .limit(SWEEP_BATCH)
          .execute();
        const due = rows.filter(
          ({ writer, createdAt }) => !writer || isAbandoned(writer, createdAt, LONGEST_PUT_MS),
        );
        await eraseLoose(due.map(({ key }) => key));
        after = rows.at(-1)?.key;
      }
    },
  };
}
