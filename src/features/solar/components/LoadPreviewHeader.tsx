import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { useAppSelector } from '../../../store/hooks';
import type { Form } from '../../../ui/forms/useZodForm';
import { analyzeSetup } from '../solarAnalysis';
import type { LoadFormInput, LoadFormOutput } from '../solarForms';
import { selectDailySun, selectSolarSetup } from '../solarSelectors';
import type { DraftLoad } from '../solarSetup';
import { CompactResultHeader } from './ResultHeader';

interface LoadPreviewHeaderProps {
  form: Form<LoadFormInput, LoadFormOutput>;
  schema: z.ZodType<LoadFormOutput, LoadFormInput>;
  editedLoad?: DraftLoad;
}

/** The result that saving the form would give. While a number is missing or invalid, it is the stored result. */
export function LoadPreviewHeader({
  form: { control },
  schema,
  editedLoad,
}: LoadPreviewHeaderProps): ReactNode {
  const { inputs, loads } = useAppSelector(selectSolarSetup);
  const sun = useAppSelector(selectDailySun);
  const { isSubmitting } = useFormState({ control });
  const [watts, hoursPerDay, schedule] = useWatch({ control, name: ['watts', 'hoursPerDay', 'schedule'] });
  // The name does not affect the result, so it need not be entered yet.
  const { data: values } = schema.safeParse({ name: 'Preview', watts, hoursPerDay, schedule });
  // During a submit the store can already hold the new load, which must not count twice.
  if (!values || (isSubmitting && !editedLoad)) return <CompactResultHeader />;

  const otherLoads = loads.filter((load) => load.id !== editedLoad?.id);
  const previewedLoad = { ...values, isEnabled: editedLoad?.isEnabled ?? true };
  return (
    <CompactResultHeader analysis={analyzeSetup({ inputs, loads: [...otherLoads, previewedLoad] }, sun)} />
  );
}
