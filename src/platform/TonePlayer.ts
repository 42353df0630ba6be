export type Tone = 'approach' | 'level';

export interface TonePlayer {
  /** Plays a bundled tone once, also when the iOS silent switch is on. */
  playTone(tone: Tone): void;
  /** Stops playback and frees the audio resources until the next `playTone`. */
  release(): void;
}
