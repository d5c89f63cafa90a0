import type { Key } from '@key-and-tempo/contract';
import { type ReactElement, useCallback, useState } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { saveEdit } from '@/features/analyses/analysisActions';
import { currentKey } from '@/features/analyses/describeAnalysis';
import { detectedKey } from '@/features/theory/chart';
import { SOUND_FAILED, useChordSound } from '@/features/chordSound/useChordSound';
import { tonicChord } from '@/features/theory/chords';
import { isSameKey, keyName, spoken } from '@/features/theory/keys';

import type { EditorProps } from './EditorProps';
import { KeyChoices } from './KeyChoices';

/** A tap only sounds a key. Nothing is stored until the button, so listening around is safe. */
export function KeyPickerSheet({ analysis, onClose }: EditorProps): ReactElement {
  const [chosen, setChosen] = useState(currentKey(analysis));
  const { play, hasFailed } = useChordSound(analysis.tuningCents);
  const detected = detectedKey(analysis);
  const action = chosen ? `Use ${keyName(chosen)}` : 'Use this key';

  function markOf(key: Key): string | null {
    if (isSameKey(key, detected)) return 'Detected';
    return isSameKey(key, analysis.runnerUpKey) ? 'Runner-up' : null;
  }

  const listen = useCallback(
    (key: Key) => {
      setChosen(key);
      void play(tonicChord(key));
    },
    [play],
  );

  function settle(): void {
    const keyOverride = isSameKey(chosen, detected) ? null : chosen;
    if (!isSameKey(keyOverride, analysis.keyOverride)) saveEdit(analysis.id, { keyOverride });
    onClose();
  }

  return (
    <Sheet
      title="Key"
      subtitle="Tap one to hear it."
      onClose={onClose}
      footer={
        <Button label={action} aria-label={spoken(action)} disabled={!chosen} onPress={settle} />
      }
    >
      <KeyChoices mode="major" chosen={chosen} markOf={markOf} onChoose={listen} />
      <KeyChoices mode="minor" chosen={chosen} markOf={markOf} onChoose={listen} />
      {hasFailed && <Notice {...SOUND_FAILED} />}
    </Sheet>
  );
}
