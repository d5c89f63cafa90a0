import { setImmediate as letOthersRun } from 'node:timers/promises';

import type { AccountUsage } from '@key-and-tempo/contract';

import type { ReportFault } from '../../core/errors';
import type { Storage } from '../analyses/attachmentUseCases';
import type { AccountRepository } from './repository';

export interface Accounts {
  usage(accountId: string): Promise<AccountUsage>;
  /** Erases its address, tokens, records, timelines and audio. */
  remove(accountId: string): Promise<void>;
  /** Finishes the removals that a crash or an outage interrupted. */
  finishRemovals(): Promise<void>;
}

interface Adapters extends Storage {
  accountRepository: AccountRepository;
  /** Clears erased rows out of the database's own files. */
  scrub: () => Promise<void>;
  report: ReportFault;
}

const KEYS_AT_ONCE = 200;

export function createAccounts(adapters: Adapters): Accounts {
  const { accountRepository, repository, audioStore, limits, scrub, report } = adapters;

  async function erase(accountId: string): Promise<void> {
    // By the store's own list, which also has what a restore left without a record.
    const keys: string[] = [];
    for await (const key of audioStore.keys(accountId)) {
      if (keys.push(key) === KEYS_AT_ONCE) await audioStore.delete(keys.splice(0));
    }
    await audioStore.delete(keys);
    while (await accountRepository.removeSomeRows(accountId)) await letOthersRun();
    await scrub();
  }

  return {
    async usage(accountId) {
      const { records, audioBytes } = await repository.usage(accountId);
      const { accountRecords: recordLimit, accountAudioBytes: audioLimitBytes } = limits;
      return { records, recordLimit, audioBytes, audioLimitBytes };
    },
    async remove(accountId) {
      await accountRepository.close(accountId);
      // Its tokens are gone, so the client could not try again. The server does that itself.
      await erase(accountId).catch((error) => report(error, 'Could not erase an account yet'));
    },
    async finishRemovals() {
      for (const accountId of await accountRepository.listClosed()) await erase(accountId);
    },
  };
}
