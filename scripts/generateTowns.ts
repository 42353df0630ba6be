/** Writes the town list, from the GeoNames cities500 table. */
import { writeFileSync } from 'node:fs';
import { projectLatLon } from '../src/features/campsites/map/mercator';
import { encodeTownGrid, MAIN_TOWN_MAX_ZOOM, type TownData } from '../src/features/campsites/towns/townGrid';
import { readGeoNames, type GeoNamesRecord } from './mapData/geoNames';
import { calculateLabelZooms } from './mapData/labelZooms';
import { getRegionName } from './mapData/regionNames';

const OUTPUT_PATH = 'src/features/campsites/towns/towns.generated.json';

/** North America, with Central America and the Caribbean, then Australia and New Zealand. */
const FULL_COVERAGE_COUNTRY_CODES = new Set(
  [
    'BM CA GL MX PM US BZ CR GT HN NI PA SV',
    'AG AI AW BB BL BQ BS CU CW DM DO GD GP HT JM KN KY LC MF MQ MS PR SX TC TT VC VG VI',
    'AU NZ',
  ].flatMap((codes) => codes.split(' ')),
);
const LARGE_TOWN_POPULATION = 15_000;
/** A town that is labelled by this zoom is about 20 km from any larger one, and is kept whatever its size. */
const ISOLATED_TOWN_MAX_ZOOM = 8;
/** The GeoNames feature codes of historical, abandoned and destroyed places. */
const UNINHABITED_FEATURE_CODES = new Set(['PPLH', 'PPLCH', 'PPLQ', 'PPLW']);
const CITY_SECTION_FEATURE_CODE = 'PPLX';
/** The least population of a labelled town, indexed by zoom. */
const MIN_LABEL_POPULATIONS = [Infinity, 5_000_000, 1_000_000, 250_000, 50_000, 15_000, 2_000];

/** A section of a city ranks below every town, so that a campsite is described by the city itself. */
function getRankedPopulation({ featureCode, population }: GeoNamesRecord): number {
  return featureCode === CITY_SECTION_FEATURE_CODE ? -1 : population;
}

function getEarliestZoom(record: GeoNamesRecord): number {
  return MIN_LABEL_POPULATIONS.filter((population) => getRankedPopulation(record) < population).length;
}

function isIncluded({ featureCode, countryCode, population }: GeoNamesRecord, minZoom: number): boolean {
  if (minZoom <= ISOLATED_TOWN_MAX_ZOOM) return true;
  if (featureCode === CITY_SECTION_FEATURE_CODE) return false;
  return FULL_COVERAGE_COUNTRY_CODES.has(countryCode) || population >= LARGE_TOWN_POPULATION;
}

const records = readGeoNames()
  .filter(({ featureCode }) => !UNINHABITED_FEATURE_CODES.has(featureCode))
  .sort(
    (first, second) =>
      getRankedPopulation(second) - getRankedPopulation(first) || first.geonameId - second.geonameId,
  );

const labelZooms = calculateLabelZooms(records.map(projectLatLon));

const includedRecords = records
  .map((record, index) => ({ ...record, minZoom: Math.max(labelZooms[index]!, getEarliestZoom(record)) }))
  .filter((record) => isIncluded(record, record.minZoom));

const regionNames = [...new Set(includedRecords.map(getRegionName))];
const towns = includedRecords.map((record) => ({
  ...record,
  regionIndex: regionNames.indexOf(getRegionName(record)),
}));
const mainTowns = towns.filter(({ minZoom }) => minZoom <= MAIN_TOWN_MAX_ZOOM);

const townData: TownData = {
  regionNames,
  allTowns: encodeTownGrid(towns, 1),
  mainTowns: encodeTownGrid(mainTowns, 15),
};
writeFileSync(OUTPUT_PATH, JSON.stringify(townData));
console.log(`Wrote ${towns.length} towns, ${mainTowns.length} of them main towns, to ${OUTPUT_PATH}`);
