import { type Key, MAX_TRANSPOSE } from '@key-and-tempo/contract';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { saveEdit } from '@/features/analyses/analysisActions';
import { currentBpm, describeBpm } from '@/features/analyses/describeAnalysis';
import type { LocalAnalysis } from '@/features/analyses/localAnalysis';
import { usePlayback, usePlaybackControls } from '@/features/player/PlaybackProvider';
import { clampTranspose, fittingCapo, nearestShift, transposeKey } from '@/features/theory/capo';
import { chordInKey, tonicChord } from '@/features/theory/chords';
import { keyName, spoken } from '@/features/theory/keys';
import { useTextScale } from '@/theme/useTextScale';

import { ActionRow } from '../../ActionRow';

interface TransposerProps {
  analysis: LocalAnalysis;
  musicKey: Key;
}

/** The width of "major" or "semitones" at normal text size. */
const LONGEST_WORD = 84;

function describeShift(semitones: number): string {
  const size = Math.abs(semitones);
  return `${semitones < 0 ? '−' : '+'}${size} ${size === 1 ? 'semitone' : 'semitones'}`;
}

export function Transposer({ analysis, musicKey }: TransposerProps): ReactElement {
  const semitones = analysis.transposeSemitones;
  const textScale = useTextScale();
  const result = transposeKey(musicKey, semitones);

  // From the stored value, so that taps made before a save lands all count.
  const shift = (by: number): void =>
    saveEdit(analysis.id, (stored) => {
      const transposeSemitones = clampTranspose(stored.transposeSemitones + by);
      if (stored.capoFret === null) return { transposeSemitones };
      // A capo that is on moves with the key, so that the shapes stay.
      const fret = stored.capoFret + transposeSemitones - stored.transposeSemitones;
      const capoFret = fittingCapo(transposeKey(musicKey, transposeSemitones), fret);
      return { transposeSemitones, capoFret };
    });

  return (
    <Card flush>
      {/* The buttons hang from the top, beside the name or over it, so no name moves them. */}
      <View className="flex-row flex-wrap-reverse items-end justify-end gap-2 px-4 py-3">
        <View
          accessible
          role="group"
          testID="transposed-key"
          aria-live="polite"
          aria-label={`${spoken(keyName(result))}, ${describeShift(semitones)}`}
          className="flex-1"
          style={{ minWidth: LONGEST_WORD * textScale }}
        >
          <Text variant="heading">{keyName(result)}</Text>
          <Text tabular variant="section" tone={semitones === 0 ? 'faint' : 'gold'}>
            {describeShift(semitones)}
          </Text>
        </View>
        <View className="flex-row gap-2">
          <IconButton
            repeats
            icon="subtract"
            color="accent"
            label="Down a semitone"
            disabled={semitones <= -MAX_TRANSPOSE}
            onPress={() => shift(-1)}
          />
          <IconButton
            repeats
            icon="add"
            color="accent"
            label="Up a semitone"
            disabled={semitones >= MAX_TRANSPOSE}
            onPress={() => shift(1)}
          />
        </View>
      </View>
      <HearIt analysis={analysis} musicKey={musicKey} />
    </Card>
  );
}

function HearIt({ analysis, musicKey }: TransposerProps): ReactElement {
  const { setSemitones, play } = usePlaybackControls();
  const hasAudio = usePlayback((state) => state.hasAudio);
  const isShifted = usePlayback((state) => state.semitones !== 0);
  const semitones = nearestShift(analysis.transposeSemitones);
  useEffect(() => {
    if (isShifted) setSemitones(semitones);
  }, [isShifted, semitones, setSemitones]);

  const shortName = (key: Key): string => chordInKey(tonicChord(key), key).symbol;
  const bpm = currentBpm(analysis);
  const tempo = bpm === null ? '' : `: ${describeBpm(bpm * 2 ** (semitones / 12))}`;

  function hear(): void {
    setSemitones(isShifted ? 0 : semitones);
    if (!isShifted) void play();
  }

  return (
    <ActionRow
      fact={semitones === 0 ? 'As recorded' : `The tempo moves with it${tempo}`}
      action={
        isShifted
          ? `Back to ${shortName(musicKey)}`
          : `Hear it in ${shortName(transposeKey(musicKey, semitones))}`
      }
      isActionFirst
      disabled={!hasAudio}
      onPress={hear}
    />
  );
}
