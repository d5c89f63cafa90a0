import type { AudioFormat } from '@key-and-tempo/contract';
import type { AudioSource } from 'expo-audio';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';

import { PlayButton } from './PlayButton';
import { SeekBar } from './SeekBar';
import { type AudioOpener, useOpenAudio } from './useOpenAudio';
import { usePlayback } from './usePlayback';

interface PlayerProps {
  /** Must keep its identity between renders. */
  open: AudioOpener;
  format: AudioFormat;
  /** The decoded length, which a file's own header can get wrong. */
  durationSec: number;
}

const SKIP_SEC = 10;

/** The player's controls, for a card. Its ticks re-render nothing outside it. */
export function Player({ open, format, durationSec }: PlayerProps): ReactElement {
  const audio = useOpenAudio(open);
  if (audio === 'failed') return <PlayerMessage text="Couldn’t load the audio" />;
  const source = audio?.source ?? null;
  return <Controls key={source?.uri} source={source} format={format} durationSec={durationSec} />;
}

export function PlayerMessage({ text }: { text: string }): ReactElement {
  return (
    <Text variant="subtitle" tone="faint" className="py-2 text-center">
      {text}
    </Text>
  );
}

function Controls(props: Omit<PlayerProps, 'open'> & { source: AudioSource }): ReactElement {
  const { source, format, durationSec } = props;
  const { isPlaying, hasFailed, positionSec, toggle, seek } = usePlayback(source, durationSec);
  return (
    <View>
      <View className="flex-row items-center gap-4">
        <PlayButton isPlaying={isPlaying} disabled={!source} onPress={toggle} />
        <SeekBar positionSec={positionSec} durationSec={durationSec} onSeek={seek} />
        <IconButton
          icon="skipBack"
          label="Back 10 seconds"
          onPress={() => seek(positionSec - SKIP_SEC)}
        />
      </View>
      {hasFailed && (
        <PlayerMessage
          text={`This device couldn’t play this ${format.toUpperCase()} file. Analysis is not affected.`}
        />
      )}
    </View>
  );
}
