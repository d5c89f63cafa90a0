import { z } from 'zod';

export const STATUS_BY_ERROR_CODE = {
  bad_request: 400,
  unauthorized: 401,
  not_found: 404,
  account_full: 409,
  too_large: 413,
  unsupported_format: 415,
  decode_error: 422,
  too_short: 422,
  rate_limited: 429,
  internal: 500,
  busy: 503,
  storage_full: 507,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorBodySchema = z.object({
  errorCode: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]),
  message: z.string(),
});

export type ErrorBody = z.infer<typeof errorBodySchema>;
