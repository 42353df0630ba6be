import { createEmitter } from '../../dev/fakes/emitter';
import { createTorch } from './torch';

test('reports the current state to a second subscriber', () => {
  const emitter = createEmitter();
  const torch = createTorch({
    onStateChange: (listener) => ({ remove: emitter.subscribe(listener) }),
    setStateEventsEnabled: (isEnabled) => isEnabled && emitter.emit({ isOn: true }),
  });
  const listener = jest.fn();
  torch.subscribeToState(jest.fn());

  torch.subscribeToState(listener);

  expect(listener.mock.calls).toEqual([[true]]);
});
