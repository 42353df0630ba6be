import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormNumberField, type FormTextFieldProps } from '../../../ui/forms/FormFields';
import { useFormatter } from '../../../ui/useFormatter';

export function VisitCostField<Input extends FieldValues, Output>(
  props: Pick<FormTextFieldProps<Input, Output>, 'form' | 'name' | 'nextName'>,
): ReactNode {
  const { getCurrencySymbol } = useFormatter();
  return <FormNumberField {...props} label="Total cost" suffix={getCurrencySymbol()} />;
}
