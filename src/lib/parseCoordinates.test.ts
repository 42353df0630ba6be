import { parseCoordinate, parseCoordinatePair } from './parseCoordinates';

test.each([
  ['38.57', 38.57],
  ['-38,57', -38.57],
  ['38.57° S', -38.57],
  ['n38 34.2', 38.57],
  ['S 38° 34′ 12″', -38.57],
  ['38:34:12', 38.57],
  ["-0°30'", -0.5],
])('parses the latitude %j as %d', (text, expected) => {
  expect(parseCoordinate(text, 'lat')).toEqual({ status: 'parsed', value: expect.closeTo(expected, 9) });
});

test.each([
  ['', 'unrecognized'],
  ['38 W', 'unrecognized'],
  ['-38 N', 'unrecognized'],
  ["38°60'", 'unrecognized'],
  ["38.5°30'", 'unrecognized'],
  ['38 miles', 'unrecognized'],
  ['95', 'outOfRange'],
])('rejects the latitude %j as %s', (text, reason) => {
  expect(parseCoordinate(text, 'lat')).toEqual({ status: 'failed', reason });
});

test.each([
  '38.57, -109.55',
  '38.57,-109.55',
  '38.57 −109.55',
  '(38.57, -109.55)',
  '38,57; -109,55',
  '38,57, -109,55',
  '38.57° N, 109.55° W',
  '38.57N109.55W',
  'W109.55 N38.57',
  'Lat: 38.57, Long: -109.55',
  "N 38° 34.200' W 109° 33.000'",
  '38 34.2 -109 33',
  `38°34'12.0"N 109°33'00.0"W`,
  '38° 34′ 12″ N, 109° 33′ W',
  'geo:38.57,-109.55,1200;u=35',
  'geo:0,0?q=38.57,-109.55(Camp)',
  'https://www.google.com/maps/@38.57,-109.55,15z',
  'https://www.google.com/maps/place/Moab/@38.1,-109.1,13z/data=!4m6!8m2!3d38.57!4d-109.55!16z',
  "https://www.google.com/maps/place/38%C2%B034'12.0%22N+109%C2%B033'00.0%22W/@38.1,-109.1,17z",
  'https://www.google.com/maps/search/?api=1&query=38.57%2C-109.55',
  'https://www.google.com/maps/dir/40.1,-111.1/38.57,-109.55/@39.3,-110.3,8z',
  'maps.google.com/?q=38.57,+-109.55',
  'Our camp https://maps.apple.com/?ll=38.57,-109.55&q=Dropped%20Pin',
  'https://maps.apple.com/?q=12/14&ll=38.57,-109.55',
  'https://maps.apple.com/place?coordinate=38.57,-109.55&name=Camp',
  'https://www.openstreetmap.org/#map=15/38.57/-109.55',
  'https://www.openstreetmap.org/?mlat=38.57&mlon=-109.55#map=12/38.1/-109.1',
])('parses %j as 38.57, -109.55', (text) => {
  expect(parseCoordinatePair(text)).toEqual({
    status: 'parsed',
    lat: expect.closeTo(38.57, 9),
    lon: expect.closeTo(-109.55, 9),
  });
});

test('parses a pair of whole degrees', () => {
  expect(parseCoordinatePair('38, -109')).toEqual({ status: 'parsed', lat: 38, lon: -109 });
});

test.each([
  ['', 'unrecognized'],
  ['38.57', 'unrecognized'],
  ['38,57', 'unrecognized'],
  ['38 N, 109 S', 'unrecognized'],
  ['Moab, Utah', 'unrecognized'],
  ['95, -109', 'outOfRange'],
  ['-109.55, 38.57', 'outOfRange'],
  ['geo:38,-190', 'outOfRange'],
  ['https://maps.app.goo.gl/AbC123', 'shortenedLink'],
  ['https://maps.apple/p/AbC123', 'shortenedLink'],
  ['https://osm.org/go/TxY1z', 'shortenedLink'],
  ['geo:0,0?q=Moab', 'linkWithoutCoordinates'],
  ['https://www.google.com/maps/place/Moab%2', 'linkWithoutCoordinates'],
  ['https://www.google.com/maps/dir/Provo/Moab/@39.3,-110.3,8z', 'linkWithoutCoordinates'],
])('rejects %j as %s', (text, reason) => {
  expect(parseCoordinatePair(text)).toEqual({ status: 'failed', reason });
});
