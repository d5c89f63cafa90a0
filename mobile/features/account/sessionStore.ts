import { type Session, sessionSchema } from '@key-and-tempo/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';

import { hasErrorCode } from '@/features/core/api/RequestFailure';
import { reportUnexpected } from '@/features/core/failures';
import { secureStorage } from '@/features/core/secureStorage';
import { storedValue } from '@/features/core/storedValue';
import { createSerialQueue } from '@/features/core/tasks';

import { revokeToken } from './api';

const accountSchema = z.object({ userId: z.string(), email: z.string() });
type Account = z.infer<typeof accountSchema>;

/** The address is null once nothing of the account's is kept here. */
const visitorsSchema = z.array(accountSchema.extend({ email: z.string().nullable() }));

interface SessionState {
  session: Session | null;
  /** It outlasts a refused token, until the user signs in again or signs out. */
  account: Account | null;
  /** Every account that has signed in on this device, the latest last. */
  visitors: z.infer<typeof visitorsSchema>;
}

export const useSession = create<SessionState>(() => ({
  session: null,
  account: null,
  visitors: [],
}));

const storedAccount = storedValue(AsyncStorage, 'account', accountSchema);
const storedVisitors = storedValue(AsyncStorage, 'visitors', visitorsSchema);
const storedSession = storedValue(secureStorage, 'session', sessionSchema);
const storedEndedTokens = storedValue(secureStorage, 'endedTokens', z.array(z.string()));

/** Who owns what is made now, even while their token is refused. Null for a guest. */
export function accountId({ session, account } = useSession.getState()): string | null {
  return (session ?? account)?.userId ?? null;
}

/** The one account whose rows and takes show: the one that signed in last. */
export function viewerId(state = useSession.getState()): string | null {
  return accountId(state) ?? state.visitors.at(-1)?.userId ?? null;
}

export function isVisibleTo(
  viewer: string | null,
  { ownerId }: { ownerId?: string | null },
): boolean {
  return !ownerId || ownerId === viewer;
}

/** The account's token if it is the one signed in, so that nothing is sent to another. */
export function tokenFor(
  ownerId: string | null,
  { session } = useSession.getState(),
): string | null {
  return session && session.userId === ownerId ? session.idToken : null;
}

/**
 * The owners whose rows and takes pass to the account: a guest, and any other id that its address
 * has had. An address gets a new id when the server is restored to before the account was made.
 */
export function formerOwners({ account, visitors } = useSession.getState()): (string | null)[] {
  const same = visitors.filter(
    ({ userId, email }) => email === account?.email && userId !== account.userId,
  );
  return [null, ...same.map(({ userId }) => userId)];
}

function withVisit({ userId, email }: SessionState['visitors'][number]): SessionState['visitors'] {
  const { visitors } = useSession.getState();
  return [...visitors.filter((visitor) => visitor.userId !== userId), { userId, email }];
}

/** `rowOwners` are the accounts that have rows on this device. */
export async function loadSession(rowOwners: string[] = []): Promise<void> {
  const account = await storedAccount.read();
  // Format 1 did not note who signed in last. With rows of several accounts, none is assumed.
  const assumed = rowOwners.length === 1 ? [{ userId: rowOwners[0], email: null }] : [];
  useSession.setState({ visitors: (await storedVisitors.read()) ?? assumed });
  // The Keychain outlives an uninstall, so a token counts only beside its stored account.
  if (!account) return;
  // Android cannot decrypt a token once its key is gone. The user then signs in again.
  const session = await storedSession.read().catch(() => null);
  useSession.setState({
    account,
    session: session?.userId === account.userId ? session : null,
    visitors: withVisit(account),
  });
}

export async function beginSession(session: Session, email: string): Promise<void> {
  const account = { userId: session.userId, email };
  const visitors = withVisit(account);
  await storedVisitors.write(visitors);
  await storedSession.write(session);
  await storedAccount.write(account);
  useSession.setState({ session, account, visitors });
}

export async function endSession({ keepsHistory }: { keepsHistory: boolean }): Promise<void> {
  const { session, account } = useSession.getState();
  if (!account) return;
  const visitors = withVisit(keepsHistory ? account : { ...account, email: null });
  await storedVisitors.write(visitors);
  if (session) await changeEndedTokens((tokens) => [...tokens, session.idToken]);
  await storedAccount.erase();
  useSession.setState({ session: null, account: null, visitors });
  await eraseToken();
  void revokeEndedTokens();
}

const inTurn = createSerialQueue();
const readEndedTokens = async (): Promise<string[]> =>
  (await storedEndedTokens.read().catch(() => null)) ?? [];

function changeEndedTokens(change: (tokens: string[]) => string[]): Promise<void> {
  return inTurn(async () => {
    const tokens = change(await readEndedTokens());
    await (tokens.length > 0 ? storedEndedTokens.write(tokens) : storedEndedTokens.erase());
  }).catch(reportUnexpected);
}

/** Tells the server of each sign-out that it has not heard of. One that fails is kept. */
export async function revokeEndedTokens(): Promise<void> {
  for (const token of await readEndedTokens()) {
    const isRevoked = await revokeToken(token).then(
      () => true,
      (error: unknown) => hasErrorCode(error, 'unauthorized'),
    );
    if (isRevoked) await changeEndedTokens((tokens) => tokens.filter((other) => other !== token));
  }
}

/** A late refusal of an earlier token must not end the session that replaced it. */
export function dropRefusedToken(token: string): void {
  if (useSession.getState().session?.idToken !== token) return;
  useSession.setState({ session: null });
  void eraseToken();
}

/** A token that cannot be erased is harmless here: it was refused, or has lost its account. */
function eraseToken(): Promise<void> {
  return storedSession.erase().catch(reportUnexpected);
}
