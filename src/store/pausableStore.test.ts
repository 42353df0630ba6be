import { configureStore } from '@reduxjs/toolkit';
import { createPausableStore } from './pausableStore';

function incrementWhilePaused() {
  const source = configureStore({
    reducer: (count = 0, action) => (action.type === 'incremented' ? count + 1 : count),
  });
  const { store, setIsPaused } = createPausableStore(source);
  const observedCounts = [];
  store.subscribe(() => observedCounts.push(store.getState()));
  setIsPaused(true);
  store.dispatch({ type: 'incremented' });
  return { source, store, setIsPaused, observedCounts };
}

test('a paused store keeps its state and notifies no listener', () => {
  const { store, observedCounts } = incrementWhilePaused();

  expect([store.getState(), observedCounts]).toEqual([0, []]);
});

test('a paused store dispatches to its source', () => {
  expect(incrementWhilePaused().source.getState()).toBe(1);
});

test('resuming notifies the listeners of the current state', () => {
  const { setIsPaused, observedCounts } = incrementWhilePaused();

  setIsPaused(false);

  expect(observedCounts).toEqual([1]);
});
