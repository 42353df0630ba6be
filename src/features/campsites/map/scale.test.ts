import { projectLatLon } from './mercator';
import { calculateScale } from './scale';

test.each([
  [0, 'km', 50, 82],
  [60, 'km', 20, 65],
  [0, 'mi', 20, 53],
])(
  'at latitude %d and zoom 8, the scale bar in %s shows %d in %d dp',
  (lat, unit, expectedDistance, expectedWidth) => {
    const { distance, width } = calculateScale({ ...projectLatLon({ lat, lon: 0 }), zoom: 8 }, unit, 90);

    expect([distance, Math.round(width)]).toEqual([expectedDistance, expectedWidth]);
  },
);
