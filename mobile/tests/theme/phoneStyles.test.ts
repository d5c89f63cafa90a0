import 'react-native-css-interop/dist/runtime/components';

import { execFileSync } from 'node:child_process';

import { act, fireEvent } from '@testing-library/react-native';
import { registerCSS } from 'react-native-css-interop/test';

import { SETTLE_MS } from '@/components/tapGuard';
import { useSettings } from '@/features/settings/settingsStore';
import { PALETTES } from '@/theme/palettes';

import { passTime, press, renderApp, screen } from '../support/renderApp';
import { sampleAnalysis } from '../support/sampleAnalysis';

// The other screen tests ignore class names. These turn them into styles as a phone build does.
const phoneCss = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli.js'), '--input', 'theme/global.css'],
  { encoding: 'utf8', env: { ...process.env, NATIVEWIND_OS: 'ios' }, stdio: 'pipe' },
);

beforeEach(() => {
  registerCSS(phoneCss, { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] });
  useSettings.setState({ theme: 'system' });
});

test('classes become sizes and colours, which follow the theme', async () => {
  await renderApp();
  const title = () => screen.getByRole('heading', { name: 'Analyze' });
  const choose = () => screen.getByRole('button', { name: 'Choose file' });
  expect(title()).toHaveStyle({ fontSize: 32, lineHeight: 38, color: PALETTES.light.ink });
  expect(choose()).toHaveStyle({
    minHeight: 44,
    borderRadius: 14,
    backgroundColor: PALETTES.light['accent-fill'],
  });

  expect(choose()).toHaveStyle({ pointerEvents: 'none' });
  await passTime(SETTLE_MS);
  expect(choose()).not.toHaveStyle({ pointerEvents: 'none' });

  fireEvent(choose(), 'pressIn');
  expect(choose()).toHaveStyle({ opacity: expect.closeTo(0.7) });

  act(() => useSettings.setState({ theme: 'dark' }));
  expect(title()).toHaveStyle({ color: PALETTES.dark.ink });
});

test('every screen and sheet gets its styles without a warning', async () => {
  const complaints = ['log', 'warn', 'error'].map((level) => jest.spyOn(console, level));
  await renderApp('/', [sampleAnalysis()]);
  for (const tab of ['Record', 'Tuner', 'Settings', 'History']) await press(tab, 'tab');
  fireEvent.press(screen.getByTestId('history-row'));
  for (const panel of ['Circle', 'Capo', 'Chords']) await press(panel, 'radio');
  await press(/^Tempo/);
  expect(screen.getByLabelText('Beats per minute')).toHaveStyle({
    backgroundColor: PALETTES.light.inset,
  });
  expect(
    screen.UNSAFE_root.findAll((node) => typeof node.type === 'string' && node.props.className),
  ).toEqual([]);
  expect(complaints.flatMap((spy) => spy.mock.calls)).toEqual([]);
});
