import { MIN_DURATION_SEC } from '@key-and-tempo/contract';
import { type ReactElement, useCallback, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Group } from '@/components/Group';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { openAudio } from '@/features/core/files/audioFiles';
import { formatDuration } from '@/features/core/formatDuration';
import { Player } from '@/features/player/Player';

import { draftTitle } from './describeDraft';
import { TOO_SHORT } from './messages';
import type { Draft } from './storedDraft';

interface DraftActions {
  canAnalyze: boolean;
  onAnalyze: (draft: Draft) => void;
  onDiscard: (draft: Draft) => void;
}

/** The takes that wait to be analysed. One is open, at first the newest. */
export function DraftList({
  drafts,
  ...actions
}: DraftActions & { drafts: Draft[] }): ReactElement {
  const [chosenId, setChosenId] = useState<string>();
  const open = drafts.find(({ id }) => id === chosenId) ?? drafts[0];
  return (
    <Group footnote="Takes stay here until analyzed or discarded.">
      {drafts.map((draft) =>
        draft === open ? (
          <OpenDraft key={draft.id} draft={draft} {...actions} />
        ) : (
          <Row
            key={draft.id}
            icon="microphone"
            title={draftTitle(draft)}
            detail={formatDuration(draft.durationSec)}
            onPress={() => setChosenId(draft.id)}
          />
        ),
      )}
    </Group>
  );
}

function OpenDraft(props: DraftActions & { draft: Draft }): ReactElement {
  const { draft, canAnalyze, onAnalyze, onDiscard } = props;
  const { path, durationSec } = draft;
  const open = useCallback(() => openAudio(path), [path]);
  const isTooShort = durationSec < MIN_DURATION_SEC;
  return (
    <View testID="draft" className="gap-4 p-4">
      <Text role="heading" aria-level={2} variant="lead">
        {draftTitle(draft)}
      </Text>
      <Player open={open} format="m4a" durationSec={durationSec} />
      {isTooShort && <Notice {...TOO_SHORT} />}
      <View className="flex-row flex-wrap gap-3">
        <Button kind="muted" label="Discard" className="grow" onPress={() => onDiscard(draft)} />
        <Button
          label="Analyze"
          className="grow"
          disabled={!canAnalyze || isTooShort}
          onPress={() => onAnalyze(draft)}
        />
      </View>
    </View>
  );
}
