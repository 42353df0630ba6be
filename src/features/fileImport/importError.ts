export const MAX_FILE_BYTE_COUNT = 20_000_000;
export const MAX_RECORD_COUNT = 20_000;
export const MAX_COLUMN_COUNT = 200;

interface FailureText {
  title: string;
  message: string;
}

const SPLIT_ADVICE = 'Split it into smaller files and import each one.';

const FAILURE_TEXTS = {
  unreadable: {
    title: 'The file did not open',
    message: 'If it is in cloud storage, download it to this phone first. Then try again.',
  },
  tooLarge: { title: 'This file is too large', message: `The limit is 20 MB a file. ${SPLIT_ADVICE}` },
  tooLargeUnzipped: {
    title: 'This file is too large',
    message: `Unzipped, it is over the limit of 20 MB a file. ${SPLIT_ADVICE}`,
  },
  tooManyRecords: {
    title: 'This file has too many entries',
    message: `The limit is 20,000 entries a file. ${SPLIT_ADVICE}`,
  },
  tooManyColumns: {
    title: 'This file has too many columns',
    message: `The limit is ${MAX_COLUMN_COUNT} columns. Delete the ones that you do not need and save it again.`,
  },
  empty: { title: 'This file is empty', message: 'It has no entries to import.' },
  garbledText: {
    title: 'Some letters would come out wrong',
    message: 'This file is not saved as UTF-8 text. Choose the encoding that makes it read correctly.',
  },
  truncated: {
    title: 'This file is cut short',
    message: 'It ends in the middle, as an unfinished download does. Export or download it again.',
  },
  malformedXml: {
    title: 'This file is damaged',
    message: 'Its contents cannot be read. Export it again from the app that made it.',
  },
  malformedZip: {
    title: 'This file is damaged',
    message: 'It cannot be unzipped, and may be cut short. Export or download it again.',
  },
  unbalancedQuote: {
    title: 'A quotation mark is not closed',
    message: 'The file may be cut short. Fix the quotation marks in that row, or export the file again.',
  },
  unsupportedType: {
    title: 'This kind of file cannot be imported',
    message: 'Sites come from GPX, KML, KMZ or CSV files, and items from CSV files.',
  },
  workbook: {
    title: 'This is a spreadsheet workbook',
    message: 'Open it in your spreadsheet app, save it as CSV, and choose that file.',
  },
  backup: { title: 'This is a backup', message: 'To use it, open Settings and restore it from Backup.' },
  mapFile: {
    title: 'This is a map file',
    message: 'Items come from CSV files. To add its places, import it as sites in the Camp Log.',
  },
  trackOnly: {
    title: 'Only tracks or routes here',
    message:
      'This file has no waypoints, and points along a track are not sites. Export your waypoints instead.',
  },
  networkLinkOnly: {
    title: 'Only a link to an online map',
    message:
      'This file holds no places of its own. In Google My Maps, export again with “Keep data up to date” turned off.',
  },
  noWaypoints: { title: 'No places in this file', message: 'It has no waypoints or pins to import.' },
} satisfies Record<string, FailureText>;

type FailureReason = keyof typeof FAILURE_TEXTS;

/** The whole file is refused. */
export class ImportError extends Error {
  readonly reason: FailureReason;
  readonly userText: FailureText;

  /** `location` names where the fault is, in the user's words: `line 12`. */
  constructor(reason: FailureReason, location?: string) {
    super(`Import failed with reason ${reason}${location ? ` at location ${location}` : ''}`);
    const { title, message } = FAILURE_TEXTS[reason];
    this.reason = reason;
    this.userText = { title, message: location ? `The problem is in ${location}. ${message}` : message };
  }
}

/** One row is skipped. The message is shown to the user. */
export class InvalidCellError extends Error {}
