import type { ConventionName } from './convert/inferConventions';
import type { Conventions, ImportFormat, SourceTable } from './importFormat';

export const QUESTION_TITLES: Record<ConventionName, string> = {
  coordinateOrder: 'Which number comes first?',
  dateOrder: 'Does the day or the month come first?',
  decimalMark: 'Decimal point or decimal comma?',
};

export const ANSWER_LABELS: Record<Conventions[ConventionName], string> = {
  latFirst: 'Latitude first',
  lonFirst: 'Longitude first, as Garmin writes it',
  monthFirst: 'Month first',
  dayFirst: 'Day first',
  point: 'Decimal point',
  comma: 'Decimal comma',
};

const ROW_NOUNS: Record<SourceTable['fileType'], string> = { csv: 'Row', gpx: 'Waypoint', kml: 'Place' };

export function describeRowNumber({ fileType }: SourceTable, rowNumber: number): string {
  return `${ROW_NOUNS[fileType]} ${rowNumber}`;
}

/** Says why the user must look at the column match. Null when it needs no attention. */
export function describeColumnWarning(format: ImportFormat, { layout }: SourceTable): string | null {
  if (!format.hasRequiredFields(layout.fields)) {
    return format.kind === 'campsites'
      ? 'Choose the columns that hold the latitude and the longitude.'
      : 'Choose the column that holds the item’s name.';
  }
  return layout.isCertain
    ? null
    : 'The headers are missing, unfamiliar or repeated, so this match is a guess.';
}
