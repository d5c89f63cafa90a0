import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTextScale } from '@/theme/useTextScale';

import type { PanelName } from '../viewStore';

interface PanelSelectorProps {
  value: PanelName;
  width: number;
  onChange: (panel: PanelName) => void;
}

const PANELS: { name: PanelName; label: string }[] = [
  { name: 'song', label: 'Song' },
  { name: 'chords', label: 'Chords' },
  { name: 'circle', label: 'Circle' },
  { name: 'capo', label: 'Capo' },
];

/** The four names together in letter heights, and the margins around them in points. */
const NAMES_WIDTH = 13;
const MARGINS = 88;

/** It never wraps: as in a tab bar, the names grow with the text size only while they fit. */
export function PanelSelector({ value, width, onChange }: PanelSelectorProps): ReactElement {
  const fontSize = Math.min(15 * useTextScale(), (width - MARGINS) / NAMES_WIDTH, 26);
  return (
    <View role="radiogroup" aria-label="Panel" className="flex-row">
      {PANELS.map(({ name, label }) => (
        <Touchable
          key={name}
          repeats
          role="radio"
          aria-checked={name === value}
          className="grow p-1"
          onPress={() => onChange(name)}
        >
          <View
            className={`grow items-center justify-center rounded-full ${name === value ? 'bg-accent-fill' : ''}`}
          >
            <Text
              variant="label"
              tone={name === value ? 'on-fill' : 'ink'}
              allowFontScaling={false}
              style={{ fontSize, lineHeight: 1.3 * fontSize }}
            >
              {label}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
