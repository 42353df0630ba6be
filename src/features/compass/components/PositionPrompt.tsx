import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { useStaleFixAge } from '../../../navigation/useStaleFixAge';
import { RowCard } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { LocationErrorNotice } from '../../../ui/LocationErrorNotice';
import { Spinner } from '../../../ui/Spinner';
import type { CompassPosition } from '../useCompassPosition';

/** Offers to get a position that is missing or old, and shows the progress or error of that request. */
export function PositionPrompt({ fix, isLocating, errorCode, requestFix }: CompassPosition): ReactNode {
  const staleAge = useStaleFixAge(fix);
  if (errorCode) return <LocationErrorNotice errorCode={errorCode} onRetry={requestFix} />;
  if (fix && !staleAge) return null;
  return (
    <RowCard>
      {isLocating ? (
        <ListRow
          icon={LocateFixed}
          title="Finding your position"
          detail="Up to 30&nbsp;seconds"
          trailing={<Spinner label="Finding your position" />}
        />
      ) : (
        <ListRow
          icon={LocateFixed}
          title={fix ? 'Update my position' : 'Use my position'}
          detail={fix ? `The last one is ${staleAge} old` : 'For true north, sunrise and sunset'}
          onPress={requestFix}
        />
      )}
    </RowCard>
  );
}
