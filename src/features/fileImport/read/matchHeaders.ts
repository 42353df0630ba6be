import { normalizeText } from '../../../lib/text';
import type { ImportField, ImportFormat } from '../importFormat';

export interface HeaderMatch {
  fields: (ImportField | null)[];
  /** Two columns have the same header, so the one to use is unknown. */
  hasTie: boolean;
}

/** The text of several columns is joined for these fields. */
export function acceptsManyColumns(field: ImportField): boolean {
  return field === 'notes' || field === 'description';
}

/** Removes case, accents, punctuation, a bracketed suffix such as `(deg)`, and Homebox's `HB.` prefix. */
function normalizeHeader(header: string): string {
  return normalizeText(header.slice(0, 100)).replace(/^hb\.|[([].*|[^a-z0-9]/g, '');
}

/** Gives each field the column with its best name. Earlier fields of `format` choose first. */
export function matchHeaders(format: ImportFormat, headers: readonly string[]): HeaderMatch {
  const normalizedHeaders = headers.map(normalizeHeader);
  const match: HeaderMatch = { fields: headers.map(() => null), hasTie: false };

  function findFreeColumns(name: string): number[] {
    if (!normalizedHeaders.includes(name)) return [];
    return normalizedHeaders.flatMap((header, index) =>
      header === name && !match.fields[index] ? index : [],
    );
  }

  for (const { field, label, aliases } of format.fieldDefinitions) {
    if (field === 'coordinates' && format.hasRequiredFields(match.fields)) continue;
    const candidates = [normalizeHeader(label), ...aliases].map(findFreeColumns);
    const bestColumns = candidates.find((columns) => columns.length > 0) ?? [];
    const columns = acceptsManyColumns(field) ? candidates.flat() : bestColumns.slice(0, 1);
    for (const index of columns) match.fields[index] = field;
    if (bestColumns.length > columns.length) match.hasTie = true;
  }
  return match;
}
