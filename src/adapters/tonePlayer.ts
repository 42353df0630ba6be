import NativeTones from '../../modules/device/src/NativeTones';
import type { TonePlayer } from '../platform/TonePlayer';

export const tonePlayer: TonePlayer = {
  playTone: (tone) => NativeTones.playTone(tone),
  release: () => NativeTones.releaseTones(),
};
