const RETAINED_COUNT_BY_KIND = { daily: 7, import: 3, recovery: 3 };

/** `import` precedes a restore or file import. `recovery` is the last one of a database that did not open. */
export type SnapshotKind = keyof typeof RETAINED_COUNT_BY_KIND;

/** The file name holds every field, so that listing snapshots reads no file. */
export interface Snapshot {
  /** Orders snapshots, since the phone's clock can move backward. */
  sequenceNumber: number;
  kind: SnapshotKind;
  /** Milliseconds since the Unix epoch. */
  timestamp: number;
  itemCount: number;
  taskCount: number;
  campsiteCount: number;
}

const FILE_NAME_PATTERN = /^(\d+)-(daily|import|recovery)-(\d+)-(\d+)items-(\d+)tasks-(\d+)campsites\.json$/;

export function formatSnapshotFileName(snapshot: Snapshot): string {
  const { sequenceNumber, kind, timestamp, itemCount, taskCount, campsiteCount } = snapshot;
  return `${sequenceNumber}-${kind}-${timestamp}-${itemCount}items-${taskCount}tasks-${campsiteCount}campsites.json`;
}

/** Returns the snapshots among `fileNames`, newest first. */
export function parseSnapshotFileNames(fileNames: readonly string[]): Snapshot[] {
  return fileNames
    .map((fileName) => FILE_NAME_PATTERN.exec(fileName))
    .filter((match) => match !== null)
    .map(([, sequenceNumber, kind, timestamp, itemCount, taskCount, campsiteCount]) => ({
      sequenceNumber: Number(sequenceNumber),
      kind: kind as SnapshotKind,
      timestamp: Number(timestamp),
      itemCount: Number(itemCount),
      taskCount: Number(taskCount),
      campsiteCount: Number(campsiteCount),
    }))
    .sort((left, right) => right.sequenceNumber - left.sequenceNumber);
}

export function isEmptySnapshot({ itemCount, taskCount, campsiteCount }: Snapshot): boolean {
  return itemCount + taskCount + campsiteCount === 0;
}

/** `snapshots` is ordered newest first. An empty snapshot never evicts one that has data. */
export function findExpiredSnapshots(snapshots: readonly Snapshot[]): Snapshot[] {
  return snapshots.filter((snapshot, index) => {
    const replacements = snapshots
      .slice(0, index)
      .filter((newer) => newer.kind === snapshot.kind)
      .filter((newer) => !isEmptySnapshot(newer) || isEmptySnapshot(snapshot));
    return replacements.length >= RETAINED_COUNT_BY_KIND[snapshot.kind];
  });
}
