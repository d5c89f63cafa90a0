import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Selector } from '@/components/Selector';
import { currentKey } from '@/features/analyses/describeAnalysis';
import type { LocalAnalysis } from '@/features/analyses/localAnalysis';

import { useMeasuredWidth } from '../useMeasuredWidth';
import type { PanelName, ViewStore } from '../viewStore';
import { CapoPanel } from './capo/CapoPanel';
import { ChordGrid } from './chords/ChordGrid';
import { CirclePanel } from './circle/CirclePanel';

interface ResultPanelsProps {
  analysis: LocalAnalysis;
  view: ViewStore;
}

const PANELS: { value: PanelName; label: string }[] = [
  { value: 'chords', label: 'Chords' },
  { value: 'circle', label: 'Circle' },
  { value: 'capo', label: 'Capo' },
];

export function ResultPanels({ analysis, view }: ResultPanelsProps): ReactElement {
  const panel = useStore(view, (state) => state.panel);
  const [width, onLayout] = useMeasuredWidth();
  const key = currentKey(analysis);
  return (
    <View testID="panels" className="gap-3" onLayout={onLayout}>
      {!key && <NoKey onPickKey={() => view.setState({ overlay: 'key' })} />}
      {key && (
        <Selector
          label="Panel"
          options={PANELS}
          value={panel}
          onChange={(chosen) => view.setState({ panel: chosen })}
        />
      )}
      {key && panel === 'chords' && (
        <ChordGrid
          musicKey={key}
          width={width}
          onOpen={(degree) => view.setState({ overlay: degree })}
        />
      )}
      {key && panel === 'circle' && (
        <CirclePanel musicKey={key} isCorrected={analysis.keyOverride !== null} width={width} />
      )}
      {key && panel === 'capo' && <CapoPanel analysis={analysis} musicKey={key} />}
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
