import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { isGarbled } from '../../../lib/isGarbled';
import { ImportError, MAX_FILE_BYTE_COUNT } from '../importError';
import type { ImportFormat, ProgressCallback, SourceTable } from '../importFormat';
import { extractDocuments } from './extractDocuments';
import { readCsv } from './readCsv';
import { readWaypoints } from './readWaypoints';

const HEAD_LENGTH = 1000;
const XML_START = /^\s*<(\?xml|!|(\w+:)?(gpx|kml|html)\b)/i;
const JSON_START = /^[\s[]*\{\s*"/;
// eslint-disable-next-line no-control-regex -- Text files do not contain these control characters.
const BINARY_CONTENT = /^%PDF|\0\0\0\0|[\x02-\x08]/;
const LEGACY_WORKBOOK_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

function decodeText(bytes: Uint8Array, encoding: string | null): string {
  const text = legacyHookDecode(bytes, encoding ?? 'utf-8');
  const head = text.slice(0, HEAD_LENGTH);
  if (LEGACY_WORKBOOK_SIGNATURE.every((byte, index) => bytes[index] === byte))
    throw new ImportError('workbook');
  if (BINARY_CONTENT.test(head)) throw new ImportError('unsupportedType');
  if (JSON_START.test(head))
    throw new ImportError(head.includes('"schemaVersion"') ? 'backup' : 'unsupportedType');
  // After the user has selected an encoding, garbled rows are skipped one by one, unless all are UTF-16.
  if (encoding === null ? isGarbled(text) : head[1] === '\0') throw new ImportError('garbledText');
  return text;
}

/**
 * Reads a GPX, KML, KMZ or CSV file, recognized by its content. `encoding` is the user's selection, or null
 * for UTF-8; a byte order mark overrides it. Rejects with `ImportError`.
 */
export async function readSourceTable(
  format: ImportFormat,
  bytes: Uint8Array,
  encoding: string | null,
  onProgress: ProgressCallback,
): Promise<SourceTable> {
  if (bytes.length > MAX_FILE_BYTE_COUNT) throw new ImportError('tooLarge');
  const texts = extractDocuments(bytes).map((document) => decodeText(document, encoding));
  const [firstText = ''] = texts;
  if (!XML_START.test(firstText.slice(0, HEAD_LENGTH))) return readCsv(format, firstText);
  if (format.kind !== 'campsites') throw new ImportError('mapFile');
  // XML forbids whitespace before its declaration, but copied and templated files have it.
  return readWaypoints(
    texts.map((text) => text.trimStart()),
    onProgress,
  );
}
