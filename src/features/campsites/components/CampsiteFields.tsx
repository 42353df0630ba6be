import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../ui/Chip';
import { Disclosure } from '../../../ui/Disclosure';
import { Field } from '../../../ui/fields/Field';
import { FormNumberField, FormTextField } from '../../../ui/forms/FormFields';
import { useTheme } from '../../../ui/theme';
import { AMENITIES, AMENITY_LABELS, type Amenity } from '../campsite';
import type { CampsiteFormInput } from '../campsiteForm';
import type { CampsiteForm } from '../useCampsiteForm';
import { AMENITY_ICONS } from './amenityIcons';
import { CoordinateFields } from './CoordinateFields';
import { FormRatingField } from './FormRatingField';

function AmenityToggle({ form, amenity }: { form: CampsiteForm; amenity: Amenity }): ReactNode {
  const { field } = useController({ control: form.control, name: amenity });
  return (
    <Chip
      role="checkbox"
      label={AMENITY_LABELS[amenity]}
      icon={AMENITY_ICONS[amenity]}
      isSelected={field.value}
      onPress={() => field.onChange(!field.value)}
    />
  );
}

interface CampsiteFieldsProps {
  form: CampsiteForm;
  initialInput: CampsiteFormInput;
  /** The accuracy of the coordinates in `initialInput`. */
  accuracyM: number | null;
  visitFields: ReactNode;
}

export function CampsiteFields({
  form,
  initialInput,
  accuracyM,
  visitFields,
}: CampsiteFieldsProps): ReactNode {
  const { hasLargeText } = useTheme();
  return (
    <>
      <FormTextField
        form={form}
        name="name"
        label="Name"
        autoCapitalize="words"
        selectTextOnFocus
        nextName={initialInput.lat === '' ? 'lat' : undefined}
      />
      <CoordinateFields form={form} initialInput={initialInput} accuracyM={accuracyM} />
      <FormRatingField form={form} name="rating" />
      <Field label="Amenities">
        <View style={styles.amenities}>
          {AMENITIES.map((amenity) => (
            <View key={amenity} style={!hasLargeText && styles.amenity}>
              <AmenityToggle form={form} amenity={amenity} />
            </View>
          ))}
        </View>
      </Field>
      {visitFields}
      <FormTextField form={form} name="notes" label="Notes" multiline />
      <Disclosure isInitiallyExpanded={initialInput.visitLimitNights !== ''}>
        <FormNumberField
          form={form}
          name="visitLimitNights"
          label="Stay limit"
          inputMode="numeric"
          suffix="nights"
          hint="Often 14 on public land. Your stay counts toward it."
        />
      </Disclosure>
    </>
  );
}

const styles = StyleSheet.create({
  amenities: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  amenity: { flexBasis: '40%', flexGrow: 1 },
});
