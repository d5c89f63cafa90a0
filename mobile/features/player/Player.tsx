import type { AudioFormat } from '@key-and-tempo/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import type { AudioOpener } from '@/features/analyses/useAudioSource';

import { PlaybackProvider, usePlayback, usePlaybackControls } from './PlaybackProvider';
import type { PlaybackProblem } from './playbackState';
import { PlayButton } from './PlayButton';
import { SeekBar } from './SeekBar';

interface PlayerProps {
  /** Must keep its identity between renders. */
  open: AudioOpener;
  format: AudioFormat;
  durationSec: number;
}

const SKIP_SEC = 10;

const PROBLEMS: Record<PlaybackProblem, (format: string) => string> = {
  unread: () => 'Couldn’t load the audio. Play tries again.',
  undecoded: (format) => `This device couldn’t play this ${format} file. Analysis is not affected.`,
  unstreamed: (format) =>
    `Couldn’t play the audio. The connection failed, or this device can’t play this ${format} file.`,
  partial: (format) =>
    `This device can play only the start of this ${format} file. Analysis is not affected.`,
  refused: () => 'Couldn’t start the sound. A call or another app may be using it.',
};

/** A plain player for a card, with a playback of its own. */
export function Player({ open, format, durationSec }: PlayerProps): ReactElement {
  return (
    <PlaybackProvider open={open} durationSec={durationSec}>
      <View>
        <View className="flex-row items-center gap-4">
          <PlayButton />
          <SeekBar />
          <SkipButton direction={-1} />
        </View>
        <ProblemMessage format={format} />
      </View>
    </PlaybackProvider>
  );
}

export function SkipButton({ direction }: { direction: 1 | -1 }): ReactElement {
  const { seek, store } = usePlaybackControls();
  return (
    <IconButton
      repeats
      icon={direction > 0 ? 'skipForward' : 'skipBack'}
      label={`${direction > 0 ? 'Forward' : 'Back'} ${SKIP_SEC} seconds`}
      onPress={() => seek(store.getState().positionSec + direction * SKIP_SEC)}
    />
  );
}

/** Stays until the audio has really played, and whole. */
export function ProblemMessage({ format }: { format: AudioFormat }): ReactElement | null {
  const problem = usePlayback((state) => state.problem);
  return (
    problem && (
      <Text role="alert" variant="detail" tone="caution" className="py-1 text-center">
        {PROBLEMS[problem](format.toUpperCase())}
      </Text>
    )
  );
}
