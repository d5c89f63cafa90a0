import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { currentKey } from '@/features/analyses/describeAnalysis';
import { keyName } from '@/features/theory/keys';

import { PanelPage } from '../layout/PanelPage';
import type { Result } from '../useResult';
import type { ChordChoice, PanelName } from '../viewStore';
import { CapoPanel } from './capo/CapoPanel';
import { ChordsPanel } from './chords/ChordsPanel';
import { CirclePanel } from './circle/CirclePanel';
import { PanelSelector } from './PanelSelector';
import { FollowButton } from './song/following';
import { NoChart } from './song/NoChart';
import { NowAndNext } from './song/NowAndNext';
import { SongChart } from './song/SongChart';

function usePanel({ view, firstPanel }: Result): PanelName {
  return useStore(view, ({ panel }) => panel ?? firstPanel);
}

export function ResultSelector({ result }: { result: Result }): ReactElement {
  const panel = usePanel(result);
  return (
    <PanelSelector value={panel} width={result.columns.panelWidth} onChange={result.showPanel} />
  );
}

export function ResultPanels(props: { result: Result; summary: ReactNode }): ReactElement {
  const { result, summary } = props;
  const { analysis, heard, chart, keys, view, scroll, columns } = result;
  const panel = usePanel(result);
  const shownChart = panel === 'song' ? chart : null;
  const width = columns.panelWidth;
  const openChord = (overlay: ChordChoice): void => view.setState({ overlay });

  function renderPanel(): ReactElement {
    if (shownChart) return <SongChart chart={shownChart} width={width} scroll={scroll} />;
    if (panel === 'song') return <NoChart result={result} />;
    const key = currentKey(analysis);
    if (!key) return <NoKey onPickKey={() => view.setState({ overlay: 'key' })} />;
    if (panel === 'capo') {
      return (
        <CapoPanel
          analysis={analysis}
          musicKey={key}
          hasChart={!!chart}
          width={width}
          onOpen={openChord}
        />
      );
    }
    if (panel === 'circle') {
      const isCorrected = analysis.keyOverride !== null;
      // A new key forgets the one that was tapped.
      return (
        <CirclePanel key={keyName(key)} musicKey={key} isCorrected={isCorrected} width={width} />
      );
    }
    const spans = chart && heard ? heard.chords : null;
    return (
      <ChordsPanel musicKey={key} spans={spans} keys={keys} width={width} onOpen={openChord} />
    );
  }

  return (
    <View className="flex-1">
      <PanelPage
        scroll={scroll}
        edges={columns.panelEdges}
        summary={summary}
        pinned={
          shownChart && (
            <NowAndNext chart={shownChart} width={width} scroll={scroll} onOpen={openChord} />
          )
        }
        contentKey={`${panel} ${width} ${shownChart?.bars.length}`}
      >
        <View testID="panels" className="gap-3">
          {renderPanel()}
        </View>
      </PanelPage>
      {shownChart && <FollowButton scroll={scroll} />}
    </View>
  );
}

function NoKey({ onPickKey }: { onPickKey: () => void }): ReactElement {
  return (
    <Card flush>
      <EmptyState
        icon="file"
        title="No key stood out"
        message="Find one by ear to see its chords, its place on the circle and capo positions."
      >
        <Button label="Choose a key" onPress={onPickKey} />
      </EmptyState>
    </Card>
  );
}
