export interface Display {
  /** False where the renderer has no native animation driver. */
  hasNativeAnimationDriver: boolean;
  /** Hook that returns the system text size multiplier. */
  useFontScale(): number;
  /** Overrides the screen brightness; `level` is in the range 0 to 1. */
  setBrightness(level: number): void;
  /** Ends the override of `setBrightness`. */
  restoreBrightness(): void;
  setKeepAwake(isEnabled: boolean): void;
  /** Selects the appearance of system surfaces: keyboard, prompts and the file picker. */
  setSystemAppearance(appearance: 'light' | 'dark'): void;
}
