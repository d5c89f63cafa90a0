import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

import { describeLoop, loopFrom, type NumberedBar } from './loops';
import { usePlayback, usePlaybackControls } from './PlaybackProvider';

interface LoopButtonProps {
  bars: readonly NumberedBar[];
  onChooseBars?: () => void;
}

/** Starts a loop, by bars where there are any, or ends it. */
export function LoopButton({ bars, onChooseBars }: LoopButtonProps): ReactElement {
  const { store, setLoop, chooseLoop } = usePlaybackControls();
  const loop = usePlayback((state) => state.loop);
  const isChoosing = usePlayback((state) => state.loopChoice !== null);
  const isOn = isChoosing || loop !== null;

  function start(): void {
    const { positionSec, durationSec } = store.getState();
    if (!bars.length) return setLoop(loopFrom(positionSec, durationSec));
    chooseLoop();
    onChooseBars?.();
  }

  const endLabel = loop ? `End loop, ${describeLoop(loop, bars)}` : 'Cancel loop';
  return (
    <Touchable
      aria-label={isOn ? endLabel : 'Loop'}
      className={`items-center justify-center rounded-full ${isOn ? 'bg-accent-fill' : 'bg-inset'}`}
      onPress={isOn ? () => setLoop(null) : start}
    >
      <Icon name={isChoosing ? 'close' : 'loop'} color={isOn ? 'on-fill' : 'ink'} />
    </Touchable>
  );
}

/** Takes the seek bar's place while a loop's bars are chosen. */
export function LoopPrompt(): ReactElement {
  const hasFirst = usePlayback((state) => Boolean(state.loopChoice?.first));
  return (
    <View className="min-h-[50px] grow basis-0 justify-center rounded-control bg-accent-tint px-2">
      <Text role="alert" variant="label" tone="accent" className="text-center">
        {hasFirst ? 'Now tap its last bar' : 'Tap the loop’s first bar'}
      </Text>
    </View>
  );
}
