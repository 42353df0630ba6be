import { useCallback, useMemo, type ReactNode } from 'react';
import { joinDetails } from '../../../lib/text';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { usePosition } from '../../../navigation/usePosition';
import { useStaleFixAge } from '../../../navigation/useStaleFixAge';
import { useAppSelector } from '../../../store/hooks';
import { MissingRecordScreen } from '../../../ui/MissingRecordScreen';
import { Screen } from '../../../ui/Screen';
import type { Campsite } from '../campsite';
import { selectCampsiteById } from '../campsitesSelectors';
import { CampsiteMap } from '../map/CampsiteMap';
import { useDistanceText } from '../useDistanceText';

function CampsiteLocation({ campsite }: { campsite: Campsite }): ReactNode {
  const navigation = useAppNavigation();
  const position = usePosition();
  const fixAge = useStaleFixAge(position);
  const distanceText = useDistanceText(campsite);
  const campsites = useMemo(() => [campsite], [campsite]);
  const returnToCampsite = useCallback(() => navigation.goBack(), [navigation]);
  return (
    <Screen
      title={campsite.name}
      subtitle={joinDetails([distanceText && `${distanceText} away`, fixAge && `position ${fixAge} old`])}
    >
      <CampsiteMap campsites={campsites} position={position} onOpenCampsite={returnToCampsite} />
    </Screen>
  );
}

/** The full-screen map of one campsite and the current position. It opens from the detail screen. */
export function CampsiteLocationScreen({ campsiteId }: { campsiteId: string }): ReactNode {
  const campsite = useAppSelector((state) => selectCampsiteById(state, campsiteId));
  return campsite ? <CampsiteLocation campsite={campsite} /> : <MissingRecordScreen recordName="site" />;
}
