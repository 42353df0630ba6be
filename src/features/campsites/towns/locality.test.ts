import { describeLocality } from './locality';
import { encodeTownGrid } from './townGrid';
import townData from './towns.generated.json';

function buildTownData(towns) {
  const grid = encodeTownGrid(
    towns.map(([name, lat, lon]) => ({ name, lat, lon, regionIndex: 0, minZoom: 0 })),
    1,
  );
  return { regionNames: ['XX'], allTowns: grid, mainTowns: grid };
}

describe('with the bundled towns', () => {
  test.each([
    [38.696, -109.707, 'mi', '12\u00A0mi NW of Moab, UT'],
    [38.696, -109.707, 'km', '19\u00A0km NW of Moab, UT'],
    [37.1983, -112.9864, 'mi', 'Springdale, UT'],
    [51.1762, -115.5698, 'km', 'Banff, AB'],
    [-23.6975, 133.8836, 'km', 'Alice Springs, NT'],
    [-45.0302, 168.6627, 'km', 'Queenstown, New Zealand'],
    [69.6489, 18.9551, 'km', 'Tromsø, Norway'],
    [0, -140, 'mi', 'Far from any town'],
    [90, 0, 'mi', 'Far from any town'],
    [-90, 180, 'mi', 'Far from any town'],
  ])('describes %d, %d in %s as "%s"', (lat, lon, unit, expectedText) => {
    expect(describeLocality(townData, { lat, lon }, unit)).toBe(expectedText);
  });
});

test('prefers a nearer town in the next grid cell', () => {
  const data = buildTownData([
    ['Same cell', 10.5, 20.5],
    ['Next cell', 11.05, 20.5],
  ]);

  expect(describeLocality(data, { lat: 10.95, lon: 20.5 }, 'km')).toBe('11\u00A0km S of Next cell, XX');
});

test('counts a degree of longitude as shorter at a high latitude', () => {
  const data = buildTownData([
    ['North', 70.3, 20],
    ['East', 70, 20.5],
  ]);

  expect(describeLocality(data, { lat: 70, lon: 20 }, 'km')).toBe('19\u00A0km W of East, XX');
});

test.each([
  [179.9, -179.9, '22\u00A0km E of Town, XX'],
  [-179.9, 179.9, '22\u00A0km W of Town, XX'],
])('finds a town at longitude %d from %d, across the antimeridian', (townLon, lon, expectedText) => {
  expect(describeLocality(buildTownData([['Town', 0, townLon]]), { lat: 0, lon }, 'km')).toBe(expectedText);
});
