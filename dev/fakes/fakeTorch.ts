import type { Torch } from '../../src/platform/Torch';
import { createEmitter } from './emitter';

export interface FakeTorch extends Torch {
  isAvailable: boolean;
  isOn: boolean;
}

export function createFakeTorch(): FakeTorch {
  const emitter = createEmitter<boolean>();
  const torch: FakeTorch = {
    isAvailable: true,
    isOn: false,
    async setTorch(isOn) {
      if (!torch.isAvailable) throw new Error(`setTorch(${isOn}) failed: the device has no torch`);
      torch.isOn = isOn;
      emitter.emit(isOn);
    },
    subscribeToState(listener) {
      listener(torch.isOn);
      return emitter.subscribe(listener);
    },
  };
  return torch;
}
