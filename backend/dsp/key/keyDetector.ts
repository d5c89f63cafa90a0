import type { Detector } from '../detector';
import { createListener } from './hearing';
import { readKeyModel } from './model';
import storedModel from './model.json';
import { decideKey, type KeyFindings } from './verdict';

const MODEL = readKeyModel(storedModel);

export function createKeyDetector(): Detector<KeyFindings> {
  const listener = createListener();
  return { ...listener, finish: () => decideKey(listener.finish(), MODEL) };
}
