import { calculateDeclination, describeNorth } from './declination';

// From NOAA's World Magnetic Model 2025 test values, at altitudes of 0 to 6 km.
test.each([
  ['2025-01-01', -50, -103, 27.96],
  ['2025-07-02', -36, -137, 20.28],
  ['2027-07-02', -13, -59, -17.49],
])('on %s at latitude %d and longitude %d the declination is %d°', (date, latitude, longitude, expected) => {
  expect(calculateDeclination({ latitude, longitude }, date)).toEqual({
    degrees: expect.closeTo(expected, 1),
    isExtrapolated: false,
  });
});

test("marks a declination after the model's end as extrapolated", () => {
  // magvar logs one warning for such a date.
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => undefined);

  expect(calculateDeclination({ latitude: 38, longitude: -111 }, '2030-01-01').isExtrapolated).toBe(true);

  warnSpy.mockRestore();
});

test.each([
  [undefined, 'Magnetic north'],
  [{ degrees: 10.2, isExtrapolated: false }, 'True north\u00A0· declination 10°\u00A0E'],
  [{ degrees: -0.3, isExtrapolated: false }, 'True north\u00A0· declination 0°'],
  [{ degrees: -13.6, isExtrapolated: true }, 'True north\u00A0· estimated declination 14°\u00A0W'],
])('describes %j as "%s"', (declination, expected) => {
  expect(describeNorth(declination)).toBe(expected);
});
