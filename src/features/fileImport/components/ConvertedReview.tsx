import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Columns3 from 'lucide-react-native/icons/columns-3';
import { useCallback, type ReactNode } from 'react';
import { Button } from '../../../ui/Button';
import { RowCard } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { convertTable } from '../convert/convertTable';
import type { Conventions, ProgressCallback, SourceTable } from '../importFormat';
import { ANSWER_LABELS, QUESTION_TITLES } from '../reviewMessages';
import { useProgressTask } from '../useProgressTask';
import { FileRefusal } from './FileRefusal';
import type { ImportTarget, NamedValues } from './importTargets';
import { ProgressState } from './ProgressState';
import { QuestionChoice } from './QuestionChoice';
import { RecordReview } from './RecordReview';
import { ReviewFrame } from './ReviewFrame';

export interface TableReviewProps<Values> {
  target: ImportTarget<Values>;
  fileName: string;
  table: SourceTable;
  /** The row that changes the encoding, when the user has selected one. */
  encodingRow: ReactNode;
  onChooseFile: () => void;
}

interface ConvertedReviewProps<Values> extends TableReviewProps<Values> {
  answers: Partial<Conventions>;
  onAnswer: (answer: Partial<Conventions>) => void;
  onEditColumns: () => void;
}

/** Converts the rows, asks each open question, and then shows the records. */
export function ConvertedReview<Values extends NamedValues>({
  target,
  fileName,
  table,
  encodingRow,
  answers,
  onAnswer,
  onEditColumns,
  onChooseFile,
}: ConvertedReviewProps<Values>): ReactNode {
  const { isRunning, fraction, outcome } = useProgressTask(
    useCallback(
      (onProgress: ProgressCallback) => convertTable(target.format, table, answers, onProgress),
      [target, table, answers],
    ),
  );

  if (isRunning || !outcome) {
    return (
      <ReviewFrame fileName={fileName}>
        <ProgressState label="Checking the entries" fraction={fraction} />
      </ReviewFrame>
    );
  }
  if (outcome.error)
    return <FileRefusal fileName={fileName} error={outcome.error} onChooseFile={onChooseFile} />;

  const { questions } = outcome.result;
  const openQuestion = questions.find(({ name }) => answers[name] === undefined);
  if (openQuestion) {
    const footer = <Button label="Change columns" variant="secondary" onPress={onEditColumns} />;
    return (
      <ReviewFrame fileName={fileName} footer={footer}>
        <QuestionChoice question={openQuestion} onAnswer={onAnswer} />
      </ReviewFrame>
    );
  }

  const { fields } = table.layout;
  const settingsCard = (table.fileType === 'csv' || encodingRow) && (
    <RowCard>
      {table.fileType === 'csv' && (
        <ListRow
          title="Columns"
          detail={`${fields.filter(Boolean).length} of ${fields.length} matched`}
          icon={Columns3}
          onPress={onEditColumns}
        />
      )}
      {encodingRow}
      {questions.map(({ name }) => (
        <ListRow
          key={name}
          title={ANSWER_LABELS[answers[name]!]}
          detail={QUESTION_TITLES[name]}
          icon={CircleQuestionMark}
          onPress={() => onAnswer({ [name]: undefined })}
        />
      ))}
    </RowCard>
  );
  return (
    <RecordReview
      target={target}
      fileName={fileName}
      table={table}
      conversion={outcome.result}
      settingsCard={settingsCard}
      onChooseFile={onChooseFile}
    />
  );
}
