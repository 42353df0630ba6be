import { zipSync } from 'fflate';
import { parseItems, parseCampsites } from '../../../../test/support/parseImportContent';

const WAYPOINT = '<wpt lat="38.57" lon="-109.55"><name>Cañon</name></wpt>';
const POINT = '<Point><coordinates> -109.55,38.57,0 </coordinates></Point>';
const PLACEMARK = `<Placemark><name>Cañon</name>${POINT}</Placemark>`;
const GPX = `<?xml version="1.0"?><gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">${WAYPOINT}</gpx>`;
const KML = `<kml><Document><name>Trip</name><Folder>${PLACEMARK}</Folder></Document></kml>`;
const NETWORK_LINK = '<kml><NetworkLink><Link><href>files/a.kml</href></Link></NetworkLink></kml>';

function createZip(contentByName) {
  return zipSync(
    Object.fromEntries(Object.entries(contentByName).map(([name, content]) => [name, Buffer.from(content)])),
  );
}

test.each([
  ['GPX 1.1', GPX],
  ['GPX 1.0', `<gpx version="1.0" xmlns="http://www.topografix.com/GPX/1/0">${WAYPOINT}</gpx>`],
  [
    'GPX with a prefix',
    '<g:gpx xmlns:g="a"><g:wpt lat="38.57" lon="-109.55"><g:name>Cañon</g:name></g:wpt></g:gpx>',
  ],
  ['GPX after a blank line', `\r\n${GPX}`],
  ['GPX in UTF-16', Buffer.from(`\ufeff${GPX}`, 'utf16le')],
  ['GPX with an HTML entity', GPX.replace('ñ', '&ntilde;')],
  [
    'GPX with a route and a track',
    `<gpx>${WAYPOINT}<rte><rtept lat="1" lon="2"/></rte><trk><trkseg><trkpt lat="1" lon="2"/></trkseg></trk></gpx>`,
  ],
  [
    'GPX with a name in an extension',
    GPX.replace('<name>', '<extensions><name>Other</name></extensions><name>'),
  ],
  ['KML', KML],
  ['KMZ', createZip({ 'doc.kml': KML, 'images/pin.png': 'x' })],
  ['KMZ that links to its own entry', createZip({ 'doc.kml': NETWORK_LINK, 'files/a.kml': KML })],
])('reads the one campsite of %s', async (_title, content) => {
  expect(await parseCampsites(content)).toMatchObject({
    records: [{ name: 'Cañon', lat: 38.57, lon: -109.55 }],
    skipped: [],
  });
});

test('gives an unnamed waypoint a name without a date', async () => {
  const { records } = await parseCampsites('<gpx><wpt lat="1" lon="2"/></gpx>');
  expect(records[0].name).toBe('Unnamed site');
});

test.each([
  ['<Point><coordinates/></Point>', 'No coordinates'],
  ['<LineString><coordinates>1,2 3,4</coordinates></LineString>', 'A line or an area, not a single place'],
  ['<Point><coordinates>38.57,-109.55</coordinates></Point>', 'Latitude “-109.55” is not between −90 and 90'],
])('skips a placemark with %s', async (geometry, reason) => {
  const { skipped } = await parseCampsites(
    `<kml>${PLACEMARK}<Placemark><name>B</name>${geometry}</Placemark></kml>`,
  );
  expect(skipped).toEqual([{ number: 2, name: 'B', reason }]);
});

test.each([
  [
    '<description><![CDATA[<p>Quiet &amp; <b>level</b></p>Shade<br/>Creek]]></description>',
    'Quiet & level\nShade\nCreek',
  ],
  [
    '<description>&lt;a href="https://example.com/a"&gt;Book&lt;/a&gt;</description>',
    'Book (https://example.com/a)',
  ],
  [
    '<description><![CDATA[<style>p{}</style><table><tr><td>Fee</td><td>$5</td></tr></table>]]></description>',
    'Fee $5',
  ],
  ['<description>Rigs &lt;20 ft &lt;see map&gt;</description>', 'Rigs <20 ft <see map>'],
  ['<ExtendedData><Data name="Fee"><value>$5</value></Data></ExtendedData>', 'Fee: $5'],
])('reads %s as plain notes', async (element, expected) => {
  const { records } = await parseCampsites(`<kml><Placemark>${element}${POINT}</Placemark></kml>`);
  expect(records[0].notes).toBe(expected);
});

test.each([
  ['a truncated file', GPX.slice(0, -12), 'This file is cut short'],
  [
    'a missing end tag',
    '<gpx>\n<wpt lat="1" lon="2">\n</gpx>',
    'This file is damaged. The problem is in line 3',
  ],
  [
    'a track-only GPX',
    '<gpx><trk><trkseg><trkpt lat="1" lon="2"/></trkseg></trk></gpx>',
    'Only tracks or routes',
  ],
  ['a KMZ with only a network link', createZip({ 'doc.kml': NETWORK_LINK }), 'Only a link to an online map'],
  ['a GPX without content', '<gpx/>', 'No places in this file'],
  ['a truncated KMZ', createZip({ 'doc.kml': KML }).subarray(0, 80), 'It cannot be unzipped'],
  ['a workbook', createZip({ 'xl/workbook.xml': '<a/>' }), 'save it as CSV'],
  ['a web page', '<!DOCTYPE html><html></html>', 'This kind of file cannot be imported'],
  ['a backup', '{"schemaVersion": 1}', 'This is a backup'],
  ['a file over 20 MB', new Uint8Array(20_000_001), 'The limit is 20 MB'],
  [
    'a KMZ over 20 MB unzipped',
    zipSync({ 'doc.kml': new Uint8Array(20_000_001) }, { level: 1 }),
    'Unzipped, it is over the limit of 20 MB',
  ],
  ['20,001 waypoints', `<gpx>${WAYPOINT.repeat(20_001)}</gpx>`, 'The limit is 20,000'],
])('refuses %s with its cause', async (_title, content, expected) => {
  expect((await parseCampsites(content)).errorMessage).toContain(expected);
});

test('refuses a map file as items', async () => {
  expect((await parseItems(GPX)).errorMessage).toContain('This is a map file');
});
