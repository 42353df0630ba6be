import Languages from 'lucide-react-native/icons/languages';
import { useCallback, useState, type ReactNode } from 'react';
import { Button } from '../../../ui/Button';
import { ListRow } from '../../../ui/ListRow';
import { ImportError } from '../importError';
import type { ProgressCallback } from '../importFormat';
import { ENCODING_LABELS } from '../read/encodings';
import { readSourceTable } from '../read/readSourceTable';
import { useProgressTask } from '../useProgressTask';
import { EncodingChoice } from './EncodingChoice';
import { FileRefusal } from './FileRefusal';
import type { ImportTarget, NamedValues } from './importTargets';
import { ProgressState } from './ProgressState';
import { ReviewFrame } from './ReviewFrame';
import { TableReview } from './TableReview';

interface FileReviewProps<Values> {
  target: ImportTarget<Values>;
  fileName: string;
  bytes: Uint8Array;
  onChooseFile: () => void;
}

/** Reads the file, asking for its encoding when it is not UTF-8, and then shows the review. */
export function FileReview<Values extends NamedValues>({
  target,
  fileName,
  bytes,
  onChooseFile,
}: FileReviewProps<Values>): ReactNode {
  const [encoding, setEncoding] = useState<string | null>(null);
  const { isRunning, fraction, outcome } = useProgressTask(
    useCallback(
      (onProgress: ProgressCallback) => readSourceTable(target.format, bytes, encoding, onProgress),
      [target, bytes, encoding],
    ),
  );

  if (isRunning || !outcome) {
    return (
      <ReviewFrame fileName={fileName}>
        <ProgressState label="Reading the file" fraction={fraction} />
      </ReviewFrame>
    );
  }
  if (outcome.error instanceof ImportError && outcome.error.reason === 'garbledText') {
    const footer = <Button label="Choose another file" variant="secondary" onPress={onChooseFile} />;
    return (
      <ReviewFrame fileName={fileName} footer={footer}>
        <EncodingChoice bytes={bytes} onSelect={setEncoding} />
      </ReviewFrame>
    );
  }
  if (outcome.error)
    return <FileRefusal fileName={fileName} error={outcome.error} onChooseFile={onChooseFile} />;

  const encodingRow = encoding !== null && (
    <ListRow
      title="Text encoding"
      detail={ENCODING_LABELS[encoding]}
      icon={Languages}
      onPress={() => setEncoding(null)}
    />
  );
  return (
    <TableReview
      target={target}
      fileName={fileName}
      table={outcome.result}
      encodingRow={encodingRow}
      onChooseFile={onChooseFile}
    />
  );
}
