import type { Unsubscribe } from './Unsubscribe';

export interface BackButton {
  /** Consumes hardware back presses while subscribed. Only the most recent subscriber is called. */
  subscribe(listener: () => void): Unsubscribe;
}
