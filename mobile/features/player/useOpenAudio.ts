import { useEffect, useState } from 'react';

import type { OpenAudio } from '@/features/core/files/types';

export type AudioOpener = (signal: AbortSignal) => Promise<OpenAudio>;

/** Holds audio open while mounted. `open` must keep its identity. Null while opening. */
export function useOpenAudio(open: AudioOpener): OpenAudio | 'failed' | null {
  const [opened, setOpened] = useState<{ by: AudioOpener; audio: OpenAudio | 'failed' }>();

  useEffect(() => {
    const mounted = new AbortController();
    const opening = open(mounted.signal).catch(() => 'failed' as const);
    void opening.then((audio) => !mounted.signal.aborted && setOpened({ by: open, audio }));
    return () => {
      mounted.abort();
      void opening.then((audio) => audio !== 'failed' && audio.close?.());
    };
  }, [open]);

  return opened?.by === open ? opened.audio : null;
}
