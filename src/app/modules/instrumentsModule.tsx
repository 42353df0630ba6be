import { CompassScreen } from '../../features/compass/screens/CompassScreen';
import { FlashlightScreen } from '../../features/flashlight/screens/FlashlightScreen';
import { LevelScreen } from '../../features/level/screens/LevelScreen';
import type { InstrumentsRoutes } from '../../navigation/instrumentsRoutes';
import type { FeatureModule } from './featureModule';

export const instrumentsModule: FeatureModule<InstrumentsRoutes> = {
  screens: { Level: LevelScreen, Compass: CompassScreen, Flashlight: FlashlightScreen },
};
