import type { ReactNode, RefObject } from 'react';

export interface ListKeeperProps {
  list: RefObject<{ getScrollableNode: () => unknown } | null>;
  children: ReactNode;
}

/** A phone keeps a covered screen laid out, so its list needs no care. See the web sibling. */
export function ListKeeper({ children }: ListKeeperProps): ReactNode {
  return children;
}
