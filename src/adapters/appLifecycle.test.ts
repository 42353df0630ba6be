import { createAppLifecycle } from './appLifecycle';

test.each([
  ['an Android app switch', ['background', 'active'], [false, true]],
  ['an iOS app switch', ['inactive', 'background', 'active'], [false, true]],
  ['an iOS permission prompt', ['inactive', 'active'], []],
])('reports each foreground change once during %s', (_description, states, expected) => {
  const appState = { currentState: 'active', addEventListener: jest.fn() };
  const changes = [];
  createAppLifecycle(appState).subscribe((isInForeground) => changes.push(isInForeground));
  const [, handleChange] = appState.addEventListener.mock.calls[0];

  for (const state of states) {
    appState.currentState = state;
    handleChange(state);
  }

  expect(changes).toEqual(expected);
});
