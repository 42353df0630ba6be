import { normalizeEncoding } from '@exodus/bytes/encoding-lite.js';
import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { TABLES } from '../src/app/tables';
import { formatEntities } from '../src/features/backup/backupFormat';
import { parseBackup } from '../src/features/backup/parseBackup';
import { CONVENTION_OPTIONS } from '../src/features/fileImport/convert/inferConventions';
import type { ImportFormat } from '../src/features/fileImport/importFormat';
import { ITEM_FORMAT } from '../src/features/fileImport/itemFormat';
import { CAMPSITE_FORMAT } from '../src/features/fileImport/campsiteFormat';
import { parseImportFile } from './parseImportFile';

const USAGE = `Usage: npm run -s parse-file -- <sites|items|backup> FILE [--encoding NAME]
  [--coordinate-order latFirst|lonFirst] [--date-order monthFirst|dayFirst] [--decimal-mark point|comma]`;

const FORMATS: Record<'sites' | 'items', ImportFormat> = { sites: CAMPSITE_FORMAT, items: ITEM_FORMAT };

const argumentsSchema = z.object({
  positionals: z.tuple([z.enum(['sites', 'items', 'backup']), z.string()]),
  values: z.object({
    encoding: z.string().refine(normalizeEncoding, 'Unknown encoding').optional(),
    'coordinate-order': z.enum(CONVENTION_OPTIONS.coordinateOrder).optional(),
    'date-order': z.enum(CONVENTION_OPTIONS.dateOrder).optional(),
    'decimal-mark': z.enum(CONVENTION_OPTIONS.decimalMark).optional(),
  }),
});

function parseArguments(): z.infer<typeof argumentsSchema> {
  const optionNames = Object.keys(argumentsSchema.shape.values.shape);
  const options = Object.fromEntries(optionNames.map((name) => [name, { type: 'string' as const }]));
  const result = argumentsSchema.safeParse(parseArgs({ options, allowPositionals: true }));
  if (!result.success) throw new Error(`${z.prettifyError(result.error)}\n${USAGE}`);
  return result.data;
}

function parseBackupFile(
  bytes: Uint8Array,
  encoding?: string,
): { records?: object; skipped: []; errorMessage?: string } {
  const { records, errorMessage } = parseBackup(bytes, TABLES, encoding);
  return { records: records && formatEntities(records, TABLES), skipped: [], errorMessage };
}

async function printParsedFile(): Promise<void> {
  const { positionals, values } = parseArguments();
  const [kind, filePath] = positionals;
  const bytes = await readFile(filePath);
  const answers = {
    coordinateOrder: values['coordinate-order'],
    dateOrder: values['date-order'],
    decimalMark: values['decimal-mark'],
  };
  const result =
    kind === 'backup'
      ? parseBackupFile(bytes, values.encoding)
      : await parseImportFile(FORMATS[kind], bytes, { encoding: values.encoding, answers });
  if (result.errorMessage !== undefined) throw new Error(result.errorMessage);
  console.log(JSON.stringify({ records: result.records, skipped: result.skipped }, null, 2));
}

printParsedFile().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
