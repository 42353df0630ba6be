import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useRef } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'react-redux';
import { z } from 'zod';
import { useAppDispatch } from '../../store/hooks';
import type { RootState } from '../../store/rootReducer';
import { useDependencies } from '../../store/useDependencies';
import { useUnsavedChangesGuard } from '../../ui/forms/useUnsavedChangesGuard';
import { useZodForm, type Form } from '../../ui/forms/useZodForm';
import { useFormatter } from '../../ui/useFormatter';
import { updateSolarInputs } from './solarCommands';
import {
  createInputFieldSchemas,
  toInputsFormInput,
  type InputsFormInput,
  type InputsFormOutput,
  type NumberInputName,
} from './solarForms';
import { selectSolarInputs } from './solarSelectors';
import type { SolarInputs } from './solarSetup';

interface SolarInputsForm {
  form: Form<InputsFormInput, InputsFormOutput>;
  hasErrors: boolean;
  /** Makes the stored inputs the fallback for invalid text. Pass it as each field's `onFocus`. */
  startEdit: () => void;
  /** Stores `value` and `otherChanges`, and shows `value` in its field. */
  setInput: (name: NumberInputName, value: number, otherChanges?: Partial<SolarInputs>) => void;
}

/**
 * A form that stores each valid keystroke. Invalid text restores the stored value from before the edit,
 * because its valid prefix ("15" of "150") is not a value that the user chose.
 */
export function useSolarInputsForm(): SolarInputsForm {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const formatter = useFormatter();
  const { decimalSeparator } = useDependencies().locale;
  const fieldSchemas = useMemo(() => createInputFieldSchemas(decimalSeparator), [decimalSeparator]);
  const schema = useMemo(() => z.object(fieldSchemas), [fieldSchemas]);
  const fallbackInputsRef = useRef(selectSolarInputs(store.getState()));
  const form = useZodForm(schema, toInputsFormInput(fallbackInputsRef.current, formatter), 'onChange');
  const hasErrors = Object.keys(form.formState.errors).length > 0;
  const { reset, subscribe, getValues } = form;
  useUnsavedChangesGuard(hasErrors);

  const startEdit = useCallback(() => {
    fallbackInputsRef.current = selectSolarInputs(store.getState());
  }, [store]);

  useFocusEffect(
    useCallback(() => {
      // Android's back button hides the keyboard and keeps the focus, so the next edit has no focus event.
      const subscription = Keyboard.addListener('keyboardDidHide', startEdit);
      return () => subscription.remove();
    }, [startEdit]),
  );

  useFocusEffect(
    useCallback(() => {
      // Another tab can change the inputs while this screen is blurred.
      const inputs = selectSolarInputs(store.getState());
      if (inputs !== fallbackInputsRef.current && schema.safeParse(getValues()).success) {
        fallbackInputsRef.current = inputs;
        reset(toInputsFormInput(inputs, formatter));
      }

      return subscribe({
        formState: { values: true },
        callback({ name: changedName, type, values }) {
          if (type !== 'change') return;
          const name = changedName as NumberInputName;
          const { success, data } = fieldSchemas[name].safeParse(values[name]);
          const fallbackInputs = fallbackInputsRef.current;
          const changes: Partial<SolarInputs> = { [name]: success ? data : fallbackInputs[name] };
          if (name === 'sunHours')
            changes.isSunHoursEstimated = !success && fallbackInputs.isSunHoursEstimated;
          void dispatch(updateSolarInputs(changes));
        },
      });
    }, [dispatch, store, formatter, schema, fieldSchemas, reset, subscribe, getValues]),
  );

  function setInput(name: NumberInputName, value: number, otherChanges?: Partial<SolarInputs>): void {
    const changes = { ...otherChanges, [name]: value };
    fallbackInputsRef.current = { ...fallbackInputsRef.current, ...changes };
    form.setValue(name, formatter.formatInput(value), { shouldValidate: true });
    void dispatch(updateSolarInputs(changes));
  }

  return { form, hasErrors, startEdit, setInput };
}
