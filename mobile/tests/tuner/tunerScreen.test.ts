import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { act } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { useIsForeground } from '@/features/core/deviceState';
import { useTunerStore } from '@/features/tuner/tunerStore';

import { recorders } from '../support/fakeAudioRecorder';
import { audioStream, crash, deliverSamples, useAudioStream } from '../support/fakeAudioStream';
import { microphone, requestRecordingPermissionsAsync } from '../support/fakeMicrophone';
import { passTime, press, renderApp, screen } from '../support/renderApp';
import { noise, tone } from './signals';

jest.mock('expo-keep-awake', () => ({
  ...jest.requireActual('expo-keep-awake'),
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

const hear = (samples, sampleRate = 44_100) => act(() => deliverSamples(samples, sampleRate));
const string = (name) => screen.getByRole('checkbox', { name });

function expectShown(shown) {
  for (const [part, text] of Object.entries(shown)) {
    expect(screen.getByTestId(`tuner-${part}`)).toHaveTextContent(text);
  }
}

async function chooseTuning(name) {
  await press(/^Tuning/);
  await press(name, 'radio');
}

async function setForeground(isForeground) {
  act(() => useIsForeground.setState(isForeground, true));
  await passTime(0);
}

beforeEach(() => {
  useTunerStore.setState(useTunerStore.getInitialState());
  useIsForeground.setState(true, true);
});

describe('readings', () => {
  beforeEach(() => renderApp('/tuner'));

  it('is chromatic while unlocked, and trusts the rate of each buffer', () => {
    expectShown({ verdict: 'Play a string' });
    hear(tone(275));
    expectShown({ note: 'C♯4', hz: '275.0 Hz', cents: '−14 cents', verdict: 'Flat' });
    hear(tone(110, { sampleRate: 48_000 }), 48_000);
    expectShown({ note: 'A2', hz: '110.0 Hz', cents: '0 cents', verdict: 'In tune' });
    expect(string('A2 string, Matched')).not.toBeChecked();
    hear(noise(1));
    expectShown({ note: '–', verdict: 'Play a string' });
  });

  it('measures from a locked string and keeps the real note', async () => {
    await press(/^A2/, 'checkbox');
    hear(tone(98));
    expectShown({ note: 'G2', cents: '−200 cents', verdict: 'Flat' });
    expect(string('A2 string, Tune up')).toBeChecked();

    hear(tone(196));
    expectShown({ note: 'G3', verdict: 'Wrong string?' });
    expect(string('G3 string, 196.00 Hz')).not.toBeChecked();
    await press(/^A2/, 'checkbox');
    expectShown({ note: 'G3', verdict: 'In tune' });
  });

  it('unlocks when the mode changes', async () => {
    await press(/^A2/, 'checkbox');
    await press('Guitar', 'radio');
    expect(string(/^A2/)).toBeChecked();
    await press('Bass', 'radio');
    expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(4);
    hear(tone(41.2));
    expectShown({ note: 'E1', verdict: 'In tune' });
  });

  it('aims at the strings of the chosen tuning', async () => {
    await press(/^E2/, 'checkbox');
    await chooseTuning(/^Drop D/);
    expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(6);
    await press(/^D2/, 'checkbox');
    hear(tone(82.41));
    expect(string('D2 string, Tune down')).toBeChecked();
    hear(tone(73.42));
    expect(string('D2 string, Matched')).toBeChecked();
  });

  it('keeps a tuning that the bass has too, and otherwise goes back to standard', async () => {
    await chooseTuning(/^Half step down/);
    await press('Bass', 'radio');
    hear(tone(38.89));
    expectShown({ note: 'E♭1', verdict: 'In tune' });
    await press('Guitar', 'radio');
    await chooseTuning(/^Open G/);
    await press('Bass', 'radio');
    expect(screen.getByRole('button', { name: 'Tuning: Standard' })).toBeOnTheScreen();
  });

  it('does not render the screen again for a reading', () => {
    const renders = useAudioStream.mock.calls.length;
    hear(tone(112));
    expectShown({ verdict: 'Sharp' });
    expect(useAudioStream).toHaveBeenCalledTimes(renders);
  });
});

describe('the microphone', () => {
  it('is on, and the screen awake, only while the tab shows and the app is in front', async () => {
    const expectListening = (isListening) => {
      expect(audioStream.isStreaming).toBe(isListening);
      const locks =
        activateKeepAwakeAsync.mock.calls.length - deactivateKeepAwake.mock.calls.length;
      expect(locks).toBe(isListening ? 1 : 0);
    };
    await renderApp('/');
    jest.clearAllMocks();
    expectListening(false);
    await press('Tuner', 'tab');
    expectListening(true);
    hear(tone(110));
    await setForeground(false);
    expectListening(false);
    await setForeground(true);
    expectListening(true);
    expectShown({ verdict: 'Play a string' });
    await press('Analyze', 'tab');
    await passTime(5000);
    expectListening(false);
  });

  it('never gives iOS a format to crash on, and says when there is no input', async () => {
    microphone.hardware = 'missing';
    await renderApp('/tuner');
    expect(screen.getByText('No microphone found')).toBeOnTheScreen();
    microphone.hardware = 'free';
    await press('Try again');
    expect(audioStream.isStreaming).toBe(true);
    expect(crash).not.toHaveBeenCalled();
    expect(recorders.filter(({ isReleased }) => !isReleased)).toEqual([]);
  });

  it('stays off if the tab was left while the permission dialog was up', async () => {
    let answer;
    microphone.answer = new Promise((resolve) => (answer = resolve));
    await renderApp('/tuner');
    await press('Analyze', 'tab');
    answer('granted');
    await passTime(0);
    expect(audioStream.start).not.toHaveBeenCalled();
  });

  it('explains a refusal, does not nag, and starts once Settings allows it', async () => {
    microphone.answer = 'denied';
    await renderApp('/tuner');
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
    await setForeground(false);
    await setForeground(true);
    expect(requestRecordingPermissionsAsync).toHaveBeenCalledTimes(1);

    microphone.permission = 'granted';
    await act(() => AppState.addEventListener.mock.calls.at(-1)[1]('active'));
    await passTime(0);
    hear(tone(110));
    expectShown({ note: 'A2' });
  });

  it('restarts when samples cease, and drops the stale reading', async () => {
    await renderApp('/tuner');
    for (let second = 0; second < 3; second++) {
      hear(tone(110));
      await passTime(1000);
    }
    expect(audioStream.start).toHaveBeenCalledTimes(1);
    await passTime(1000);
    expect(audioStream.start).toHaveBeenCalledTimes(2);
    expectShown({ verdict: 'Play a string' });
    hear(tone(196));
    expectShown({ note: 'G3' });
  });

  it.each(['busy', 'free'])('says so when restarting is no help (hardware %s)', async (state) => {
    await renderApp('/tuner');
    microphone.hardware = state;
    await passTime(10_000);
    expect(screen.getByText('The microphone is in use')).toBeOnTheScreen();
    expect(audioStream.isStreaming).toBe(false);

    microphone.hardware = 'free';
    await press('Try again');
    hear(tone(110));
    expectShown({ note: 'A2' });
  });
});
