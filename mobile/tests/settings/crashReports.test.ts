import Bugsnag from '@bugsnag/expo';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { RequestFailure } from '@/features/core/api/RequestFailure';
import { reportCrash, startCrashReports } from '@/features/core/crashReports';

import { press, renderApp, screen } from '../support/renderApp';
import { sampleAnalysis } from '../support/sampleAnalysis';

const mockPayloads: string[] = [];

// The real client builds each report. This takes the place of the part that sends it.
jest.mock('@bugsnag/delivery-expo', () => (client) => ({
  sendEvent(report) {
    const { event } = jest.requireActual('@bugsnag/core/lib/json-payload');
    mockPayloads.push(event(report, client._config.redactedKeys));
  },
}));

beforeEach(() => {
  mockPayloads.length = 0;
  for (const level of ['error', 'warn', 'debug']) jest.spyOn(console, level).mockImplementation();
});

test('without a key nothing starts', () => {
  startCrashReports(undefined);
  reportCrash(new Error('Unheard'));
  expect([Bugsnag.isStarted(), mockPayloads]).toEqual([false, []]);
});

describe('with a key', () => {
  beforeEach(() => startCrashReports('0'.repeat(32)));

  test('a report has the error’s class, code and stack, and none of the user’s text', async () => {
    console.warn('Playing SECRET');
    await fetch('http://localhost/SECRET').catch(() => undefined);
    reportCrash(new RangeError('Cannot open SECRET.mp3', { cause: new Error('SECRET@a.com') }));
    reportCrash(new Error('Failed', { cause: { title: 'SECRET' } }));
    reportCrash({ idToken: 'SECRET' });
    reportCrash(new RequestFailure('timeout'));

    const errors = mockPayloads.map((payload) => JSON.parse(payload).events[0].exceptions[0]);
    expect(errors).toHaveLength(4);
    expect(errors[0].errorClass).toBe('RangeError');
    expect(errors[0].stacktrace[0].file).toContain('crashReports.test');
    expect(errors[3].message).toBe('timeout');
    expect(mockPayloads.join()).not.toContain('SECRET');
  });

  test('a store that fails to load is reported, and Try again opens it whole', async () => {
    AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('The device is locked'));
    await renderApp('/history', [sampleAnalysis()]);
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(mockPayloads).toHaveLength(1);
    await press('Try again');
    await press('History', 'tab');
    expect(screen.getAllByTestId('history-row')).toHaveLength(1);
  });
});
