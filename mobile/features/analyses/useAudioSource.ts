import { useMemo } from 'react';

import { tokenFor, useSession } from '@/features/account/sessionStore';
import { openRemoteAudio } from '@/features/core/api/remoteAudio';
import { useIsOffline } from '@/features/core/deviceState';
import { openAudio } from '@/features/core/files/audioFiles';
import type { OpenAudio } from '@/features/core/files/types';

import type { LocalAnalysis } from './localAnalysis';

export type AudioOpener = (signal: AbortSignal) => Promise<OpenAudio>;

interface AudioSource {
  /** The audio on this device, or else the account's copy. It keeps its identity. */
  open: AudioOpener | null;
  /** What to say when `open` is null. */
  absence: string;
}

export function useAudioSource(analysis: LocalAnalysis): AudioSource {
  const { id, ownerId, localAudioPath, remoteAudioPath } = analysis;
  const isOffline = useIsOffline();
  const token = useSession((state) => tokenFor(ownerId, state));
  const streamingToken = !localAudioPath && remoteAudioPath && !isOffline ? token : null;

  const open = useMemo((): AudioOpener | null => {
    if (localAudioPath) return () => openAudio(localAudioPath);
    if (!streamingToken) return null;
    return (signal) => openRemoteAudio(`/analyses/${id}/audio`, streamingToken, signal);
  }, [id, localAudioPath, streamingToken]);

  const whenOnline = remoteAudioPath ? 'Sign in to hear this audio' : 'Audio is on another device';
  return { open, absence: isOffline ? 'Audio not available offline' : whenOnline };
}
