import { useState, type ReactNode } from 'react';
import { useActiveSubscription } from '../../../navigation/useActiveSubscription';
import { useKeepAwake } from '../../../navigation/useKeepAwake';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectCurrentDate } from '../../../store/sessionSlice';
import { useDependencies } from '../../../store/useDependencies';
import { useDialSize } from '../../../ui/Dial';
import { EmptyState } from '../../../ui/EmptyState';
import { WarningIllustration } from '../../../ui/illustrations/WarningIllustration';
import { Screen } from '../../../ui/Screen';
import { ScrollArea } from '../../../ui/ScrollArea';
import type { Campsite } from '../../campsites/campsite';
import { selectCampsiteById } from '../../campsites/campsitesSelectors';
import { CampsitePickerSheet } from '../../campsites/components/CampsitePickerSheet';
import { selectTargetCampsiteId, targetChanged } from '../compassSlice';
import { subscribeToHeading } from '../compassThunks';
import { CompassDial } from '../components/CompassDial';
import { CalibrationHint, HeadingReadout } from '../components/HeadingReadout';
import { PositionPrompt } from '../components/PositionPrompt';
import { SunReadouts } from '../components/SunReadouts';
import { TargetRow } from '../components/TargetRow';
import { calculateCourse } from '../course';
import { calculateDeclination, type Declination } from '../declination';
import { useCompassPosition } from '../useCompassPosition';

/** The height in dp of everything except the dial that should show without scrolling. */
const RESERVED_HEIGHT = 470;
/** Below this the bearings on the rose are illegible. */
const MIN_DIAL_SIZE = 210;

interface CompassProps {
  declination: Declination | undefined;
  targetBearing: number | null;
}

function Compass({ declination, targetBearing }: CompassProps): ReactNode {
  const dialSize = Math.max(useDialSize(RESERVED_HEIGHT), MIN_DIAL_SIZE);
  useKeepAwake();
  useActiveSubscription(subscribeToHeading);
  return (
    <>
      <HeadingReadout declination={declination} />
      <CompassDial size={dialSize} declination={declination?.degrees ?? 0} targetBearing={targetBearing} />
      <CalibrationHint />
    </>
  );
}

export function CompassScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { motion } = useDependencies();
  const [isSupported] = useState(() => motion.hasMagnetometer() && motion.hasAccelerometer());
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const currentDate = useAppSelector(selectCurrentDate);
  const targetId = useAppSelector(selectTargetCampsiteId);
  const target = useAppSelector((state) => (targetId ? selectCampsiteById(state, targetId) : undefined));
  const position = useCompassPosition(target !== undefined);
  const { fix } = position;
  const course = fix && target && calculateCourse(fix, target);

  function selectTarget(campsite: Campsite): void {
    dispatch(targetChanged(campsite.id));
    void position.requestFix();
  }

  return (
    <Screen title="Compass">
      <ScrollArea>
        {isSupported ? (
          <Compass
            declination={fix && calculateDeclination(fix, currentDate)}
            targetBearing={course?.bearing ?? null}
          />
        ) : (
          <EmptyState
            illustration={<WarningIllustration />}
            title="Compass not supported"
            message="This phone has no compass sensor. Sun times and the distance to a site still work."
          />
        )}
        <TargetRow target={target} course={course} onPress={() => setIsPickerOpen(true)} />
        <PositionPrompt {...position} />
        {fix && <SunReadouts fix={fix} />}
      </ScrollArea>
      {isPickerOpen && (
        <CampsitePickerSheet
          selectedId={targetId}
          onSelect={selectTarget}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
