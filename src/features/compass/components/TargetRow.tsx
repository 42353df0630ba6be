import Navigation from 'lucide-react-native/icons/navigation';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useAppDispatch } from '../../../store/hooks';
import { RowCard } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { ListRow } from '../../../ui/ListRow';
import type { Campsite } from '../../campsites/campsite';
import { useDistanceFormat } from '../../campsites/useDistanceText';
import { targetChanged } from '../compassSlice';
import type { Course } from '../course';
import { formatBearing } from '../heading';

interface TargetRowProps {
  target: Campsite | undefined;
  /** Undefined without a target or a position. */
  course: Course | undefined;
  onPress: () => void;
}

export function TargetRow({ target, course, onPress }: TargetRowProps): ReactNode {
  const dispatch = useAppDispatch();
  const formatMeters = useDistanceFormat();

  function describeCourse(): string {
    if (!course) return 'Needs your position';
    const distance = formatMeters(course.distanceM);
    return course.bearing === null
      ? `About ${distance} away, too close to point`
      : `${distance} away at ${formatBearing(course.bearing)}`;
  }

  return (
    <RowCard>
      <ListRow
        icon={Navigation}
        title={target?.name ?? 'Point me to a site'}
        detail={target ? describeCourse() : 'Direction and distance'}
        onPress={onPress}
        action={
          target && (
            <IconButton
              variant="plain"
              icon={X}
              label="Stop pointing"
              onPress={() => dispatch(targetChanged(null))}
            />
          )
        }
      />
    </RowCard>
  );
}
