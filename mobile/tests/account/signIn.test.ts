import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent } from '@testing-library/react-native';

import { dropRefusedToken, useSession } from '@/features/account/sessionStore';
import { analysisStore } from '@/features/analyses/analysisStore';

import { setConnected } from '../support/fakeNetwork';
import { keychain } from '../support/fakeSecureStore';
import { passTime, press, renderApp, screen } from '../support/renderApp';
import { sampleAnalysis } from '../support/sampleAnalysis';
import { accountServer, CODE, storeSession } from '../sync/accountServer';

let server;
beforeEach(() => void (server = accountServer()));

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

async function sendCode(email = ' Ann@Example.com ') {
  type('E-mail address', email);
  await press('Send code');
}

async function enterCode(code = CODE) {
  type('Code', code);
  await press('Sign in');
}

test('a guest calls nothing until they sign in, and their rows then join the account', async () => {
  await renderApp('/settings', [sampleAnalysis(), sampleAnalysis()]);
  await press('Sign in');
  expect(server.requests).toEqual([]);
  await sendCode();
  await enterCode('Your code: 123 456');

  expect(screen).toHavePathname('/settings');
  expect(screen.getByText('ann@example.com')).toBeOnTheScreen();
  expect(screen.getByText('Up to date')).toBeOnTheScreen();
  expect(server.live('ann')).toHaveLength(2);
  expect(keychain.get('session')).toContain('"idToken":"ann"');
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain('idToken');
});

test('a bad address and a short code are refused beside their field, unsent', async () => {
  await renderApp('/sign-in');
  await sendCode('ann@');
  expect(screen.getByText('Enter a valid e-mail address.')).toBeOnTheScreen();
  await sendCode();
  await enterCode('123');
  expect(screen.getByText('Enter the 6 digits from the e-mail.')).toBeOnTheScreen();
  expect(server.requests).toEqual(['POST /auth/code']);
});

test('a wrong code is not accepted, and Resend sends another', async () => {
  await renderApp('/sign-in');
  await sendCode();
  await enterCode('000000');
  expect(screen.getByText('Code not accepted')).toBeOnTheScreen();
  await press('Resend code');
  expect(screen.getByText('We sent a new code to ann@example.com.')).toBeOnTheScreen();
  await enterCode();
  expect(screen).toHavePathname('/settings');
});

test.each([
  ['five wrong tries', 4, 0],
  ['ten minutes', 0, 600_000],
])('after %s it says that a new code is needed', async (_name, triesBefore, waitMs) => {
  await renderApp('/sign-in');
  await sendCode();
  for (let count = 0; count < triesBefore; count++) await enterCode('000000');
  expect(screen.queryByText('You need a new code')).toBeNull();
  await passTime(waitMs);
  await enterCode('000000');
  expect(screen.getByText('You need a new code')).toBeOnTheScreen();
  await press('Resend code');
  expect(screen.queryByText('You need a new code')).toBeNull();
});

test.each([
  ['down', 'Sign-in needs a connection'],
  ['rate_limited', 'Try again in 25 minutes.'],
  ['busy', /The fault is on our side/],
  ['bad_request', 'Check the address and try again.'],
])('%s says "%s" and keeps the address', async (failure, message) => {
  server.failure = failure;
  await renderApp('/sign-in');
  await sendCode('ann@example.com');
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('ann@example.com');
});

test('sign-in is blocked offline', async () => {
  await renderApp('/sign-in');
  act(() => setConnected(false));
  expect(screen.getByText('Sign-in needs a connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send code' })).toBeDisabled();
});

test('after a 401 the token is dropped, and changes wait for the next sign-in', async () => {
  const { id } = await server.put('ann', sampleAnalysis());
  await storeSession('ann');
  await renderApp('/settings');
  server.failure = 'unauthorized';
  await act(() => analysisStore.edit(id, { title: 'Waiting' }));
  await passTime(0);
  expect(keychain.size).toBe(0);
  expect(screen.getByText('Sync has stopped · 1 change waiting')).toBeOnTheScreen();

  server.failure = null;
  await press('Sign in again');
  await press('Send code');
  await enterCode();
  expect(server.live('ann')).toMatchObject([{ title: 'Waiting' }]);
});

test('the late refusal of an old token leaves the new session alone', async () => {
  await storeSession('ann');
  await renderApp('/settings');
  dropRefusedToken('an earlier token');
  expect(useSession.getState().session).not.toBeNull();
});

test('a token that outlived an uninstall does not sign the new install in', async () => {
  await storeSession('ann');
  await AsyncStorage.clear();
  await renderApp('/settings');
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});
