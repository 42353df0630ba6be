import type { Unsubscribe } from './Unsubscribe';

export interface Torch {
  /** Rejects when the device has no torch or the system refuses it. */
  setTorch(isOn: boolean): Promise<void>;
  /** Reports the current state, then each change, including those that the system makes. */
  subscribeToState(listener: (isOn: boolean) => void): Unsubscribe;
}
