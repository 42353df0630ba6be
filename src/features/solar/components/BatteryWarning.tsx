import BatteryLow from 'lucide-react-native/icons/battery-low';
import type { ReactNode } from 'react';
import { Notice } from '../../../ui/Notice';
import type { SolarAnalysis } from '../solarAnalysis';
import { describeDepletionPeriod } from '../solarText';

/** Warns of a depletion under a `sustainable` verdict, and of `daysWithoutSun` below 1. */
export function BatteryWarning({ analysis: { balance, forecast } }: { analysis: SolarAnalysis }): ReactNode {
  const isBatterySmall = balance.daysWithoutSun !== null && balance.daysWithoutSun < 1;
  if (balance.verdict === 'sustainable' && forecast.depletion) {
    return (
      <Notice
        tone="danger"
        icon={BatteryLow}
        title={`The battery still runs out on ${describeDepletionPeriod(forecast.depletion)}`}
        message={isBatterySmall ? 'The battery is small for this load.' : 'It starts with too little charge.'}
      />
    );
  }
  return (
    isBatterySmall && (
      <Notice
        tone="warning"
        icon={BatteryLow}
        message="The battery is small for this load: it holds less than one day without sun."
      />
    )
  );
}
