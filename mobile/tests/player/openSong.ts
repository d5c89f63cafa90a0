import { act } from '@testing-library/react-native';

import { livePlayers } from '../support/fakeAudioPlayer';
import { disk } from '../support/fakeFileSystem';
import { passTime, press, renderApp, screen } from '../support/renderApp';
import { sampleAnalysis } from '../support/sampleAnalysis';

export const SONG_URI = 'file:///document/audio/song.m4a';
const BAR_WIDTH = 180;

export const song = () => livePlayers().at(-1);
export const slider = (name = 'Position') => screen.getByRole('adjustable', { name });

/** Opens the Result of a 3-minute song. A point of its seek bar is a second. */
export async function openSong(changes = {}) {
  const row = sampleAnalysis({ localAudioPath: 'audio/song.m4a', format: 'm4a', ...changes });
  disk.files.set(SONG_URI, 10);
  await renderApp(`/result/${row.id}`, [row]);
  measureSeekBar();
  return row;
}

export function measureSeekBar() {
  const layout = { width: BAR_WIDTH };
  act(() => screen.queryByTestId('seek-bar')?.props.onLayout({ nativeEvent: { layout } }));
}

export async function drag(name, fromX, toX = fromX) {
  const touch = (x) => ({ nativeEvent: { pageX: 70 + x, locationX: x } });
  act(() => void slider(name).props.onResponderGrant(touch(fromX)));
  act(() => slider(name).props.onResponderRelease(touch(toX)));
  await passTime(0);
}

export async function openSpeeds() {
  await press(/^Speed/);
  const layout = { width: 700 };
  act(() => screen.getByTestId('speed-strip').props.onLayout({ nativeEvent: { layout } }));
}
