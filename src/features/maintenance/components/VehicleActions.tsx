import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAppDispatch } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { useConfirm } from '../../../ui/overlays/ConfirmProvider';
import { useFormatter } from '../../../ui/useFormatter';
import type { Vehicle } from '../../vehicles/vehicle';
import { deleteVehicle, updateVehicle } from '../../vehicles/vehiclesCommands';

interface VehicleActionsProps {
  vehicle: Vehicle;
  taskCount: number;
  recordCount: number;
}

export function VehicleActions({ vehicle, taskCount, recordCount }: VehicleActionsProps): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { formatCount } = useFormatter();
  const requestConfirmation = useConfirm();
  const setIsArchived = (isArchived: boolean): unknown =>
    dispatch(updateVehicle({ vehicleId: vehicle.id, changes: { isArchived } }));

  async function confirmAndArchive(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Archive ${vehicle.name}?`,
      message: 'Its tasks leave the dashboard and reminders. Its service history stays under My rig.',
      confirmLabel: 'Archive',
    });
    if (isConfirmed) setIsArchived(true);
  }

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${vehicle.name}?`,
      message: `This also removes its meter readings, ${formatCount(taskCount, 'task')} and ${formatCount(recordCount, 'service record')}. Archiving keeps them.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    await dispatch(deleteVehicle(vehicle.id));
  }

  return (
    <View style={styles.actions}>
      {vehicle.isArchived ? (
        <Button
          label="Unarchive"
          variant="secondary"
          icon={ArchiveRestore}
          onPress={() => setIsArchived(false)}
        />
      ) : (
        <Button label="Sold it? Archive" variant="secondary" icon={Archive} onPress={confirmAndArchive} />
      )}
      <Button label="Delete vehicle" variant="dangerText" icon={Trash} onPress={confirmAndDelete} />
    </View>
  );
}

const styles = StyleSheet.create({ actions: { gap: 8, paddingTop: 20 } });
