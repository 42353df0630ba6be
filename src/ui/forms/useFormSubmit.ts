import { useEffect, useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { Form } from './useZodForm';

/**
 * Returns a function that validates the form and passes its output to `onValid`, which resolves with true
 * when it has saved. Calls are ignored while one is pending and, after a save, until a value changes,
 * so a double tap creates one record.
 */
export function useFormSubmit<Input extends FieldValues, Output>(
  form: Form<Input, Output>,
): (onValid: (values: Output) => Promise<boolean>) => Promise<void> {
  const statusRef = useRef<'idle' | 'pending' | 'saved'>('idle');
  const { subscribe, handleSubmit } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name }) => {
          if (name !== undefined && statusRef.current === 'saved') statusRef.current = 'idle';
        },
      }),
    [subscribe],
  );

  return async (onValid) => {
    if (statusRef.current !== 'idle') return;
    statusRef.current = 'pending';
    let isSaved = false;
    try {
      await handleSubmit(async (values) => {
        isSaved = await onValid(values);
      })();
    } finally {
      statusRef.current = isSaved ? 'saved' : 'idle';
    }
  };
}
