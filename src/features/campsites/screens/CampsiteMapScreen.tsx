import type { ReactNode } from 'react';
import { joinDetails } from '../../../lib/text';
import { usePosition } from '../../../navigation/usePosition';
import { useStaleFixAge } from '../../../navigation/useStaleFixAge';
import { useAppSelector } from '../../../store/hooks';
import { Screen } from '../../../ui/Screen';
import { useFormatter } from '../../../ui/useFormatter';
import { selectCampsites } from '../campsitesSelectors';
import { FilteredCampsiteMap } from '../components/FilteredCampsiteMap';
import { useFilteredCampsites } from '../useFilteredCampsites';

function MapSummary(): ReactNode {
  const { formatCount, formatNumber } = useFormatter();
  const campsites = useAppSelector(selectCampsites);
  const matchCount = useFilteredCampsites(campsites).length;
  const fixAge = useStaleFixAge(usePosition());
  const totalText = formatCount(campsites.length, 'site');
  return joinDetails([
    matchCount === campsites.length ? totalText : `${formatNumber(matchCount)} of ${totalText}`,
    fixAge && `position ${fixAge} old`,
  ]);
}

export function CampsiteMapScreen(): ReactNode {
  return (
    <Screen title="Map" subtitle={<MapSummary />}>
      <FilteredCampsiteMap />
    </Screen>
  );
}
