import { MIN_DURATION_SEC } from '@key-and-tempo/contract';

import type { IconName } from '@/components/Icon';
import { formatDuration } from '@/features/core/format';
import type { Hue } from '@/theme/palettes';

import type { Ending, StopReason } from './recordingMachine';
import { MAX_TAKE_SEC } from './take';

export interface Message {
  title: string;
  detail: string;
  hue?: Hue;
  icon?: IconName;
}

/** A shorter take can be analyzed, but its key is often wrong. */
export const ENOUGH_SEC = 30;
const LENGTH_ADVICE = `Record at least ${MIN_DURATION_SEC} seconds, and ${ENOUGH_SEC} for the key.`;

const NEWS = { hue: 'accent', icon: 'info' } as const;

export const NO_SPACE: Message = {
  title: 'Not enough space to record',
  detail: 'Free some space on this device, then try again.',
};

export const DRAFTS_UNREADABLE: Message = {
  title: 'Couldn’t read your saved takes',
  detail: 'Nothing was erased. Close the app and open it again.',
};

export const NOT_DISCARDED: Message = {
  title: 'Couldn’t discard the take',
  detail: 'It is still here. Try again.',
};

const UNSAVED: Message = {
  title: 'Couldn’t finish saving a take',
  detail: 'Storage may be full. Free some space and come back here to try again.',
};

export const CUT_OFF = {
  saved: {
    title: 'Take recovered',
    detail: 'Recording was cut off, and what it had captured is saved.',
    ...NEWS,
  },
  lost: {
    title: 'A take was cut off',
    detail: 'The app closed while recording, and that take can’t be played.',
    hue: 'caution',
  },
  unsaved: UNSAVED,
} satisfies Record<string, Message>;

const CAUSES: Record<Exclude<StopReason, 'tap'>, string> = {
  background: 'Recording stopped when you left the app',
  tab: 'Recording stopped when you left this tab',
  limit: `Recording stopped at the ${formatDuration(MAX_TAKE_SEC)} limit`,
  interrupted: 'Recording was interrupted',
  failed: 'The recorder stopped with an error',
};

/** Null for a take that the user stopped and that was saved: the draft speaks for itself. */
export function describeEnding({ reason, result }: Ending): Message | null {
  const cause = reason === 'tap' ? null : CAUSES[reason];
  switch (result) {
    case 'saved':
      return cause ? { title: cause, detail: 'Your take is saved.', ...NEWS } : null;
    case 'empty':
      return {
        title: cause ?? 'Too short to keep',
        detail: `That take lasted under a second. ${LENGTH_ADVICE}`,
        hue: 'caution',
      };
    case 'lost':
      return {
        title: cause ?? 'Couldn’t save the take',
        detail: 'This take can’t be played. Check the free space on this device and record again.',
      };
    case 'unsaved':
      return UNSAVED;
  }
}

const LIMIT_WARNING_SEC = 30;

/** How the length so far bears on the analysis. */
export function describeLength(elapsedSec: number): { label: string; hue: Hue } {
  if (elapsedSec < ENOUGH_SEC) {
    return { label: `Keep going to ${formatDuration(ENOUGH_SEC)}`, hue: 'accent' };
  }
  if (elapsedSec < MAX_TAKE_SEC - LIMIT_WARNING_SEC) {
    return { label: 'Enough to analyze', hue: 'good' };
  }
  return { label: `Stops and saves at ${formatDuration(MAX_TAKE_SEC)}`, hue: 'caution' };
}

/** Null for a take that is long enough. */
export function describeShortfall(durationSec: number): Message | null {
  if (durationSec < MIN_DURATION_SEC) {
    return { title: 'Too short to analyze', detail: LENGTH_ADVICE, hue: 'caution' };
  }
  if (durationSec >= ENOUGH_SEC) return null;
  return { title: 'A short take', detail: `The key is surer from ${ENOUGH_SEC} seconds.`, ...NEWS };
}
