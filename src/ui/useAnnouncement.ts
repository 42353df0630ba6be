import { useEffect } from 'react';
import { useDependencies } from '../store/useDependencies';

/** Has a screen reader speak `message` whenever it changes. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  const { system } = useDependencies();
  useEffect(() => {
    if (message) system.announceMessage(message);
  }, [system, message]);
}
