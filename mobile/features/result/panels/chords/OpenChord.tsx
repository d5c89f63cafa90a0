import type { Analysis } from '@key-and-tempo/contract';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { currentKey } from '@/features/history/describeAnalysis';

import type { PanelStore } from '../panelStore';
import { ChordSheet } from './ChordSheet';

/** The sheet of the tapped chord. Render it outside the layout, so that rotating leaves it open. */
export function OpenChord(props: { analysis: Analysis; store: PanelStore }): ReactElement | null {
  const { analysis, store } = props;
  const degree = useStore(store, (state) => state.openDegree);
  const key = currentKey(analysis);
  if (!key || degree === null) return null;
  return (
    <ChordSheet
      musicKey={key}
      degree={degree}
      tuningCents={analysis.tuningCents}
      onStep={(openDegree) => store.setState({ openDegree })}
      onClose={() => store.setState({ openDegree: null })}
    />
  );
}
