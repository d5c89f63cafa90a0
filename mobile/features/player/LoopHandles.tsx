import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type Drag, DragTarget } from './DragTarget';
import { moveEdge, preciseTime } from './loops';
import { usePlayback, usePlaybackControls } from './PlaybackProvider';
import type { Span } from './playbackState';
import { type Ruler, secPerPoint, xAt } from './ruler';

const TARGET_WIDTH = 44;
const SCREEN_READER_STEP_SEC = 0.5;
const EDGES = [
  { edge: 'startSec', label: 'Loop start', offset: -TARGET_WIDTH, look: 'self-end rounded-l-sm' },
  { edge: 'endSec', label: 'Loop end', offset: 0, look: 'rounded-r-sm' },
] as const;

interface LoopHandlesProps {
  ruler: Ruler;
  loop: Span;
  /** The loop as it would be if the handle were let go now. */
  draft: Span | null;
  onDraft: (draft: Span | null) => void;
}

/** Each handle's target lies outside the loop, so the two never overlap. */
export function LoopHandles({ ruler, loop, draft, onDraft }: LoopHandlesProps): ReactElement[] {
  const { setLoop } = usePlaybackControls();
  const durationSec = usePlayback((state) => state.durationSec);
  const shown = draft ?? loop;

  return EDGES.map(({ edge, label, offset, look }) => {
    const movedBy = (seconds: number): Span => moveEdge(loop, edge, seconds, durationSec);
    const dragged = ({ movedX }: Drag): Span => {
      const x = xAt(ruler, loop[edge]);
      return movedBy(Math.min(Math.max(movedX, -x), ruler.width - x) * secPerPoint(ruler));
    };
    return (
      <DragTarget
        key={edge}
        label={label}
        seconds={shown[edge]}
        maxSec={durationSec}
        valueText={preciseTime(shown[edge])}
        className="absolute top-0 z-20 h-11 w-11"
        style={{ left: xAt(ruler, shown[edge]) + offset }}
        onDrag={(drag) => onDraft(drag && dragged(drag))}
        onDrop={(drag) => setLoop(dragged(drag))}
        onStep={(direction) => setLoop(movedBy(direction * SCREEN_READER_STEP_SEC))}
      >
        <View className={`h-8 w-3 items-center justify-center bg-accent-fill ${look}`}>
          <View className="h-3 w-0.5 rounded-full bg-on-fill" />
        </View>
      </DragTarget>
    );
  });
}
