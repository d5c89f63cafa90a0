import { SIGN_IN_CODE_LENGTH } from '@key-and-tempo/contract';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { HeaderButtons } from '@/components/layout/HeaderButtons';
import { Page } from '@/components/layout/Page';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';

import { openPrivacyPage } from './api';
import { type SignInState, useSignInScreen } from './useSignInScreen';

export function SignInScreen(): ReactElement {
  const form = useSignInScreen();
  return (
    <>
      <HeaderButtons backFallback="/settings" />
      <Page title="Sign in" subtitle="Keep your history on all your devices">
        {form.problem && <Notice {...form.problem} />}
        {form.sentTo ? <CodeStep form={form} /> : <AddressStep form={form} />}
      </Page>
    </>
  );
}

function AddressStep({ form }: { form: SignInState }): ReactElement {
  return (
    <>
      <Card className="gap-4">
        <TextField
          autoFocus
          label="E-mail address"
          value={form.email}
          error={form.fieldError}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onChangeText={form.setEmail}
          onSubmitEditing={form.sendCode}
        />
        <Button
          label="Send code"
          busy={form.task === 'send'}
          disabled={form.isBlocked}
          onPress={form.sendCode}
        />
      </Card>
      <Text variant="detail" tone="faint" className="px-4">
        There is no password: we e-mail you a code. Once you sign in, the analyses on this device
        and their audio are uploaded to your account.
      </Text>
      <Button kind="plain" label="Privacy: what we store" onPress={openPrivacyPage} />
    </>
  );
}

function CodeStep({ form }: { form: SignInState }): ReactElement {
  return (
    <>
      <Card className="gap-4">
        <Text aria-live="polite" tone="secondary">
          We sent a {form.wasResent ? 'new' : `${SIGN_IN_CODE_LENGTH}-digit`} code to {form.sentTo}.
        </Text>
        <TextField
          autoFocus
          label="Code"
          value={form.code}
          error={form.fieldError}
          inputMode="numeric"
          autoComplete="one-time-code"
          onChangeText={form.setCode}
          onSubmitEditing={form.signIn}
        />
        <Button
          label="Sign in"
          busy={form.task === 'verify'}
          disabled={form.isBlocked}
          onPress={form.signIn}
        />
      </Card>
      <Button
        kind="plain"
        label="Resend code"
        busy={form.task === 'send'}
        disabled={form.isBlocked}
        onPress={form.sendCode}
      />
      <Button
        kind="plain"
        label="Use another address"
        disabled={form.task !== null}
        onPress={form.changeAddress}
      />
    </>
  );
}
