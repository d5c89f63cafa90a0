import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { currentKey } from '@/features/analyses/describeAnalysis';
import type { LocalAnalysis } from '@/features/analyses/localAnalysis';

import { KeyPickerSheet } from './corrections/KeyPickerSheet';
import { RenameDialog } from './corrections/RenameDialog';
import { TempoSheet } from './corrections/TempoSheet';
import { ChordSheet } from './panels/chords/ChordSheet';
import type { ViewStore } from './viewStore';

const EDITORS = { title: RenameDialog, key: KeyPickerSheet, tempo: TempoSheet };

/** The open sheet or dialog. It sits outside the layout, so that rotating leaves it open. */
export function ResultOverlay(props: {
  analysis: LocalAnalysis;
  view: ViewStore;
}): ReactElement | null {
  const { analysis, view } = props;
  const overlay = useStore(view, (state) => state.overlay);
  const key = currentKey(analysis);
  const close = (): void => view.setState({ overlay: null });

  if (typeof overlay === 'string') {
    const Editor = EDITORS[overlay];
    return <Editor analysis={analysis} onClose={close} />;
  }
  if (overlay === null || !key) return null;
  return (
    <ChordSheet
      musicKey={key}
      degree={overlay}
      tuningCents={analysis.tuningCents}
      onStep={(degree) => view.setState({ overlay: degree })}
      onClose={close}
    />
  );
}
