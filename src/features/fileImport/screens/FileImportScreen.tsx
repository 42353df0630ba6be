import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState, type ReactNode } from 'react';
import { useDependencies } from '../../../store/useDependencies';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/Screen';
import { ScrollArea } from '../../../ui/ScrollArea';
import { useExclusiveTask } from '../../../ui/useExclusiveTask';
import { ExportSection } from '../components/ExportSection';
import { FileRefusal } from '../components/FileRefusal';
import { FileReview } from '../components/FileReview';
import { ImportIntroduction } from '../components/ImportIntroduction';
import {
  ITEM_TARGET,
  CAMPSITE_TARGET,
  type ImportTarget,
  type NamedValues,
} from '../components/importTargets';
import { ImportError, MAX_FILE_BYTE_COUNT } from '../importError';
import type { ImportKind } from '../importFormat';

/** The bytes stay in component state, because route parameters must be serializable. */
type Selection = { key: number; fileName: string } & ({ bytes: Uint8Array } | { error: ImportError });

function ImportFlow<Values extends NamedValues>({ target }: { target: ImportTarget<Values> }): ReactNode {
  const { fileTransfer } = useDependencies();
  const [selection, setSelection] = useState<Selection | null>(null);
  const { isRunning: isPicking, runTask } = useExclusiveTask();

  async function pickFile(): Promise<void> {
    const key = (selection?.key ?? 0) + 1;
    try {
      const result = await fileTransfer.pickFile(MAX_FILE_BYTE_COUNT);
      if (result.status === 'picked') setSelection({ key, fileName: result.fileName, bytes: result.bytes });
      if (result.status === 'tooLarge')
        setSelection({ key, fileName: result.fileName, error: new ImportError('tooLarge') });
    } catch {
      setSelection({ key, fileName: '', error: new ImportError('unreadable') });
    }
  }

  const chooseFile = (): Promise<void> => runTask(pickFile);

  if (selection && 'error' in selection) {
    return <FileRefusal fileName={selection.fileName} error={selection.error} onChooseFile={chooseFile} />;
  }
  if (selection) {
    const { key, fileName, bytes } = selection;
    return (
      <FileReview key={key} target={target} fileName={fileName} bytes={bytes} onChooseFile={chooseFile} />
    );
  }
  return (
    <Screen
      title="Import & export"
      subtitle={target.collectionName}
      footer={
        <Button
          label={isPicking ? 'Opening the file…' : 'Choose a file'}
          icon={FolderOpen}
          isDisabled={isPicking}
          onPress={chooseFile}
        />
      }
    >
      <ScrollArea>
        <ImportIntroduction target={target} />
        <ExportSection target={target} />
      </ScrollArea>
    </Screen>
  );
}

export function FileImportScreen({ kind }: { kind: ImportKind }): ReactNode {
  return kind === 'campsites' ? (
    <ImportFlow key={kind} target={CAMPSITE_TARGET} />
  ) : (
    <ImportFlow key={kind} target={ITEM_TARGET} />
  );
}
