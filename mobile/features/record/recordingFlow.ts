import { create } from 'zustand';

import { askForMicrophone } from '@/features/core/microphone/permission';
import { problemOf } from '@/features/core/microphone/problem';

import { addReading, EMPTY_METER, type Meter } from './meter';
import { StorageFullError } from './recorder/types';
import {
  advance,
  type Command,
  IDLE,
  type RecordingEvent,
  type RecordingState,
} from './recordingMachine';
import { beginTake, type Take } from './take';

export const useRecording = create<RecordingState>(() => IDLE);
/** Apart from the state, so that ten readings a second re-render only the meter. */
export const useMeter = create<Meter>(() => EMPTY_METER);

let take: Take | undefined;
let latestCommand = 0;

/** Feeds the state machine, and carries out what it commands. */
export function send(event: RecordingEvent): void {
  const { state, command } = advance(useRecording.getState(), event);
  useRecording.setState(state, true);
  if (!command) return;
  const number = ++latestCommand;
  void carryOut(command).then((answer) => number === latestCommand && send(answer));
}

async function carryOut(command: Command): Promise<RecordingEvent> {
  try {
    switch (command) {
      case 'ask':
        await askForMicrophone();
        return { type: 'allowed' };
      case 'start':
        take = beginTake({
          onReading: ({ elapsedSec, peakDb }) =>
            useMeter.setState((meter) => addReading(meter, elapsedSec, peakDb)),
          onEnded: (reason) => send({ type: reason }),
        });
        await take.started;
        return { type: 'started' };
      case 'stop': {
        const result = await take!.finish();
        useMeter.setState(EMPTY_METER);
        return { type: 'stopped', result };
      }
    }
  } catch (error) {
    const refusal = error instanceof StorageFullError ? 'storage' : problemOf(error);
    return { type: 'refused', refusal };
  }
}
