import History from 'lucide-react-native/icons/history';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { joinDetails } from '../../../lib/text';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useNow } from '../../../navigation/useNow';
import type { LocationFix } from '../../../platform/LocationSource';
import { useAppSelector } from '../../../store/hooks';
import { selectLastFix } from '../../../store/position';
import { Button } from '../../../ui/Button';
import { RowCard } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { Sheet } from '../../../ui/overlays/Sheet';
import { useFormatter } from '../../../ui/useFormatter';
import { calculateDistanceM, findNearbyCampsite } from '../campsiteLocation';
import { selectCampsites } from '../campsitesSelectors';
import { useDistanceFormat } from '../useDistanceText';
import { useLocationRequest } from '../useLocationRequest';
import { LocationRequestStatus } from './LocationRequestStatus';
import { NearbyCampsiteOptions } from './NearbyCampsiteOptions';

/** Requests a fix, then opens the form of a new campsite, or offers the saved campsite at that position. */
export function SaveHereSheet({ onClose }: { onClose: () => void }): ReactNode {
  const navigation = useAppNavigation();
  const now = useNow();
  const { formatAge } = useFormatter();
  const formatMeters = useDistanceFormat();
  const { result, retryRequest } = useLocationRequest();
  const lastFix = useAppSelector(selectLastFix);
  const [acceptedLastFix, setAcceptedLastFix] = useState<LocationFix>();
  const fix = result?.fix ?? acceptedLastFix;
  const nearbyCampsite = useAppSelector((state) => fix && findNearbyCampsite(selectCampsites(state), fix));

  function openNewCampsite(): void {
    onClose();
    navigation.navigate('NewCampsite', fix && { fix });
  }

  function openCampsite(campsiteId: string): void {
    onClose();
    navigation.navigate('CampsiteDetail', { campsiteId });
  }

  const handleNewLocation = useEffectEvent(openNewCampsite);
  useEffect(() => {
    if (fix && !nearbyCampsite) handleNewLocation();
  }, [fix, nearbyCampsite]);

  if (fix && nearbyCampsite) {
    return (
      <Sheet
        title={nearbyCampsite.name}
        subtitle={`Already in your log, ${formatMeters(calculateDistanceM(fix, nearbyCampsite))} away`}
        onClose={onClose}
      >
        <NearbyCampsiteOptions
          campsite={nearbyCampsite}
          onOpenCampsite={() => openCampsite(nearbyCampsite.id)}
          onCreateCampsite={openNewCampsite}
        />
      </Sheet>
    );
  }

  return (
    <Sheet
      title="Save here"
      onClose={onClose}
      footer={
        <Button
          label="Enter coordinates"
          variant={result?.errorCode ? 'primary' : 'secondary'}
          onPress={openNewCampsite}
        />
      }
    >
      <LocationRequestStatus errorCode={result?.errorCode} onRetry={retryRequest} />
      {result?.errorCode === 'TIMEOUT' && lastFix && (
        <RowCard>
          <ListRow
            icon={History}
            title="Use last known position"
            detail={joinDetails([
              `${formatAge(now - lastFix.timestamp)} old`,
              `accurate to ${formatMeters(lastFix.accuracy)}`,
            ])}
            onPress={() => setAcceptedLastFix(lastFix)}
          />
        </RowCard>
      )}
    </Sheet>
  );
}
