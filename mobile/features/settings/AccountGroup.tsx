import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Group } from '@/components/Group';
import { Row } from '@/components/Row';

import { signOut } from './accountActions';
import { useAccountGroup } from './useAccountGroup';

const openSignIn = (): void => router.push('/sign-in');

export function AccountGroup(): ReactElement {
  const { email, isSignedIn, syncSummary, canDelete, deleteHistory } = useAccountGroup();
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
  return (
    <Group title="Account">
      <Row icon="account" title={email} detail={syncSummary} />
      {!isSignedIn && <Row icon="sync" title="Sign in again" onPress={openSignIn} />}
      <Row icon="signOut" title="Sign out" onPress={signOut} />
      {isSignedIn && (
        <Row
          destructive
          icon="delete"
          title="Delete synced history"
          disabled={!canDelete}
          onPress={deleteHistory}
        />
      )}
    </Group>
  );
}
