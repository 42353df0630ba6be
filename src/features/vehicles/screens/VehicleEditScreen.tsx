import { useMemo, useState, type ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useDependencies } from '../../../store/useDependencies';
import { Button } from '../../../ui/Button';
import { MissingRecordScreen } from '../../../ui/MissingRecordScreen';
import { useFormSubmit } from '../../../ui/forms/useFormSubmit';
import { useUnsavedChangesGuard } from '../../../ui/forms/useUnsavedChangesGuard';
import { useZodForm } from '../../../ui/forms/useZodForm';
import { Screen } from '../../../ui/Screen';
import { ScrollArea } from '../../../ui/ScrollArea';
import { useFormatter } from '../../../ui/useFormatter';
import { selectDistanceUnit } from '../../settings/settingsSelectors';
import { VehicleFields } from '../components/VehicleFields';
import type { Vehicle } from '../vehicle';
import { createVehicleFormSchema, NEW_VEHICLE_VALUES, toVehicleFormInput } from '../vehicleForm';
import { addVehicle, updateVehicle } from '../vehiclesCommands';
import { selectVehicleById } from '../vehiclesSelectors';

interface VehicleFormProps {
  vehicle?: Vehicle;
  isMeterTypeLocked: boolean;
}

function VehicleForm({ vehicle, isMeterTypeLocked }: VehicleFormProps): ReactNode {
  const dispatch = useAppDispatch();
  const { decimalSeparator } = useDependencies().locale;
  const formatter = useFormatter();
  const [initialValues] = useState(vehicle ?? NEW_VEHICLE_VALUES);
  // The typed numbers keep their unit when the setting changes in another tab.
  const [distanceUnit] = useState(useAppSelector(selectDistanceUnit));
  const schema = useMemo(
    () => createVehicleFormSchema(initialValues, distanceUnit, decimalSeparator),
    [initialValues, distanceUnit, decimalSeparator],
  );
  const form = useZodForm(schema, toVehicleFormInput(initialValues, distanceUnit, formatter));
  const submitForm = useFormSubmit(form);
  const leaveScreen = useUnsavedChangesGuard(form.formState.isDirty);

  function saveVehicle(): Promise<void> {
    return submitForm(async (output) => {
      const { isCommitted } = await dispatch(
        vehicle ? updateVehicle({ vehicleId: vehicle.id, changes: output.values }) : addVehicle(output),
      );
      if (isCommitted) leaveScreen();
      return isCommitted;
    });
  }

  return (
    <Screen
      title={vehicle ? 'Edit vehicle' : 'New vehicle'}
      footer={<Button label="Save" onPress={saveVehicle} />}
    >
      <ScrollArea>
        <VehicleFields
          form={form}
          distanceUnit={distanceUnit}
          isNew={!vehicle}
          isMeterTypeLocked={isMeterTypeLocked}
        />
      </ScrollArea>
    </Screen>
  );
}

interface VehicleEditScreenProps {
  /** Undefined for a new vehicle. */
  vehicleId?: string;
  isMeterTypeLocked: boolean;
}

export function VehicleEditScreen({ vehicleId, isMeterTypeLocked }: VehicleEditScreenProps): ReactNode {
  const vehicle = useAppSelector((state) =>
    vehicleId === undefined ? undefined : selectVehicleById(state, vehicleId),
  );
  if (vehicleId !== undefined && !vehicle) return <MissingRecordScreen recordName="vehicle" />;
  return <VehicleForm vehicle={vehicle} isMeterTypeLocked={isMeterTypeLocked} />;
}
