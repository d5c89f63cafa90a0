import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join, resolve } from 'node:path';

import { z } from 'zod';

const wholeNumber = (min: number, max = Number.MAX_SAFE_INTEGER) => {
  const rule = `must be a whole number${max < Number.MAX_SAFE_INTEGER ? ` up to ${max}` : ` from ${min}`}`;
  return z.coerce.number(rule).int(rule).min(min, rule).max(max, rule);
};

const hasIndexPage = (folder: string): boolean => existsSync(join(folder, 'index.html'));

const settingsSchema = z
  .object({
    PORT: wholeNumber(0, 65_535).default(8000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z.string().default('.data'),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
      .optional(),
    S3_BUCKET: z.string().optional(),
    S3_ENDPOINT: z
      .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' })
      .optional(),
    APP_ENV: z
      .enum(['development', 'production'], 'must be development or production')
      .default('development'),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' })
      .optional(),
    MAIL_FROM: z.string().includes('@', 'must hold an e-mail address').optional(),
    RATE_LIMIT_PER_MINUTE: wholeNumber(1).default(30),
    TRUST_PROXY: z.string().optional(),
    ACCOUNT_AUDIO_MB: z.coerce
      .number('must be a number')
      .min(0, 'cannot be negative')
      .default(5000),
    WEB_DIR: z.string().refine(hasIndexPage, 'must be a folder with an index.html').optional(),
  })
  .refine((settings) => settings.SMTP_URL || settings.APP_ENV !== 'production', {
    path: ['SMTP_URL'],
    error: 'and MAIL_FROM are needed when APP_ENV is production',
  })
  .refine((settings) => settings.MAIL_FROM || !settings.SMTP_URL, {
    path: ['MAIL_FROM'],
    error: 'is needed with SMTP_URL',
  })
  .refine((settings) => settings.S3_BUCKET || !settings.S3_ENDPOINT, {
    path: ['S3_BUCKET'],
    error: 'is needed with S3_ENDPOINT',
  });

/** Bounds that keep the server responsive. They are not settings. */
const LIMITS = {
  /** An analysis keeps two cores busy, one with ffmpeg. */
  workers: Math.max(2, Math.min(Math.floor(availableParallelism() / 2), 4)),
  // Places of these three kinds are shared out by `createPlaces`: one client gets half at most.
  analysesInFlight: 44,
  uploadsInFlight: 64,
  downloadsInFlight: 512,
  /** From the last byte, and under the 60 s after which the app gives up. */
  answerMs: 50_000,
  /** A connection that is silent for this long is closed. */
  stallMs: 65_000,
  /** So is one whose request grows by less than this in that time. */
  progressBytes: 64 * 1024,
  /** The longest that an upload may take, however steadily it arrives. */
  requestMs: 60 * 60_000,
  /** How much of a refused request is read so that its sender gets to see the answer. */
  drainBytes: 1024 ** 3,

  accountRecords: 100_000,
  /** Records and tombstones together. */
  accountIds: 250_000,
  /** As stored, which is compressed. */
  accountTimelineBytes: 1024 ** 3,
  /** Lets a first sync of 50,000 records and their timelines through without a pause. */
  accountWritesPerHour: 120_000,
  /** How many overwritten `changedAt` values an account keeps, so that devices notice a restore. */
  rememberedChanges: 10_000,
};

export type Limits = typeof LIMITS;

export interface Config {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl?: string;
  s3?: { bucket: string; endpoint?: string };
  mail?: { smtpUrl: string; from: string };
  rateLimitPerMinute: number;
  trustProxy?: string;
  accountAudioBytes: number;
  webDir?: string;
  /** Requests are not logged, so that a printed sign-in code is easy to see. */
  logLevel: 'warn' | 'silent';
  limits: Limits;
}

/** Throws a one-line error that names each bad setting. An empty value counts as unset. */
export function readConfig(env: Record<string, string | undefined>): Config {
  const parsed = settingsSchema.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value?.trim())),
  );
  if (!parsed.success) {
    const faults = parsed.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
    throw new Error(`${[...new Set(faults)].join('; ')}.`);
  }
  const settings = parsed.data;
  const { SMTP_URL: smtpUrl, MAIL_FROM: from, S3_BUCKET: bucket } = settings;
  return {
    port: settings.PORT,
    host: settings.HOST,
    dataDir: resolve(settings.DATA_DIR),
    databaseUrl: settings.DATABASE_URL,
    s3: bucket ? { bucket, endpoint: settings.S3_ENDPOINT } : undefined,
    mail: smtpUrl && from ? { smtpUrl, from } : undefined,
    rateLimitPerMinute: settings.RATE_LIMIT_PER_MINUTE,
    trustProxy: settings.TRUST_PROXY,
    accountAudioBytes: Math.floor(settings.ACCOUNT_AUDIO_MB * 1024 ** 2),
    webDir: settings.WEB_DIR && resolve(settings.WEB_DIR),
    logLevel: 'warn',
    limits: LIMITS,
  };
}
