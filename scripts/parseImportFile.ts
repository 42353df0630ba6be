import { convertTable, type SkippedRow } from '../src/features/fileImport/convert/convertTable';
import { ImportError } from '../src/features/fileImport/importError';
import type { Conventions, ImportFormat } from '../src/features/fileImport/importFormat';
import { readSourceTable } from '../src/features/fileImport/read/readSourceTable';
import {
  ANSWER_LABELS,
  describeColumnWarning,
  describeRowNumber,
  QUESTION_TITLES,
} from '../src/features/fileImport/reviewMessages';

export type ParseResult<Values> =
  | { records: Values[]; skipped: SkippedRow[]; errorMessage?: never }
  | { errorMessage: string; records?: never };

interface ParseOptions {
  encoding?: string;
  answers?: Partial<Conventions>;
}

async function ignoreProgress(): Promise<void> {}

/** Runs the app's import without its screens. Whatever the review screen would ask is an error message. */
export async function parseImportFile<Values>(
  format: ImportFormat<Values>,
  bytes: Uint8Array,
  { encoding, answers = {} }: ParseOptions = {},
): Promise<ParseResult<Values>> {
  try {
    const table = await readSourceTable(format, bytes, encoding ?? null, ignoreProgress);
    const columnWarning = describeColumnWarning(format, table);
    if (columnWarning) return { errorMessage: `Check the columns. ${columnWarning}` };

    const { records, skipped, questions } = await convertTable(format, table, answers, ignoreProgress);
    const question = questions.find(({ name }) => answers[name] === undefined);
    if (question) {
      const readings = question.options.map(({ value, reading }) => `${reading} (${ANSWER_LABELS[value]})`);
      const location = describeRowNumber(table, question.rowNumber);
      return {
        errorMessage: `${QUESTION_TITLES[question.name]} ${location} has “${question.text}”: ${readings.join(' or ')}.`,
      };
    }
    if (records.length > 0) return { records, skipped };
    const reasons = skipped
      .slice(0, 1)
      .map(({ number, reason }) => `${describeRowNumber(table, number)}: ${reason}.`);
    return { errorMessage: ['Nothing to import.', ...reasons].join(' ') };
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    return { errorMessage: `${error.userText.title}. ${error.userText.message}` };
  }
}
