import type { ReactElement } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { SOUND_FAILED, useChordSound } from '@/features/chordSound/useChordSound';
import { transposeKey } from '@/features/theory/capo';
import { type Chord, nameChord, spokenChord } from '@/features/theory/chords';
import { keyName, pitchClass } from '@/features/theory/keys';
import { useTextScale } from '@/theme/useTextScale';

import type { ChordChoice } from '../../viewStore';
import { ChordFacts } from './ChordFacts';
import { GuitarDiagram } from './GuitarDiagram';
import { Keyboard } from './Keyboard';

interface ChordSheetProps {
  choice: ChordChoice;
  tuningCents: number | null;
  onStep: (index: number) => void;
  onClose: () => void;
}

/** Past this text size, "diminished" is wider than a small phone's title. */
const LARGE_TEXT = 1.4;
/** A lower window has room for the diagrams and the facts only side by side. */
const STACKS_FROM = 500;

function soundingChord({ chords, index, shapeKey, capoFret }: ChordChoice): Chord {
  const { root, quality } = chords[index];
  const key = shapeKey && transposeKey(shapeKey, capoFret);
  return nameChord({ root: pitchClass(root + capoFret), quality }, key);
}

function subtitleOf(choice: ChordChoice): string | undefined {
  const { chords, index, shapeKey, capoFret } = choice;
  if (capoFret > 0) return `Sounds as ${soundingChord(choice).symbol} with capo ${capoFret}`;
  if (!shapeKey) return undefined;
  const degree = chords[index].place?.degree;
  return degree ? `Chord ${degree} of ${keyName(shapeKey)}` : `In ${keyName(shapeKey)}`;
}

export function ChordSheet({
  choice,
  tuningCents,
  onStep,
  onClose,
}: ChordSheetProps): ReactElement {
  const sound = useChordSound(tuningCents);
  const isTextLarge = useTextScale() > LARGE_TEXT;
  const isSideBySide = useWindowDimensions().height < STACKS_FROM && !isTextLarge;
  const { chords } = choice;
  const chord = chords[choice.index];

  function step(by: number): void {
    const index = (choice.index + by + chords.length) % chords.length;
    onStep(index);
    AccessibilityInfo.announceForAccessibility(spokenChord(chords[index]));
  }

  return (
    <Sheet
      title={isTextLarge ? chord.name.replace('diminished', 'dim') : chord.name}
      subtitle={subtitleOf(choice)}
      onClose={onClose}
      footer={
        <View className="flex-row items-center gap-3">
          <IconButton raised repeats icon="back" label="Previous chord" onPress={() => step(-1)} />
          <Button
            repeats
            icon="sound"
            label="Play"
            aria-label="Play chord"
            className="flex-1"
            onPress={() => sound.play(soundingChord(choice))}
          />
          <IconButton raised repeats icon="forward" label="Next chord" onPress={() => step(1)} />
        </View>
      }
    >
      <View className={`gap-3 ${isSideBySide ? 'flex-row items-start' : ''}`}>
        <Card
          flush
          className={`flex-row items-center justify-center gap-3 p-3 ${isSideBySide ? 'flex-1' : ''}`}
        >
          <View className="max-w-[150px] flex-[4]">
            <GuitarDiagram chord={chord} />
          </View>
          <View className="max-w-[250px] flex-[5]">
            <Keyboard chord={chord} />
          </View>
        </Card>
        <View className={isSideBySide ? 'flex-1' : ''}>
          <ChordFacts chord={chord} />
        </View>
      </View>
      {sound.hasFailed && <Notice {...SOUND_FAILED} />}
    </Sheet>
  );
}
