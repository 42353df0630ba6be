import type { Unsubscribe } from './Unsubscribe';

export interface AppLifecycle {
  isInForeground(): boolean;
  subscribe(listener: (isInForeground: boolean) => void): Unsubscribe;
  /** Runs `task` once, when the JavaScript thread has no other work. The result cancels it. */
  scheduleIdleTask(task: () => void): Unsubscribe;
}
