import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, Text } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { confirmRemoval, PromptHost, tellUser } from '@/components/Prompts';
import { Sheet } from '@/components/Sheet';

// As on iOS: a Modal that mounts while another shows or is still leaving is never presented.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { useEffect, useState } = jest.requireActual('react');
  let isTaken = false;
  function Modal({ children }) {
    const [isShown, setIsShown] = useState(false);
    useEffect(() => {
      if (isTaken) return;
      isTaken = true;
      setIsShown(true);
      return () => void setTimeout(() => (isTaken = false), 300);
    }, []);
    return isShown ? children : null;
  }
  return { __esModule: true, default: Modal };
});

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const onClose = jest.fn();

function renderSheet() {
  render(
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
      <Sheet title="Tempo" onClose={onClose} footer={null}>
        <Text>120</Text>
      </Sheet>
      <PromptHost />
    </SafeAreaInsetsContext>,
  );
}

beforeEach(() => jest.useFakeTimers());

async function answer(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await wait(0);
}

test('on iOS a dialog shows straight after another', async () => {
  render(<PromptHost />);
  await act(async () => {
    void confirmRemoval('Delete it?', 'For good.', 'Delete').then(() => {
      setTimeout(() => tellUser('Couldn’t delete', 'Try again.'), 20);
    });
  });
  await answer('Delete');
  await wait(50);
  expect(screen.getByText('Couldn’t delete')).toBeOnTheScreen();
  await answer('OK');
});

test('on iOS a dialog shows over a sheet', async () => {
  renderSheet();
  await act(async () => void tellUser('Couldn’t save', 'Try again.'));
  expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
  await answer('OK');
});

test.each([
  ['a long drag', 180, 0, State.END, 1],
  ['a flick', 40, 1200, State.END, 1],
  ['a short drag', 60, 0, State.END, 0],
  ['a drag that turns back', 140, -900, State.END, 0],
  ['a drag that the system cancels', 180, 0, State.CANCELLED, 0],
])('%s of the handle', async (_drag, translationY, velocityY, state, closings) => {
  renderSheet();
  fireGestureHandler(getByGestureTestId('sheet-drag'), [
    { state: State.BEGAN },
    { state: State.ACTIVE, translationY },
    { state, translationY, velocityY },
  ]);
  await wait(500);
  expect(onClose).toHaveBeenCalledTimes(closings);
});

test('a sheet points down only while something is hidden below', () => {
  renderSheet();
  const scroller = screen.UNSAFE_getByType(ScrollView);
  const cue = () => screen.queryByTestId('more-below');
  fireEvent(scroller, 'layout', { nativeEvent: { layout: { height: 200 } } });
  fireEvent(scroller, 'contentSizeChange', 500, 200);
  expect(cue()).toBeNull();
  fireEvent(scroller, 'contentSizeChange', 500, 320);
  expect(cue()).not.toBeNull();
  fireEvent.scroll(scroller, { nativeEvent: { contentOffset: { y: 120 } } });
  expect(cue()).toBeNull();
});
