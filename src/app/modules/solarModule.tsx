import { BatteryScreen } from '../../features/solar/screens/BatteryScreen';
import { LoadEditScreen } from '../../features/solar/screens/LoadEditScreen';
import { LoadsScreen } from '../../features/solar/screens/LoadsScreen';
import { PanelsScreen } from '../../features/solar/screens/PanelsScreen';
import { ProfilesScreen } from '../../features/solar/screens/ProfilesScreen';
import { SolarScreen } from '../../features/solar/screens/SolarScreen';
import type { SolarRoutes } from '../../navigation/solarRoutes';
import type { FeatureModule } from './featureModule';

export const solarModule: FeatureModule<SolarRoutes> = {
  screens: {
    Solar: SolarScreen,
    SolarBattery: ({ route }) => <BatteryScreen isFirstSetup={route.params?.isFirstSetup} />,
    SolarPanels: ({ route }) => <PanelsScreen isFirstSetup={route.params?.isFirstSetup} />,
    SolarLoads: ({ route }) => <LoadsScreen isFirstSetup={route.params?.isFirstSetup} />,
    SolarLoadEdit: ({ route }) => <LoadEditScreen key={route.params?.loadId} loadId={route.params?.loadId} />,
    SolarProfiles: ProfilesScreen,
  },
};
