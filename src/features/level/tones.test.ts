import { getToneCue } from './tones';

test.each([
  [8, 1500],
  [-2.5, 850],
  [1.5, 500],
  [0.6, 185],
])('an error of %d° repeats the approach tone every %d ms', (error, intervalMs) => {
  expect(getToneCue({ error, tolerance: 0.5 }, 'approach')).toEqual({ tone: 'approach', intervalMs });
});

test.each([
  [0.5, 'approach', 'level'],
  [0.6, 'approach', 'approach'],
  [0.6, 'level', 'level'],
  [-0.7, 'level', 'approach'],
])('an error of %d° after the %s tone plays the %s tone', (error, previousTone, expected) => {
  expect(getToneCue({ error, tolerance: 0.5 }, previousTone).tone).toBe(expected);
});
