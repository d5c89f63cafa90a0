import { type ReactNode, useDeferredValue } from 'react';

/** Mounts its children just after its parent, for costly parts that a first frame can do without. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
