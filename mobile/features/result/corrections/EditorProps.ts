import type { Analysis } from '@key-and-tempo/contract';

export interface EditorProps {
  analysis: Analysis;
  onClose: () => void;
}
