import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Group } from '@/components/Group';
import { Row } from '@/components/Row';

import { deleteAccount, deleteSyncedHistory, signOut } from './accountActions';
import { ActionRow } from './ActionRow';
import { useAccountGroup } from './useAccountGroup';

const openSignIn = (): void => router.push('/sign-in');

export function AccountGroup(): ReactElement {
  const { email, isSignedIn, isOffline, syncSummary, isFull } = useAccountGroup();
  if (!email) {
    return (
      <Group
        title="Account"
        footnote="Optional. An account keeps your history on all your devices."
      >
        <Row icon="account" title="Sign in" onPress={openSignIn} />
      </Group>
    );
  }
  const deletion = { destructive: true, icon: 'delete', disabled: isOffline } as const;
  return (
    <Group title="Account">
      <Row icon="account" title={email} detail={syncSummary} />
      {isFull && (
        <Row
          icon="warning"
          title="Your account is full"
          detail="What does not fit stays on this device. Delete analyses that you no longer need, and uploads go on by themselves."
        />
      )}
      {!isSignedIn && <Row icon="sync" title="Sign in again" onPress={openSignIn} />}
      <ActionRow icon="signOut" title="Sign out" action={signOut} />
      {isSignedIn && (
        <ActionRow {...deletion} title="Delete synced history" action={deleteSyncedHistory} />
      )}
      {isSignedIn && <ActionRow {...deletion} title="Delete account" action={deleteAccount} />}
    </Group>
  );
}
