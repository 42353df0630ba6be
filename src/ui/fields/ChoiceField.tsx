import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip, ChipGroup } from '../Chip';
import type { Option } from '../overlays/OptionSheet';
import { Field, type FieldProps } from './Field';

export interface ChoiceFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Selects one of a few options, shown as chips. */
export function ChoiceField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChoiceFieldProps<Value>): ReactNode {
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label}>
        <ChipGroup>
          {options.map((option) => (
            <Chip
              key={String(option.value)}
              role="radio"
              label={option.label}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </ChipGroup>
      </View>
    </Field>
  );
}
