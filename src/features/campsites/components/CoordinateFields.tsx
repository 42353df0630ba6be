import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { parseCoordinate, type CoordinateAxis } from '../../../lib/parseCoordinates';
import { Chip, ChipGroup } from '../../../ui/Chip';
import { FieldRow } from '../../../ui/fields/Field';
import { TextField } from '../../../ui/fields/TextField';
import { TextEntrySheet } from '../../../ui/forms/TextEntrySheet';
import { Text } from '../../../ui/Text';
import {
  coordinatePairSchema,
  formatCoordinateInput,
  hasInitialCoordinates,
  type CampsiteFormInput,
} from '../campsiteForm';
import type { Coordinates } from '../campsiteLocation';
import { useLocalityText } from '../towns/useLocalityText';
import type { CampsiteForm } from '../useCampsiteForm';
import { useCopyCoordinates } from '../useCopyCoordinates';
import { AccuracyNotice } from './AccuracyNotice';

function setCoordinates(form: CampsiteForm, { lat, lon }: Coordinates): void {
  form.setValue('lat', formatCoordinateInput(lat), { shouldDirty: true });
  form.setValue('lon', formatCoordinateInput(lon), { shouldDirty: true });
  form.clearErrors(['lat', 'lon']);
}

function CoordinateField({ form, axis }: { form: CampsiteForm; axis: CoordinateAxis }): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: axis });

  function changeText(text: string): void {
    // A keystroke must not split the text, because `38, -1` is a valid pair on the way to `38, -109`.
    const isPaste = Math.abs(text.length - field.value.length) > 1;
    const isSingleValue = parseCoordinate(text, axis).status === 'parsed';
    const pair = isPaste && !isSingleValue ? coordinatePairSchema.safeParse(text).data : undefined;
    if (pair) setCoordinates(form, pair);
    else field.onChange(text);
  }

  return (
    <TextField
      ref={field.ref}
      label={axis === 'lat' ? 'Latitude' : 'Longitude'}
      value={field.value}
      onChangeText={changeText}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      // The decimal pad of iOS has no minus key. Android shows its full keyboard for this type.
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      enterKeyHint={axis === 'lat' ? 'next' : 'done'}
      submitBehavior={axis === 'lat' ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={() => axis === 'lat' && form.setFocus('lon')}
    />
  );
}

/** Names the nearest town, which exposes a missing minus sign before the save. */
function LocalityText({ coordinates }: { coordinates: Coordinates }): ReactNode {
  return (
    <Text variant="detail" color="textMuted">
      {useLocalityText(coordinates)}
    </Text>
  );
}

interface CoordinateFieldsProps {
  form: CampsiteForm;
  initialInput: CampsiteFormInput;
  /** The accuracy of the coordinates in `initialInput`. */
  accuracyM: number | null;
}

export function CoordinateFields({ form, initialInput, accuracyM }: CoordinateFieldsProps): ReactNode {
  const copyCoordinates = useCopyCoordinates();
  const [isPasteSheetOpen, setIsPasteSheetOpen] = useState(false);
  const [lat, lon] = useWatch({ control: form.control, name: ['lat', 'lon'] });
  const parsedLat = parseCoordinate(lat, 'lat');
  const parsedLon = parseCoordinate(lon, 'lon');
  const coordinates = parsedLat.status === 'parsed' &&
    parsedLon.status === 'parsed' && { lat: parsedLat.value, lon: parsedLon.value };

  return (
    <>
      <FieldRow>
        <CoordinateField form={form} axis="lat" />
        <CoordinateField form={form} axis="lon" />
      </FieldRow>
      {coordinates && <LocalityText coordinates={coordinates} />}
      {hasInitialCoordinates({ lat, lon }, initialInput) && <AccuracyNotice accuracyM={accuracyM} />}
      <ChipGroup>
        {coordinates && (
          <Chip icon={Copy} label="Copy coordinates" onPress={() => copyCoordinates(coordinates)} />
        )}
        <Chip icon={ClipboardPaste} label="Paste a location" onPress={() => setIsPasteSheetOpen(true)} />
      </ChipGroup>
      {isPasteSheetOpen && (
        <TextEntrySheet
          title="Paste a location"
          label="Coordinates or map link"
          hint="Decimal degrees, degrees and minutes, or a Google, Apple or OpenStreetMap link."
          initialText=""
          schema={coordinatePairSchema}
          submitLabel="Use these coordinates"
          onSubmit={async (pair) => {
            setCoordinates(form, pair);
            return true;
          }}
          onClose={() => setIsPasteSheetOpen(false)}
        />
      )}
    </>
  );
}
