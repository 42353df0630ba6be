import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { RADIUS, useTheme } from '../../../ui/theme';
import { useScreenSize } from '../../../ui/useScreenSize';
import type { LevelingStep } from '../levelingSteps';
import { VehicleTopView } from './VehicleTopView';

function StepRow({ step, stepNumber }: { step: LevelingStep; stepNumber: number }): ReactNode {
  const { colors, hasLargeText } = useTheme();
  const { isNarrow } = useScreenSize();
  return (
    <View accessible style={styles.step}>
      <View
        style={[
          styles.number,
          hasLargeText && styles.largeNumber,
          { backgroundColor: colors.primaryTint, borderColor: colors.tintBorder },
        ]}
      >
        {step.part ? (
          <Text variant="badge" color="primary">
            {stepNumber}
          </Text>
        ) : (
          <Icon icon={Check} size={hasLargeText ? 22 : 15} color="success" />
        )}
      </View>
      <View style={styles.fill}>
        <Text variant={isNarrow ? 'rowTitle' : 'quantity'}>{step.title}</Text>
        <Text variant="detail" color="textMuted">
          {step.detail}
        </Text>
      </View>
    </View>
  );
}

interface TrailerStepsProps {
  steps: readonly LevelingStep[];
  /** Shown below the steps. */
  children?: ReactNode;
}

export function TrailerSteps({ steps, children }: TrailerStepsProps): ReactNode {
  const { hasLargeText } = useTheme();
  return (
    <View style={hasLargeText ? styles.column : styles.row}>
      <View style={styles.topView}>
        <VehicleTopView isTrailer highlightedParts={steps.map((step) => step.part)} />
      </View>
      <View style={[styles.steps, !hasLargeText && styles.fill]}>
        {steps.map((step, index) => (
          <StepRow key={index} step={step} stepNumber={index + 1} />
        ))}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  column: { flexDirection: 'column-reverse', gap: 12 },
  topView: { alignItems: 'center' },
  steps: { gap: 6 },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  number: {
    minWidth: 22,
    minHeight: 22,
    marginTop: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.badge,
  },
  largeNumber: { minWidth: 36, minHeight: 36 },
  fill: { flex: 1 },
});
