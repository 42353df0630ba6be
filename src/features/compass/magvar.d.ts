declare module 'magvar' {
  /** The first decimal year after the model's validity period. */
  export const MODEL_VALID_UNTIL: number;
  /** Returns the declination in degrees, positive to the east. */
  export function magvar(latitude: number, longitude: number, altitudeKm: number, date: Date): number;
}
