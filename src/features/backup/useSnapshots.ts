import { useEffect, useState } from 'react';
import { useDependencies } from '../../store/useDependencies';
import type { Snapshot } from './snapshot';
import { listSnapshots } from './snapshotFiles';

export type SnapshotListing = Snapshot[] | 'loading' | 'failed';

/** Lists the snapshots, newest first, and lists them again when `refreshKey` changes. */
export function useSnapshots(refreshKey?: unknown): SnapshotListing {
  const { snapshotDirectory } = useDependencies();
  const [listing, setListing] = useState<SnapshotListing>('loading');

  useEffect(() => {
    listSnapshots(snapshotDirectory).then(setListing, () => setListing('failed'));
  }, [snapshotDirectory, refreshKey]);

  return listing;
}
