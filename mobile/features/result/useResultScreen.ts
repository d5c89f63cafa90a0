import type { Analysis } from '@key-and-tempo/contract';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { leavePage } from '@/components/layout/HeaderButtons';
import { deleteAnalysis } from '@/features/history/analysisActions';
import { useAnalysis } from '@/features/history/store/analysisStore';
import { useTextScale } from '@/theme/useTextScale';

import { createPanelStore, type PanelStore } from './panels/panelStore';

export type Editor = 'title' | 'key' | 'tempo';

/** Two columns need this much width at normal text size. */
const TWO_COLUMNS_FROM = 700;

interface ResultScreenState {
  analysis: Analysis | undefined;
  hasTwoColumns: boolean;
  panelStore: PanelStore;
  editor: Editor | null;
  setEditor: (editor: Editor | null) => void;
  remove: () => Promise<void>;
}

export function useResultScreen(id: string): ResultScreenState {
  const analysis = useAnalysis(id);
  const [editor, setEditor] = useState<Editor | null>(null);
  const [panelStore] = useState(createPanelStore);
  const { width } = useWindowDimensions();
  const textScale = useTextScale();
  return {
    analysis,
    hasTwoColumns: width >= TWO_COLUMNS_FROM * Math.sqrt(textScale),
    panelStore,
    editor,
    setEditor,
    async remove() {
      if (analysis && (await deleteAnalysis(analysis))) leavePage('/history');
    },
  };
}
