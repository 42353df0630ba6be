import { calculateSunAltitude, calculateSunDay } from './sun';

const MS_PER_MINUTE = 60_000;

// Published by the US Naval Observatory.
test.each([
  [60, 0, 'sunrise', '2019-06-21T02:36Z'],
  [60, 0, 'sunset', '2019-12-21T14:54Z'],
  [29, -81, 'sunset', '2019-05-15T00:08Z'],
  [-60, -150, 'sunrise', '2019-03-20T16:00Z'],
])(
  'at latitude %d and longitude %d the %s is within 1 minute of %s',
  (latitude, longitude, eventName, time) => {
    const event = calculateSunDay(new Date(time), { latitude, longitude })[eventName];

    expect(Math.abs(event.timestamp - Date.parse(time))).toBeLessThanOrEqual(MS_PER_MINUTE);
  },
);

test('at an equinox the sun rises in the east and sets in the west', () => {
  expect(calculateSunDay(new Date('2027-03-20T12:00Z'), { latitude: 0, longitude: 0 })).toMatchObject({
    sunrise: { bearing: expect.closeTo(90, 0) },
    sunset: { bearing: expect.closeTo(270, 0) },
  });
});

test.each([
  [78, 'polarDay'],
  [-78, 'polarNight'],
])('in June latitude %d has no events and is in %s', (latitude, polarState) => {
  const sunDay = calculateSunDay(new Date('2027-06-21T12:00Z'), { latitude, longitude: 0 });

  expect(sunDay).toEqual({ sunrise: null, sunset: null, polarState });
});

test('the noon altitude at the June solstice is 90° minus the latitude plus the axial tilt', () => {
  expect(calculateSunAltitude(new Date('2027-06-21T12:02Z'), { latitude: 40, longitude: 0 })).toBeCloseTo(
    73.4,
    1,
  );
});
