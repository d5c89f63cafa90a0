import type { Readable } from 'node:stream';

import { NoSuchKey, NotFound, paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';

import type { Config } from '../../core/config';
import { serverBusy } from '../../core/errors';
import { AUDIO_KEY, type AudioStore } from './audioStore';

const DELETES_AT_ONCE = 16;

function unavailable(cause: unknown): never {
  throw serverBusy(cause);
}

const nullIfMissing = (error: unknown): null =>
  error instanceof NoSuchKey || error instanceof NotFound ? null : unavailable(error);

/** The region and the credentials come from the AWS SDK's own settings. */
export function createBucketStore({ bucket, endpoint }: NonNullable<Config['s3']>): AudioStore {
  const client = new S3({
    // Other servers than Amazon's ignore the region, and few have a host name for each bucket.
    ...(endpoint && {
      endpoint,
      forcePathStyle: true,
      region: process.env.AWS_REGION || 'us-east-1',
    }),
    // Many of them also lack the checksums that the SDK would add by default.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: 5000,
      socketTimeout: 70_000,
      // A player holds a connection while it plays. The server's own limits bound their number.
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });
  const object = (key: string) => ({ Bucket: bucket, Key: key });

  return {
    async put(key, content, sizeBytes) {
      // The SDK does not listen for its body's errors.
      const unreadable = new AbortController();
      content.on('error', (error) => unreadable.abort(error));
      await client
        .putObject(
          { ...object(key), Body: content, ContentLength: sizeBytes },
          { abortSignal: unreadable.signal },
        )
        .catch(unavailable)
        .finally(() => content.destroy());
    },
    read: (key, range) =>
      client
        .getObject({ ...object(key), Range: range && `bytes=${range.start}-${range.end}` })
        .then(({ Body }) => Body as Readable, nullIfMissing),
    size: (key) =>
      client.headObject(object(key)).then(({ ContentLength }) => ContentLength ?? 0, nullIfMissing),
    // One at a time, since the call that deletes many needs a checksum that servers disagree on.
    async delete(keys) {
      for (let start = 0; start < keys.length; start += DELETES_AT_ONCE) {
        const some = keys.slice(start, start + DELETES_AT_ONCE);
        await Promise.all(some.map((key) => client.deleteObject(object(key)).catch(nullIfMissing)));
      }
    },
    async *keys(ownerId) {
      const listing = { Bucket: bucket, Prefix: ownerId && `${ownerId}/` };
      for await (const { Contents = [] } of paginateListObjectsV2({ client }, listing)) {
        yield* Contents.map(({ Key = '' }) => Key).filter((key) => AUDIO_KEY.test(key));
      }
    },
    async check() {
      await client.headBucket({ Bucket: bucket });
    },
  };
}
