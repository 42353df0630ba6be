import { unzipSync, type Unzipped, type UnzipFileInfo } from 'fflate';
import { sumNumbers } from '../../../lib/numbers';
import { ImportError, MAX_FILE_BYTE_COUNT } from '../importError';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** The macOS archiver adds a metadata entry with the same extension under `__MACOSX`. */
const KML_ENTRY = /^(?!__MACOSX\/).*\.kml$/i;
/** Entries of XLSX, ODS and Numbers files. */
const WORKBOOK_ENTRY = /^(xl\/|content\.xml$|Index\/)/;

function isZipArchive(bytes: Uint8Array): boolean {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

function unzipEntries(bytes: Uint8Array, filter: (entry: UnzipFileInfo) => boolean): Unzipped {
  try {
    return unzipSync(bytes, { filter });
  } catch {
    throw new ImportError('malformedZip');
  }
}

function listEntries(bytes: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  unzipEntries(bytes, (entry) => {
    entries.push(entry);
    return false;
  });
  return entries;
}

/**
 * Returns every KML document of a KMZ archive, or `bytes` alone for any other file. The size limit is checked
 * before anything is inflated.
 */
export function extractDocuments(bytes: Uint8Array): Uint8Array[] {
  if (!isZipArchive(bytes)) return [bytes];
  const entries = listEntries(bytes);
  const kmlEntries = entries.filter(({ name }) => KML_ENTRY.test(name));
  if (kmlEntries.length === 0) {
    throw new ImportError(
      entries.some(({ name }) => WORKBOOK_ENTRY.test(name)) ? 'workbook' : 'unsupportedType',
    );
  }
  if (sumNumbers(kmlEntries.map((entry) => entry.originalSize)) > MAX_FILE_BYTE_COUNT) {
    throw new ImportError('tooLargeUnzipped');
  }
  return Object.values(unzipEntries(bytes, ({ name }) => KML_ENTRY.test(name)));
}
