import type { Key, Mode } from '@key-and-tempo/contract';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { isSameKey, keyName, noteName, spoken } from '@/features/theory/keys';
import { useTextScale } from '@/theme/useTextScale';

import { keyGridLayout } from '../gridLayout';
import { TileGrid } from '../TileGrid';
import { useMeasuredWidth } from '../useMeasuredWidth';

interface KeyChoicesProps {
  mode: Mode;
  chosen: Key | null;
  markOf: (key: Key) => string | null;
  /** Must keep its identity between renders. */
  onChoose: (key: Key) => void;
}

/** The twelve keys of one mode. */
export function KeyChoices({ mode, chosen, markOf, onChoose }: KeyChoicesProps): ReactElement {
  const [width, onLayout] = useMeasuredWidth();
  const layout = keyGridLayout(width, useTextScale());
  const title = mode === 'major' ? 'Major' : 'Minor';
  const keys = Array.from({ length: 12 }, (_, tonic) => ({ tonic, mode }));
  return (
    <View role="radiogroup" aria-label={title} className="gap-2" onLayout={onLayout}>
      <Text variant="section" tone="faint">
        {title}
      </Text>
      <TileGrid layout={layout}>
        {keys.map((key) => (
          <KeyTile
            key={key.tonic}
            {...key}
            mark={markOf(key)}
            isChosen={isSameKey(key, chosen)}
            onChoose={onChoose}
          />
        ))}
      </TileGrid>
    </View>
  );
}

interface KeyTileProps extends Key {
  mark: string | null;
  isChosen: boolean;
  onChoose: (key: Key) => void;
}

// Memoised, so that a tap redraws two tiles and its chord is not kept waiting for all 24.
const KeyTile = memo(function KeyTile({ mark, isChosen, onChoose, ...key }: KeyTileProps) {
  const resting = mark ? 'border-accent bg-accent-tint' : 'border-card bg-card';
  const look = isChosen ? 'border-accent-fill bg-accent-fill' : resting;
  return (
    <Touchable
      repeats
      role="radio"
      aria-checked={isChosen}
      aria-label={[spoken(keyName(key)), mark].filter(Boolean).join(', ')}
      className={`grow items-center justify-center rounded-control border p-0.5 ${look}`}
      onPress={() => onChoose(key)}
    >
      <Text variant="label" tone={isChosen ? 'on-fill' : 'ink'}>
        {noteName(key.tonic, key) + (key.mode === 'minor' ? 'm' : '')}
      </Text>
      {mark && (
        <Text variant="caption" tone={isChosen ? 'on-fill' : 'accent'}>
          {mark}
        </Text>
      )}
    </Touchable>
  );
});
