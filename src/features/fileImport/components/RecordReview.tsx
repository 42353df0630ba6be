import { useMemo, useState, type ReactNode } from 'react';
import { groupBy } from '../../../lib/collections';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { ScrollArea } from '../../../ui/ScrollArea';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { useFormatter } from '../../../ui/useFormatter';
import type { Conversion } from '../convert/convertTable';
import { createDuplicatePredicate } from '../duplicates';
import { runImport, type ImportOutcome } from '../fileImportThunks';
import type { SourceTable } from '../importFormat';
import { ImportedIllustration } from './illustrations';
import type { ImportTarget, NamedValues } from './importTargets';
import { ProgressState } from './ProgressState';
import { ReviewFrame } from './ReviewFrame';
import { ReviewList } from './ReviewList';

interface RecordReviewProps<Values> {
  target: ImportTarget<Values>;
  fileName: string;
  table: SourceTable;
  conversion: Conversion<Values>;
  settingsCard: ReactNode;
  onChooseFile: () => void;
}

type ImportState = ImportOutcome | { status: 'reviewing' } | { status: 'running'; fraction: number };

const FAILURE_MESSAGES = {
  snapshotFailed:
    'The safety snapshot before an import could not be saved. Free up some space and try again.',
  commitFailed: 'Free up some space and try again.',
};

/** Shows what the import adds and leaves out, and runs it. */
export function RecordReview<Values extends NamedValues>({
  target,
  fileName,
  table,
  conversion,
  settingsCard,
  onChooseFile,
}: RecordReviewProps<Values>): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { formatCount } = useFormatter();
  const [state, setState] = useState<ImportState>({ status: 'reviewing' });
  // The selector returns null once the import starts, so its own rows do not regroup the records.
  const isReviewing = state.status !== 'running' && state.status !== 'imported';
  const storedRecords = useAppSelector((rootState) =>
    isReviewing ? target.selectStoredRecords(rootState) : null,
  );
  const groups = useMemo(() => {
    const recordsByIsDuplicate = groupBy(
      conversion.records,
      createDuplicatePredicate(target.format, storedRecords ?? []),
    );
    return {
      newRecords: recordsByIsDuplicate.get(false) ?? [],
      duplicates: recordsByIsDuplicate.get(true) ?? [],
      skipped: conversion.skipped,
    };
  }, [target, conversion, storedRecords]);
  const newCount = groups.newRecords.length;
  const successTitle =
    state.status === 'imported' ? `${formatCount(state.recordCount, target.noun)} added` : undefined;
  useAnnouncement(successTitle);

  async function importRecords(): Promise<void> {
    const onProgress = (fraction: number): void => setState({ status: 'running', fraction });
    onProgress(0);
    setState(await dispatch(runImport(target.command, { records: groups.newRecords, onProgress })));
  }

  if (successTitle) {
    return (
      <Screen title="Import finished" subtitle={fileName}>
        <ScrollArea>
          <EmptyState
            illustration={<ImportedIllustration />}
            title={successTitle}
            message={`Your ${target.collectionName} is up to date. A snapshot from before this import is in Settings.`}
          >
            <Button label="Done" onPress={navigation.goBack} />
            <Button label="Import another file" variant="text" onPress={onChooseFile} />
          </EmptyState>
        </ScrollArea>
      </Screen>
    );
  }
  if (state.status === 'running') {
    return (
      <Screen title="Importing" subtitle={fileName}>
        <ProgressState label={`Adding to your ${target.collectionName}`} fraction={state.fraction} />
      </Screen>
    );
  }

  const failureMessage =
    state.status === 'snapshotFailed' || state.status === 'commitFailed'
      ? FAILURE_MESSAGES[state.status]
      : null;
  const header = (
    <>
      {failureMessage && <Notice tone="danger" title="Nothing was imported" message={failureMessage} />}
      {settingsCard}
    </>
  );
  const footer =
    newCount > 0 ? (
      <Button label={`Import ${formatCount(newCount, target.noun)}`} onPress={importRecords} />
    ) : (
      <Button label="Choose another file" variant="secondary" onPress={onChooseFile} />
    );
  return (
    <ReviewFrame
      fileName={fileName}
      answer={newCount > 0 ? formatCount(newCount, `new ${target.noun}`) : 'Nothing new to add'}
      footer={footer}
    >
      <ReviewList target={target} table={table} groups={groups} header={header} />
    </ReviewFrame>
  );
}
