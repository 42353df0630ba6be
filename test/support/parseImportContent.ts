import { parseImportFile } from '../../scripts/parseImportFile';
import { ITEM_FORMAT } from '../../src/features/fileImport/itemFormat';
import { SITE_FORMAT } from '../../src/features/fileImport/siteFormat';

/** `content` is a string, which is encoded as UTF-8, or bytes. */
export function parseSites(content, options = undefined) {
  return parseImportFile(SITE_FORMAT, Buffer.from(content), options);
}

export function parseItems(content, options = undefined) {
  return parseImportFile(ITEM_FORMAT, Buffer.from(content), options);
}
