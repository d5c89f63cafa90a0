import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

import { describeLoop, loopFrom, type NumberedBar } from './loops';
import { usePlayback, usePlaybackControls } from './PlaybackProvider';

interface LoopButtonProps {
  bars: readonly NumberedBar[];
  onStart: () => void;
}

/** Starts a loop, by bars where there are any, or ends it. */
export function LoopButton({ bars, onStart }: LoopButtonProps): ReactElement {
  const { store, setLoop, chooseLoop } = usePlaybackControls();
  const loop = usePlayback((state) => state.loop);
  const isChoosing = usePlayback((state) => state.loopChoice !== null);
  const isOn = isChoosing || loop !== null;

  function start(): void {
    const { positionSec, durationSec } = store.getState();
    if (bars.length) chooseLoop();
    else setLoop(loopFrom(positionSec, durationSec));
    onStart();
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
    <View className="grow basis-0 justify-center rounded-control bg-accent-tint px-2">
      <Text role="alert" variant="section" tone="accent" className="text-center">
        {hasFirst ? 'Now the last bar' : 'Tap the first bar'}
      </Text>
    </View>
  );
}
