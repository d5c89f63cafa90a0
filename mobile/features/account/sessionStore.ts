import type { Session } from '@key-and-tempo/contract';
import { create } from 'zustand';

export interface Account {
  userId: string;
  email: string;
}

export interface SessionState {
  session: Session | null;
  /** It outlasts a refused token, until the user signs in again or signs out. */
  account: Account | null;
}

export const useSession = create<SessionState>(() => ({ session: null, account: null }));

/** Whose history is showing. Null for a guest. */
export function viewerId({ session, account }: SessionState): string | null {
  return (session ?? account)?.userId ?? null;
}
