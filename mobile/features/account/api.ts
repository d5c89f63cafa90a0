import { type Session, sessionSchema } from '@key-and-tempo/contract';
import { z } from 'zod';

import { requestJson } from '@/features/core/api/client';

const anyObject = z.object({});

export async function requestCode(email: string): Promise<void> {
  const body = { email };
  await requestJson({ method: 'POST', path: '/auth/code', schema: anyObject, token: null, body });
}

export function verifyCode(email: string, code: string): Promise<Session> {
  return requestJson({
    method: 'POST',
    path: '/auth/verify',
    schema: sessionSchema,
    token: null,
    body: { email, code },
  });
}

export async function revokeToken(token: string): Promise<void> {
  await requestJson({ method: 'POST', path: '/auth/sign-out', schema: anyObject, token });
}
