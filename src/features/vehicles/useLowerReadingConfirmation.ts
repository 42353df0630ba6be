import { useConfirm } from '../../ui/overlays/ConfirmProvider';
import { useFormatter } from '../../ui/useFormatter';
import { formatMeterValue, roundMeterValue, type MeterValue } from './meter';

/**
 * Returns a function that resolves with true when `reading` may be saved. It asks first when `reading` is
 * below `earlierMeter`, which has the same unit.
 */
export function useLowerReadingConfirmation(): (
  reading: MeterValue,
  earlierMeter: MeterValue | null,
) => Promise<boolean> {
  const requestConfirmation = useConfirm();
  const formatter = useFormatter();

  return async (reading, earlierMeter) => {
    if (!earlierMeter || reading.value >= roundMeterValue(earlierMeter)) return true;
    return requestConfirmation({
      title: 'Lower than before',
      message: `${formatMeterValue(reading, formatter)} is below the earlier reading of ${formatMeterValue(earlierMeter, formatter)}. Save it anyway?`,
      confirmLabel: 'Save anyway',
      cancelLabel: 'Change it',
    });
  };
}
