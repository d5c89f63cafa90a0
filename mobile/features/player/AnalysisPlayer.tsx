import { type ReactElement, useMemo } from 'react';

import { useSession } from '@/features/account/sessionStore';
import type { LocalAnalysis } from '@/features/analyses/localAnalysis';
import { openRemoteAudio } from '@/features/core/api/remoteAudio';
import { openAudio } from '@/features/core/files/audioFiles';
import { useIsOffline } from '@/features/core/network';

import { Player, PlayerMessage } from './Player';
import type { AudioOpener } from './useOpenAudio';

/** Plays the audio on this device, or else the account's copy, or says why it cannot. */
export function AnalysisPlayer({ analysis }: { analysis: LocalAnalysis }): ReactElement {
  const { id, ownerId, localAudioPath, remoteAudioPath, format, durationSec } = analysis;
  const isOffline = useIsOffline();
  const token = useSession(({ session }) => (session?.userId === ownerId ? session.idToken : null));
  const streamingToken = !localAudioPath && remoteAudioPath && !isOffline ? token : null;

  const open = useMemo((): AudioOpener | null => {
    if (localAudioPath) return () => openAudio(localAudioPath);
    if (!streamingToken) return null;
    return (signal) => openRemoteAudio(`/analyses/${id}/audio`, streamingToken, signal);
  }, [id, localAudioPath, streamingToken]);

  if (open) return <Player open={open} format={format} durationSec={durationSec} />;
  if (isOffline) return <PlayerMessage text="Audio not available offline" />;
  return (
    <PlayerMessage
      text={remoteAudioPath ? 'Sign in to hear this audio' : 'Audio is on another device'}
    />
  );
}
