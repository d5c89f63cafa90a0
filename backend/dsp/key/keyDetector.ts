import type { Detector } from '../detector';
import { createListener } from './hearing';
import { readKeyModel } from './model';
import storedModel from './model.json';
import { decideKey, type KeyFindings } from './verdict';

const MODEL = readKeyModel(storedModel);

interface KeyDetector extends Detector<KeyFindings> {
  /** The tempo detector tells whether the audio is whole bars, which marks a loop. */
  finish(isWholeBars?: boolean): KeyFindings;
}

export function createKeyDetector(): KeyDetector {
  const listener = createListener();
  return {
    ...listener,
    finish: (isWholeBars = false) => decideKey(listener.finish(), isWholeBars, MODEL),
  };
}
