import type { ReactNode } from 'react';
import { z } from 'zod';
import { createNumberFieldSchema } from '../../../lib/formSchemas';
import { CM_PER_LENGTH_UNIT } from '../../../lib/length';
import { roundToDecimals } from '../../../lib/numbers';
import { useAppDispatch } from '../../../store/hooks';
import { useDependencies } from '../../../store/useDependencies';
import { TextEntrySheet } from '../../../ui/forms/TextEntrySheet';
import { updateLevelSettings } from '../levelCommands';
import { BLOCK_HEIGHT_LIMITS } from '../levelSettings';
import { useStepOptions } from '../useStepOptions';

export function BlockHeightSheet({ onClose }: { onClose: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const { locale } = useDependencies();
  const { blockHeightCm, lengthUnit, formatter } = useStepOptions();
  const cmPerUnit = CM_PER_LENGTH_UNIT[lengthUnit];
  const { minimum, maximum } = BLOCK_HEIGHT_LIMITS[lengthUnit];

  async function saveBlockHeight(height: number): Promise<boolean> {
    return (await dispatch(updateLevelSettings({ blockHeightCm: height * cmPerUnit }))).isCommitted;
  }

  return (
    <TextEntrySheet
      title="Leveling blocks"
      label="Block height"
      hint="What one layer adds to a stack"
      inputMode="decimal"
      suffix={lengthUnit}
      initialText={formatter.formatInput(roundToDecimals(blockHeightCm / cmPerUnit, 2))}
      schema={createNumberFieldSchema(z.number().min(minimum).max(maximum), locale.decimalSeparator)}
      onSubmit={saveBlockHeight}
      onClose={onClose}
    />
  );
}
