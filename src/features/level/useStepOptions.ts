import { getLengthUnit } from '../../lib/length';
import { useAppSelector } from '../../store/hooks';
import { useFormatter } from '../../ui/useFormatter';
import { selectDistanceUnit } from '../settings/settingsSelectors';
import type { StepOptions } from './levelingSteps';
import { selectLevelSettings } from './levelSelectors';

export function useStepOptions(): StepOptions {
  return {
    blockHeightCm: useAppSelector(selectLevelSettings).blockHeightCm,
    lengthUnit: getLengthUnit(useAppSelector(selectDistanceUnit)),
    formatter: useFormatter(),
  };
}
