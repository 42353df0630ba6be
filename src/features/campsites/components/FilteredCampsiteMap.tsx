import { useCallback, useDeferredValue, type ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAppSelector } from '../../../store/hooks';
import { selectLastFix } from '../../../store/position';
import { selectCampsites } from '../campsitesSelectors';
import { CampsiteMap } from '../map/CampsiteMap';
import { useFilteredCampsites } from '../useFilteredCampsites';

/** The map of the campsites that match the filters. It reads them unsorted, so a sort does not redraw it. */
export function FilteredCampsiteMap({ onExpand }: { onExpand?: () => void }): ReactNode {
  const navigation = useAppNavigation();
  const campsites = useFilteredCampsites(useDeferredValue(useAppSelector(selectCampsites)));
  const position = useAppSelector(selectLastFix);
  const openCampsite = useCallback(
    (campsiteId: string) => navigation.navigate('CampsiteDetail', { campsiteId }),
    [navigation],
  );
  return (
    <CampsiteMap
      campsites={campsites}
      position={position}
      onOpenCampsite={openCampsite}
      onExpand={onExpand}
    />
  );
}
