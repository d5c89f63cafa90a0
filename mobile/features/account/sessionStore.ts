import { type Session, sessionSchema } from '@key-and-tempo/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';

import { secureStorage } from '@/features/core/secureStorage';
import { storedValue } from '@/features/core/storedValue';

const accountSchema = z.object({ userId: z.string(), email: z.string() });

export interface SessionState {
  session: Session | null;
  /** It outlasts a refused token, until the user signs in again or signs out. */
  account: z.infer<typeof accountSchema> | null;
}

export const useSession = create<SessionState>(() => ({ session: null, account: null }));

const storedAccount = storedValue(AsyncStorage, 'account', accountSchema);
const storedSession = storedValue(secureStorage, 'session', sessionSchema);

/** Whose history is showing. Null for a guest. */
export function viewerId({ session, account }: SessionState): string | null {
  return (session ?? account)?.userId ?? null;
}

/** The Keychain outlives an uninstall, so a token counts only beside its stored account. */
export async function loadSession(): Promise<void> {
  const account = await storedAccount.read();
  if (!account) return;
  // Android cannot decrypt a token that came with a backup. The user then signs in again.
  const session = await storedSession.read().catch(() => null);
  useSession.setState({ account, session: session?.userId === account.userId ? session : null });
}

export async function beginSession(session: Session, email: string): Promise<void> {
  const account = { userId: session.userId, email };
  await storedSession.write(session);
  await storedAccount.write(account);
  useSession.setState({ session, account });
}

export async function endSession(): Promise<void> {
  await storedAccount.erase();
  useSession.setState({ session: null, account: null });
  await eraseToken();
}

/** A late refusal of an earlier token must not end the session that replaced it. */
export function dropRefusedToken(token: string): void {
  if (useSession.getState().session?.idToken !== token) return;
  useSession.setState({ session: null });
  void eraseToken();
}

/** A token that cannot be erased is harmless here: it was refused, or has lost its account. */
function eraseToken(): Promise<void> {
  return storedSession.erase().catch(() => undefined);
}
