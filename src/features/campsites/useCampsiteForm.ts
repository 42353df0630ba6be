import { useMemo } from 'react';
import { useDependencies } from '../../store/useDependencies';
import { useZodForm, type Form } from '../../ui/forms/useZodForm';
import { createCampsiteFormSchema, type CampsiteFormInput, type CampsiteFormOutput } from './campsiteForm';

export type CampsiteForm = Form<CampsiteFormInput, CampsiteFormOutput>;

export function useCampsiteForm(initialInput: CampsiteFormInput): CampsiteForm {
  const { decimalSeparator } = useDependencies().locale;
  const schema = useMemo(() => createCampsiteFormSchema(decimalSeparator), [decimalSeparator]);
  return useZodForm(schema, initialInput);
}
