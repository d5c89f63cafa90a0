import type { Key } from '@key-and-tempo/contract';
import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { SOUND_FAILED, useChordSound } from '@/features/chordSound/useChordSound';
import { diatonicChords, spokenChord } from '@/features/theory/chords';
import { keyName } from '@/features/theory/keys';
import { useTextScale } from '@/theme/useTextScale';

import { ChordFacts } from './ChordFacts';
import { GuitarDiagram } from './GuitarDiagram';
import { Keyboard } from './Keyboard';

interface ChordSheetProps {
  musicKey: Key;
  degree: number;
  tuningCents: number | null;
  onStep: (degree: number) => void;
  onClose: () => void;
}

/** Past this text size, "diminished" is wider than a small phone's title. */
const LARGE_TEXT = 1.4;

export function ChordSheet(props: ChordSheetProps): ReactElement {
  const { musicKey, degree, tuningCents, onStep, onClose } = props;
  const sound = useChordSound(tuningCents);
  const isTextLarge = useTextScale() > LARGE_TEXT;
  const chords = diatonicChords(musicKey);
  const chord = chords[degree - 1];

  function step(by: number): void {
    const index = (degree - 1 + by + chords.length) % chords.length;
    const next = chords[index];
    onStep(index + 1);
    AccessibilityInfo.announceForAccessibility(spokenChord(next));
  }

  return (
    <Sheet
      title={isTextLarge ? chord.name.replace('diminished', 'dim') : chord.name}
      subtitle={`Chord ${degree} of ${keyName(musicKey)}`}
      onClose={onClose}
      footer={
        <View className="flex-row items-center gap-3">
          <IconButton raised icon="back" label="Previous chord" onPress={() => step(-1)} />
          <Button
            icon="sound"
            label="Play"
            aria-label="Play chord"
            className="flex-1"
            onPress={() => sound.play(chord)}
          />
          <IconButton raised icon="forward" label="Next chord" onPress={() => step(1)} />
        </View>
      }
    >
      <ChordFacts chord={chord} />
      <Card flush className="flex-row items-center justify-center gap-3 p-3">
        <View className="max-w-[170px] flex-[4]">
          <GuitarDiagram chord={chord} />
        </View>
        <View className="max-w-[250px] flex-[5]">
          <Keyboard chord={chord} />
        </View>
      </Card>
      {sound.hasFailed && <Notice {...SOUND_FAILED} />}
    </Sheet>
  );
}
