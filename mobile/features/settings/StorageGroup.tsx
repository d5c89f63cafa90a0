import type { ReactElement } from 'react';

import { Group } from '@/components/Group';
import { Row } from '@/components/Row';

import { clearCache, eraseOnlyCopies } from './storageActions';
import { useStorageGroup } from './useStorageGroup';

export function StorageGroup(): ReactElement {
  const { used, onlyHere } = useStorageGroup();
  return (
    <Group title="Storage">
      <Row icon="storage" title="Storage used" value={used} />
      <Row
        icon="synced"
        title="Clear local cache"
        detail="Removes only what your account also has"
        onPress={clearCache}
      />
      {onlyHere && (
        <Row
          destructive
          icon="delete"
          title="Erase what is only here"
          detail={`${onlyHere} with no other copy`}
          onPress={eraseOnlyCopies}
        />
      )}
    </Group>
  );
}
