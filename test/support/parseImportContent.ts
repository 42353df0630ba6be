import { parseImportFile } from '../../scripts/parseImportFile';
import { ITEM_FORMAT } from '../../src/features/fileImport/itemFormat';
import { CAMPSITE_FORMAT } from '../../src/features/fileImport/campsiteFormat';

/** `content` is a string, which is encoded as UTF-8, or bytes. */
export function parseCampsites(content, options = undefined) {
  return parseImportFile(CAMPSITE_FORMAT, Buffer.from(content), options);
}

export function parseItems(content, options = undefined) {
  return parseImportFile(ITEM_FORMAT, Buffer.from(content), options);
}
