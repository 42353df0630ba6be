import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../../ui/fields/Field';
import type { Form } from '../../../ui/forms/useZodForm';
import { Icon } from '../../../ui/Icon';
import { Touchable } from '../../../ui/Touchable';
import { useFormatter } from '../../../ui/useFormatter';
import { MAX_RATING } from '../campsite';

const RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

interface FormRatingFieldProps<Input extends FieldValues, Output> {
  form: Form<Input, Output>;
  name: FieldPath<Input>;
}

/** Pressing the selected star clears the rating. */
export function FormRatingField<Input extends FieldValues, Output>({
  form,
  name,
}: FormRatingFieldProps<Input, Output>): ReactNode {
  const { field } = useController({ control: form.control, name });
  const { formatCount } = useFormatter();
  const selectedRating: number = field.value ?? 0;
  return (
    <Field label="Rating">
      <View role="radiogroup" aria-label="Rating" style={styles.row}>
        {RATINGS.map((rating) => (
          <Touchable
            key={rating}
            role="radio"
            aria-label={formatCount(rating, 'star')}
            aria-checked={rating === selectedRating}
            onPress={() => field.onChange(rating === selectedRating ? null : rating)}
            style={styles.star}
          >
            <Icon
              icon={Star}
              size={34}
              color={rating <= selectedRating ? 'accent' : 'textMuted'}
              isFilled={rating <= selectedRating}
            />
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 2, marginLeft: -6 },
  star: { alignItems: 'center', justifyContent: 'center' },
});
