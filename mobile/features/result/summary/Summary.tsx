import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Separator } from '@/components/Group';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { saveEdit } from '@/features/analyses/analysisActions';
import {
  currentBpm,
  currentKey,
  describeBpm,
  describeKey,
  detectedKey,
} from '@/features/analyses/describeAnalysis';
import type { LocalAnalysis } from '@/features/analyses/localAnalysis';
import { keyName, spoken, wheelCode } from '@/features/theory/keys';

import { DominantNotes } from './DominantNotes';
import { Finding } from './Finding';
import { describeTuning, keyNote, USER_SET } from './summaryText';

interface SummaryProps {
  analysis: LocalAnalysis;
  onEditKey: () => void;
  onEditTempo: () => void;
}

export function Summary({ analysis, onEditKey, onEditTempo }: SummaryProps): ReactElement {
  const { id, keyOverride, bpmOverride, runnerUpKey } = analysis;
  const key = currentKey(analysis);
  const bpm = currentBpm(analysis);
  const tuning = describeTuning(analysis.tuningCents);
  return (
    <Card flush>
      <View className="gap-3 p-4">
        <View className="flex-row flex-wrap gap-3">
          <Finding
            label="Key"
            value={describeKey(key)}
            unit={key ? wheelCode(key) : undefined}
            isAbsent={!key}
            note={keyNote(analysis)}
            onPress={onEditKey}
          />
          <Finding
            label="Tempo"
            value={bpm?.toFixed(1) ?? describeBpm(null)}
            unit={bpm === null ? undefined : 'BPM'}
            isAbsent={bpm === null}
            note={bpmOverride === null ? null : USER_SET}
            onPress={onEditTempo}
          />
        </View>
        {tuning && (
          <View className="flex-row">
            <Chip hue="gold" label={tuning} />
          </View>
        )}
        {analysis.dominantNotes.length > 0 && <DominantNotes analysis={analysis} />}
      </View>
      {!keyOverride && runnerUpKey && (
        <Alternative
          fact={`Runner-up: ${keyName(runnerUpKey)}`}
          action="Use this key"
          onPress={() => saveEdit(id, { keyOverride: runnerUpKey })}
        />
      )}
      {keyOverride && (
        <Alternative
          fact={`Detected: ${describeKey(detectedKey(analysis))}`}
          action="Undo"
          onPress={() => saveEdit(id, { keyOverride: null })}
        />
      )}
      {bpmOverride !== null && (
        <Alternative
          fact={`Detected: ${describeBpm(analysis.bpm)}`}
          action="Undo"
          onPress={() => saveEdit(id, { bpmOverride: null })}
        />
      )}
    </Card>
  );
}

function Alternative(props: { fact: string; action: string; onPress: () => void }): ReactElement {
  return (
    <>
      <Separator />
      <Touchable
        aria-label={`${spoken(props.fact)}. ${props.action}`}
        className="flex-row flex-wrap content-center items-center justify-between gap-x-3 px-4 py-3"
        onPress={props.onPress}
      >
        <Text tone="secondary" className="shrink">
          {props.fact}
        </Text>
        <Text variant="label" tone="accent">
          {props.action}
        </Text>
      </Touchable>
    </>
  );
}
