import { expect, test } from 'vitest';
import { mustRelock } from './absence';

test.each([
  ['59 s away', 59, 59, false],
  ['60 s away', 60, 60, true],
  ['a short sleep', 30, 1, false],
  ['a long sleep, which stops the steady clock', 600, 1, true],
  ['the clock set back to the time of leaving', 1, 120, true],
  ['the clock set back after a sleep', -3600, 10, true],
])('%s', (_, wall, steady, locks) => {
  expect(mustRelock({ wall: 0, steady: 0 }, { wall: wall * 1000, steady: steady * 1000 })).toBe(locks);
});
