import type { MicrophoneProblem } from '@/features/core/microphone/problem';

export type StopReason = 'tap' | 'background' | 'tab' | 'limit' | 'interrupted' | 'failed';
/** `empty` held under a second. `unsaved` could not be finished, and a later load tries again. */
export type TakeResult = 'saved' | 'empty' | 'lost' | 'unsaved';
export type Refusal = MicrophoneProblem | 'storage';

export interface Ending {
  reason: StopReason;
  result: TakeResult;
}

export type RecordingState =
  | { phase: 'idle'; refusal?: Refusal; ending?: Ending }
  | { phase: 'asking'; isAway: boolean }
  | { phase: 'starting' | 'recording' }
  | { phase: 'saving'; reason: StopReason };

export type RecordingEvent =
  | { type: StopReason | 'foreground' | 'allowed' | 'started' | 'dismiss' }
  | { type: 'refused'; refusal: Refusal }
  | { type: 'stopped'; result: TakeResult };

/** `ask` is answered by allowed or refused, `start` by started or refused, `stop` by stopped. */
export type Command = 'ask' | 'start' | 'stop';

interface Step {
  state: RecordingState;
  command?: Command;
}

export const IDLE: RecordingState = { phase: 'idle' };

/** The whole flow. Only a tap leads to a recording, and every way out of one passes `stop`. */
export function advance(state: RecordingState, event: RecordingEvent): Step {
  switch (state.phase) {
    case 'idle':
      return whileIdle(state, event);
    case 'asking':
      return whileAsking(state, event);
    case 'starting':
    case 'recording':
      return whileHolding(state, event);
    case 'saving':
      if (event.type !== 'stopped') return { state };
      return { state: { phase: 'idle', ending: { reason: state.reason, result: event.result } } };
  }
}

function whileIdle(state: RecordingState & { phase: 'idle' }, event: RecordingEvent): Step {
  switch (event.type) {
    case 'tap':
      return { state: { phase: 'asking', isAway: false }, command: 'ask' };
    case 'dismiss':
      return { state: IDLE };
    case 'tab':
    case 'foreground':
      // Whatever stood in the way may be gone by now. A permission is watched, so that is known.
      return { state: state.refusal && state.refusal !== 'denied' ? IDLE : state };
    default:
      return { state };
  }
}

// Android's permission dialog puts the app in the background, so being away counts only at the end.
function whileAsking(state: RecordingState & { phase: 'asking' }, event: RecordingEvent): Step {
  switch (event.type) {
    case 'background':
    case 'foreground':
      return { state: { phase: 'asking', isAway: event.type === 'background' } };
    case 'tab':
      return { state: IDLE };
    case 'allowed':
      return state.isAway ? { state: IDLE } : { state: { phase: 'starting' }, command: 'start' };
    case 'refused':
      return { state: { phase: 'idle', refusal: event.refusal } };
    default:
      return { state };
  }
}

function whileHolding(state: RecordingState, event: RecordingEvent): Step {
  switch (event.type) {
    case 'started':
      return { state: { phase: 'recording' } };
    case 'refused':
      return { state: { phase: 'idle', refusal: event.refusal } };
    case 'tap':
    case 'background':
    case 'tab':
    case 'limit':
    case 'interrupted':
    case 'failed':
      return { state: { phase: 'saving', reason: event.type }, command: 'stop' };
    default:
      return { state };
  }
}
