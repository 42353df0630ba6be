import type { BackButton } from '../../src/platform/BackButton';

export interface FakeBackButton extends BackButton {
  press(): void;
}

export function createFakeBackButton(): FakeBackButton {
  let listeners: (() => void)[] = [];
  return {
    subscribe(listener) {
      listeners = [...listeners, listener];
      return () => {
        listeners = listeners.filter((candidate) => candidate !== listener);
      };
    },
    press: () => listeners.at(-1)?.(),
  };
}
