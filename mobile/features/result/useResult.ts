import type { KeySpan, Timeline } from '@key-and-tempo/contract';
import { useMemo, useState } from 'react';
import { Dimensions } from 'react-native';

import type { LocalAnalysis } from '@/features/analyses/localAnalysis';
import { type AnalyzeAgain, useAnalyzeAgain } from '@/features/analyses/useAnalyzeAgain';
import { type TimelineState, useTimeline } from '@/features/analyses/useTimeline';
import { usePlaybackControls } from '@/features/player/PlaybackProvider';
import { buildChart, type Chart, hasChords, songKeys } from '@/features/theory/chart';

import { type Columns, useColumns } from './layout/columns';
import { createPanelScroll, type PanelScroll } from './layout/panelScroll';
import { createViewStore, type PanelName, type ViewStore } from './viewStore';

/** What the parts of one Result share. */
export interface Result {
  analysis: LocalAnalysis;
  timeline: TimelineState;
  /** The timeline, once it is here. */
  heard: Timeline | null;
  keys: KeySpan[];
  /** Null without a timeline, or when no chord was heard. */
  chart: Chart | null;
  again: AnalyzeAgain;
  columns: Columns;
  view: ViewStore;
  scroll: PanelScroll;
  /** What shows until the user chooses. */
  firstPanel: PanelName;
  showPanel: (panel: PanelName) => void;
}

export function useResult(analysis: LocalAnalysis): Result {
  const timeline = useTimeline(analysis);
  const again = useAnalyzeAgain(analysis);
  const columns = useColumns(analysis.status === 'done');
  const playback = usePlaybackControls().store;
  const [view] = useState(createViewStore);
  const [scroll] = useState(() => createPanelScroll(Dimensions.get('window').height));
  const heard = timeline.status === 'ready' ? timeline.timeline : null;
  const chart = useMemo(
    () => (heard && hasChords(heard) ? buildChart(heard, analysis) : null),
    [heard, analysis],
  );
  const firstPanel = chart || timeline.status === 'loading' ? 'song' : 'chords';
  return {
    analysis,
    timeline,
    heard,
    keys: heard ? songKeys(heard, analysis) : [],
    chart,
    again,
    columns,
    view,
    scroll,
    firstPanel,
    showPanel(panel) {
      const { y, panelTop } = scroll.store.getState();
      const isChosen = panel === (view.getState().panel ?? firstPanel);
      view.setState({ panel });
      // A loop's bars can be tapped only on the chart.
      if (panel !== 'song') playback.setState({ loopChoice: null });
      // Someone who has scrolled to a passage and presses Loop must stay there.
      if (isChosen && y >= panelTop) return;
      scroll.reveal();
      if (isChosen) scroll.recall();
    },
  };
}
