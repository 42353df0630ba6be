import type { ReactNode } from 'react';
import { z } from 'zod';
import { Button } from '../Button';
import type { TextFieldProps } from '../fields/TextField';
import { Sheet } from '../overlays/Sheet';
import { FormTextField } from './FormFields';
import { useFormSubmit } from './useFormSubmit';
import { useZodForm } from './useZodForm';

interface TextEntrySheetProps<Value> extends Pick<TextFieldProps, 'label' | 'inputMode' | 'suffix' | 'hint'> {
  title: string;
  subtitle?: string;
  initialText: string;
  schema: z.ZodType<Value, string>;
  submitLabel?: string;
  /** Resolves with true when `value` is saved, which closes the sheet. */
  onSubmit: (value: Value) => Promise<boolean>;
  onClose: () => void;
  /** Shown below the field. */
  children?: ReactNode;
}

/** A sheet with one text or number field. */
export function TextEntrySheet<Value>({
  title,
  subtitle,
  initialText,
  schema,
  submitLabel = 'Save',
  onSubmit,
  onClose,
  children,
  ...fieldProps
}: TextEntrySheetProps<Value>): ReactNode {
  const form = useZodForm(z.object({ value: schema }) as z.ZodType<{ value: Value }, { value: string }>, {
    value: initialText,
  });
  const submitForm = useFormSubmit(form);

  function submitValue(): Promise<void> {
    return submitForm(async ({ value }) => {
      const isSaved = await onSubmit(value);
      if (isSaved) onClose();
      return isSaved;
    });
  }

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      hasUnsavedChanges={form.formState.isDirty}
      footer={<Button label={submitLabel} onPress={submitValue} />}
    >
      <FormTextField
        form={form}
        name="value"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submitValue}
        {...fieldProps}
      />
      {children}
    </Sheet>
  );
}
