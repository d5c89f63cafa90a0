import * as fc from 'fast-check';

import { advance, IDLE, type RecordingEvent } from '@/features/record/recordingMachine';

const PLAIN = 'tap background foreground tab limit interrupted failed allowed started dismiss';
const anyEvent = fc.constantFrom<RecordingEvent>(
  ...PLAIN.split(' ').map((type) => ({ type }) as RecordingEvent),
  { type: 'refused', refusal: 'busy' },
  { type: 'stopped', result: 'saved' },
);

test('each start needs a tap of its own, and is stopped or refused before the flow is idle', () => {
  const property = fc.property(fc.array(anyEvent, { maxLength: 60, size: 'max' }), (events) => {
    let state = IDLE;
    let isTapUnspent = false;
    let isHolding = false;
    for (const event of [...events, { type: 'tab' } as const]) {
      if (event.type === 'tap') isTapUnspent = true;
      if (event.type === 'tab') isTapUnspent = false;
      if (event.type === 'refused') isHolding = false;

      const step = advance(state, event);
      state = step.state;
      if (step.command === 'start') {
        expect([isTapUnspent, isHolding]).toEqual([true, false]);
        [isTapUnspent, isHolding] = [false, true];
      }
      if (step.command === 'stop') {
        expect(isHolding).toBe(true);
        isHolding = false;
      }
      expect(['starting', 'recording'].includes(state.phase)).toBe(isHolding);
    }
    expect(isHolding).toBe(false);
  });
  fc.assert(property, { seed: 4, numRuns: 300 });
});

test('a permission that arrives while the app is away starts nothing', () => {
  const asking = advance(IDLE, { type: 'tap' }).state;
  const away = advance(asking, { type: 'background' }).state;
  expect(advance(away, { type: 'allowed' })).toEqual({ state: IDLE });
});
