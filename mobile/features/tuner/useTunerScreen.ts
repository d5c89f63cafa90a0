import { useIsFocused } from 'expo-router';
import { useEffect, useReducer, useState } from 'react';

import { useIsForeground } from '@/features/core/deviceState';
import { usePcmStream } from '@/features/core/microphone/pcmStream';
import {
  askForMicrophone,
  openMicrophoneSettings,
  watchForPermission,
} from '@/features/core/microphone/permission';
import { type MicrophoneProblem, problemOf } from '@/features/core/microphone/problem';
import { useScreenAwake } from '@/features/core/useScreenAwake';

import { startListening } from './listening';

interface TunerScreenModel {
  problem: MicrophoneProblem | null;
  retry: () => void;
  openSettings: () => void;
}

export function useTunerScreen(): TunerScreenModel {
  const stream = usePcmStream();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);
  const [allowedAttempt, setAllowedAttempt] = useState<number | null>(null);
  const [problem, setProblem] = useState<MicrophoneProblem | null>(null);

  // Android's dialog sends the app to the background, so asking on each return would never end.
  useEffect(() => {
    if (!isFocused) return;
    let isCurrent = true;
    askForMicrophone().then(
      () => isCurrent && setAllowedAttempt(attempt),
      (error: unknown) => isCurrent && setProblem(problemOf(error)),
    );
    return () => {
      isCurrent = false;
      setAllowedAttempt(null);
    };
  }, [isFocused, attempt]);

  useEffect(() => {
    if (isFocused && problem === 'denied') return watchForPermission(retry);
  }, [isFocused, problem]);

  const shouldListen = isFocused && isForeground && allowedAttempt === attempt;
  useEffect(() => {
    if (shouldListen) return startListening(stream, setProblem);
  }, [shouldListen, stream]);
  useScreenAwake(shouldListen && problem === null);

  return { problem, retry, openSettings: openMicrophoneSettings };
}
