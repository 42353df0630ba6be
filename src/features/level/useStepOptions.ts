import { useAppSelector } from '../../store/hooks';
import { useFormatter } from '../../ui/useFormatter';
import type { StepOptions } from './levelingSteps';
import { selectLengthUnit, selectLevelSettings } from './levelSelectors';

export function useStepOptions(): StepOptions {
  return {
    blockHeightCm: useAppSelector(selectLevelSettings).blockHeightCm,
    lengthUnit: useAppSelector(selectLengthUnit),
    formatter: useFormatter(),
  };
}
