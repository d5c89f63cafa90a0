import { z } from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;
/** After this many wrong tries, a client needs a new code. */
export const TRIES_PER_CODE = 5;
export const PRIVACY_PATH = '/privacy';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'Enter a valid e-mail address.')
  .pipe(z.email('Enter a valid e-mail address.'));

export const codeRequestSchema = z.object({ email: emailSchema });
export const verifyRequestSchema = z.object({
  email: emailSchema,
  code: z.string().trim().max(64),
});
export const sessionSchema = z.object({ userId: z.string(), idToken: z.string() });

/** What an account holds, beside what it may hold. */
export const accountUsageSchema = z.object({
  records: z.int(),
  recordLimit: z.int(),
  audioBytes: z.int(),
  audioLimitBytes: z.int(),
});

export type Session = z.infer<typeof sessionSchema>;
export type AccountUsage = z.infer<typeof accountUsageSchema>;
