import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../../store/hooks';
import { Badge } from '../../../ui/Badge';
import { Card } from '../../../ui/Card';
import { Text } from '../../../ui/Text';
import { isTrailer, type Vehicle } from '../../vehicles/vehicle';
import {
  calculateHitchError,
  createHitchStep,
  createTrailerSteps,
  createWheelSteps,
  hasDimensions,
  MAX_CORRECTABLE_ANGLE,
} from '../levelingSteps';
import { selectHitchPitch } from '../levelSelectors';
import { selectLevelReading } from '../levelSlice';
import { FRIDGE_LIMIT, isWithinLimit } from '../tilt';
import { useStepOptions } from '../useStepOptions';
import { VehicleTopView } from './VehicleTopView';
import { TrailerSteps } from './TrailerSteps';
import { WheelSteps } from './WheelSteps';

/** Says whether an absorption fridge can run. It renders nothing without a usable reading. */
export function FridgeBadge(): ReactNode {
  const isFridgeSafe = useAppSelector((state) => {
    const reading = selectLevelReading(state);
    return reading?.isFlat ? isWithinLimit(reading, FRIDGE_LIMIT) : null;
  });
  if (isFridgeSafe === null) return null;
  return isFridgeSafe ? (
    <Badge tone="success" icon={Check} label="Within the fridge limit" />
  ) : (
    <Badge tone="danger" icon={TriangleAlert} label={`Over the ${FRIDGE_LIMIT}° fridge limit`} />
  );
}

function GuideMessage({ vehicle, message }: { vehicle: Vehicle; message: string }): ReactNode {
  return (
    <View style={styles.messageRow}>
      <VehicleTopView isTrailer={isTrailer(vehicle.type)} highlightedParts={[]} />
      <View style={styles.message}>
        <Text color="textMuted">{message}</Text>
        <FridgeBadge />
      </View>
    </View>
  );
}

function GuideContent({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const reading = useAppSelector(selectLevelReading);
  const hitchPitch = useAppSelector(selectHitchPitch);
  const options = useStepOptions();

  if (!reading?.isFlat)
    return (
      <GuideMessage vehicle={vehicle} message="Lay the phone face up on the floor, top edge to the front." />
    );
  if (hitchPitch !== null)
    return (
      <TrailerSteps
        steps={[createHitchStep(calculateHitchError(reading.pitch, hitchPitch), vehicle, options)]}
      />
    );
  if (!hasDimensions(vehicle)) return null;
  if (!isWithinLimit(reading, MAX_CORRECTABLE_ANGLE))
    return <GuideMessage vehicle={vehicle} message="Too steep for blocks. Look for a flatter spot." />;
  if (isTrailer(vehicle.type)) {
    return (
      <TrailerSteps steps={createTrailerSteps(reading, vehicle, options)}>
        <FridgeBadge />
      </TrailerSteps>
    );
  }
  return (
    <>
      <WheelSteps steps={createWheelSteps(reading, vehicle, options)} />
      <View style={styles.centered}>
        <FridgeBadge />
      </View>
    </>
  );
}

/** The steps to level `vehicle`, or to return it to its hitch height. */
export function LevelingGuide({ vehicle }: { vehicle: Vehicle }): ReactNode {
  return (
    <Card style={styles.card}>
      <GuideContent vehicle={vehicle} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 152, justifyContent: 'center', paddingLeft: 14, paddingRight: 10, paddingVertical: 12 },
  messageRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  message: { flex: 1, gap: 8 },
  centered: { flexDirection: 'row', justifyContent: 'center' },
});
