import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../ui/Button';
import type { Conventions } from '../importFormat';
import { describeColumnWarning } from '../reviewMessages';
import { ColumnMatch } from './ColumnMatch';
import { ConvertedReview, type TableReviewProps } from './ConvertedReview';
import type { NamedValues } from './importTargets';
import { ReviewFrame } from './ReviewFrame';

/** Holds the user's column match and answers. An uncertain match is shown before the records. */
export function TableReview<Values extends NamedValues>(props: TableReviewProps<Values>): ReactNode {
  const { target, fileName, table: sourceTable, onChooseFile } = props;
  const [table, setTable] = useState(sourceTable);
  const [answers, setAnswers] = useState<Partial<Conventions>>({});
  const hasColumnWarning = describeColumnWarning(target.format, table) !== null;
  const [isEditingColumns, setIsEditingColumns] = useState(hasColumnWarning);
  // Back returns from the columns to the records that the user came from.
  usePreventRemove(isEditingColumns && !hasColumnWarning, () => setIsEditingColumns(false));

  function confirmColumns(): void {
    setTable({ ...table, layout: { ...table.layout, isCertain: true } });
    setIsEditingColumns(false);
  }

  if (!isEditingColumns) {
    return (
      <ConvertedReview
        {...props}
        table={table}
        answers={answers}
        onAnswer={(answer) => setAnswers({ ...answers, ...answer })}
        onEditColumns={() => setIsEditingColumns(true)}
      />
    );
  }
  const footer = target.format.hasRequiredFields(table.layout.fields) ? (
    <Button label="Use these columns" onPress={confirmColumns} />
  ) : (
    <Button label="Choose another file" variant="secondary" onPress={onChooseFile} />
  );
  return (
    <ReviewFrame fileName={fileName} footer={footer}>
      <ColumnMatch
        format={target.format}
        table={table}
        onChange={(layout) => setTable({ ...table, layout })}
      />
    </ReviewFrame>
  );
}
