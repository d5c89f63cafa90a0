import { MAX_ANALYZED_SEC } from '@key-and-tempo/contract';
import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/Text';
import type { LocalAnalysis } from '@/features/analyses/localAnalysis';
import { useAudioSource } from '@/features/analyses/useAudioSource';
import { useTextScale } from '@/theme/useTextScale';

import { LoopButton, LoopPrompt } from './LoopControls';
import type { NumberedBar } from './loops';
import { withExactSeeking } from './mp3/exactSeeking';
import { PlaybackProvider, usePlayback, usePlaybackControls } from './PlaybackProvider';
import { PlayButton } from './PlayButton';
import { ProblemMessage, SkipButton } from './Player';
import { keepPractice } from './practice';
import { SeekBar } from './SeekBar';
import { SpeedButton, SpeedStrip } from './SpeedControls';

/** In a lower window the player takes one row, unless large text needs the width. */
const TWO_ROWS_FROM = 700;
const LARGE_TEXT = 1.3;
/** Twenty minutes at the highest bitrate, with a picture. */
const LARGEST_MP3_BYTES = 60 * 1024 ** 2;

interface AnalysisPlaybackProps {
  analysis: LocalAnalysis;
  children: ReactNode;
}

/** The playback of an analysis, which its player and panels share. */
export function AnalysisPlayback({ analysis, children }: AnalysisPlaybackProps): ReactElement {
  const { id, status, durationSec, sizeBytes } = analysis;
  const source = useAudioSource(analysis).open;
  // Longer audio has no chart to keep in step with, and would not fit in memory.
  const needsExactSeeks = durationSec <= MAX_ANALYZED_SEC && sizeBytes <= LARGEST_MP3_BYTES;

  const open = useMemo(() => {
    if (!source || status !== 'done') return null;
    return needsExactSeeks ? withExactSeeking(source) : source;
  }, [source, status, needsExactSeeks]);

  return (
    <PlaybackProvider key={id} open={open} durationSec={durationSec}>
      <PracticeKeeper id={id} />
      {children}
    </PlaybackProvider>
  );
}

function PracticeKeeper({ id }: { id: string }): null {
  const { store } = usePlaybackControls();
  useEffect(() => keepPractice(id, store), [id, store]);
  return null;
}

interface AnalysisPlayerProps {
  analysis: LocalAnalysis;
  waveform?: readonly number[];
  /** Without any, a loop is set by handles. */
  bars?: readonly NumberedBar[];
  /** Called when the user is about to tap a loop's bars in the chart. */
  onChooseBars?: () => void;
}

/** The controls of an `AnalysisPlayback`, or why there is nothing to play. */
export function AnalysisPlayer(props: AnalysisPlayerProps): ReactElement {
  const { analysis, waveform, bars = [], onChooseBars } = props;
  const hasAudio = usePlayback((state) => state.hasAudio);
  const isChoosingLoop = usePlayback((state) => state.loopChoice !== null);
  const [isSpeedOpen, setIsSpeedOpen] = useState(false);
  const { height } = useWindowDimensions();
  const textScale = useTextScale();
  const { absence } = useAudioSource(analysis);
  if (!hasAudio) {
    return (
      <Text variant="subtitle" tone="faint" className="py-2 text-center">
        {absence}
      </Text>
    );
  }

  function startLoop(): void {
    setIsSpeedOpen(false);
    if (bars.length) onChooseBars?.();
  }

  const cover = isChoosingLoop ? <LoopPrompt /> : isSpeedOpen && <SpeedStrip />;
  // The seek bar keeps its room while it is covered, so the player's height never changes.
  const track = (
    <View className="min-w-22 grow basis-0">
      <View
        aria-hidden={Boolean(cover)}
        className={`flex-row ${cover ? 'pointer-events-none opacity-0' : ''}`}
      >
        <SeekBar waveform={waveform} bars={bars} />
      </View>
      {cover && <View className="absolute inset-0 z-30 flex-row bg-card">{cover}</View>}
    </View>
  );
  const speed = <SpeedButton isOpen={isSpeedOpen} onPress={() => setIsSpeedOpen(!isSpeedOpen)} />;
  const loop = <LoopButton bars={bars} onStart={startLoop} />;
  return (
    <View testID="player">
      <ProblemMessage format={analysis.format} />
      {height < TWO_ROWS_FROM && textScale < LARGE_TEXT ? (
        <View className="flex-row items-center gap-2">
          <PlayButton />
          {track}
          {speed}
          {loop}
        </View>
      ) : (
        <>
          <View className="flex-row">{track}</View>
          <View className="flex-row items-center pt-0.5">
            <View className="grow basis-0 items-start">{speed}</View>
            <View className="flex-row items-center gap-3">
              {textScale < LARGE_TEXT && <SkipButton direction={-1} />}
              <PlayButton />
              {textScale < LARGE_TEXT && <SkipButton direction={1} />}
            </View>
            <View className="grow basis-0 items-end">{loop}</View>
          </View>
        </>
      )}
    </View>
  );
}
