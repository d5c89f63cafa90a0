import type { AudioOpener } from '@/features/analyses/useAudioSource';

import { openMp3, readBytes } from './audioBytes';
import { toConstantBitrate } from './constantBitrate';
import { HEADER_BYTES, startsLikeMp3 } from './frames';

/** Opens an MP3 of varying bitrate as a copy in which seeks are exact, and other audio as it is. */
export function withExactSeeking(open: AudioOpener): AudioOpener {
  return async (signal) => {
    const audio = await open(signal);
    try {
      // The content decides, because MP3s are saved under other names too.
      if (!startsLikeMp3(await readBytes(audio.source, signal, HEADER_BYTES))) return audio;
      const widened = await toConstantBitrate(await readBytes(audio.source, signal));
      if (!widened) return audio;
      const copy = openMp3(widened);
      audio.close?.();
      return copy;
    } catch {
      // Without room for the copy the song still plays, and only its seeks are rough.
      return audio;
    }
  };
}
