import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { LocalAnalysis } from '@/features/analyses/localAnalysis';
import { ShareSheet } from '@/features/export/ShareSheet';

import { KeyPickerSheet } from './corrections/KeyPickerSheet';
import { RenameDialog } from './corrections/RenameDialog';
import { TempoSheet } from './corrections/TempoSheet';
import { ChordSheet } from './panels/chords/ChordSheet';
import type { ViewStore } from './viewStore';

interface ResultOverlayProps {
  analysis: LocalAnalysis;
  view: ViewStore;
}

const EDITORS = { title: RenameDialog, key: KeyPickerSheet, tempo: TempoSheet, share: ShareSheet };

/** The open sheet or dialog. It sits outside the layout, so that rotating leaves it open. */
export function ResultOverlay({ analysis, view }: ResultOverlayProps): ReactElement | null {
  const overlay = useStore(view, (state) => state.overlay);
  const close = (): void => view.setState({ overlay: null });

  if (overlay === null) return null;
  if (typeof overlay === 'string') {
    const Editor = EDITORS[overlay];
    return <Editor analysis={analysis} onClose={close} />;
  }
  return (
    <ChordSheet
      choice={overlay}
      tuningCents={analysis.tuningCents}
      onStep={(index) => view.setState({ overlay: { ...overlay, index } })}
      onClose={close}
    />
  );
}
