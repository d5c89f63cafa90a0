import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { leavePage } from '@/components/layout/HeaderButtons';
import { deleteAnalysis } from '@/features/analyses/analysisActions';
import { useAnalysis } from '@/features/analyses/analysisStore';
import type { LocalAnalysis } from '@/features/analyses/localAnalysis';
import { useTextScale } from '@/theme/useTextScale';

import { createViewStore, type Editor, type ViewStore } from './viewStore';

/** Two columns need this much width at normal text size. */
const TWO_COLUMNS_FROM = 700;

interface ResultScreenState {
  analysis: LocalAnalysis | undefined;
  hasTwoColumns: boolean;
  view: ViewStore;
  edit: (editor: Editor) => void;
  remove: () => Promise<void>;
}

export function useResultScreen(id: string): ResultScreenState {
  const analysis = useAnalysis(id);
  const [view] = useState(createViewStore);
  const { width } = useWindowDimensions();
  const textScale = useTextScale();
  return {
    analysis,
    hasTwoColumns: width >= TWO_COLUMNS_FROM * Math.sqrt(textScale),
    view,
    edit: (overlay) => view.setState({ overlay }),
    async remove() {
      if (analysis && (await deleteAnalysis(analysis))) leavePage('/history');
    },
  };
}
