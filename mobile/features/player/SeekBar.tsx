import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { formatDuration } from '@/features/core/format';
import { useTheme } from '@/theme/ThemeScope';
import { useTextScale } from '@/theme/useTextScale';

import { type Drag, DragTarget } from './DragTarget';
import { LoopHandles } from './LoopHandles';
import { describeLoop, type NumberedBar } from './loops';
import { usePlayback, usePlaybackControls } from './PlaybackProvider';
import { clamp, type Span } from './playbackState';
import { around, canHandle, type Ruler, secondsAt, xAt } from './ruler';
import { Waveform } from './Waveform';

interface SeekBarProps {
  waveform?: readonly number[];
  /** Without any, a loop has handles. */
  bars?: readonly NumberedBar[];
}

const SCREEN_READER_STEP_SEC = 5;
/** A narrower bar names its loop in place of the time, so that it stays one line high. */
const ROOM_FOR_BOTH_LABELS = 140;

/** Seeks on a tap, and at the end of a drag. It redraws once a point or a second, not once a tick. */
export function SeekBar({ waveform, bars = [] }: SeekBarProps): ReactElement {
  const { seek, store } = usePlaybackControls();
  const { colors } = useTheme();
  const textScale = useTextScale();
  const durationSec = usePlayback((state) => state.durationSec);
  const loop = usePlayback((state) => state.loop);
  const [width, setWidth] = useState(0);
  const [dragSec, setDragSec] = useState<number | null>(null);
  const [loopDraft, setLoopDraft] = useState<Span | null>(null);

  const handledLoop = bars.length ? null : loop;
  const ruler = useRuler(width, durationSec, handledLoop);
  const shownSec = usePlayback(({ positionSec }) => Math.floor(dragSec ?? positionSec));
  const headX = usePlayback(({ positionSec }) =>
    Math.round(clamp(xAt(ruler, dragSec ?? positionSec), 0, width)),
  );
  const shownLoop = loopDraft ?? loop;
  const secondsOf = ({ downX, movedX }: Drag): number =>
    clamp(secondsAt(ruler, clamp(downX + movedX, 0, width)), 0, durationSec);
  const shape = { ...ruler, levels: waveform, durationSec };

  return (
    <View
      testID="seek-bar"
      className="min-w-22 grow basis-0"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <DragTarget
        label="Position"
        seconds={shownSec}
        maxSec={durationSec}
        valueText={`${formatDuration(shownSec)} of ${formatDuration(durationSec)}`}
        className="z-10 h-11"
        onDrag={(drag) => setDragSec(drag && secondsOf(drag))}
        onDrop={(drag) => seek(secondsOf(drag))}
        onStep={(direction) =>
          seek(store.getState().positionSec + direction * SCREEN_READER_STEP_SEC)
        }
      >
        <View className="h-8 justify-center">
          {shownLoop && <LoopRegion ruler={ruler} loop={shownLoop} />}
          <View className="opacity-40">
            <Waveform {...shape} color={colors.faint} />
          </View>
          <View className="absolute overflow-hidden" style={{ width: headX }}>
            <Waveform {...shape} color={colors.ink} />
          </View>
          <View
            className={`absolute rounded-full bg-ink ${waveform?.length ? '-ml-[1px] h-8 w-0.5' : '-ml-2 h-4 w-4'}`}
            style={{ left: headX }}
          />
        </View>
      </DragTarget>
      {handledLoop && (
        <LoopHandles ruler={ruler} loop={handledLoop} draft={loopDraft} onDraft={setLoopDraft} />
      )}
      <View aria-hidden className="-mt-2.5 select-none flex-row flex-wrap justify-center gap-x-2">
        {(!shownLoop || width >= ROOM_FOR_BOTH_LABELS * textScale) && (
          <Text tabular testID="elapsed" variant="caption" tone="faint" className="grow">
            {formatDuration(shownSec)}
          </Text>
        )}
        <Text tabular variant="caption" tone={shownLoop ? 'accent' : 'faint'}>
          {shownLoop
            ? describeLoop(shownLoop, bars)
            : `−${formatDuration(Math.floor(durationSec) - shownSec)}`}
        </Text>
      </View>
    </View>
  );
}

/** The whole song, or the surroundings of a loop with handles: a point of a song is too coarse. */
function useRuler(width: number, durationSec: number, handledLoop: Span | null): Ruler {
  const [zoom, setZoom] = useState<{ loop: Span; shown: Span } | null>(null);
  if (handledLoop !== (zoom?.loop ?? null)) {
    const stillFits = handledLoop && zoom && canHandle({ ...zoom.shown, width }, handledLoop);
    setZoom(
      handledLoop && { loop: handledLoop, shown: stillFits ? zoom.shown : around(handledLoop) },
    );
  }
  return { ...(zoom?.shown ?? { startSec: 0, endSec: durationSec }), width };
}

function LoopRegion({ ruler, loop }: { ruler: Ruler; loop: Span }): ReactElement {
  const left = xAt(ruler, loop.startSec);
  const width = Math.min(xAt(ruler, loop.endSec), ruler.width) - left;
  return (
    <View
      className="absolute h-8 min-w-1 border-y-2 border-accent-fill bg-accent-tint"
      style={{ left, width }}
    />
  );
}
