import { useIsFocused } from 'expo-router';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useLayoutEffect,
  useState,
} from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import type { AudioOpener } from '@/features/analyses/useAudioSource';
import { useIsForeground } from '@/features/core/deviceState';
import { useScreenAwake } from '@/features/core/useScreenAwake';

import { watchUnplugging } from './headphones';
import { createPlayback, type Playback } from './playback';
import type { PlaybackState } from './playbackState';

const PlaybackContext = createContext<Playback | null>(null);

interface PlaybackProviderProps {
  /** Must keep its identity between renders. Null when there is no audio. */
  open: AudioOpener | null;
  durationSec: number;
  children: ReactNode;
}

/** Owns one playback, for the controls and panels inside it. */
export function PlaybackProvider(props: PlaybackProviderProps): ReactElement {
  const { open, durationSec, children } = props;
  const [playback] = useState(createPlayback);
  const isFocused = useIsFocused();
  // A browser plays on in a hidden tab. A phone does not.
  const mayPlay = useIsForeground() || Platform.OS === 'web';
  useScreenAwake(useStore(playback.store, ({ isPlaying }) => isPlaying));

  useLayoutEffect(() => playback.store.setState({ durationSec }), [playback, durationSec]);
  useLayoutEffect(() => (open ? playback.attach(open) : undefined), [playback, open]);
  useEffect(() => watchUnplugging(playback.interrupt), [playback]);
  useEffect(() => {
    if (!isFocused || !mayPlay) playback.interrupt();
  }, [playback, isFocused, mayPlay]);

  return <PlaybackContext value={playback}>{children}</PlaybackContext>;
}

/** The commands. They never change, so using them re-renders nothing. */
export function usePlaybackControls(): Playback {
  const playback = useContext(PlaybackContext);
  if (!playback) throw new Error('Playback is used outside its provider.');
  return playback;
}

/** Re-renders only when the selected value changes. Select what is shown, never the raw position. */
export function usePlayback<Value>(select: (state: PlaybackState) => Value): Value {
  return useStore(usePlaybackControls().store, select);
}
