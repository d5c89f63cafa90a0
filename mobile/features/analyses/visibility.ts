import type { Analysis } from '@key-and-tempo/contract';

import type { Row, Rows } from './storedRow';

/** Rows kept after sign-out show to a guest, but not while another account is signed in. */
export function isVisibleTo(viewerId: string | null, { ownerId }: Row): boolean {
  return !viewerId || !ownerId || ownerId === viewerId;
}

export function visibleAnalyses(rows: Rows, viewerId: string | null): Analysis[] {
  return Object.values(rows).filter(
    (row): row is Analysis => row.syncState !== 'deleted' && isVisibleTo(viewerId, row),
  );
}
