import type { ReactElement } from 'react';

import { Group } from '@/components/Group';
import { Row } from '@/components/Row';

import { ActionRow } from './ActionRow';
import { clearCache, eraseOnlyCopies } from './storageActions';
import { useStorageGroup } from './useStorageGroup';

export function StorageGroup(): ReactElement {
  const { used, onlyHere } = useStorageGroup();
  return (
    <Group title="Storage">
      <Row icon="storage" title="Storage used" value={used} />
      <ActionRow
        icon="synced"
        title="Clear local cache"
        detail="Removes only what your account also has"
        action={clearCache}
      />
      {onlyHere && (
        <ActionRow
          destructive
          icon="delete"
          title="Erase what is only here"
          detail={`${onlyHere} with no other copy`}
          action={eraseOnlyCopies}
        />
      )}
    </Group>
  );
}
