import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Page } from '@/components/layout/Page';
import { GUTTER } from '@/components/layout/pageMetrics';
import { MicrophoneCard } from '@/components/MicrophoneCard';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { AnalysisStatus } from '@/features/analyze/AnalysisStatus';
import { openMicrophoneSettings } from '@/features/core/microphone/permission';

import { DraftList, OfflineNotice } from './DraftList';
import { DISC_CLEARANCE, RecordDisc } from './RecordDisc';
import { RecordingStage } from './RecordingStage';
import { useIsLandscapePhone } from '@/components/layout/useIsLandscapePhone';
import { useRecordScreen } from './useRecordScreen';

export function RecordScreen(): ReactElement {
  const {
    phase,
    isTaking,
    problem,
    messages,
    drafts,
    run,
    hasFailedAnalysis,
    isOffline,
    toggleRecording,
    analyze,
    discard,
  } = useRecordScreen();
  const isLandscape = useIsLandscapePhone();
  const isBare = !problem && drafts.length === 0 && !run.id;
  const hasDraftList = drafts.length > 0 && !run.isWorking;
  // A finished analysis opens its Result, which would cut a new take short.
  const hasDisc = !run.isWorking && !problem;
  return (
    <View className="flex-1 bg-page">
      <View className="flex-1" style={isLandscape && { marginRight: DISC_CLEARANCE + GUTTER }}>
        <Page
          title="Record"
          subtitle="Play, or hold the phone to a speaker"
          clearance={hasDisc && !isLandscape ? DISC_CLEARANCE : 0}
        >
          {!isTaking && (
            <>
              {messages.map((message) => (
                <Notice key={message.title} {...message} />
              ))}
              {isOffline && !hasDraftList && <OfflineNotice />}
              {problem && (
                <MicrophoneCard
                  problem={problem}
                  onOpenSettings={openMicrophoneSettings}
                  onRetry={toggleRecording}
                />
              )}
              {run.id && <AnalysisStatus id={run.id} onRetry={run.retry} />}
              {hasFailedAnalysis && (
                <Text variant="detail" tone="faint" className="px-4">
                  This take is safe in History.
                </Text>
              )}
              {hasDraftList && (
                <DraftList
                  // A new take is the one that is open.
                  key={drafts[0].id}
                  drafts={drafts}
                  isOffline={isOffline}
                  onAnalyze={analyze}
                  onDiscard={discard}
                />
              )}
            </>
          )}
          {(isTaking || isBare) && <RecordingStage phase={phase} />}
        </Page>
      </View>
      {hasDisc && (
        <RecordDisc isTaking={isTaking} disabled={phase === 'saving'} onPress={toggleRecording} />
      )}
    </View>
  );
}
