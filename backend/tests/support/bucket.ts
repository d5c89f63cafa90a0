import { randomUUID } from 'node:crypto';

export const S3_ENDPOINT = process.env.TEST_S3_ENDPOINT;

/** The settings for a new, empty bucket, which are blank when the suite runs on a folder. */
export async function freshBucket() {
  if (!S3_ENDPOINT) return { S3_BUCKET: '', S3_ENDPOINT: '' };
  const { AWS_ACCESS_KEY_ID: accessKeyId = '', AWS_SECRET_ACCESS_KEY: secretAccessKey = '' } =
    process.env;
  const { S3 } = await import('@aws-sdk/client-s3');
  const client = new S3({
    endpoint: S3_ENDPOINT,
    forcePathStyle: true,
    region: 'us-east-1',
    credentials: { accessKeyId, secretAccessKey },
  });
  const name = `test-${randomUUID()}`;
  await client.createBucket({ Bucket: name }).finally(() => client.destroy());
  return { S3_BUCKET: name, S3_ENDPOINT };
}
