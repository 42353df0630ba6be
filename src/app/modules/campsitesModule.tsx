import { CampLogScreen } from '../../features/campsites/screens/CampLogScreen';
import { CampsiteDetailScreen } from '../../features/campsites/screens/CampsiteDetailScreen';
import { CampsiteEditScreen } from '../../features/campsites/screens/CampsiteEditScreen';
import { CampsiteLocationScreen } from '../../features/campsites/screens/CampsiteLocationScreen';
import { CampsiteMapScreen } from '../../features/campsites/screens/CampsiteMapScreen';
import { NewCampsiteScreen } from '../../features/campsites/screens/NewCampsiteScreen';
import type { CampsitesRoutes } from '../../navigation/campsitesRoutes';
import type { FeatureModule } from './featureModule';

export const campsitesModule: FeatureModule<CampsitesRoutes> = {
  screens: {
    CampLog: CampLogScreen,
    CampsiteDetail: ({ route }) => <CampsiteDetailScreen campsiteId={route.params.campsiteId} />,
    CampsiteEdit: ({ route }) => (
      <CampsiteEditScreen key={route.params.campsiteId} campsiteId={route.params.campsiteId} />
    ),
    CampsiteLocation: ({ route }) => <CampsiteLocationScreen campsiteId={route.params.campsiteId} />,
    CampsiteMap: CampsiteMapScreen,
    NewCampsite: ({ route }) => <NewCampsiteScreen fix={route.params?.fix} />,
  },
};
