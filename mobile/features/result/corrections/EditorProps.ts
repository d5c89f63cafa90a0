import type { LocalAnalysis } from '@/features/analyses/localAnalysis';

export interface EditorProps {
  analysis: LocalAnalysis;
  onClose: () => void;
}
