export interface Vector {
  x: number;
  y: number;
  z: number;
}

export function calculateMagnitude({ x, y, z }: Vector): number {
  return Math.hypot(x, y, z);
}

/** `vector` must not be zero. */
export function normalizeVector(vector: Vector): Vector {
  const magnitude = calculateMagnitude(vector);
  return { x: vector.x / magnitude, y: vector.y / magnitude, z: vector.z / magnitude };
}

export function calculateDotProduct(left: Vector, right: Vector): number {
  return left.x * right.x + left.y * right.y + left.z * right.z;
}

export function calculateCrossProduct(left: Vector, right: Vector): Vector {
  return {
    x: left.y * right.z - left.z * right.y,
    y: left.z * right.x - left.x * right.z,
    z: left.x * right.y - left.y * right.x,
  };
}

/** Returns `start` at `fraction` 0 and `end` at `fraction` 1. */
export function interpolateVectors(start: Vector, end: Vector, fraction: number): Vector {
  return {
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
    z: start.z + (end.z - start.z) * fraction,
  };
}
