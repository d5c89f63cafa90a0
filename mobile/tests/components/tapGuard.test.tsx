import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from '@/components/Button';
import { SETTLE_MS } from '@/components/tapGuard';

const wait = (ms) => act(() => jest.advanceTimersByTime(ms));
const tap = (name, pageX = 100) =>
  fireEvent.press(screen.getByRole('button', { name }), { nativeEvent: { pageX, pageY: 300 } });

const pressed = [];

beforeEach(() => {
  jest.useFakeTimers();
  pressed.length = 0;
  render(
    <>
      {['Stop', 'Start', 'More'].map((label) => (
        <Button
          key={label}
          label={label}
          repeats={label === 'More'}
          onPress={() => pressed.push(label)}
        />
      ))}
    </>,
  );
});
afterEach(() => wait(2 * SETTLE_MS));

test.each([0, 120, 400])('a second tap after %i ms does nothing, whatever it lands on', (gap) => {
  tap('Stop');
  wait(gap);
  for (const name of ['Stop', 'Start', 'More']) tap(name, 112);
  expect(pressed).toEqual(['Stop']);
});

test('a later tap counts, and so does a quick one elsewhere', () => {
  tap('Stop');
  wait(600);
  tap('Start');
  tap('Stop', 180);
  expect(pressed).toEqual(['Stop', 'Start', 'Stop']);
});

test('a stepper takes every tap', () => {
  for (let taps = 0; taps < 3; taps++) tap('More');
  expect(pressed).toHaveLength(3);
});

test('presses by keyboard or screen reader all count', () => {
  tap('Stop', 0);
  tap('Start', 0);
  expect(pressed).toEqual(['Stop', 'Start']);
});
