import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import type { WheelStep } from '../levelingSteps';
import { VehicleTopView } from './VehicleTopView';

function WheelLift({ step, isEndAligned }: { step: WheelStep; isEndAligned?: boolean }): ReactNode {
  return (
    <View accessible style={isEndAligned && styles.endAligned}>
      <Text variant="caption" color="textMuted">
        {step.wheelLabel}
      </Text>
      <Text variant="quantity" color={step.part ? 'text' : 'textMuted'}>
        {step.title}
      </Text>
      <Text variant="caption" color="textMuted">
        {step.detail}
      </Text>
    </View>
  );
}

/** Shows each wheel's lift beside that wheel. `steps` are in the order of `WHEELS`. */
export function WheelSteps({ steps }: { steps: readonly WheelStep[] }): ReactNode {
  const { hasLargeText } = useTheme();
  const topView = <VehicleTopView isTrailer={false} highlightedParts={steps.map((step) => step.part)} />;
  const leftSteps = steps.filter((_, index) => index % 2 === 0);
  const rightSteps = steps.filter((_, index) => index % 2 === 1);
  return (
    <>
      <View style={styles.row}>
        <View style={styles.side}>
          {leftSteps.map((step) => (
            <WheelLift key={step.wheelLabel} step={step} isEndAligned={!hasLargeText} />
          ))}
        </View>
        {!hasLargeText && topView}
        <View style={styles.side}>
          {rightSteps.map((step) => (
            <WheelLift key={step.wheelLabel} step={step} />
          ))}
        </View>
      </View>
      {hasLargeText && <View style={styles.topView}>{topView}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  side: { flex: 1, gap: 8 },
  topView: { alignItems: 'center' },
  endAligned: { alignItems: 'flex-end' },
});
