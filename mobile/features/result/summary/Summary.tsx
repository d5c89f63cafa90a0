import { type Key, type KeySpan, LOW_CONFIDENCE } from '@key-and-tempo/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { saveEdit } from '@/features/analyses/analysisActions';
import {
  currentBpm,
  currentKey,
  describeBpm,
  describeKey,
} from '@/features/analyses/describeAnalysis';
import type { LocalAnalysis } from '@/features/analyses/localAnalysis';
import { formatDuration } from '@/features/core/format';
import { detectedKey } from '@/features/theory/chart';
import { isSameKey, keyName, wheelCode } from '@/features/theory/keys';

import { ActionRow } from '../ActionRow';
import type { Result } from '../useResult';
import type { Editor } from '../viewStore';
import { AnalyzeAgain } from './AnalyzeAgain';
import { DominantNotes } from './DominantNotes';
import { Finding, type FindingNote } from './Finding';

interface SummaryProps {
  result: Result;
  onEdit: (editor: Editor) => void;
}

const USER_SET: FindingNote = { text: 'Set by you', tone: 'gold' };
/** Green says that the key can be trusted, which takes more than not being low. */
const HIGH_CONFIDENCE = 0.7;
const NOTABLE_CENTS = 10;
const KEY_CHANGES_NAMED = 2;

export function Summary({ result, onEdit }: SummaryProps): ReactElement {
  const { analysis, keys, again } = result;
  const { id, keyOverride, bpmOverride, runnerUpKey } = analysis;
  const key = currentKey(analysis);
  const bpm = currentBpm(analysis);
  const tuning = describeTuning(analysis.tuningCents);
  const keyChanges = describeKeyChanges(keys, key);
  return (
    <Card flush>
      <View className="gap-3 px-4 py-3">
        <View className="flex-row flex-wrap gap-x-3 gap-y-2">
          <Finding
            label="Key"
            value={describeKey(key)}
            isAbsent={!key}
            note={keyNote(analysis)}
            onPress={() => onEdit('key')}
          />
          <Finding
            label="Tempo"
            value={bpm?.toFixed(1) ?? describeBpm(null)}
            unit={bpm === null ? undefined : 'BPM'}
            isAbsent={bpm === null}
            note={bpmOverride === null ? null : USER_SET}
            onPress={() => onEdit('tempo')}
          />
        </View>
        {(keyChanges || tuning) && (
          <View className="flex-row flex-wrap gap-1.5">
            {keyChanges && <Chip hue="violet" label={keyChanges} />}
            {tuning && <Chip hue="gold" label={tuning} />}
          </View>
        )}
        {analysis.dominantNotes.length > 0 && <DominantNotes analysis={analysis} />}
      </View>
      {!keyOverride && runnerUpKey && (
        <ActionRow
          fact={`Runner-up: ${keyName(runnerUpKey)}`}
          action="Use this key"
          onPress={() => saveEdit(id, { keyOverride: runnerUpKey })}
        />
      )}
      {keyOverride && (
        <ActionRow
          fact={`Detected: ${describeKey(detectedKey(analysis))}`}
          action="Undo"
          onPress={() => saveEdit(id, { keyOverride: null })}
        />
      )}
      {bpmOverride !== null && (
        <ActionRow
          fact={`Detected: ${describeBpm(analysis.bpm)}`}
          action="Undo"
          onPress={() => saveEdit(id, { bpmOverride: null })}
        />
      )}
      {(key || bpm !== null) && (
        <ActionRow
          fact={key ? `${wheelCode(key)} on the DJs’ key wheel` : 'Others at this tempo'}
          detail={key ? 'Neighboring codes mix well' : undefined}
          action="Find matches"
          onPress={() => router.push(`/matches/${id}`)}
        />
      )}
      {again.isOffered && <AnalyzeAgain again={again} />}
    </Card>
  );
}

function keyNote({ keyOverride, keyConfidence }: LocalAnalysis): FindingNote | null {
  if (keyOverride) return USER_SET;
  if (keyConfidence === null) return null;
  if (keyConfidence < LOW_CONFIDENCE) return { text: 'Low confidence', tone: 'caution' };
  const tone = keyConfidence < HIGH_CONFIDENCE ? 'secondary' : 'good';
  return { text: `${Math.round(100 * keyConfidence)}% confidence`, tone };
}

function describeTuning(cents: number | null): string | null {
  if (cents === null || Math.abs(cents) < NOTABLE_CENTS) return null;
  return `Tuned ${Math.round(Math.abs(cents))} cents ${cents < 0 ? 'flat' : 'sharp'}`;
}

/** "Changes to D major at 2:41". */
function describeKeyChanges([opening, ...changes]: KeySpan[], mainKey: Key | null): string | null {
  if (changes.length === 0) return null;
  const named = changes
    .slice(0, KEY_CHANGES_NAMED)
    .map((span) => `to ${keyName(span)} at ${formatDuration(span.startSec)}`);
  const start = isSameKey(opening, mainKey) ? 'Changes' : `Starts in ${keyName(opening)}. Changes`;
  const unnamed = changes.length - named.length;
  const rest =
    unnamed === 0 ? '' : unnamed === 1 ? ', and once more' : `, and ${unnamed} more times`;
  return `${start} ${named.join(', ')}${rest}`;
}
