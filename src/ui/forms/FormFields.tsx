import type { ReactNode } from 'react';
import { useController, type FieldPath, type FieldPathValue, type FieldValues } from 'react-hook-form';
import useLatestCallback from 'use-latest-callback';
import { ChoiceField, type ChoiceFieldProps } from '../fields/ChoiceField';
import { DateField, type DateFieldProps } from '../fields/DateField';
import { TextField, type TextFieldProps } from '../fields/TextField';
import type { Form } from './useZodForm';

interface FormFieldProps<Input extends FieldValues, Output, Name = FieldPath<Input>> {
  form: Form<Input, Output>;
  name: Name;
}

export type FormTextFieldProps<Input extends FieldValues, Output> = FormFieldProps<Input, Output> &
  Omit<TextFieldProps, 'value' | 'onChangeText' | 'error'> & {
    /** The field that the keyboard's return key focuses. Without it the key closes the keyboard. */
    nextName?: FieldPath<Input>;
  };

export function FormTextField<Input extends FieldValues, Output>({
  form,
  name,
  nextName,
  onBlur,
  ...props
}: FormTextFieldProps<Input, Output>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  // The form renders every field when it mounts and when it submits. Stable handlers let `TextField` skip that.
  const focusNextField = useLatestCallback(() => nextName && form.setFocus(nextName));
  const handleBlur = useLatestCallback(() => {
    field.onBlur();
    onBlur?.();
  });
  const returnKeyProps: Partial<TextFieldProps> = nextName
    ? { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: focusNextField }
    : { enterKeyHint: props.multiline ? 'enter' : 'done' };
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={handleBlur}
      error={fieldState.error?.message}
      {...returnKeyProps}
      {...props}
    />
  );
}

export function FormNumberField<Input extends FieldValues, Output>(
  props: FormTextFieldProps<Input, Output>,
): ReactNode {
  return <FormTextField inputMode="decimal" selectTextOnFocus {...props} />;
}

export function FormDateField<Input extends FieldValues, Output>({
  form,
  name,
  ...props
}: FormFieldProps<Input, Output> & Omit<DateFieldProps, 'value' | 'onChange' | 'error'>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <DateField value={field.value} onChange={field.onChange} error={fieldState.error?.message} {...props} />
  );
}

export function FormChoiceField<Input extends FieldValues, Output, Name extends FieldPath<Input>>({
  form,
  name,
  ...props
}: FormFieldProps<Input, Output, Name> &
  Omit<ChoiceFieldProps<FieldPathValue<Input, Name>>, 'value' | 'onChange' | 'error'>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <ChoiceField value={field.value} onChange={field.onChange} error={fieldState.error?.message} {...props} />
  );
}
