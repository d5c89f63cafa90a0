import type { ReactElement } from 'react';

import { TitleDialog } from '@/components/TitleDialog';
import { explainUnsaved } from '@/features/analyses/analysisActions';
import { analysisStore } from '@/features/analyses/analysisStore';

import type { EditorProps } from './EditorProps';

export function RenameDialog({ analysis, onClose }: EditorProps): ReactElement {
  return (
    <TitleDialog
      title={analysis.title}
      onSave={(title) => analysisStore.edit(analysis.id, { title })}
      explainFailure={explainUnsaved}
      onClose={onClose}
    />
  );
}
