import { emailSchema, SIGN_IN_CODE_LENGTH, TRIES_PER_CODE } from '@key-and-tempo/contract';
import { useNavigation } from 'expo-router';
import { useRef, useState } from 'react';

import { leavePage } from '@/components/layout/HeaderButtons';
import { hasErrorCode } from '@/features/core/api/RequestFailure';
import { useIsOffline } from '@/features/core/deviceState';

import { requestCode, verifyCode } from './api';
import { beginSession, useSession } from './sessionStore';
import { describeProblem, NEEDS_CONNECTION, NEEDS_NEW_CODE, type Problem } from './signInProblems';

type Task = 'send' | 'verify';

export interface SignInState {
  email: string;
  code: string;
  /** The address that the code went to. Null until one is sent. */
  sentTo: string | null;
  wasResent: boolean;
  fieldError: string | null;
  problem: Problem | null;
  task: Task | null;
  isBlocked: boolean;
  setEmail: (text: string) => void;
  setCode: (text: string) => void;
  sendCode: () => void;
  signIn: () => void;
  changeAddress: () => void;
}

export function useSignInScreen(): SignInState {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [email, setEmail] = useState(useSession.getState().account?.email ?? '');
  const [code, setCode] = useState('');
  const [sent, setSent] = useState<{ to: string; again: boolean } | null>(null);
  const [fieldError, setFieldError] = useState<string | null>(null);
  const [problem, setProblem] = useState<Problem | null>(null);
  const [task, setTask] = useState<Task | null>(null);
  const isBlocked = isOffline || task !== null;
  const lastCode = useRef({ expiresAt: 0, triesLeft: 0 });

  /** The server refuses a spent code as it does a wrong one, so the device keeps count. */
  function refuseCode(): void {
    setFieldError('Code not accepted');
    const isSpent = --lastCode.current.triesLeft <= 0 || Date.now() >= lastCode.current.expiresAt;
    if (isSpent) setProblem(NEEDS_NEW_CODE);
  }

  function clearErrors(): void {
    setFieldError(null);
    setProblem(null);
  }

  async function attempt(next: Task, work: () => Promise<void>): Promise<void> {
    if (isBlocked) return;
    clearErrors();
    setTask(next);
    try {
      await work();
    } catch (error) {
      if (hasErrorCode(error, 'unauthorized')) refuseCode();
      else setProblem(describeProblem(error));
    }
    setTask(null);
  }

  return {
    email,
    code,
    sentTo: sent?.to ?? null,
    wasResent: sent?.again ?? false,
    fieldError,
    problem: isOffline ? NEEDS_CONNECTION : problem,
    task,
    isBlocked,
    setEmail(text) {
      setEmail(text);
      setFieldError(null);
    },
    setCode(text) {
      // A pasted code may come with spaces or words around it.
      setCode(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH));
      setFieldError(null);
    },
    sendCode() {
      const address = emailSchema.safeParse(email);
      if (!address.success) return setFieldError(address.error.issues[0].message);
      void attempt('send', async () => {
        const { expiresInSec } = await requestCode(address.data);
        lastCode.current = {
          expiresAt: Date.now() + expiresInSec * 1000,
          triesLeft: TRIES_PER_CODE,
        };
        setCode('');
        setSent({ to: address.data, again: sent !== null });
      });
    },
    signIn() {
      if (!sent || code.length < SIGN_IN_CODE_LENGTH) {
        return setFieldError(`Enter the ${SIGN_IN_CODE_LENGTH} digits from the e-mail.`);
      }
      void attempt('verify', async () => {
        await beginSession(await verifyCode(sent.to, code), sent.to);
        if (navigation.isFocused()) leavePage('/settings');
      });
    },
    changeAddress() {
      clearErrors();
      setSent(null);
    },
  };
}
