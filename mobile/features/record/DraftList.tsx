import { MIN_DURATION_SEC } from '@key-and-tempo/contract';
import { type ReactElement, useCallback, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Group } from '@/components/Group';
import { IconButton } from '@/components/IconButton';
import { Revealed } from '@/components/layout/Page';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { TitleDialog } from '@/components/TitleDialog';
import { NEEDS_CONNECTION } from '@/features/analyze/failures';
import { explainUnsaved } from '@/features/analyses/analysisActions';
import { openAudio } from '@/features/core/files/audioFiles';
import { formatDuration } from '@/features/core/format';
import { shareTake } from '@/features/export/share';
import { Player } from '@/features/player/Player';

import { draftTitle } from './describeDraft';
import { useDrafts } from './draftStore';
import { describeShortfall } from './messages';
import type { Draft } from './storedDraft';

interface DraftActions {
  isOffline: boolean;
  onAnalyze: (draft: Draft) => void;
  onDiscard: (draft: Draft) => void;
}

/** The takes that wait to be analyzed. One is open, at first the newest. */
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

export function OfflineNotice(): ReactElement {
  return (
    <Notice
      hue="caution"
      icon="offline"
      title={NEEDS_CONNECTION}
      detail="Record now and analyze later."
    />
  );
}

function OpenDraft(props: DraftActions & { draft: Draft }): ReactElement {
  const { draft, isOffline, onAnalyze, onDiscard } = props;
  const { id, path, durationSec } = draft;
  const title = draftTitle(draft);
  const open = useCallback(() => openAudio(path), [path]);
  const renameDraft = useDrafts((state) => state.renameDraft);
  const [isRenaming, setIsRenaming] = useState(false);
  const isTooShort = durationSec < MIN_DURATION_SEC;
  const shortfall = describeShortfall(durationSec);
  return (
    <Revealed testID="draft" className="gap-4 p-4">
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        <Text role="heading" aria-level={2} variant="row" className="min-w-[7.5rem] flex-1">
          {title}
        </Text>
        <View className="flex-row gap-2">
          <IconButton icon="edit" label="Rename take" onPress={() => setIsRenaming(true)} />
          <IconButton icon="share" label="Share take" onPress={() => shareTake({ title, path })} />
        </View>
      </View>
      <Player open={open} format="m4a" durationSec={durationSec} />
      <View className="flex-row flex-wrap gap-3">
        <Button kind="muted" label="Discard" className="grow" onPress={() => onDiscard(draft)} />
        <Button
          label="Analyze"
          className="grow"
          disabled={isOffline || isTooShort}
          onPress={() => onAnalyze(draft)}
        />
      </View>
      {/* Why Analyze is off stands by the button, since the top of the page may be out of view. */}
      {isOffline && !isTooShort ? <OfflineNotice /> : shortfall && <Notice {...shortfall} />}
      {isRenaming && (
        <TitleDialog
          title={title}
          onSave={(typed) => renameDraft(id, typed)}
          explainFailure={explainUnsaved}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Revealed>
  );
}
