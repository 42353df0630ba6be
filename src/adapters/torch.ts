import type { Spec as TorchModule } from '../../modules/device/src/NativeTorch';
import type { Torch } from '../platform/Torch';
import { shareNativeEvent } from './sharedSubscription';

export function createTorch(torchModule: TorchModule): Torch {
  return {
    setTorch: (isOn) => torchModule.setTorch(isOn),
    subscribeToState: shareNativeEvent(
      (listener) => torchModule.onStateChange((event) => listener(event.isOn)),
      (isEnabled) => torchModule.setStateEventsEnabled(isEnabled),
    ),
  };
}
