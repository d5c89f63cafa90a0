export type MicrophoneProblem = 'denied' | 'missing' | 'busy';

export class MicrophoneError extends Error {
  constructor(readonly problem: MicrophoneProblem) {
    super(`The microphone is ${problem}.`);
  }
}

/** By the code of a native exception, or the name of a browser's. */
const PROBLEMS: Partial<Record<string, MicrophoneProblem>> = {
  ERR_AUDIO_PERMISSIONS: 'denied',
  ERR_AUDIO_STREAM_UNSUPPORTED_CONFIG: 'missing',
  NotAllowedError: 'denied',
  NotFoundError: 'missing',
};

/** Why the microphone did not open. Phones give no code for one that a call or an app holds. */
export function problemOf(error: unknown): MicrophoneProblem {
  if (error instanceof MicrophoneError) return error.problem;
  const { code = '', name = '' } = error as { code?: string; name?: string };
  return PROBLEMS[code] ?? PROBLEMS[name] ?? 'busy';
}
