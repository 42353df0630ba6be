import PlugZap from 'lucide-react-native/icons/plug-zap';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useStore } from 'react-redux';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import type { RootState } from '../../../store/rootReducer';
import { selectCurrentDate } from '../../../store/sessionSlice';
import { useDependencies } from '../../../store/useDependencies';
import { Button } from '../../../ui/Button';
import { RowCard } from '../../../ui/Card';
import { FieldRow } from '../../../ui/fields/Field';
import { FormDateField, FormNumberField } from '../../../ui/forms/FormFields';
import { useFormSubmit } from '../../../ui/forms/useFormSubmit';
import { useUnsavedChangesGuard } from '../../../ui/forms/useUnsavedChangesGuard';
import { useZodForm } from '../../../ui/forms/useZodForm';
import { useConfirm } from '../../../ui/overlays/ConfirmProvider';
import { Screen } from '../../../ui/Screen';
import { ScrollArea } from '../../../ui/ScrollArea';
import { ToggleRow } from '../../../ui/ToggleRow';
import { useFormatter } from '../../../ui/useFormatter';
import { selectCampsiteById } from '../../campsites/campsitesSelectors';
import { selectDistanceUnit } from '../../settings/settingsSelectors';
import { DestinationField } from '../components/DestinationField';
import { deleteTrip, saveTrip } from '../tripCheckCommands';
import { selectCurrentTrip } from '../tripCheckSelectors';
import { createNewTripFormInput, createTripFormSchema, toTripFormInput } from '../tripForm';

export function TripEditScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const formatter = useFormatter();
  const requestConfirmation = useConfirm();
  const { decimalSeparator } = useDependencies().locale;
  const currentDate = useAppSelector(selectCurrentDate);
  // Read once, so that the form keeps its title and its unit while it is open.
  const [{ trip, distanceUnit }] = useState(() => ({
    trip: selectCurrentTrip(store.getState()),
    distanceUnit: selectDistanceUnit(store.getState()),
  }));
  const schema = useMemo(
    () => createTripFormSchema(decimalSeparator, currentDate),
    [decimalSeparator, currentDate],
  );
  const form = useZodForm(
    schema,
    trip ? toTripFormInput(trip, distanceUnit, formatter) : createNewTripFormInput(currentDate),
  );
  const submitForm = useFormSubmit(form);
  const leaveScreen = useUnsavedChangesGuard(form.formState.isDirty);

  function submitTrip(): Promise<void> {
    return submitForm(async (values) => {
      // Another tab can delete the destination while this form is open.
      const campsite =
        values.campsiteId === null ? undefined : selectCampsiteById(store.getState(), values.campsiteId);
      const { isCommitted } = await dispatch(
        saveTrip({ ...values, distanceUnit, campsiteId: campsite?.id ?? null }),
      );
      if (isCommitted) leaveScreen();
      return isCommitted;
    });
  }

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this trip?',
      message: 'Its dates and what you dismissed will be forgotten. Your tasks and items stay.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await dispatch(deleteTrip())).isCommitted) leaveScreen();
  }

  return (
    <Screen
      title={trip ? 'Edit trip' : 'Plan a trip'}
      footer={<Button label="Check trip" onPress={submitTrip} />}
    >
      <ScrollArea>
        <FormDateField form={form} name="departureDate" label="Departure date" />
        <FieldRow>
          <FormNumberField
            form={form}
            name="nightCount"
            label="Nights"
            inputMode="numeric"
            nextName="distance"
          />
          <FormNumberField
            form={form}
            name="distance"
            label="Distance"
            suffix={distanceUnit}
            hint="Optional, round trip"
          />
        </FieldRow>
        <Controller
          control={form.control}
          name="campsiteId"
          render={({ field }) => <DestinationField campsiteId={field.value} onChange={field.onChange} />}
        />
        <RowCard>
          <Controller
            control={form.control}
            name="hasShorePower"
            render={({ field }) => (
              <ToggleRow
                icon={PlugZap}
                title="Shore power"
                detail="Plugged in every night"
                isChecked={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </RowCard>
        {trip && <Button label="Delete trip" variant="dangerText" icon={Trash} onPress={confirmAndDelete} />}
      </ScrollArea>
    </Screen>
  );
}
