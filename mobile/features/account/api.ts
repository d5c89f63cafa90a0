import { PRIVACY_PATH, type Session, sessionSchema } from '@key-and-tempo/contract';
import { Linking } from 'react-native';
import { z } from 'zod';

import { API_URL } from '@/features/core/api/address';
import { requestJson } from '@/features/core/api/client';
import { reportUnexpected } from '@/features/core/failures';

const anyObject = z.object({});
const codeSentSchema = z.object({ expiresInSec: z.int() });

export function requestCode(email: string): Promise<z.infer<typeof codeSentSchema>> {
  const body = { email };
  return requestJson({
    method: 'POST',
    path: '/auth/code',
    schema: codeSentSchema,
    token: null,
    body,
  });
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

export async function eraseAccount(token: string): Promise<void> {
  await requestJson({ method: 'DELETE', path: '/account', schema: anyObject, token });
}

export function openPrivacyPage(): void {
  Linking.openURL(API_URL + PRIVACY_PATH).catch(reportUnexpected);
}
