import type { ReactNode } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { RowCard } from '../../../ui/Card';
import type { Form } from '../../../ui/forms/useZodForm';
import { ToggleRow } from '../../../ui/ToggleRow';

interface OpenVisitToggleProps<Input extends FieldValues, Output> {
  form: Form<Input, Output>;
  name: FieldPath<Input>;
}

export function OpenVisitToggle<Input extends FieldValues, Output>({
  form,
  name,
}: OpenVisitToggleProps<Input, Output>): ReactNode {
  const { field } = useController({ control: form.control, name });
  return (
    <RowCard>
      <ToggleRow
        title="Camping here now"
        detail="Counts nights until you end the stay"
        isChecked={field.value}
        onChange={field.onChange}
      />
    </RowCard>
  );
}
