import { z } from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;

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

export type Session = z.infer<typeof sessionSchema>;
