const CARDINAL_DIRECTIONS = {
  8: 'N NE E SE S SW W NW'.split(' '),
  16: 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' '),
};

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Maps `degrees` to the range [0, 360). */
export function normalizeBearing(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

export function getCardinalDirection(bearing: number, pointCount: 8 | 16 = 8): string {
  const index = Math.round((normalizeBearing(bearing) / 360) * pointCount) % pointCount;
  return CARDINAL_DIRECTIONS[pointCount][index]!;
}
