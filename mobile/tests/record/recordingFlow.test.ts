import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';

import {
  holdMicrophone,
  prepareForPlayback,
  releaseMicrophone,
} from '@/features/core/microphone/audioSession';
import { useDrafts } from '@/features/record/draftStore';
import { send, useRecording } from '@/features/record/recordingFlow';

import { playableSec, recorders } from '../support/fakeAudioRecorder';
import { disk } from '../support/fakeFileSystem';
import { microphone, resetMicrophone } from '../support/fakeMicrophone';
import { drafts, fillStorage, resetRecording, setAppState, unreleased } from './device';

// The real machine, stores, audio session and recorder module, over the stand-in for expo-audio.

const tuner = {
  isOn: false,
  async open() {
    expect(unreleased()).toEqual([]);
    tuner.isOn = true;
  },
  close: () => void (tuner.isOn = false),
};

let freeStorage: (() => void) | undefined;

const HAPPENINGS = {
  tap: () => send({ type: 'tap' }),
  tab: () => send({ type: 'tab' }),
  background: () => (setAppState('background'), send({ type: 'background' })),
  foreground: () => (setAppState('active'), send({ type: 'foreground' })),
  call: () => recorders.at(-1)?.systemPause(),
  callEnds: () => recorders.at(-1)?.systemResume(),
  limit: () => useRecording.getState().phase === 'recording' && recorders.at(-1).skipAhead(599),
  error: () => recorders.at(-1)?.systemFail({ spoilsFile: false }),
  fatalError: () => recorders.at(-1)?.systemFail({ spoilsFile: true }),
  busy: () => void (microphone.hardware = microphone.hardware === 'busy' ? 'free' : 'busy'),
  diskFills: () => void (freeStorage ??= fillStorage()),
  diskFreed: () => void (freeStorage?.(), (freeStorage = undefined)),
  load: () => void useDrafts.getState().loadDrafts(),
  play: () => void prepareForPlayback(),
  tune: () => void holdMicrophone(tuner),
};

const happening = fc.oneof(
  { weight: 1, arbitrary: fc.constant('tap') },
  { weight: 2, arbitrary: fc.constantFrom(...Object.keys(HAPPENINGS)) },
);
// Native calls take 20 ms, so the short waits land in the middle of a start or a stop.
const waitMs = fc.constantFrom(0, 0, 10, 30, 150, 2000, 6000);
const story = fc.array(fc.tuple(happening, waitMs), { maxLength: 30, size: 'max' });

test('in any order of events the microphone ends released and no saved take disappears', async () => {
  jest.useFakeTimers();
  const endings = new Set<string>();
  const stopWatching = useRecording.subscribe(
    (state) => state.phase === 'saving' && endings.add(state.reason),
  );

  const property = fc.asyncProperty(fc.constantFrom('ios', 'android'), story, async (os, steps) => {
    resetRecording(os);
    resetMicrophone();
    disk.files.clear();
    await AsyncStorage.clear();
    let offered: string[] = [];

    for (const [name, ms] of steps) {
      HAPPENINGS[name]();
      if (ms) await jest.advanceTimersByTimeAsync(ms);
      expect(unreleased().length + Number(tuner.isOn)).toBeLessThanOrEqual(1);
      if (useRecording.getState().phase === 'idle') expect(unreleased()).toEqual([]);
      const paths = drafts().map(({ path }) => path);
      expect(paths).toEqual(expect.arrayContaining(offered));
      offered = paths;
    }

    HAPPENINGS.tab();
    void releaseMicrophone(tuner);
    await jest.advanceTimersByTimeAsync(1000);
    expect([useRecording.getState().phase, unreleased(), tuner.isOn]).toEqual(['idle', [], false]);

    // After a restart, the drafts are exactly the files on disk, and include every playable take.
    HAPPENINGS.diskFreed();
    useDrafts.setState({ drafts: [] });
    HAPPENINGS.load();
    await jest.advanceTimersByTimeAsync(1000);
    const uris = drafts().map(({ path }) => `file:///document/${path}`);
    expect(uris.sort()).toEqual([...disk.files.keys()].sort());
    const takes = [...playableSec].filter(([, seconds]) => seconds > 1.2).map(([uri]) => uri);
    expect(uris).toEqual(expect.arrayContaining(takes));
  });
  await fc.assert(property, { seed: 4, numRuns: 200 });

  stopWatching();
  expect([...endings].sort().join()).toBe('background,failed,interrupted,limit,tab,tap');
});
