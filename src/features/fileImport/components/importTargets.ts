import type { LucideIcon } from 'lucide-react-native';
import MapIcon from 'lucide-react-native/icons/map';
import Table from 'lucide-react-native/icons/table';
import type { Formatter } from '../../../lib/formatter';
import type { LocalDate } from '../../../lib/localDate';
import { joinDetails } from '../../../lib/text';
import type { TextFile } from '../../../platform/FileTransfer';
import type { RootState } from '../../../store/rootReducer';
import { AMENITIES, AMENITY_LABELS, type CampsiteValues } from '../../campsites/campsite';
import { formatCoordinates } from '../../campsites/campsiteLocation';
import { selectCampsites } from '../../campsites/campsitesSelectors';
import { selectItems } from '../../inventory/inventorySelectors';
import type { ItemValues } from '../../inventory/item';
import { formatQuantity } from '../../inventory/itemText';
import { createItemsCsvFile, createCampsitesCsvFile, createCampsitesGpxFile } from '../exportFiles';
import { importItems, importCampsites, type ImportCommand } from '../fileImportCommands';
import type { ImportFormat } from '../importFormat';
import { ITEM_FORMAT } from '../itemFormat';
import { CAMPSITE_FORMAT } from '../campsiteFormat';

export interface NamedValues {
  name: string;
}

interface ExportOption<Values> {
  title: string;
  detail: string;
  icon: LucideIcon;
  createFile: (records: readonly Values[], currentDate: LocalDate) => TextFile;
}

/** Everything that differs between the screens for campsites and for items. */
export interface ImportTarget<Values> {
  format: ImportFormat<Values>;
  command: ImportCommand<Values>;
  selectStoredRecords: (state: RootState) => readonly Values[];
  describeRecord: (values: Values, formatter: Formatter) => string;
  exportOptions: readonly ExportOption<Values>[];
  noun: string;
  collectionName: string;
  heading: string;
  sourcesText: string;
  duplicateText: string;
}

export const CAMPSITE_TARGET: ImportTarget<CampsiteValues> = {
  format: CAMPSITE_FORMAT,
  command: importCampsites,
  selectStoredRecords: selectCampsites,
  describeRecord: (campsite, { formatCount }) =>
    joinDetails([
      formatCoordinates(campsite),
      campsite.rating !== null && formatCount(campsite.rating, 'star'),
      ...AMENITIES.map((amenity) => campsite[amenity] && AMENITY_LABELS[amenity]),
    ]),
  exportOptions: [
    {
      title: 'Export as GPX',
      detail: 'For GPS units and map apps',
      icon: MapIcon,
      createFile: createCampsitesGpxFile,
    },
    { title: 'Export as CSV', detail: 'For spreadsheets', icon: Table, createFile: createCampsitesCsvFile },
  ],
  noun: 'site',
  collectionName: 'Camp Log',
  heading: 'Bring in your sites',
  sourcesText: 'GPX, KML, KMZ or CSV from Garmin, Gaia, Google My Maps or iOverlander.',
  duplicateText: 'These have the name and coordinates of a saved site, so they are not added again.',
};

export const ITEM_TARGET: ImportTarget<ItemValues> = {
  format: ITEM_FORMAT,
  command: importItems,
  selectStoredRecords: selectItems,
  describeRecord: (item, formatter) =>
    joinDetails([
      formatQuantity(item.quantity, item.unit, formatter),
      item.category,
      item.binId !== null && `Bin ${item.binId}`,
      item.expiry !== null && `Expires ${formatter.formatFullDate(item.expiry)}`,
    ]),
  exportOptions: [
    { title: 'Export as CSV', detail: 'For spreadsheets', icon: Table, createFile: createItemsCsvFile },
  ],
  noun: 'item',
  collectionName: 'Inventory',
  heading: 'Bring in your gear list',
  sourcesText: 'A spreadsheet saved as CSV, with columns like Name, Quantity and Bin.',
  duplicateText: 'These have the name and bin of a saved item, so they are not added again.',
};
