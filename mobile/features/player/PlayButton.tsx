import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/theme/ThemeScope';

import { usePlayback, usePlaybackControls } from './PlaybackProvider';

// Drawn here because Android's symbol font has only outlines.
const PLAY = 'M8 5.5v13l10.5-6.5z';
const PAUSE = 'M7 5.5h2.5v13H7zM14.5 5.5H17v13h-2.5z';

export function PlayButton(): ReactElement {
  const { play, pause } = usePlaybackControls();
  const isPlaying = usePlayback((state) => state.isPlaying);
  const { card } = useTheme().colors;
  return (
    <Touchable
      aria-label={isPlaying ? 'Pause' : 'Play'}
      className="h-13 w-13 items-center justify-center rounded-full bg-ink"
      onPress={isPlaying ? pause : play}
    >
      <Svg width={28} height={28} viewBox="0 0 24 24">
        <Path
          d={isPlaying ? PAUSE : PLAY}
          fill={card}
          stroke={card}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </Touchable>
  );
}
