import type { Analysis } from '@key-and-tempo/contract';
import type { ReactElement } from 'react';

interface ResultPanelsProps {
  analysis: Analysis;
  onPickKey: () => void;
}

export function ResultPanels(_props: ResultPanelsProps): ReactElement | null {
  return null;
}
