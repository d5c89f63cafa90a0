import { join } from 'node:path';

import type { Config } from '../../core/config';
import type { AudioStore } from './audioStore';
import { createFolderStore } from './folderStore';

/** The bucket if one is set, else the folder. The AWS SDK is large, so it loads only when used. */
export async function openAudioStore(place: Pick<Config, 's3' | 'dataDir'>): Promise<AudioStore> {
  const store = place.s3
    ? (await import('./bucketStore')).createBucketStore(place.s3)
    : createFolderStore(join(place.dataDir, 'audio'));
  await store.check().catch((cause: Error & { $metadata?: { httpStatusCode?: number } }) => {
    const status = cause.$metadata?.httpStatusCode;
    const reason = status ? `the bucket answers with status ${status}` : cause.message;
    throw new Error(`the audio store cannot be opened (${reason}).`, { cause });
  });
  return store;
}
