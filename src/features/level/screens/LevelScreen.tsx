import { useEffect, useState, type ReactNode } from 'react';
import { useActiveSubscription } from '../../../navigation/useActiveSubscription';
import { useKeepAwake } from '../../../navigation/useKeepAwake';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useDependencies } from '../../../store/useDependencies';
import { useDialSize } from '../../../ui/Dial';
import { EmptyState } from '../../../ui/EmptyState';
import { WarningIllustration } from '../../../ui/illustrations/WarningIllustration';
import { Screen } from '../../../ui/Screen';
import { ScrollArea } from '../../../ui/ScrollArea';
import { useIsCompact } from '../../../ui/useIsCompact';
import { AngleReadouts } from '../components/AngleReadouts';
import { BlockHeightSheet } from '../components/BlockHeightSheet';
import { CalibrationSheet } from '../components/CalibrationSheet';
import { DimensionsPrompt } from '../components/DimensionsPrompt';
import { HitchSheet } from '../components/HitchSheet';
import { LevelActions } from '../components/LevelActions';
import { LevelAnnouncer } from '../components/LevelAnnouncer';
import { LevelDial } from '../components/LevelDial';
import { LevelingGuide } from '../components/LevelingGuide';
import { LevelSetup } from '../components/LevelSetup';
import { VehicleSheet } from '../components/VehicleSheet';
import { hasDimensions } from '../levelingSteps';
import { selectHitchPitch, selectLevelSettings, selectLevelVehicle } from '../levelSelectors';
import { hitchRecallChanged } from '../levelSlice';
import { startTones, subscribeToTilt } from '../levelThunks';

const SHEETS = {
  calibration: CalibrationSheet,
  hitch: HitchSheet,
  blockHeight: BlockHeightSheet,
  vehicle: VehicleSheet,
};

/** The height in dp of everything except the dial that should show without scrolling. */
const RESERVED_HEIGHT = 548;
const MAX_DIAL_SIZE = 236;
const COMPACT_DIAL_SIZE = 132;

function Level(): ReactNode {
  const dispatch = useAppDispatch();
  const vehicle = useAppSelector(selectLevelVehicle);
  const { isSoundEnabled } = useAppSelector(selectLevelSettings);
  const isRecallingHitch = useAppSelector(selectHitchPitch) !== null;
  const [sheetName, setSheetName] = useState<keyof typeof SHEETS>();
  const OpenSheet = sheetName && SHEETS[sheetName];
  // The phone lies on the floor, so where space is short the steps take priority over the dial and buttons.
  const isCompact = useIsCompact();
  const dialSize = Math.min(useDialSize(RESERVED_HEIGHT), isCompact ? COMPACT_DIAL_SIZE : MAX_DIAL_SIZE);
  const actions = <LevelActions onCalibrate={() => setSheetName('calibration')} />;

  useKeepAwake();
  useActiveSubscription(subscribeToTilt);
  // The speaker's vibration would disturb the measurement that a sheet can start.
  useActiveSubscription(startTones, isSoundEnabled && !OpenSheet);
  useEffect(() => () => void dispatch(hitchRecallChanged(false)), [dispatch]);

  return (
    <Screen title="Level" footer={!isCompact && actions}>
      <ScrollArea>
        <LevelDial size={dialSize} />
        <AngleReadouts />
        {vehicle && (hasDimensions(vehicle) || isRecallingHitch) ? (
          <LevelingGuide vehicle={vehicle} />
        ) : (
          <DimensionsPrompt vehicle={vehicle} />
        )}
        {isCompact && actions}
        {vehicle && !isRecallingHitch && <LevelSetup vehicle={vehicle} onOpenSheet={setSheetName} />}
      </ScrollArea>
      {OpenSheet ? <OpenSheet onClose={() => setSheetName(undefined)} /> : <LevelAnnouncer />}
    </Screen>
  );
}

export function LevelScreen(): ReactNode {
  if (useDependencies().motion.hasAccelerometer()) return <Level />;
  return (
    <Screen title="Level">
      <ScrollArea>
        <EmptyState
          illustration={<WarningIllustration />}
          title="Level not supported"
          message="This phone has no tilt sensor. A small bubble level on the floor or counter does the same job."
        />
      </ScrollArea>
    </Screen>
  );
}
